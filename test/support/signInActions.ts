import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { readMailedCode } from './testServer';
import { enterText, pressControl } from './userActions';

export function createEmail() {
  return `${randomUUID()}@example.test`;
}

export async function requestCode(email) {
  await enterText('E-posta', email);
  await pressControl('Giriş kodu gönder');
  await screen.findByRole('heading', { name: 'Kodu girin' });
}

export async function pasteCode(code) {
  const [firstCell] = await screen.findAllByLabelText('Doğrulama kodu');
  await act(async () => fireEvent.changeText(firstCell, code));
}

/** Waits for the code input, which appears once the mail is sent, and pastes the mail's code. */
export async function pasteMailedCode(email) {
  await screen.findAllByLabelText('Doğrulama kodu');
  await pasteCode(await readMailedCode(email));
}

export async function signInWithCode(email) {
  await requestCode(email);
  await pasteMailedCode(email);
}

export async function signInWithPassword(email, password = 'tezgah123') {
  await pressControl('Şifreyle giriş yap');
  await enterText('E-posta', email);
  await enterText('Şifre', password);
  await pressControl('Giriş yap');
}
