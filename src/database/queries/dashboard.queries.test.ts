import {
  createCustomer,
  createSale,
  createWorkOrder,
  recordPayment,
} from '../../../packages/domain/test/builders';
import { openOfflineClient } from '../../../test/support/testClient';
import { getDashboard } from './dashboard.queries';

const TODAY = '2026-03-10';

async function createReadyOrder(client, readyAt) {
  client.setTime(readyAt);
  const { id } = await createWorkOrder(client, { dueDate: '2026-03-05' });
  await client.saveMutation('setWorkOrderStatus', { id, status: 'ready' });
  return id;
}

describe('getDashboard', () => {
  it("keeps yesterday's sale in the cash balance, but not in today's figures", async () => {
    const client = await openOfflineClient();
    client.setTime('2026-03-09T20:30:00.000Z');
    await createSale(client);

    expect(await client.runQuery(getDashboard, TODAY)).toMatchObject({
      cashBalance: 120_000,
      cashChange: 0,
      turnover: 0,
      saleCount: 0,
    });
  });

  it("does not offset a debt with another customer's advance", async () => {
    const client = await openOfflineClient();
    await createSale(client, { customerId: (await createCustomer(client)).id, payments: [] });
    await recordPayment(client, { customerId: (await createCustomer(client)).id, amount: 50_000 });

    expect(await client.runQuery(getDashboard, TODAY)).toMatchObject({
      totalOwed: 120_000,
      debtorCount: 1,
    });
  });

  it('lists a ready order as uncollected from its seventh day', async () => {
    const client = await openOfflineClient();
    const id = await createReadyOrder(client, '2026-03-03T20:59:00.000Z');
    await createReadyOrder(client, '2026-03-03T21:00:00.000Z');

    expect((await client.runQuery(getDashboard, TODAY)).uncollectedOrders).toMatchObject([{ id }]);
  });

  it('lists an unfinished order as overdue from the day after its due date', async () => {
    const client = await openOfflineClient();
    await createReadyOrder(client, '2026-03-09T09:00:00.000Z');
    await createWorkOrder(client, { dueDate: TODAY });
    const { id } = await createWorkOrder(client, { dueDate: '2026-03-09' });

    expect((await client.runQuery(getDashboard, TODAY)).overdueOrders).toMatchObject([{ id }]);
  });
});
