import { screen } from '@testing-library/react-native';
import { addWorkOrderLine, createWorkOrder } from '../../packages/domain/test/builders';
import { openClient } from '../support/testClient';
import { createOnlinePhone, renderApp } from '../support/testPhone';
import { createServerShop } from '../support/testServer';
import { enterText, pressControl } from '../support/userActions';

/** Sets an unpaid order of 1,200 lira to delivered, which opens the delivery sheet. */
async function startDelivery() {
  const { owner, technician } = await createServerShop();
  const phone = await createOnlinePhone(owner);
  const order = await createWorkOrder(phone);
  await addWorkOrderLine(phone, order, { unitPrice: 100_000, vatRate: 20 });
  await renderApp(phone, 'WorkOrderDetail', { id: order.id });
  await pressControl('Durum: Alındı');
  await pressControl('Teslim edildi', 'radio');

  async function readServerState() {
    await phone.syncNow();
    const client = await openClient(technician);
    const { status, paid } = await client.getRecord('workOrders', order.id);
    const { balance } = await client.getRecord('customers', order.customerId);
    return { status, paid, balance };
  }
  return { readServerState };
}

it('blocks the delivery while the total is neither paid nor posted to the account', async () => {
  const { readServerState } = await startDelivery();
  await enterText('Alınan tutar', '0');

  await pressControl('Teslim et');

  expect(
    await screen.findByText('Tutarın tamamını alın veya kalanı veresiye yazın.'),
  ).toBeOnTheScreen();
  expect(await readServerState()).toEqual({ status: 'received', paid: 0, balance: 0 });
});

it('raises the balance by 1,200 when the total is posted to the account', async () => {
  const { readServerState } = await startDelivery();
  await pressControl('Veresiye', 'radio');

  await pressControl('Veresiye yaz ve teslim et');

  await screen.findByText('Müşteriye teslim edildi');
  expect(await readServerState()).toEqual({ status: 'delivered', paid: 0, balance: 120_000 });
});

it('delivers with no debt when the total is paid', async () => {
  const { readServerState } = await startDelivery();

  await pressControl('₺1.200,00 al ve teslim et');

  await screen.findByText('Müşteriye teslim edildi');
  expect(await readServerState()).toEqual({ status: 'delivered', paid: 120_000, balance: 0 });
});
