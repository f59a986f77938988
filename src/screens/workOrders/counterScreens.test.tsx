import { screen } from '@testing-library/react-native';
import { getWorkOrderCode } from '@tezgah/domain';
import {
  addLedgerEntry,
  createCustomer,
  createWorkOrder,
  deliverWorkOrder,
} from '../../../packages/domain/test/builders';
import { createOfflinePhone, renderApp } from '../../../test/support/testPhone';
import { enterText, pressControl, setSwitch } from '../../../test/support/userActions';

let phone;

beforeEach(async () => {
  phone = await createOfflinePhone();
});

function getOpenedUrl() {
  return decodeURIComponent(phone.platform.links.openUrl.mock.lastCall[0]);
}

it('opens the order of a scanned label', async () => {
  const { id } = await createWorkOrder(phone);
  await renderApp(phone, 'Tabs', { screen: 'WorkOrders' });
  await pressControl('Fiş veya etiket okut');

  await enterText('Scanned code', getWorkOrderCode(id));

  expect(await screen.findByLabelText(`Servis kodu: ${getWorkOrderCode(id)}`)).toBeOnTheScreen();
});

it('offers the ready message when an order is marked ready', async () => {
  const { id } = await createWorkOrder(phone);
  await phone.saveMutation('setWorkOrderStatus', { id, status: 'repairing' });
  await renderApp(phone, 'WorkOrderDetail', { id });

  await pressControl('Hazır işaretle');
  await pressControl('Haber ver');
  await pressControl('WhatsApp');

  expect(getOpenedUrl()).toContain('iPhone 13 cihazınız hazır');
});

it('keeps an edited message while another one is viewed', async () => {
  const { id } = await createWorkOrder(phone, { estimate: 100_000 });
  await renderApp(phone, 'WorkOrderDetail', { id });
  await pressControl('Mesaj gönder');
  await enterText('Mesaj', 'Yarın hazır olur.');

  await pressControl('Fiyat onayı', 'radio');
  await pressControl('Teslim aldık', 'radio');

  expect(screen.getByDisplayValue('Yarın hazır olur.')).toBeOnTheScreen();
});

it('asks before discarding an edited message', async () => {
  const { id } = await createWorkOrder(phone);
  await renderApp(phone, 'WorkOrderDetail', { id });
  await pressControl('Mesaj gönder');
  await enterText('Mesaj', 'Yarın hazır olur.');

  await pressControl('Kapat');

  expect(await screen.findByText('Değişiklikler kaydedilmedi')).toBeOnTheScreen();
});

it('reminds a customer of their debt', async () => {
  const customer = await createCustomer(phone);
  await addLedgerEntry(phone, customer);
  await renderApp(phone, 'CustomerDetail', { id: customer.id });

  await pressControl('Hatırlat');
  await pressControl('SMS');

  expect(getOpenedUrl()).toContain('₺500,00 borç');
});

it('hides a screen lock until it is tapped', async () => {
  const { id } = await createWorkOrder(phone);
  await phone.saveMutation('setScreenLock', {
    workOrderId: id,
    credential: { kind: 'pin', secret: '482916' },
  });
  await renderApp(phone, 'WorkOrderDetail', { id });
  await screen.findByText('PIN · Görmek için dokunun');
  expect(screen.queryByText(/482916/)).toBeNull();

  await pressControl('Ekran kilidi');

  expect(await screen.findByDisplayValue('482916')).toBeOnTheScreen();
});

it('opens a warranty order that is linked to the original', async () => {
  const { id, customerId } = await deliverWorkOrder(phone, await createWorkOrder(phone));
  await renderApp(phone, 'WorkOrderIntake', { customerId });

  await setSwitch(/^Garanti işi olarak aç/, true);
  await pressControl('Açılmıyor');
  await pressControl('İş emrini aç');

  await screen.findByText('Önceki iş');
  expect(await phone.listRecords('workOrders')).toMatchObject([{ id }, { warrantyOfId: id }]);
});

it('changes the warranty period in Settings', async () => {
  await renderApp(phone, 'Settings');
  await pressControl('Garanti süresi');

  await enterText('Süre (ay)', '12');
  await pressControl('Kaydet');

  expect(await screen.findByText('12 ay')).toBeOnTheScreen();
});
