import {
  createCustomer,
  createSale,
  createStockItem,
  recordPayment,
  recordPurchase,
} from '../../../packages/domain/test/builders';
import { openOfflineClient } from '../../../test/support/testClient';
import { listOpenFlags } from './flag.queries';

let client;

beforeEach(async () => {
  client = await openOfflineClient();
});

async function listFlagKinds() {
  return (await client.runQuery(listOpenFlags)).map(({ kind }) => kind);
}

describe('a flag for negative stock', () => {
  let item;

  beforeEach(async () => {
    item = await createStockItem(client, { qty: 0 });
    await createSale(client, { lines: [{ stockItemId: item.id }] });
  });

  it.each([
    [999, ['negative_stock']],
    [1000, []],
  ])('after a purchase of %i for a stock of -1000 leaves %j', async (qty, expected) => {
    await recordPurchase(client, item, { qty });

    expect(await listFlagKinds()).toEqual(expected);
  });

  it('lapses when the item is deleted', async () => {
    await client.saveMutation('deleteStockItem', { id: item.id });

    expect(await listFlagKinds()).toEqual([]);
  });
});

describe('a flag for a duplicate barcode', () => {
  let items;

  beforeEach(async () => {
    const barcode = '8690000000012';
    items = [
      await createStockItem(client, { barcode }),
      await createStockItem(client, { barcode }),
    ];
  });

  it('is listed while both items have the barcode', async () => {
    expect(await listFlagKinds()).toEqual(['duplicate_barcode']);
  });

  it.each([0, 1])('lapses when item %i loses its barcode', async (index) => {
    await client.saveMutation('updateStockItem', { id: items[index].id, barcode: null });

    expect(await listFlagKinds()).toEqual([]);
  });

  it.each([0, 1])('lapses when item %i is deleted', async (index) => {
    await client.saveMutation('deleteStockItem', { id: items[index].id });

    expect(await listFlagKinds()).toEqual([]);
  });
});

it("lists a customer's flag under the customer's name", async () => {
  const { id } = await createCustomer(client);
  await client.saveMutation('deleteCustomer', { id });
  await recordPayment(client, { customerId: id, amount: 30_000 });

  expect(await client.runQuery(listOpenFlags, id)).toMatchObject([
    { kind: 'customer_restored', name: 'Ayla Kaya' },
  ]);
});
