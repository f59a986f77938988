import { act, screen, waitFor } from '@testing-library/react-native';
import { createCustomer } from '../../packages/domain/test/builders';
import { answerWithStatus, dropReplies, passRequest } from '../support/networkFaults';
import {
  createEmail,
  pasteCode,
  pasteMailedCode,
  requestCode,
  signInWithCode,
  signInWithPassword,
} from '../support/signInActions';
import { openClient } from '../support/testClient';
import { createOnlinePhone, renderApp } from '../support/testPhone';
import { createServerShop, readMailedCode, serverHttp } from '../support/testServer';
import { enterText, pressControl } from '../support/userActions';

const SETUP_TEXTS = {
  'Adınız soyadınız': 'Hakan Usta',
  'İşletme adı': 'Çınar Teknik',
  Adres: 'Bahariye Cad. 12',
  İlçe: 'Kadıköy',
  İl: 'İstanbul',
  'Vergi no veya TC kimlik no': '9876543217',
  'Vergi dairesi': 'Kadıköy',
  'Fatura seri kodu': 'cnr',
};

async function submitSetup() {
  for (const [label, text] of Object.entries(SETUP_TEXTS)) await enterText(label, text);
  await pressControl('Dükkanı aç');
}

async function createPhoneWithUnsentCustomer(session) {
  const phone = await createOnlinePhone(session);
  phone.network.handleRequest = answerWithStatus('/sync', 503);
  await createCustomer(phone);
  return phone;
}

async function countServerCustomers(session) {
  return (await (await openClient(session)).listRecords('customers')).length;
}

describe('a new owner', () => {
  it('reaches the dashboard with a 90-day trial', async () => {
    await renderApp(await createOnlinePhone());
    await signInWithCode(createEmail());

    await submitSetup();

    expect(await screen.findByText('Denemenin bitmesine 90 gün var')).toBeOnTheScreen();
  });

  it('can enter the right code after a wrong one', async () => {
    const email = createEmail();
    await renderApp(await createOnlinePhone());
    await requestCode(email);
    await pasteCode((await readMailedCode(email)) === '000000' ? '111111' : '000000');
    await screen.findByText('Kod hatalı. E-postadaki kodu kontrol edin.');

    await pasteMailedCode(email);

    expect(await screen.findByText('Dükkanınızı kurun')).toBeOnTheScreen();
  });

  it('must wait before asking for another code', async () => {
    await renderApp(await createOnlinePhone());

    await requestCode(createEmail());

    expect(screen.getByText(/^Yeni kod için \d+ sn bekleyin$/)).toBeOnTheScreen();
  });

  it('can repeat a setup whose reply was lost', async () => {
    const phone = await createOnlinePhone();
    phone.network.handleRequest = dropReplies('/business');
    await renderApp(phone);
    await signInWithCode(createEmail());
    await submitSetup();
    await screen.findByText('Sunucu zamanında yanıt vermedi. Tekrar deneyin.');

    await pressControl('Dükkanı aç');

    expect(await screen.findByRole('heading', { name: 'Çınar Teknik' })).toBeOnTheScreen();
  });
});

describe('a password', () => {
  it('shows its error when it is wrong', async () => {
    const { owner } = await createServerShop();
    await renderApp(await createOnlinePhone());

    await signInWithPassword(owner.account.email, 'yanlış-şifre');

    expect(await screen.findByText(/^E-posta veya şifre hatalı/)).toBeOnTheScreen();
  });

  it('is changed with an emailed code', async () => {
    const { owner } = await createServerShop();
    const { email } = owner.account;
    await renderApp(await createOnlinePhone(owner), 'PasswordSettings');
    await pressControl('Doğrulama kodu gönder');
    await pasteMailedCode(email);
    await enterText('Yeni şifre', 'yeni-şifre-42');

    await pressControl('Kaydet');

    await screen.findByText('Şifreniz kaydedildi');
    expect(
      (await serverHttp.post('/auth/password', { email, password: 'yeni-şifre-42' })).status,
    ).toBe(200);
  });
});

describe('an unsent change', () => {
  it('is sent when its author signs in again after the session was refused', async () => {
    const { owner, technician } = await createServerShop();
    const phone = await createPhoneWithUnsentCustomer(owner);
    await renderApp(phone);
    phone.network.handleRequest = answerWithStatus('/', 401);
    await act(() => phone.syncNow());
    await screen.findByText(/^Oturumunuz sona erdi/);
    phone.network.handleRequest = passRequest;

    await signInWithPassword(owner.account.email);

    await waitFor(async () => expect(await countServerCustomers(technician)).toBe(1));
  });

  it('is not sent by another user of the same phone', async () => {
    const { owner, technician } = await createServerShop();
    const phone = await createPhoneWithUnsentCustomer(owner);
    await renderApp(phone, 'Settings');
    await pressControl('Çıkış yap');
    await pressControl('Oturumu kapat');
    await screen.findByText('Giriş kodu gönder');
    phone.network.handleRequest = passRequest;

    await signInWithPassword(technician.account.email);

    await screen.findByRole('button', { name: 'Eşitleme: Her şey güncel' });
    expect(await countServerCustomers(technician)).toBe(0);
  });
});
