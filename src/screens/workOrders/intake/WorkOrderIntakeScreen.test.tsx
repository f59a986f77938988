import { screen, waitFor } from '@testing-library/react-native';
import {
  addWorkOrderLine,
  createCustomer,
  createDevice,
  createWorkOrder,
  deliverWorkOrder,
  payWorkOrder,
} from '../../../../packages/domain/test/builders';
import { createOfflinePhone, renderApp } from '../../../../test/support/testPhone';
import { enterText, pressControl } from '../../../../test/support/userActions';

async function lookUpNumber(phone) {
  await renderApp(phone, 'WorkOrderIntake');
  await enterText('Telefon numarası', '0532 111 22 33');
  await screen.findAllByText('Kayıtlı müşteri');
}

async function saveIntake() {
  await pressControl('Açılmıyor');
  await pressControl('İş emrini aç');
  await screen.findByText('Cihaz teslim alındı');
}

it('opens an order for a new customer with every detail that was entered', async () => {
  const phone = await createOfflinePhone();
  await renderApp(phone, 'WorkOrderIntake');
  await enterText('Telefon numarası', '0533 444 55 66');
  await enterText('Ad soyad veya firma', 'Emre Yıldız');
  await pressControl('Kılıf', 'checkbox');
  await enterText('Tahmini ücret', '2.500');
  await pressControl('Teslim tarihi: Tarih seç');
  await pressControl('Takvimden seç');
  await enterText('Picked day', '2030-03-04');
  await pressControl(/^Kapora/);
  await enterText('Kapora tutarı', '500');

  await saveIntake();

  expect(await phone.listRecords('workOrders')).toMatchObject([
    {
      fault: 'Açılmıyor',
      accessories: 'Kılıf',
      estimate: 250_000,
      dueDate: '2030-03-04',
      paid: 50_000,
    },
  ]);
});

it("splits a returning customer's balance into their debt and an open deposit", async () => {
  const phone = await createOfflinePhone();
  const order = await createWorkOrder(phone);
  await addWorkOrderLine(phone, order);
  await deliverWorkOrder(phone, order);
  const { customerId, deviceId } = order;
  await payWorkOrder(phone, await createWorkOrder(phone, { customerId, deviceId }), 200_000);

  await lookUpNumber(phone);

  expect(screen.getByText('₺800,00 avans')).toBeOnTheScreen();
  expect(screen.getByText('₺1.200,00 veresiye − ₺2.000,00 kapora')).toBeOnTheScreen();
});

it('opens the order for the chosen one of two customers who share a number', async () => {
  const phone = await createOfflinePhone();
  await createCustomer(phone, { name: 'Ayla Kaya' });
  const { id } = await createCustomer(phone, { name: 'Kerem Kaya' });
  await lookUpNumber(phone);

  await pressControl('Kerem Kaya', 'radio');
  await saveIntake();

  expect(await phone.listRecords('workOrders')).toMatchObject([{ customerId: id }]);
});

it('adds another customer under a number that is already known', async () => {
  const phone = await createOfflinePhone();
  await createCustomer(phone);
  await lookUpNumber(phone);

  await pressControl('Başka kişi');
  await enterText('Ad soyad veya firma', 'Kerem Kaya');
  await saveIntake();

  expect(await phone.listRecords('customers')).toMatchObject([
    { name: 'Ayla Kaya', phone: '+905321112233' },
    { name: 'Kerem Kaya', phone: '+905321112233' },
  ]);
});

it('deselects a chosen customer when the number changes', async () => {
  const phone = await createOfflinePhone();
  const { id } = await createCustomer(phone);
  await renderApp(phone, 'WorkOrderIntake', { customerId: id });
  await screen.findByText('Ayla Kaya');

  await enterText('Telefon numarası', '0533 444 55 66');

  expect(await screen.findByLabelText('Ad soyad veya firma')).toBeOnTheScreen();
  expect(screen.queryByText('Ayla Kaya')).toBeNull();
});

it('fills in the number of a customer who is found by name', async () => {
  const phone = await createOfflinePhone();
  await createCustomer(phone, { name: 'İsmail Işık' });
  await renderApp(phone, 'WorkOrderIntake');
  await enterText('Ad soyad veya firma', 'isik');

  await pressControl('İsmail Işık', 'radio');

  expect(await screen.findByDisplayValue('0532 111 22 33')).toBeOnTheScreen();
});

it('asks which of several devices came in, beside the chips and in a toast', async () => {
  const phone = await createOfflinePhone();
  const { customerId } = await createDevice(phone);
  await createDevice(phone, { customerId, model: 'iPad Air' });
  await lookUpNumber(phone);

  await pressControl('İş emrini aç');

  await waitFor(() => expect(screen.getAllByText('Gelen cihazı seçin.')).toHaveLength(2));
});

it('closes without a question when a prefilled intake is untouched', async () => {
  const phone = await createOfflinePhone();
  const { customerId } = await createDevice(phone);
  await renderApp(phone, 'WorkOrderIntake', { customerId });
  await screen.findByText('iPhone 13');

  await pressControl('Kapat');

  expect(screen.queryByText('İş emrini aç')).toBeNull();
});
