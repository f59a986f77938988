import {
  createCustomer,
  createSale,
  createStockItem,
  createTestId,
  recordPayment,
} from '../../test/builders.ts';
import { createMemoryShop } from '../../test/memoryShop.ts';
import {
  getCashTotal,
  getCustomerBalance,
  getStockQuantity,
  listCashAmounts,
  listFlagKinds,
} from '../../test/readers.ts';

let shop;

beforeEach(() => {
  shop = createMemoryShop();
});

it('posts only cash moves for a sale with no customer', async () => {
  const sale = await createSale(shop);

  expect(sale).toMatchObject({ number: null, total: 120_000, paid: 120_000, payMethod: 'cash' });
  expect(await listCashAmounts(shop)).toEqual([120_000]);
  expect(await shop.listRecords('ledgerEntries')).toEqual([]);
});

it('leaves a balance of 300 after 500 + 20% VAT on account and a cash payment of 300', async () => {
  const { id: customerId } = await createCustomer(shop);
  await createSale(shop, { customerId, lines: [{ unitPrice: 50_000 }], payments: [] });

  await recordPayment(shop, { customerId, amount: 30_000 });

  expect(await getCustomerBalance(shop, customerId)).toBe(30_000);
  expect(await getCashTotal(shop)).toBe(30_000);
});

it('debits the whole total and credits each payment of a sale to a customer', async () => {
  const { id: customerId } = await createCustomer(shop);

  await createSale(shop, {
    customerId,
    payments: [{ amount: 20_000 }, { amount: 70_000, method: 'card' }],
  });

  expect(await shop.listRecords('ledgerEntries')).toMatchObject([
    { amount: 120_000 },
    { amount: -20_000 },
    { amount: -70_000 },
  ]);
});

it.each([
  ['card', [{ amount: 120_000, method: 'card' }]],
  ['account', []],
  ['mixed', [{ amount: 20_000 }]],
  ['mixed', [{ amount: 20_000 }, { amount: 100_000, method: 'transfer' }]],
])('derives the pay method %s from the payments %j', async (payMethod, payments) => {
  const { id: customerId } = await createCustomer(shop);

  expect(await createSale(shop, { customerId, payments })).toMatchObject({ payMethod });
});

it.each([119_999, 120_001])('needs a customer when %d is paid of 120000', async (amount) => {
  await expect(createSale(shop, { payments: [{ amount }] })).rejects.toMatchObject({
    code: 'customer_required',
  });
});

it('stores the allocated discount, so that a reopened sale still totals 1,575', async () => {
  const sale = await createSale(shop, {
    lines: [
      { unitPrice: 120_000, vatRate: 20, priceIncludesVat: true },
      { unitPrice: 55_000, vatRate: 10, priceIncludesVat: true },
    ],
    discount: { kind: 'amount', value: 17_500 },
    payments: [{ amount: 157_500 }],
  });

  expect(sale.total).toBe(157_500);
  expect(await shop.listRecords('lines')).toMatchObject([
    { discount: 12_000, vat: 18_000 },
    { discount: 5500, vat: 4500 },
  ]);
});

it("stores the cost of 180 for a technician's 3 × 100 at a unit cost of 60", async () => {
  await createSale(shop.technician, {
    lines: [{ qty: 3000, unitPrice: 10_000, unitCost: 6000 }],
    payments: [{ amount: 36_000 }],
  });

  expect(await shop.listRecords('lines')).toMatchObject([{ net: 30_000, cost: 18_000 }]);
});

it("keeps a line's price and cost when the item's prices change", async () => {
  const { id, name, minQty } = await createStockItem(shop);
  await createSale(shop, { lines: [{ stockItemId: id, unitPrice: 100_000, unitCost: 60_000 }] });
  shop.setTime('2026-04-01T10:00Z');

  await shop.saveMutation('updateStockItem', {
    id,
    name,
    minQty,
    buyPrice: 90_000,
    sellPrice: 150_000,
    vatRate: 10,
  });

  expect(await shop.listRecords('lines')).toMatchObject([
    { net: 100_000, cost: 60_000, vatRate: 20 },
  ]);
});

it('stands, with a flag, although the last unit was already sold', async () => {
  const stockItem = await createStockItem(shop, { qty: 1000 });
  await createSale(shop, { lines: [{ stockItemId: stockItem.id }] });

  await createSale(shop, { lines: [{ stockItemId: stockItem.id }] });

  expect(await getStockQuantity(shop, stockItem)).toBe(-1000);
  expect(await listFlagKinds(shop)).toEqual(['negative_stock']);
});

it('stands although its stock item is missing', async () => {
  await createSale(shop, { lines: [{ stockItemId: createTestId() }] });

  expect(await shop.listRecords('lines')).toMatchObject([{ stockItemId: null, gross: 120_000 }]);
});

it('refuses 201 lines', async () => {
  const lines = Array.from({ length: 201 }, () => ({}));

  await expect(createSale(shop, { lines })).rejects.toMatchObject({ code: 'too_many_lines' });
});

it.each(['unitPrice', 'unitCost'])(
  'refuses a %s that totals over 100,000,000 lira',
  async (field) => {
    const lines = [{ qty: 2000, vatRate: 0, [field]: 5_000_000_001 }];

    await expect(createSale(shop, { lines })).rejects.toMatchObject({ code: 'amount_too_large' });
  },
);
