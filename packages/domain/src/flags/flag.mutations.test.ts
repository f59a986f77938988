import {
  createStockItem,
  createWorkOrder,
  deliverWorkOrder,
  payWorkOrder,
} from '../../test/builders.ts';
import { createMemoryShop } from '../../test/memoryShop.ts';
import { listFlagKinds } from '../../test/readers.ts';

let shop;

beforeEach(() => {
  shop = createMemoryShop();
});

async function raiseNegativeStockFlag() {
  const stockItem = await createStockItem(shop, { qty: 1000 });
  await shop.saveMutation('adjustStock', {
    stockItemId: stockItem.id,
    delta: -2000,
    note: 'Kayıp',
  });
  return { refId: stockItem.id, kind: 'negative_stock' };
}

it('keeps the time at which a flag was first resolved', async () => {
  const flagInput = await raiseNegativeStockFlag();
  shop.setTime('2026-03-03T10:00Z');
  await shop.saveMutation('resolveFlag', flagInput);
  shop.setTime('2026-03-04T10:00Z');

  await shop.saveMutation('resolveFlag', flagInput);

  expect(await shop.listRecords('flags')).toMatchObject([
    { resolvedAt: '2026-03-03T10:00:00.000Z' },
  ]);
});

it('refuses to let a technician resolve a flag', async () => {
  const flagInput = await raiseNegativeStockFlag();

  await expect(shop.technician.saveMutation('resolveFlag', flagInput)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

it('raises no second flag of a kind while the first is unresolved', async () => {
  const workOrder = await deliverWorkOrder(shop, await createWorkOrder(shop));

  await payWorkOrder(shop, workOrder, 100);
  await payWorkOrder(shop, workOrder, 200);

  expect(await listFlagKinds(shop)).toEqual(['payment_on_closed_order']);
});
