import {
  addWorkOrderLine,
  createCustomer,
  createSale,
  createTestId,
  createWorkOrder,
  deliverWorkOrder,
  payWorkOrder,
  recordPayment,
} from '../../../packages/domain/test/builders';
import { openOfflineClient } from '../../../test/support/testClient';
import { getAccountSummary, getDepositAccounts, listLedgerEntries } from './ledger.queries';

const FIRST_PAGE = { limit: 40, offset: 0 };

describe('listLedgerEntries', () => {
  it('gives each entry the balance after it, newest first', async () => {
    const client = await openOfflineClient();
    const { id: customerId } = await createCustomer(client);
    await createSale(client, { customerId, payments: [] });
    await recordPayment(client, { customerId, amount: 30_000, method: 'card' });

    expect(await client.runQuery(listLedgerEntries, customerId, FIRST_PAGE)).toMatchObject([
      { amount: -30_000, balance: 90_000, payment: { method: 'card' }, isDeposit: false },
      { amount: 120_000, balance: 120_000, payment: null, isDeposit: false },
    ]);
  });

  it('continues the running balance on a later page', async () => {
    const client = await openOfflineClient();
    const { id: customerId } = await createCustomer(client);
    for (const amount of [100, 2000, -30_000, 400_000, 5_000_000]) {
      await client.saveMutation('addLedgerEntry', { id: createTestId(), customerId, amount });
    }
    await recordPayment(client, { customerId: (await createCustomer(client)).id, amount: 7 });

    const rows = await client.runQuery(listLedgerEntries, customerId, { limit: 2, offset: 2 });

    expect(rows.map((row) => row.balance)).toEqual([-27_900, 2100]);
  });

  it('marks only a payment that precedes the delivery as a deposit', async () => {
    const client = await openOfflineClient();
    const order = await createWorkOrder(client);
    await addWorkOrderLine(client, order);
    await payWorkOrder(client, order, 50_000);
    client.setTime(new Date(Date.now() + 60_000).toISOString());
    await deliverWorkOrder(client, order);
    await payWorkOrder(client, order, 70_000);

    expect(await client.runQuery(listLedgerEntries, order.customerId, FIRST_PAGE)).toMatchObject([
      { amount: -70_000, isDeposit: false },
      { amount: 120_000, isDeposit: false },
      { amount: -50_000, isDeposit: true },
    ]);
  });

  it('debits a delivery before the payment that is saved with it', async () => {
    const client = await openOfflineClient();
    const order = await createWorkOrder(client);
    const { id, customerId } = order;
    await addWorkOrderLine(client, order);
    const payment = { id: createTestId(), amount: 50_000, method: 'cash' };

    await client.workspace.saveMutations([
      { name: 'recordPayment', input: { ...payment, customerId, workOrderId: id } },
      {
        name: 'deliverWorkOrder',
        input: { id, expectedTotal: 120_000, shouldPostRemainder: true },
      },
    ]);

    const rows = await client.runQuery(listLedgerEntries, customerId, FIRST_PAGE);
    expect(rows.map((row) => row.balance)).toEqual([70_000, 120_000]);
  });

  it('lists a voided payment beside its reversal', async () => {
    const client = await openOfflineClient();
    const { id: customerId } = await createCustomer(client);
    const { id } = await recordPayment(client, { customerId, amount: 30_000 });

    await client.saveMutation('voidPayment', { id });

    expect(await client.runQuery(listLedgerEntries, customerId, FIRST_PAGE)).toMatchObject([
      { amount: 30_000, balance: 0, isVoided: false },
      { amount: -30_000, balance: -30_000, isVoided: true },
    ]);
  });
});

describe('getAccountSummary', () => {
  it('sums the deposits of open orders only', async () => {
    const client = await openOfflineClient();
    const openOrder = await createWorkOrder(client);
    const { customerId } = openOrder;
    const cancelledOrder = await createWorkOrder(client, { customerId });
    await payWorkOrder(client, openOrder, 50_000);
    await payWorkOrder(client, cancelledOrder, 20_000);
    await client.saveMutation('cancelWorkOrder', { id: cancelledOrder.id });

    expect((await client.runQuery(getAccountSummary, customerId)).openDepositTotal).toBe(50_000);
  });

  it('does not take a voided payment for the last payment', async () => {
    const client = await openOfflineClient();
    const { id: customerId } = await createCustomer(client);
    const { id } = await recordPayment(client, { customerId, amount: 30_000 });
    await client.saveMutation('voidPayment', { id });

    expect((await client.runQuery(getAccountSummary, customerId)).lastPaymentAt).toBeNull();
  });
});

describe('getDepositAccounts', () => {
  it("sums the deposits of a customer's open orders beside their balance", async () => {
    const client = await openOfflineClient();
    const order = await createWorkOrder(client);
    const { customerId } = order;
    await createSale(client, { customerId, payments: [] });
    await payWorkOrder(client, order, 50_000);
    await payWorkOrder(client, await createWorkOrder(client, { customerId }), 20_000);

    expect(await client.runQuery(getDepositAccounts)).toEqual({
      [customerId]: { balance: 50_000, openDepositTotal: 70_000 },
    });
  });

  it('leaves out a customer whose deposit belongs to a delivered order', async () => {
    const client = await openOfflineClient();
    const order = await createWorkOrder(client);
    await addWorkOrderLine(client, order);
    await payWorkOrder(client, order, 50_000);
    await deliverWorkOrder(client, order);

    expect(await client.runQuery(getDepositAccounts)).toEqual({});
  });
});
