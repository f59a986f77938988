/** What holds for a shop's records after any sequence of mutations, on a phone and on the server. */
import assert from 'node:assert/strict';
import {
  getCountDifference,
  getDiscountAmount,
  getReceivedAmount,
  getSignedAmount,
  PAYMENT_METHODS,
  sumBy,
  sumGrossBeforeDiscount,
} from '../src/index.ts';

const TABLE_NAMES = [
  'stockItems',
  'stockMoves',
  'customers',
  'ledgerEntries',
  'cashBoxes',
  'cashMoves',
  'dayCloses',
  'workOrders',
  'sales',
  'saleReturns',
  'lines',
  'payments',
];

function filterRecords(records, expectedFields) {
  const entries = Object.entries(expectedFields);
  return records.filter((record) => entries.every(([key, value]) => record[key] === value));
}

function sumField(records, field, expectedFields) {
  return sumBy(filterRecords(records, expectedFields), (record) => record[field]);
}

function sumReceived(payments, expectedFields) {
  return sumBy(filterRecords(payments, { ...expectedFields, voidedAt: null }), getReceivedAmount);
}

/** Each check takes the records by table name. They use `assert`, so that they also run outside Jest. */
export const CHECK_BY_INVARIANT = {
  'each quantity equals the sum of its stock moves': ({ stockItems, stockMoves }) => {
    for (const { id, qty } of stockItems) {
      assert.equal(qty, sumField(stockMoves, 'delta', { stockItemId: id }));
    }
  },

  'an order holds the stock of its parts unless it is cancelled': ({
    workOrders,
    lines,
    stockMoves,
  }) => {
    const stockLines = lines.filter(({ stockItemId, deleted }) => stockItemId && !deleted);
    for (const { id, status } of workOrders) {
      const heldQty = status === 'cancelled' ? 0 : sumField(stockLines, 'qty', { refId: id });
      assert.equal(heldQty + sumField(stockMoves, 'delta', { refId: id }), 0);
    }
  },

  'each balance equals the sum of its ledger entries': ({ customers, ledgerEntries }) => {
    for (const { id, balance } of customers) {
      assert.equal(balance, sumField(ledgerEntries, 'amount', { customerId: id }));
    }
  },

  'each balance equals what was charged less what was paid': (records) => {
    for (const { id: customerId, balance } of records.customers) {
      const chargedAmount =
        sumField(records.workOrders, 'total', { customerId, status: 'delivered' }) +
        sumField(records.sales, 'total', { customerId }) -
        sumField(records.sales, 'returnedTotal', { customerId }) +
        sumField(records.ledgerEntries, 'amount', { customerId, refType: 'manual' });
      assert.equal(balance, chargedAmount - sumReceived(records.payments, { customerId }));
    }
  },

  'the cash box equals the sum of its moves by method': ({ cashBoxes: [cashBox], cashMoves }) => {
    for (const method of PAYMENT_METHODS) {
      assert.equal(cashBox[method], sumBy(filterRecords(cashMoves, { method }), getSignedAmount));
    }
  },

  "the cash box's count adjustment equals the moves of its day closes": ({
    cashBoxes: [cashBox],
    cashMoves,
  }) => {
    const closingMoves = filterRecords(cashMoves, { refType: 'day_close' });
    assert.equal(cashBox.countAdjustment, sumBy(closingMoves, getSignedAmount));
  },

  "each day close's moves add up to its difference": ({ dayCloses, cashMoves }) => {
    for (const dayClose of dayCloses) {
      const closingMoves = filterRecords(cashMoves, { refId: dayClose.id });
      assert.equal(sumBy(closingMoves, getSignedAmount), getCountDifference(dayClose));
    }
  },

  'the cash box holds each payment that is not voided, once': ({ payments, cashMoves }) => {
    for (const { id } of payments) {
      const movedAmount = sumBy(filterRecords(cashMoves, { refId: id }), getSignedAmount);
      assert.equal(movedAmount, sumReceived(payments, { id }));
    }
  },

  "each document's total equals the sum of its lines": ({
    workOrders,
    sales,
    saleReturns,
    lines,
  }) => {
    for (const { id, total } of [...workOrders, ...sales]) {
      assert.equal(total, sumField(lines, 'gross', { refId: id, deleted: false }));
    }
    for (const { id, total } of saleReturns) {
      assert.equal(total + sumField(lines, 'gross', { refId: id }), 0);
    }
  },

  "each document's paid amount equals the sum of its payments": ({
    workOrders,
    sales,
    payments,
  }) => {
    for (const { id, paid } of workOrders) {
      assert.equal(paid, sumReceived(payments, { workOrderId: id }));
    }
    for (const { id, paid } of sales) {
      assert.equal(paid, sumReceived(payments, { saleId: id, kind: 'payment' }));
    }
  },

  "each line's net and VAT add up to its gross": ({ lines }) => {
    for (const { net, vat, gross } of lines) assert.equal(net + vat, gross);
  },

  "an order's allocated discount equals the discount given": ({ workOrders, lines }) => {
    for (const { id, discount } of workOrders) {
      const orderLines = filterRecords(lines, { refId: id, deleted: false });
      const givenAmount = discount
        ? getDiscountAmount(discount, sumGrossBeforeDiscount(orderLines))
        : 0;
      assert.equal(
        sumBy(orderLines, (line) => line.discount),
        givenAmount,
      );
    }
  },

  'returns never exceed their sale line, and add up to it once all is returned': ({ lines }) => {
    for (const saleLine of filterRecords(lines, { refType: 'sale' })) {
      const [remainingQty, ...remainingAmounts] = [
        'qty',
        'discount',
        'net',
        'vat',
        'gross',
        'cost',
      ].map((field) => saleLine[field] + sumField(lines, field, { returnedLineId: saleLine.id }));
      assert.ok(
        Math.min(remainingQty, ...remainingAmounts) >= 0,
        `line ${saleLine.id} is exceeded`,
      );
      if (remainingQty === 0) assert.deepEqual(remainingAmounts, [0, 0, 0, 0, 0]);
    }
  },
};

/** Reads the tables that the checks take, from any client that has `listRecords`. */
export async function readMoneyRecords(client) {
  const entries = TABLE_NAMES.map(async (table) => [table, await client.listRecords(table)]);
  return Object.fromEntries(await Promise.all(entries));
}

export async function expectInvariants(client) {
  const records = await readMoneyRecords(client);
  for (const checkInvariant of Object.values(CHECK_BY_INVARIANT)) checkInvariant(records);
}
