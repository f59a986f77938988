/**
 * Random actions that move money or stock. An action is plain data that picks its targets from the
 * records that a client sees, so one sequence runs on the in-memory shop or across several phones.
 */
import * as fc from 'fast-check';
import {
  calculateReturnAmounts,
  getReturnedQuantity,
  isOpenStatus,
  PAYMENT_METHODS,
  priceLines,
  sumLineAmounts,
} from '../src/index.ts';
import {
  amountArbitrary,
  discountArbitrary,
  linePricingArbitrary,
  quantityArbitrary,
} from './arbitraries.ts';
import { createLineInput, createStockItem, createTestId, createWorkOrder } from './builders.ts';

export const isOpenOrder = ({ status }) => isOpenStatus(status);
const isOriginalEntry = ({ reversalOfId }) => reversalOfId === null;

export async function pickRecord(client, table, index, isEligible = () => true) {
  const records = (await client.listRecords(table)).filter(isEligible);
  return records[index % records.length];
}

function toPaymentInput({ amount, method }) {
  return { id: createTestId(), amount, method };
}

/** Every third line has no stock item. */
async function toLineInput(client, pricing, index) {
  const stockItem = index % 3 === 0 ? undefined : await pickRecord(client, 'stockItems', index);
  return createLineInput({ ...pricing, stockItemId: stockItem?.id });
}

async function toSaleInput(customer, action, client) {
  const { targetIndex, discount, isAlternative: hasCustomer } = action;
  const lines = await Promise.all(
    action.pricings.map((pricing, index) => toLineInput(client, pricing, targetIndex + index)),
  );
  const amount = hasCustomer ? action.amount : sumLineAmounts(priceLines(lines, discount)).gross;
  const payments = amount === 0 ? [] : [toPaymentInput({ ...action, amount })];
  return {
    id: createTestId(),
    customerId: hasCustomer ? customer.id : null,
    lines,
    discount,
    payments,
  };
}

async function toReturnInput(saleLine, action, client) {
  const sale = await client.getRecord('sales', saleLine.refId);
  const returnedQty = getReturnedQuantity(saleLine.id, await client.listRecords('lines'));
  const qty = Math.min(action.qty, saleLine.qty - returnedQty);
  const amount = calculateReturnAmounts(saleLine, returnedQty, qty).gross;
  if (amount === 0) return undefined;

  const isCredited = action.isAlternative && sale.customerId !== null;
  const refund = isCredited ? null : toPaymentInput({ ...action, amount });
  return { id: createTestId(), saleId: sale.id, lines: [{ saleLineId: saleLine.id, qty }], refund };
}

async function toOpenLineInput(workOrder, { targetIndex }, client) {
  const isOrderLine = ({ refId, deleted }) => refId === workOrder.id && !deleted;
  const line = await pickRecord(client, 'lines', targetIndex, isOrderLine);
  return line && { id: line.id };
}

function toOrderPaymentInput({ id, customerId }, action) {
  return { ...toPaymentInput(action), customerId, workOrderId: action.isAlternative ? null : id };
}

/**
 * By mutation name: the `table` of its target, which of those records `isEligible`, and `toInput`,
 * which gives the target's id by default, and undefined to skip the action. Each input is valid for
 * what an owner's client sees.
 */
