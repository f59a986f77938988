import { createSale, createStockItem } from '../../test/builders.ts';
import { createMemoryShop } from '../../test/memoryShop.ts';
import { getStockQuantity, listFlagKinds } from '../../test/readers.ts';

let shop;

beforeEach(() => {
  shop = createMemoryShop();
});

function updateStockItem({ id, name, buyPrice, sellPrice, vatRate, minQty }, changes) {
  return shop.saveMutation('updateStockItem', {
    id,
    name,
    buyPrice,
    sellPrice,
    vatRate,
    minQty,
    ...changes,
  });
}

describe('createStockItem', () => {
  it('posts the opening quantity as a stock move', async () => {
    const { id, qty } = await createStockItem(shop, { qty: 5000 });

    expect(qty).toBe(5000);
    expect(await shop.listRecords('stockMoves')).toMatchObject([
      { delta: 5000, reason: 'adjust', refId: id },
    ]);
  });

  it('posts no move for an opening quantity of 0', async () => {
    await createStockItem(shop, { qty: 0 });

    expect(await shop.listRecords('stockMoves')).toEqual([]);
  });

  it('keeps and flags a barcode that another phone has added in another spelling', async () => {
    await createStockItem(shop, { barcode: '012345678905' });

    const { id } = await createStockItem(shop, { barcode: '0012345678905' });

    expect(await shop.listRecords('flags')).toMatchObject([
      { kind: 'duplicate_barcode', refId: id },
    ]);
  });

  it("reuses a deleted item's barcode with no flag", async () => {
    const { id } = await createStockItem(shop, { barcode: '8690000000012' });
    await shop.saveMutation('deleteStockItem', { id });

    await createStockItem(shop, { barcode: '8690000000012' });

    expect(await listFlagKinds(shop)).toEqual([]);
  });
});

describe('updateStockItem', () => {
  it('keeps the quantity that was sold since the form was opened', async () => {
    const stockItem = await createStockItem(shop, { qty: 5000 });
    await createSale(shop, { lines: [{ stockItemId: stockItem.id }] });

    await updateStockItem(stockItem, { sellPrice: 110_000 });

    expect(await shop.listRecords('stockItems')).toMatchObject([{ sellPrice: 110_000, qty: 4000 }]);
  });

  it('clears the key of a removed barcode', async () => {
    const stockItem = await createStockItem(shop, { barcode: '8690000000012' });

    await updateStockItem(stockItem, { barcode: null });

    expect(await shop.listRecords('stockItems')).toMatchObject([{ barcodeKey: null }]);
  });

  it("flags a change to another item's barcode", async () => {
    await createStockItem(shop, { barcode: '8690000000012' });

    await updateStockItem(await createStockItem(shop), { barcode: '8690000000012' });

    expect(await listFlagKinds(shop)).toEqual(['duplicate_barcode']);
  });
});

describe('deleteStockItem', () => {
  it('keeps the name for the history', async () => {
    const { id } = await createStockItem(shop, { name: 'Batarya' });

    await shop.saveMutation('deleteStockItem', { id });

    expect(await shop.listRecords('stockItems')).toMatchObject([
      { name: 'Batarya', deleted: true },
    ]);
  });

  it("lets a stale phone's sale of the item stand", async () => {
    const { id } = await createStockItem(shop, { qty: 5000 });
    await shop.saveMutation('deleteStockItem', { id });

    await createSale(shop, { lines: [{ stockItemId: id }] });

    expect(await getStockQuantity(shop, { id })).toBe(4000);
  });
});
