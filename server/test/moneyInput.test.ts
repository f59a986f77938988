import { MAX_AMOUNT, MAX_QUANTITY } from '@tezgah/domain';
import { v7 as createId } from 'uuid';
import { beforeAll, describe, expect, it } from 'vitest';
import { createSampleItem, createSampleLine } from './support/sampleInputs.js';
import { createIntakeMutations, createMutation, createShop } from './support/shops.js';
import { setUpServer } from './support/testServer.js';

const server = setUpServer();
const intakeMutations = createIntakeMutations();
const { id: workOrderId, customerId } = intakeMutations.at(-1).input;
const [stockItemId, saleId, saleLineId] = [createId(), createId(), createId()];

const createPayment = (amount) => ({ id: createId(), amount, method: 'cash' });

const createSale = (overrides) => ({
  id: createId(),
  customerId,
  lines: [createSampleLine()],
  payments: [],
  ...overrides,
});

const createReturn = (qty, refund?) => ({
  id: createId(),
  saleId,
  lines: [{ saleLineId, qty }],
  refund,
});

/** The mutation, its amount field, and the input with a given value in that field. */
const AMOUNT_FIELDS = [
  ['recordPayment', 'amount', (amount) => ({ ...createPayment(amount), customerId })],
  ['recordRefund', 'amount', (amount) => ({ ...createPayment(amount), customerId })],
  [
    'addCashEntry',
    'amount',
    (amount) => ({ ...createPayment(amount), kind: 'expense', category: 'meals' }),
  ],
  ['closeDay', 'countedCash', (countedCash) => ({ id: createId(), countedCash })],
  ['addWorkOrderLine', 'unitPrice', (unitPrice) => createSampleLine({ workOrderId, unitPrice })],
  ['addWorkOrderLine', 'unitCost', (unitCost) => createSampleLine({ workOrderId, unitCost })],
  [
    'setWorkOrderDiscount',
    'value',
    (value) => ({ id: workOrderId, discount: { kind: 'amount', value } }),
  ],
  ['createStockItem', 'buyPrice', (buyPrice) => createSampleItem({ buyPrice })],
  ['createStockItem', 'sellPrice', (sellPrice) => createSampleItem({ sellPrice })],
  [
    'recordPurchase',
    'payment',
    (amount) => ({ id: createId(), stockItemId, qty: 1000, payment: { amount, method: 'cash' } }),
  ],
  ['createSale', 'payment', (amount) => createSale({ payments: [createPayment(amount)] })],
  ['createSaleReturn', 'refund', (amount) => createReturn(1000, createPayment(amount))],
];

const QUANTITY_FIELDS = [
  ['addWorkOrderLine', 'qty', (qty) => createSampleLine({ workOrderId, qty })],
  ['createSale', 'qty', (qty) => createSale({ lines: [createSampleLine({ qty })] })],
  ['createSaleReturn', 'qty', createReturn],
  ['createStockItem', 'minQty', (minQty) => createSampleItem({ minQty })],
  ['recordPurchase', 'qty', (qty) => ({ id: createId(), stockItemId, qty })],
];

let owner;

beforeAll(async () => {
  ({ owner } = await createShop(server));
  await owner.pushMutations([
    ...intakeMutations,
    createMutation('createStockItem', createSampleItem({ id: stockItemId })),
    createMutation(
      'createSale',
      createSale({ id: saleId, lines: [createSampleLine({ id: saleLineId, qty: 2000 })] }),
    ),
  ]);
});

/** Pushes the mutation, and returns its error code and whether any record changed. */
async function getPushOutcome(name, input) {
  const { cursor } = await owner.pullPage();
  const { error } = await owner.pushMutation(name, input);
  return { errorCode: error?.code, hasChanges: (await owner.pullPage(cursor)).cursor !== cursor };
}

describe.each([
  ...AMOUNT_FIELDS.map((field) => field.concat(MAX_AMOUNT)),
  ...QUANTITY_FIELDS.map((field) => field.concat(MAX_QUANTITY)),
])('%s: %s', (name, _fieldName, createInput, maxValue) => {
  it('is accepted as a positive integer', async () => {
    expect(await getPushOutcome(name, createInput(1000))).toEqual({ hasChanges: true });
  });

  it.each([
    ['missing', undefined],
    ['empty', ''],
    ['negative', -1000],
    ['fractional', 1000.5],
    ['oversized', maxValue + 1],
  ])('is refused when %s', async (_description, value) => {
    expect(await getPushOutcome(name, createInput(value))).toEqual({
      errorCode: 'invalid_input',
      hasChanges: false,
    });
  });
});

it.each([
  ['a payment of 0', 'recordPayment', { ...createPayment(0), customerId }, 'invalid_input'],
  [
    'an unknown method',
    'recordPayment',
    { ...createPayment(100), customerId, method: 'cheque' },
    'invalid_input',
  ],
  ['a VAT rate of 18', 'createStockItem', createSampleItem({ vatRate: 18 }), 'invalid_input'],
  [
    'a discount above 100%',
    'createSale',
    createSale({ discount: { kind: 'percent', value: 10_001 } }),
    'invalid_input',
  ],
  ['a sale with no lines', 'createSale', createSale({ lines: [] }), 'invalid_input'],
  [
    'an adjustment with no reason',
    'adjustStock',
    { stockItemId, delta: 1000, note: ' ' },
    'invalid_input',
  ],
  [
    'a ledger entry of 0',
    'addLedgerEntry',
    { id: createId(), customerId, amount: 0 },
    'invalid_input',
  ],
  [
    'an oversized total',
    'createSale',
    createSale({ lines: [createSampleLine({ qty: MAX_QUANTITY, unitPrice: MAX_AMOUNT })] }),
    'amount_too_large',
  ],
  ['a return above what was sold', 'createSaleReturn', createReturn(2001), 'return_exceeds_sale'],
])('refuses %s', async (_description, name, input, errorCode) => {
  expect(await getPushOutcome(name, input)).toEqual({ errorCode, hasChanges: false });
});
