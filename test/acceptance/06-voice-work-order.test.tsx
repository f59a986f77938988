import { screen, waitFor } from '@testing-library/react-native';
import { createDevice } from '../../packages/domain/test/builders';
import { createOnlinePhone, renderApp } from '../support/testPhone';
import { createServerShop } from '../support/testServer';
import { enterText, pressControl } from '../support/userActions';
import { speakCommand } from '../support/voiceActions';

const SENTENCE = "Ayla Kaya'nın iPhone 13'ünün ekranı kırık, dört bin iki yüz lira";

async function createOwnerPhone() {
  return createOnlinePhone((await createServerShop()).owner);
}

it('fills in the customer, device and fault of a spoken order, and saves nothing yet', async () => {
  const phone = await createOwnerPhone();
  await renderApp(phone);

  await speakCommand(phone, SENTENCE);

  expect(await screen.findByDisplayValue('Ayla Kaya')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('iPhone 13')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Ekranı kırık')).toBeOnTheScreen();
  expect(screen.getByText('Tahmini ücret: ₺4.200,00')).toBeOnTheScreen();
  expect(await phone.listRecords('workOrders')).toEqual([]);
});

it('opens the new order of a stored customer and device with one tap', async () => {
  const phone = await createOwnerPhone();
  const { id: deviceId, customerId } = await createDevice(phone);
  await renderApp(phone);
  await speakCommand(phone, SENTENCE);
  await screen.findByText('Kayıtlı müşteri');

  await pressControl('İş emrini aç');

  expect(await screen.findByText('İş emri #1')).toBeOnTheScreen();
  expect(await phone.listRecords('workOrders')).toMatchObject([
    { customerId, deviceId, fault: 'Ekranı kırık', estimate: 420_000 },
  ]);
});

it('leaves no empty intake behind an order that was dictated from it', async () => {
  const phone = await createOwnerPhone();
  await createDevice(phone);
  phone.platform.recorder.sentence = SENTENCE;
  await renderApp(phone, 'WorkOrderIntake');
  await pressControl('Konuşarak doldur');
  await screen.findByText('Kayıtlı müşteri');
  await pressControl('İş emrini aç');
  await screen.findByText('İş emri #1');

  await pressControl('Geri');

  expect(await screen.findByRole('button', { name: 'Sesli komut' })).toBeOnTheScreen();
});

it('fills the form in anew from a corrected transcript', async () => {
  const phone = await createOwnerPhone();
  await renderApp(phone);
  await speakCommand(phone, SENTENCE);

  await pressControl('Düzelt');
  await enterText('Komut', 'servis kaydı aç mehmet demir samsung a54 şarj almıyor');
  await pressControl('Gönder');

  expect(await screen.findByDisplayValue('Mehmet Demir')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Şarj almıyor')).toBeOnTheScreen();
});

it('leaves nothing to confirm when a command is unknown again after its correction', async () => {
  const phone = await createOwnerPhone();
  await renderApp(phone);
  await speakCommand(phone, 'Yarın hava nasıl olacak?');

  await pressControl('Düzelt');
  await pressControl('Gönder');
  await waitFor(() => expect(screen.queryByText('Komutu düzelt')).not.toBeOnTheScreen());
  await pressControl('Komut geçmişi');

  expect(await screen.findByText('Vazgeçildi')).toBeOnTheScreen();
});

it('keeps an offline recording across a restart, and offers it after reconnecting', async () => {
  const phone = await createOwnerPhone();
  phone.network.disconnect();
  await renderApp(phone);
  await speakCommand(phone, SENTENCE);
  await screen.findByText('Komut sıraya alındı');
  await renderApp(await phone.restartApp());
  await screen.findByText('1 komut sırada bekliyor');

  phone.network.reconnect();
  await pressControl('İncele');

  expect(await screen.findByDisplayValue('Ekranı kırık')).toBeOnTheScreen();
  await waitFor(() => expect(phone.platform.recorder.audioByPath.size).toBe(0));
});
