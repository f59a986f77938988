import { createStockItem } from '../../../packages/domain/test/builders';
import { openOfflineClient } from '../../../test/support/testClient';
import {
  countStockItems,
  findStockItemByBarcode,
  listStockItems,
  listStockShortages,
} from './stock.queries';

let client;

beforeEach(async () => {
  client = await openOfflineClient();
});

async function createItems(names) {
  for (const name of names) await createStockItem(client, { name });
}

async function listNames(params, page = { limit: 40, offset: 0 }) {
  const items = await client.runQuery(
    listStockItems,
    { search: '', filter: 'all', ...params },
    page,
  );
  return items.map(({ name }) => name);
}

describe('listStockItems', () => {
  it('sorts in Turkish alphabetical order', async () => {
    await createItems(['Zil', 'Şarj', 'Çerçeve', 'Cam', 'Işık', 'İşlemci', 'Soket']);

    expect(await listNames()).toEqual([
      'Cam',
      'Çerçeve',
      'Işık',
      'İşlemci',
      'Soket',
      'Şarj',
      'Zil',
    ]);
  });

  it('reads one page', async () => {
    await createItems(['C', 'A', 'B']);

    expect(await listNames({}, { limit: 1, offset: 1 })).toEqual(['B']);
  });

  it.each([
    ['islemci', 'İŞLEMCİ'],
    ['ISIK', 'Işık sensörü'],
    ['8690000', 'Batarya'],
  ])('finds by "%s" the item %s', async (search, expected) => {
    await createItems(['İŞLEMCİ', 'Işık sensörü']);
    await createStockItem(client, { name: 'Batarya', barcode: '8690000000012' });

    expect(await listNames({ search })).toEqual([expected]);
  });
});

describe('a search with several terms', () => {
  it('finds only the items that have all of them', async () => {
    await createItems(['iPhone 13 ekran', 'iPhone 13 kılıf', 'iPhone 14 ekran', 'iPad 13 ekran']);

    expect(await listNames({ search: 'ekran iph 13' })).toEqual(['iPhone 13 ekran']);
  });
});

describe('the stock filters', () => {
  beforeEach(async () => {
    await createStockItem(client, { name: 'Above', qty: 2001, minQty: 2000 });
    await createStockItem(client, { name: 'At minimum', qty: 2000, minQty: 2000 });
    await createStockItem(client, { name: 'Negative', qty: -1000 });
    await createStockItem(client, { name: 'Zero', qty: 0 });
    const { id } = await createStockItem(client, { name: 'Deleted', qty: 0 });
    await client.saveMutation('deleteStockItem', { id });
  });

  it.each([
    ['low', ['At minimum', 'Negative', 'Zero']],
    ['out', ['Negative', 'Zero']],
  ])('lists under %s the items %j', async (filter, expected) => {
    expect(await listNames({ filter })).toEqual(expected);
  });

  it('counts the items of each filter', async () => {
    expect(await client.runQuery(countStockItems)).toEqual({ all: 4, low: 3, out: 2 });
  });
});

describe('findStockItemByBarcode', () => {
  it.each([
    ['012345678905', '0012345678905'],
    ['0012345678905', '012345678905'],
  ])('finds the stored %s by the scanned %s', async (barcode, scannedBarcode) => {
    const { id } = await createStockItem(client, { barcode });

    expect(await client.runQuery(findStockItemByBarcode, scannedBarcode)).toMatchObject({ id });
  });

  it('ignores a deleted item', async () => {
    const { id } = await createStockItem(client, { barcode: '8690000000012' });
    await client.saveMutation('deleteStockItem', { id });

    expect(await client.runQuery(findStockItemByBarcode, '8690000000012')).toBeNull();
  });
});

describe('listStockShortages', () => {
  it('adds up the deductions of one item', async () => {
    const { id: stockItemId } = await createStockItem(client, { name: 'Cam', qty: 1000 });
    const deductions = [
      { stockItemId, qty: 1000 },
      { stockItemId: null, qty: 9000 },
      { stockItemId, qty: 500 },
    ];

    expect(await client.runQuery(listStockShortages, deductions)).toEqual([
      { name: 'Cam', qty: 1000, remainingQty: -500 },
    ]);
  });

  it.each([
    ['leaves exactly 0', 1000, 1000],
    ['puts stock back', -3000, -1000],
  ])('ignores a deduction that %s', async (_description, stockQty, qty) => {
    const { id: stockItemId } = await createStockItem(client, { qty: stockQty });

    expect(await client.runQuery(listStockShortages, [{ stockItemId, qty }])).toEqual([]);
  });
});
