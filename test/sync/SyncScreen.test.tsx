import { screen, waitFor } from '@testing-library/react-native';
import { createCustomer, createWorkOrder } from '../../packages/domain/test/builders';
import { countOutbox } from '../../src/database/queries/outbox.queries';
import { openClient } from '../support/testClient';
import { createOnlinePhone, renderApp } from '../support/testPhone';
import { createServerShop } from '../support/testServer';
import { pressControl } from '../support/userActions';

/** Shows a deletion that was rejected, because another phone had opened an order for the customer. */
async function showRejectedDeletion() {
  const { owner, technician } = await createServerShop();
  const otherClient = await openClient(technician);
  const customer = await createCustomer(otherClient);
  await otherClient.syncNow();
  const phone = await createOnlinePhone(owner);
  const workOrder = await createWorkOrder(otherClient, { customerId: customer.id });
  await otherClient.syncNow();
  await phone.saveMutation('deleteCustomer', { id: customer.id });
  await phone.syncNow();
  await renderApp(phone, 'Sync');
  return { phone, otherClient, workOrder };
}

it('shows a rejected change with its subject and the reason', async () => {
  await showRejectedDeletion();

  expect(await screen.findByText('Açık iş emri olan müşteri silinemez.')).toBeOnTheScreen();
  expect(screen.getByText(/^Ayla Kaya · Bugün/)).toBeOnTheScreen();
});

it('gets a rejected change accepted when it is sent again after its cause is gone', async () => {
  const { phone, otherClient, workOrder } = await showRejectedDeletion();
  await otherClient.saveMutation('cancelWorkOrder', { id: workOrder.id });
  await otherClient.syncNow();
  await phone.syncNow();

  await pressControl('Yeniden gönder');

  await waitFor(async () => {
    await otherClient.syncNow();
    expect((await otherClient.getRecord('customers', workOrder.customerId)).deleted).toBe(true);
  });
});

it('discards a rejected change after one question', async () => {
  const { phone } = await showRejectedDeletion();
  await pressControl('Sil');

  await pressControl('Kaydı sil');

  await screen.findByText('Her şey güncel');
  expect((await phone.runQuery(countOutbox)).rejectedCount).toBe(0);
});
