/**
 * Builders that save records through real mutations and return them. `client` is anything with
 * `saveMutation` and `getRecord`: the in-memory shop, or the app's test client or phone.
 */
import { randomUUID } from 'node:crypto';

let idCount = 0;

/** Ids sort in the order of their creation, like the app's. */
export function createTestId() {
  idCount += 1;
  return idCount.toString(16).padStart(8, '0') + randomUUID().slice(8);
}

async function saveRecord(client, mutationName, table, input) {
  const id = input.id ?? createTestId();
  await client.saveMutation(mutationName, { ...input, id });
  return client.getRecord(table, id);
}

export function createCustomer(client, overrides = {}) {
  return saveRecord(client, 'createCustomer', 'customers', {
    name: 'Ayla Kaya',
    phone: '+905321112233',
    ...overrides,
  });
}

export async function createDevice(client, { customerId, ...overrides } = {}) {
  return saveRecord(client, 'createDevice', 'devices', {
    customerId: customerId ?? (await createCustomer(client)).id,
    type: 'phone',
    brand: 'Apple',
    model: 'iPhone 13',
    ...overrides,
  });
}

export async function createWorkOrder(client, { customerId, deviceId, ...overrides } = {}) {
  const device = deviceId
    ? await client.getRecord('devices', deviceId)
    : await createDevice(client, { customerId });
  return saveRecord(client, 'createWorkOrder', 'workOrders', {
    customerId: device.customerId,
    deviceId: device.id,
    fault: 'Ekran kırık',
    ...overrides,
  });
}

/** By default: 5 in stock, bought at 600 lira and sold at 1,000 lira plus 20% VAT. */
export function createStockItem(client, overrides = {}) {
  return saveRecord(client, 'createStockItem', 'stockItems', {
    name: 'iPhone 13 ekran',
    buyPrice: 60_000,
    sellPrice: 100_000,
    vatRate: 20,
    qty: 5000,
    minQty: 1000,
    ...overrides,
  });
}

/** By default: one piece of labour at 1,000 lira plus 20% VAT. A `stockItemId` makes it a part. */
export function createLineInput(overrides = {}) {
  return {
    id: createTestId(),
    kind: overrides.stockItemId ? 'part' : 'labour',
    description: 'Ekran değişimi',
    qty: 1000,
    unitPrice: 100_000,
    unitCost: 0,
    vatRate: 20,
    ...overrides,
  };
}

export function addWorkOrderLine(client, workOrder, overrides = {}) {
  return saveRecord(client, 'addWorkOrderLine', 'lines', {
    ...createLineInput(overrides),
    workOrderId: workOrder.id,
  });
}

export function recordPayment(client, input) {
  return saveRecord(client, 'recordPayment', 'payments', { method: 'cash', ...input });
}

export function payWorkOrder(client, { id, customerId }, amount) {
  return recordPayment(client, { customerId, workOrderId: id, amount });
}

/** Delivers at the current total, leaving what is unpaid on the account. */
export async function deliverWorkOrder(client, { id }) {
  const { total } = await client.getRecord('workOrders', id);
  return saveRecord(client, 'deliverWorkOrder', 'workOrders', {
    id,
    expectedTotal: total,
    shouldPostRemainder: true,
  });
}

/** `lines` and `payments` hold overrides. By default one line of 1,200 lira gross is paid in cash. */
export function createSale(
  client,
  { lines = [{}], payments = [{ amount: 120_000 }], ...overrides } = {},
) {
  return saveRecord(client, 'createSale', 'sales', {
    lines: lines.map((line) =>
      createLineInput({ kind: 'part', description: 'Şarj adaptörü', ...line }),
    ),
    payments: payments.map((payment) => ({ id: createTestId(), method: 'cash', ...payment })),
    ...overrides,
  });
}

/** By default: an expense of 100 lira in cash. */
export function addCashEntry(client, overrides = {}) {
  return saveRecord(client, 'addCashEntry', 'cashMoves', {
    kind: 'expense',
    category: 'meals',
    amount: 10_000,
    method: 'cash',
    ...overrides,
  });
}

export function closeDay(client, countedCash) {
  return saveRecord(client, 'closeDay', 'dayCloses', { countedCash });
}

export function refundWorkOrder(client, { id, customerId }, amount) {
  return saveRecord(client, 'recordRefund', 'payments', {
    customerId,
    workOrderId: id,
    amount,
    method: 'cash',
  });
}

/** Returns `qty` of the sale's first line: against cash with a `refundAmount`, else to the account. */
export async function returnFirstSaleLine(client, sale, { qty = 1000, refundAmount } = {}) {
  const saleLine = (await client.listRecords('lines')).find(({ refId }) => refId === sale.id);
  return saveRecord(client, 'createSaleReturn', 'saleReturns', {
    saleId: sale.id,
    lines: [{ saleLineId: saleLine.id, qty }],
    refund: refundAmount && { id: createTestId(), amount: refundAmount, method: 'cash' },
  });
}

/** By default: 10 units that the cash box does not pay. */
export function recordPurchase(client, stockItem, overrides = {}) {
  return saveRecord(client, 'recordPurchase', 'stockMoves', {
    stockItemId: stockItem.id,
    qty: 10_000,
    ...overrides,
  });
}

/** By default: a debt of 500 lira. */
export function addLedgerEntry(client, customer, overrides = {}) {
  return saveRecord(client, 'addLedgerEntry', 'ledgerEntries', {
    customerId: customer.id,
    amount: 50_000,
    ...overrides,
  });
}