export const MONEY_ACTIONS = {
  createWorkOrder: {
    table: 'devices',
    toInput: ({ id, customerId }) => ({
      id: createTestId(),
      customerId,
      deviceId: id,
      fault: 'Açılmıyor',
    }),
  },
  addWorkOrderLine: {
    table: 'workOrders',
    weight: 4,
    isEligible: isOpenOrder,
    toInput: async ({ id }, { pricings, targetIndex }, client) => ({
      ...(await toLineInput(client, pricings[0], targetIndex)),
      workOrderId: id,
    }),
  },
  updateWorkOrderLine: {
    table: 'workOrders',
    isEligible: isOpenOrder,
    toInput: async (workOrder, action, client) => {
      const input = await toOpenLineInput(workOrder, action, client);
      return input && { ...input, ...action.pricings[0] };
    },
  },
  removeWorkOrderLine: { table: 'workOrders', isEligible: isOpenOrder, toInput: toOpenLineInput },
  setWorkOrderDiscount: {
    table: 'workOrders',
    isEligible: isOpenOrder,
    toInput: ({ id }, { discount }) => ({ id, discount }),
  },
  deliverWorkOrder: {
    table: 'workOrders',
    isEligible: isOpenOrder,
    toInput: ({ id, total, paid }) => ({
      id,
      expectedTotal: total,
      expectedPaid: paid,
      shouldPostRemainder: paid < total,
    }),
  },
  cancelWorkOrder: { table: 'workOrders', isEligible: isOpenOrder },
  recordPayment: { table: 'workOrders', weight: 2, toInput: toOrderPaymentInput },
  recordRefund: { table: 'workOrders', toInput: toOrderPaymentInput },
  voidPayment: { table: 'payments', isEligible: ({ customerId }) => customerId !== null },
  createSale: { table: 'customers', weight: 2, toInput: toSaleInput },
  createSaleReturn: {
    table: 'lines',
    weight: 3,
    isEligible: ({ refType }) => refType === 'sale',
    toInput: toReturnInput,
  },
  adjustStock: {
    table: 'stockItems',
    toInput: ({ id }, { qty, isAlternative }) => ({
      stockItemId: id,
      delta: isAlternative ? -qty : qty,
      note: 'Sayım',
    }),
  },
  recordPurchase: {
    table: 'stockItems',
    toInput: ({ id }, { qty, amount, method, isAlternative }) => ({
      id: createTestId(),
      stockItemId: id,
      qty,
      ...(isAlternative ? { buyPrice: amount } : { payment: { amount, method } }),
    }),
  },
  voidPurchase: {
    table: 'stockMoves',
    isEligible: (move) => move.reason === 'purchase' && isOriginalEntry(move),
  },
  addLedgerEntry: {
    table: 'customers',
    toInput: ({ id }, { amount, isAlternative }) => ({
      id: createTestId(),
      customerId: id,
      amount: isAlternative ? -amount : amount,
    }),
  },
  voidLedgerEntry: {
    table: 'ledgerEntries',
    isEligible: (entry) => entry.refType === 'manual' && isOriginalEntry(entry),
  },
  addCashEntry: {
    table: 'cashCategories',
    toInput: ({ name, kind }, action) => ({ ...toPaymentInput(action), kind, category: name }),
  },
  voidCashEntry: {
    table: 'cashMoves',
    isEligible: (move) => move.refType === null && isOriginalEntry(move),
  },
  closeDay: {
    table: 'cashBoxes',
    toInput: (_cashBox, { amount }) => ({ id: createTestId(), countedCash: amount }),
  },
};

export function createActionArbitrary(definitions) {
  return fc.record({
    name: fc.oneof(
      ...Object.entries(definitions).map(([name, { weight = 1 }]) => ({
        arbitrary: fc.constant(name),
        weight,
      })),
    ),
    targetIndex: fc.nat(999),
    /** Chooses between an action's two forms, such as a sale with or without a customer. */
    isAlternative: fc.boolean(),
    amount: amountArbitrary,
    method: fc.constantFrom(...PAYMENT_METHODS),
    qty: quantityArbitrary,
    pricings: fc.array(linePricingArbitrary, { minLength: 1, maxLength: 4 }),
    discount: fc.option(discountArbitrary),
  });
}

/** Saves the stock items, customers, devices and open orders that the actions start from. */
export async function createActionTargets(client) {
  for (const name of ['Ekran', 'Batarya']) {
    await createStockItem(client, { name });
    await createWorkOrder(client);
  }
}

/**
 * Saves `action`, which names one of the `definitions`, on `client`. Returns the mutation's
 * `{ name, input }`, or undefined if no record was eligible.
 */
export async function performAction(client, definitions, action) {
  const { table, isEligible, toInput = ({ id }) => ({ id }) } = definitions[action.name];
  const target = await pickRecord(client, table, action.targetIndex, isEligible);
  const input = target && (await toInput(target, action, client));
  if (!input) return undefined;
  await client.saveMutation(action.name, input);
  return { name: action.name, input };
}
