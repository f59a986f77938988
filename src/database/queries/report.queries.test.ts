import { toPartLine } from '@tezgah/domain';
import {
  addCashEntry,
  addWorkOrderLine,
  createCustomer,
  createSale,
  createStockItem,
  createTestId,
  createWorkOrder,
  deliverWorkOrder,
  payWorkOrder,
  recordPayment,
} from '../../../packages/domain/test/builders';
import { openOfflineClient } from '../../../test/support/testClient';
import { getReport } from './report.queries';

const MONDAY = '2026-03-09';
const TUESDAY = '2026-03-10';
const WEDNESDAY = '2026-03-11';

let client;

beforeEach(async () => {
  client = await openOfflineClient();
  setDay(MONDAY);
});

function setDay(day) {
  client.setTime(`${day}T09:00:00.000Z`);
}

function loadReport(startDate, endDate = startDate, today = '2026-12-31') {
  return client.runQuery(getReport, { range: { startDate, endDate }, today });
}

async function createDeliveredOrder(orderOverrides = {}) {
  const order = await createWorkOrder(client, orderOverrides);
  await addWorkOrderLine(client, order);
  return deliverWorkOrder(client, order);
}

async function createAccountSale(...lines) {
  return createSale(client, { customerId: (await createCustomer(client)).id, lines, payments: [] });
}

function returnSaleLine(sale, saleLineId, qty, refundAmount?) {
  return client.saveMutation('createSaleReturn', {
    id: createTestId(),
    saleId: sale.id,
    lines: [{ saleLineId, qty }],
    refund: refundAmount && { id: createTestId(), amount: refundAmount, method: 'cash' },
  });
}

describe('turnover', () => {
  it('counts an order when it is delivered, and its deposit as a collection only', async () => {
    const order = await createWorkOrder(client);
    await addWorkOrderLine(client, order, { unitPrice: 300_000, priceIncludesVat: true });
    await payWorkOrder(client, order, 50_000);
    setDay(WEDNESDAY);
    await payWorkOrder(client, order, 250_000);
    await deliverWorkOrder(client, order);

    expect(await loadReport(MONDAY)).toMatchObject({ collections: 50_000, turnover: 0 });
    expect(await loadReport(WEDNESDAY)).toMatchObject({ collections: 250_000, turnover: 250_000 });
  });

  it('counts an order of 1,100 net that is settled for 1,200 as 1,000', async () => {
    const order = await createWorkOrder(client);
    await addWorkOrderLine(client, order, { unitPrice: 110_000 });
    const discount = { kind: 'total', value: 120_000 };
    await client.saveMutation('setWorkOrderDiscount', { id: order.id, discount });
    await deliverWorkOrder(client, order);

    expect((await loadReport(MONDAY)).turnover).toBe(100_000);
  });

  it('stays the same when a sale and an order are invoiced', async () => {
    const sale = await createAccountSale({ unitPrice: 25_000 });
    const order = await createDeliveredOrder();
    const reportBefore = await loadReport(MONDAY);

    await client.saveMutation('createInvoice', {
      id: createTestId(),
      refType: 'sale',
      refId: sale.id,
    });
    await client.saveMutation('createInvoice', {
      id: createTestId(),
      refType: 'work_order',
      refId: order.id,
    });

    expect(reportBefore.turnover).toBe(125_000);
    expect((await loadReport(MONDAY)).turnover).toBe(125_000);
  });

  it('keeps the price and cost of a sale after its item changes', async () => {
    const item = await createStockItem(client);
    await createSale(client, { lines: [toPartLine(item, 1000)] });
    setDay('2026-04-02');

    await client.saveMutation('updateStockItem', {
      id: item.id,
      buyPrice: 90_000,
      sellPrice: 150_000,
    });

    expect(await loadReport('2026-03-01', '2026-03-31')).toMatchObject({
      turnover: 100_000,
      grossProfit: 40_000,
    });
  });

  it('counts a sale at 21:30 UTC on the next day, as in Istanbul', async () => {
    client.setTime('2026-03-09T21:30:00.000Z');
    await createSale(client);

    expect((await loadReport('2026-03-09')).turnover).toBe(0);
    expect((await loadReport('2026-03-10')).turnover).toBe(100_000);
  });

  it('subtracts a return, with its cost and VAT, on the day of the return', async () => {
    const lineId = createTestId();
    const sale = await createAccountSale({ id: lineId, qty: 2000, unitCost: 60_000 });
    setDay(TUESDAY);
    await returnSaleLine(sale, lineId, 1000);

    expect((await loadReport(MONDAY)).turnover).toBe(200_000);
    expect(await loadReport(TUESDAY)).toMatchObject({
      turnover: -100_000,
      cost: -60_000,
      vat: -20_000,
    });
  });

  it('has a point for each day, also for one with no sale', async () => {
    await createSale(client);

    expect((await loadReport(MONDAY, TUESDAY)).series.points).toEqual([
      { start: '2026-03-08T21:00:00.000Z', turnover: 100_000 },
      { start: '2026-03-09T21:00:00.000Z', turnover: 0 },
    ]);
  });

  it('compares a week so far with the same days of the week before', async () => {
    await createSale(client);
    setDay(WEDNESDAY);
    await createSale(client);

    const { comparison } = await loadReport('2026-03-16', '2026-03-22', '2026-03-17');

    expect(comparison).toMatchObject({
      range: { startDate: MONDAY, endDate: TUESDAY },
      turnover: 100_000,
    });
  });

  it('splits VAT by rate', async () => {
    await createAccountSale(
      { vatRate: 20 },
      { unitPrice: 1005, vatRate: 10 },
      { unitPrice: 1005, vatRate: 10 },
    );

    expect((await loadReport(MONDAY)).vatTotals).toEqual([
      { vatRate: 10, net: 2010, vat: 202 },
      { vatRate: 20, net: 100_000, vat: 20_000 },
    ]);
  });
});

