import { createSale, createStockItem, createTestId, recordPurchase } from '../../test/builders.ts';
import { createMemoryShop } from '../../test/memoryShop.ts';
import { getStockQuantity, listCashAmounts } from '../../test/readers.ts';

let shop;
let stockItem;

beforeEach(async () => {
  shop = createMemoryShop();
  stockItem = await createStockItem(shop, { qty: 5000, buyPrice: 60_000 });
});

describe('adjustStock', () => {
  it("applies a count's difference, so that a sale made meanwhile still counts", async () => {
    await createSale(shop, { lines: [{ stockItemId: stockItem.id }] });

    await shop.saveMutation('adjustStock', {
      stockItemId: stockItem.id,
      delta: -2000,
      note: 'Sayım',
    });

    expect(await getStockQuantity(shop, stockItem)).toBe(2000);
  });

  it('stores its reason and its author', async () => {
    await shop.technician.saveMutation('adjustStock', {
      stockItemId: stockItem.id,
      delta: -1000,
      note: 'Kırıldı',
    });

    expect((await shop.listRecords('stockMoves'))[1]).toMatchObject({
      reason: 'adjust',
      note: 'Kırıldı',
      memberId: shop.technician.memberId,
    });
  });

  it('refuses an unknown item', async () => {
    const input = { stockItemId: createTestId(), delta: 1000, note: 'Sayım' };

    await expect(shop.saveMutation('adjustStock', input)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('recordPurchase', () => {
  it('only raises the quantity by default', async () => {
    await recordPurchase(shop, stockItem, { qty: 10_000 });

    expect(await shop.listRecords('stockItems')).toMatchObject([{ qty: 15_000, buyPrice: 60_000 }]);
    expect(await listCashAmounts(shop)).toEqual([]);
  });

  it('updates the buy price', async () => {
    await recordPurchase(shop, stockItem, { buyPrice: 65_000 });

    expect(await shop.listRecords('stockItems')).toMatchObject([{ buyPrice: 65_000 }]);
  });

  it('leaves the cash box as a purchase, not as an expense', async () => {
    const { id } = await recordPurchase(shop, stockItem, {
      payment: { amount: 720_000, method: 'card' },
    });

    expect(await shop.listRecords('cashMoves')).toMatchObject([
      { kind: 'purchase', direction: 'out', amount: 720_000, method: 'card', refId: id },
    ]);
  });

  it("refuses a technician's payment above the expense limit", async () => {
    const payment = { amount: 100_001, method: 'cash' };

    await expect(recordPurchase(shop.technician, stockItem, { payment })).rejects.toMatchObject({
      code: 'expense_limit_exceeded',
    });
  });
});

describe('voidPurchase', () => {
  it('reverses the quantity and the payment once however often it is repeated', async () => {
    const { id } = await recordPurchase(shop, stockItem, {
      payment: { amount: 720_000, method: 'cash' },
    });

    await shop.saveMutation('voidPurchase', { id });
    await shop.saveMutation('voidPurchase', { id });

    expect(await getStockQuantity(shop, stockItem)).toBe(5000);
    expect(await listCashAmounts(shop)).toEqual([-720_000, 720_000]);
  });

  it('refuses a move that is not a purchase', async () => {
    const [{ id }] = await shop.listRecords('stockMoves');

    await expect(shop.saveMutation('voidPurchase', { id })).rejects.toMatchObject({
      code: 'not_voidable',
    });
  });

  it("refuses a technician the owner's purchase", async () => {
    const { id } = await recordPurchase(shop, stockItem);

    await expect(shop.technician.saveMutation('voidPurchase', { id })).rejects.toMatchObject({
      code: 'void_not_allowed',
    });
  });
});
