import {
  addWorkOrderLine,
  createCustomer,
  createSale,
  createStockItem,
  createTestId,
  createWorkOrder,
  returnFirstSaleLine,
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

/** Sells 2 of a stock of 5 on account, for 2,400 lira. */
async function sellTwoOnAccount() {
  const stockItem = await createStockItem(shop, { qty: 5000 });
  const { id: customerId } = await createCustomer(shop);
  const lines = [{ stockItemId: stockItem.id, qty: 2000 }];
  return { stockItem, sale: await createSale(shop, { customerId, lines, payments: [] }) };
}

it('restocks the returned quantity and credits the account', async () => {
  const { sale, stockItem } = await sellTwoOnAccount();

  await returnFirstSaleLine(shop, sale, { qty: 1000 });

  expect(await getStockQuantity(shop, stockItem)).toBe(4000);
  expect(await getCustomerBalance(shop, sale.customerId)).toBe(120_000);
});

it('leaves the balance unchanged when the money is handed back', async () => {
  const sale = await createSale(shop, { customerId: (await createCustomer(shop)).id });

  await returnFirstSaleLine(shop, sale, { refundAmount: 120_000 });

  expect(await getCustomerBalance(shop, sale.customerId)).toBe(0);
});

it('leaves the rows +300, +200 and −50, and a total of 450, after two sales and a refund', async () => {
  const line = { unitPrice: 5000, priceIncludesVat: true };
  await createSale(shop, { lines: [{ ...line, qty: 6000 }], payments: [{ amount: 30_000 }] });
  const sale = await createSale(shop, {
    lines: [{ ...line, qty: 4000 }],
    payments: [{ amount: 20_000 }],
  });

  await returnFirstSaleLine(shop, sale, { refundAmount: 5000 });

  expect(await listCashAmounts(shop)).toEqual([30_000, 20_000, -5000]);
  expect(await getCashTotal(shop)).toBe(45_000);
});

it('values a return at the discounted price', async () => {
  const sale = await createSale(shop, {
    lines: [{ qty: 3000 }],
    discount: { kind: 'total', value: 100_000 },
    payments: [{ amount: 100_000 }],
  });

  expect(await returnFirstSaleLine(shop, sale, { refundAmount: 33_333 })).toMatchObject({
    total: 33_333,
  });
});

it('counts on the day of the return', async () => {
  const { sale } = await sellTwoOnAccount();
  shop.setTime('2026-04-01T10:00Z');

  await returnFirstSaleLine(shop, sale);

  expect((await shop.listRecords('lines'))[1]).toMatchObject({
    net: -100_000,
    postedAt: '2026-04-01T10:00:00.000Z',
  });
});

it('neither restocks nor credits again what another phone has returned', async () => {
  const { sale, stockItem } = await sellTwoOnAccount();
  await returnFirstSaleLine(shop, sale, { qty: 1000 });

  await returnFirstSaleLine(shop, sale, { qty: 2000 });

  expect(await getStockQuantity(shop, stockItem)).toBe(5000);
  expect(await getCustomerBalance(shop, sale.customerId)).toBe(0);
});

it('lets a second refund of the same line stand, with a flag', async () => {
  const sale = await createSale(shop);
  await returnFirstSaleLine(shop, sale, { refundAmount: 120_000 });

  await returnFirstSaleLine(shop, sale, { refundAmount: 120_000 });

  expect(await listCashAmounts(shop)).toEqual([120_000, -120_000, -120_000]);
  expect(await listFlagKinds(shop)).toEqual(['excess_return']);
});

it('refuses more than was sold', async () => {
  const { sale } = await sellTwoOnAccount();

  await expect(returnFirstSaleLine(shop, sale, { qty: 2001 })).rejects.toMatchObject({
    code: 'return_exceeds_sale',
  });
});

it('refuses more than was sold when one return lists a line twice', async () => {
  const { sale } = await sellTwoOnAccount();
  const [saleLine] = await shop.listRecords('lines');
  const line = { saleLineId: saleLine.id, qty: 2000 };

  await expect(
    shop.saveMutation('createSaleReturn', {
      id: createTestId(),
      saleId: sale.id,
      lines: [line, line],
    }),
  ).rejects.toMatchObject({ code: 'return_exceeds_sale' });
});

it('refuses a line of another document', async () => {
  const { sale } = await sellTwoOnAccount();
  const orderLine = await addWorkOrderLine(shop, await createWorkOrder(shop));
  const lines = [{ saleLineId: orderLine.id, qty: 1000 }];

  await expect(
    shop.saveMutation('createSaleReturn', { id: createTestId(), saleId: sale.id, lines }),
  ).rejects.toMatchObject({ code: 'invalid_input' });
});

it('refuses to credit the account for a sale with no customer', async () => {
  await expect(returnFirstSaleLine(shop, await createSale(shop))).rejects.toMatchObject({
    code: 'customer_required',
  });
});
