import { screen } from '@testing-library/react-native';
import { createOnlinePhone, renderApp } from '../support/testPhone';
import { createServerShop } from '../support/testServer';
import { pressControl } from '../support/userActions';
import { typeCommand } from '../support/voiceActions';

async function pressRefusedMicrophone() {
  const phone = await createOnlinePhone((await createServerShop()).owner);
  phone.platform.recorder.requestPermission.mockResolvedValue(false);
  await renderApp(phone);
  await pressControl('Sesli komut');
  return phone;
}

it('explains a refused microphone, and links to the settings', async () => {
  const phone = await pressRefusedMicrophone();

  await pressControl('Ayarları aç');

  expect(screen.getByText('Mikrofon izni gerekli')).toBeOnTheScreen();
  expect(phone.platform.links.openSettings).toHaveBeenCalledTimes(1);
});

it('still saves a typed command', async () => {
  const phone = await pressRefusedMicrophone();

  await typeCommand('Yeni müşteri Burak Öztürk, 0505 123 45 67');
  await pressControl('Kaydet');

  await screen.findByRole('heading', { name: 'Burak Öztürk' });
  expect(await phone.listRecords('customers')).toMatchObject([
    { name: 'Burak Öztürk', phone: '+905051234567' },
  ]);
});
