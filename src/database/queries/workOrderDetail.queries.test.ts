import { createWorkOrder, payWorkOrder } from '../../../packages/domain/test/builders';
import { openOfflineClient } from '../../../test/support/testClient';
import { findWorkOrderAggregate } from './workOrderDetail.queries';

it('names the member who voided a payment', async () => {
  const client = await openOfflineClient();
  const order = await createWorkOrder(client);
  await payWorkOrder(client, order, 20_000);
  const { id } = await payWorkOrder(client, order, 30_000);
  await client.saveMutation('voidPayment', { id });

  const { payments } = await client.runQuery(findWorkOrderAggregate, order.id);

  expect(payments).toMatchObject([
    { amount: 20_000, voidedBy: null },
    { amount: 30_000, voidedBy: client.memberId },
  ]);
});

it('returns null for an unknown id', async () => {
  const client = await openOfflineClient();

  expect(await client.runQuery(findWorkOrderAggregate, 'unknown')).toBeNull();
});
