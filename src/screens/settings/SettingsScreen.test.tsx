import { screen } from '@testing-library/react-native';
import { createCustomer } from '../../../packages/domain/test/builders';
import { createOfflinePhone, renderApp } from '../../../test/support/testPhone';
import { enterText, pressControl, setSwitch } from '../../../test/support/userActions';

async function getBusiness(phone) {
  return (await phone.listRecords('businesses'))[0];
}

it('keeps the chosen language after a restart', async () => {
  const phone = await createOfflinePhone();
  await renderApp(phone, 'Settings');
  await pressControl(/^Dil/);
  await pressControl('English', 'radio');
  await screen.findByRole('heading', { name: 'Settings' });

  await renderApp(await phone.restartApp());

  expect(await screen.findByRole('tab', { name: 'Customers' })).toBeOnTheScreen();
});

it('applies the chosen theme', async () => {
  await renderApp(await createOfflinePhone(), 'Settings');
  await pressControl(/^Tema/);

  await pressControl('Koyu', 'radio');

  expect(await screen.findByRole('heading', { name: 'Ayarlar' })).toHaveStyle({ color: '#f1f5f9' });
});

it('saves the business details', async () => {
  const phone = await createOfflinePhone();
  await renderApp(phone, 'BusinessSettings');
  await enterText('İşletme adı', 'Usta İletişim');

  await pressControl('Kaydet');

  await screen.findByText('Kaydedildi');
  expect((await getBusiness(phone)).name).toBe('Usta İletişim');
});

it('removes the expense limit when its input is emptied', async () => {
  const phone = await createOfflinePhone();
  await renderApp(phone, 'Settings');
  await pressControl(/^Teknisyen gider sınırı/);
  await enterText('Tek seferde en fazla', '');

  await pressControl('Kaydet');

  await screen.findByText('Kaydedildi');
  expect((await getBusiness(phone)).expenseLimit).toBeNull();
});

it('saves the default for prices with VAT', async () => {
  const phone = await createOfflinePhone();
  await renderApp(phone, 'Settings');

  await setSwitch('Fiyatları KDV dahil gir', true);

  expect((await getBusiness(phone)).pricesIncludeVat).toBe(true);
});

it('warns before signing out with unsent changes', async () => {
  const phone = await createOfflinePhone();
  await createCustomer(phone);
  await renderApp(phone, 'Settings');

  await pressControl('Çıkış yap');

  expect(await screen.findByText('1 kayıt henüz gönderilmedi')).toBeOnTheScreen();
});

it('offers a technician no shop setting, import or export', async () => {
  await renderApp(await createOfflinePhone({ role: 'technician' }), 'Settings');

  await screen.findByText('Şifre belirle');
  expect(screen.queryByText(/^(İşletme bilgileri|Ekip|İçe aktar|Dışa aktar)$/)).toBeNull();
});

it('says that the staff list needs a connection', async () => {
  await renderApp(await createOfflinePhone(), 'Staff');

  expect(
    await screen.findByText('Sunucuya ulaşılamıyor. Bağlantınızı kontrol edin.'),
  ).toBeOnTheScreen();
});
