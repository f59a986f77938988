import { screen, waitFor } from '@testing-library/react-native';
import {
  addLedgerEntry,
  createCustomer,
  createSale,
  createStockItem,
} from '../../../packages/domain/test/builders';
import { createOfflinePhone, renderApp } from '../../../test/support/testPhone';
import { pressControl } from '../../../test/support/userActions';
import { speakCommand } from '../../../test/support/voiceActions';
import {
  findVoiceCommand,
  queueVoiceCommand,
  updateVoiceCommand,
} from '../../database/queries/voiceCommand.queries';

async function openParsedCommand(phone, intent, fields) {
  const id = 'command';
  const at = new Date().toISOString();
  await phone.runQuery(queueVoiceCommand, { id, at, transcript: 'Deneme', language: 'tr' });
  await phone.runQuery(updateVoiceCommand, { id }, { status: 'parsed', intent, fields });
  await renderApp(phone, 'Assistant', { commandId: id });
}

it('says that it heard nothing in a silent recording', async () => {
  await renderApp(await createOfflinePhone(), 'Assistant');

  await pressControl('Bitir');

  expect(await screen.findByText('Sesinizi duyamadım')).toBeOnTheScreen();
});

it('releases the microphone and keeps nothing when the screen is closed', async () => {
  const phone = await createOfflinePhone();
  await renderApp(phone);
  await speakCommand(phone, 'Yeni satış');

  await pressControl('Kapat');

  await waitFor(() => expect(phone.platform.recorder.isRecording).toBe(false));
  expect(phone.platform.recorder.audioByPath.size).toBe(0);
});

it('deletes the recording of a queued command that is discarded', async () => {
  const phone = await createOfflinePhone();
  await renderApp(phone);
  await speakCommand(phone, 'Yeni satış');

  await pressControl('Komuttan vazgeç');
  await pressControl('Komutu sil');

  await waitFor(() => expect(phone.platform.recorder.audioByPath.size).toBe(0));
});

it('collects from the chosen one of two namesakes', async () => {
  const phone = await createOfflinePhone();
  await createCustomer(phone);
  const { id: customerId } = await createCustomer(phone, { name: 'Ayla Demir' });
  await openParsedCommand(phone, 'cash_entry', {
    customerName: 'Ayla',
    amount: 250_000,
    method: 'transfer',
  });

  await pressControl(/Ayla Demir/);
  await pressControl('Tahsilatı kaydet');

  await screen.findByRole('heading', { name: 'Ayla Demir' });
  expect(await phone.listRecords('payments')).toMatchObject([
    { customerId, amount: 250_000, method: 'transfer' },
  ]);
});

it('sells the matched items only after the user has skipped the unmatched one', async () => {
  const phone = await createOfflinePhone();
  const { id: stockItemId } = await createStockItem(phone);
  const items = [
    { name: 'kılıf', qty: 1000 },
    { name: 'ekranı', qty: 2000 },
  ];
  await openParsedCommand(phone, 'new_sale', { items, payMethod: 'card' });
  await screen.findByText('“kılıf” ürünleriniz arasında yok');

  await pressControl('Bu ürünü eklemeden devam et');
  await pressControl('Satışı tamamla');

  await waitFor(async () =>
    expect(await phone.listRecords('lines')).toMatchObject([{ stockItemId, qty: 2000 }]),
  );
  expect(await phone.listRecords('payments')).toMatchObject([{ amount: 240_000, method: 'card' }]);
});

it('does not offer the form of a confirmed command again', async () => {
  const phone = await createOfflinePhone();
  await openParsedCommand(phone, 'cash_entry', { direction: 'out', amount: 1_200_000 });
  await pressControl('Kaydet');
  await pressControl('Geri');
  await pressControl('Sesli komut');
  await pressControl('Komut geçmişi');

  await pressControl(/Deneme/);

  expect(await screen.findByText('Bu komut kaydedildi')).toBeOnTheScreen();
});

it('confirms a work order’s command with its save', async () => {
  const phone = await createOfflinePhone();
  const fields = { customerName: 'Veli', phone: '+905051234567', deviceType: 'tv', fault: 'bozuk' };
  await openParsedCommand(phone, 'new_work_order', fields);

  await pressControl('İş emrini aç');

  await waitFor(async () => expect(await phone.listRecords('workOrders')).toHaveLength(1));
  const [{ id: recordId }] = await phone.listRecords('workOrders');
  expect(await phone.runQuery(findVoiceCommand, 'command')).toMatchObject({
    status: 'confirmed',
    recordId,
  });
});

it('offers a command that was closed unconfirmed on the dashboard', async () => {
  await openParsedCommand(await createOfflinePhone(), 'new_customer', { customerName: 'Veli' });
  await screen.findByText('Henüz kaydedilmedi');

  await pressControl('Kapat');

  expect(await screen.findByText('1 komut onayınızı bekliyor')).toBeOnTheScreen();
});

it('lists a command that is said again as discarded', async () => {
  await openParsedCommand(await createOfflinePhone(), 'new_customer', { customerName: 'Veli' });

  await pressControl('Yeniden söyle');
  await pressControl('Komut geçmişi');

  expect(await screen.findByText('Vazgeçildi')).toBeOnTheScreen();
});

it('answers a question about turnover', async () => {
  const phone = await createOfflinePhone();
  await createSale(phone);

  await openParsedCommand(phone, 'report_query', { metric: 'turnover' });

  await screen.findByRole('button', { name: 'Raporu aç' });
  expect(screen.getByText('₺1.000,00')).toBeOnTheScreen();
});

it('refuses a technician the profit', async () => {
  const phone = await createOfflinePhone({ role: 'technician' });
  await createSale(phone);

  await openParsedCommand(phone, 'report_query', { metric: 'net_profit' });

  expect(await screen.findByText('Bu bölüm dükkan sahibine özel')).toBeOnTheScreen();
  expect(screen.queryByText(/₺/)).toBeNull();
});

it('tells a technician a customer’s balance', async () => {
  const phone = await createOfflinePhone({ role: 'technician' });
  await addLedgerEntry(phone, await createCustomer(phone));

  await openParsedCommand(phone, 'report_query', {
    metric: 'customer_balance',
    customerName: 'Ayla',
  });

  await screen.findByText('Borcu var');
  expect(screen.getByText('₺500,00')).toBeOnTheScreen();
});

it('shows an unknown command’s transcript with manual options', async () => {
  await openParsedCommand(await createOfflinePhone(), 'unknown', {});

  expect(await screen.findByText('“Deneme”')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Yeni iş emri' })).toBeEnabled();
});