describe('cash figures', () => {
  it('counts neither purchases nor withdrawals as expenses', async () => {
    await addCashEntry(client, { amount: 10_000 });
    await addCashEntry(client, { kind: 'purchase', category: 'stock_purchase' });
    await addCashEntry(client, { kind: 'withdrawal', category: 'owner_withdrawal' });

    expect(await loadReport(MONDAY)).toMatchObject({ expenses: 10_000, netProfit: -10_000 });
  });

  it('lists the largest expense category first', async () => {
    await addCashEntry(client, { category: 'meals', amount: 10_000 });
    await addCashEntry(client, { category: 'rent', amount: 900_000 });
    await addCashEntry(client, { category: 'meals', amount: 5000 });

    expect((await loadReport(MONDAY)).expenseTotals).toEqual([
      { category: 'rent', amount: 900_000 },
      { category: 'meals', amount: 15_000 },
    ]);
  });

  it('leaves out a voided expense', async () => {
    const { id } = await addCashEntry(client);
    await client.saveMutation('voidCashEntry', { id });

    expect(await loadReport(MONDAY)).toMatchObject({ expenses: 0, expenseTotals: [] });
  });

  it("shows other income beside net profit, without the owner's deposits", async () => {
    await addCashEntry(client, { kind: 'income', category: 'other_income', amount: 7000 });
    await addCashEntry(client, { kind: 'capital', category: 'owner_deposit' });

    expect(await loadReport(MONDAY)).toMatchObject({ otherIncome: 7000, netProfit: 0 });
  });

  it('collects 450 from cash sales of 300 and 200 and a refund of 50', async () => {
    const line = { unitPrice: 5000, priceIncludesVat: true };
    const lineId = createTestId();
    await createSale(client, { lines: [{ ...line, qty: 6000 }], payments: [{ amount: 30_000 }] });
    const sale = await createSale(client, {
      lines: [{ ...line, id: lineId, qty: 4000 }],
      payments: [{ amount: 20_000 }],
    });
    await returnSaleLine(sale, lineId, 1000, 5000);

    expect(await loadReport(MONDAY)).toMatchObject({ collections: 45_000, expenses: 0 });
  });

  it('splits collections by method', async () => {
    const { id: customerId } = await createCustomer(client);
    await recordPayment(client, { customerId, amount: 30_000, method: 'card' });

    expect((await loadReport(MONDAY)).collectionTotals).toEqual([
      { method: 'cash', amount: 0 },
      { method: 'card', amount: 30_000 },
      { method: 'transfer', amount: 0 },
    ]);
  });
});

describe('top items', () => {
  it('ranks parts by turnover, without labour', async () => {
    const cable = { description: 'Kablo', unitPrice: 10_000, qty: 2000 };
    await createAccountSale(cable, cable, { description: 'Ekran' }, { kind: 'labour' });

    expect((await loadReport(MONDAY)).topItems).toEqual([
      { name: 'Ekran', qty: 1000, turnover: 100_000 },
      { name: 'Kablo', qty: 4000, turnover: 40_000 },
    ]);
  });

  it('lists a stock item once, under its present name', async () => {
    const { id: stockItemId } = await createStockItem(client, { name: 'iPhone 13 ekran' });
    await createAccountSale(
      { stockItemId, description: 'Ekran' },
      { stockItemId, description: 'LCD' },
    );

    expect((await loadReport(MONDAY)).topItems).toEqual([
      { name: 'iPhone 13 ekran', qty: 2000, turnover: 200_000 },
    ]);
  });
});

describe('work orders', () => {
  it('counts delivered orders and their turnover by assignee', async () => {
    const assignment = { assignedMemberId: client.memberId };
    await createDeliveredOrder(assignment);
    await deliverWorkOrder(client, await createWorkOrder(client, assignment));
    await addWorkOrderLine(client, await createWorkOrder(client, assignment));
    await createDeliveredOrder({ assignedMemberId: null });

    expect((await loadReport(MONDAY)).technicianTotals).toEqual([
      { name: 'Hakan Usta', orderCount: 2, turnover: 100_000 },
      { name: null, orderCount: 1, turnover: 100_000 },
    ]);
  });

  it('counts the orders that were opened in the range by their present status', async () => {
    const order = await createWorkOrder(client);
    await createWorkOrder(client);
    setDay(TUESDAY);
    await deliverWorkOrder(client, order);
    await createWorkOrder(client);

    expect((await loadReport(MONDAY)).statusCounts).toEqual([
      { status: 'received', orderCount: 1 },
      { status: 'delivered', orderCount: 1 },
    ]);
  });
});
