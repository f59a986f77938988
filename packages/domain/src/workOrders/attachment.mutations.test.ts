import { createTestId, createWorkOrder, deliverWorkOrder } from '../../test/builders.ts';
import { createMemoryShop } from '../../test/memoryShop.ts';

let shop;
let order;

beforeEach(async () => {
  shop = createMemoryShop();
  order = await createWorkOrder(shop);
});

async function addAttachment(kind) {
  const id = createTestId();
  await shop.saveMutation('addAttachment', { id, workOrderId: order.id, kind });
  return id;
}

it('refuses an eleventh photo', async () => {
  for (let index = 0; index < 10; index += 1) await addAttachment('photo');

  await expect(addAttachment('photo')).rejects.toMatchObject({ code: 'too_many_photos' });
});

it('replaces the earlier signature', async () => {
  await addAttachment('signature');

  await addAttachment('signature');

  expect(await shop.listRecords('attachments')).toMatchObject([
    { deleted: true },
    { deleted: false },
  ]);
});

it('accepts a photo for a closed order', async () => {
  await deliverWorkOrder(shop, order);

  await addAttachment('photo');

  expect(await shop.listRecords('attachments')).toHaveLength(1);
});

it("refuses to remove a closed order's photo", async () => {
  const id = await addAttachment('photo');
  await deliverWorkOrder(shop, order);

  await expect(shop.saveMutation('removeAttachment', { id })).rejects.toMatchObject({
    code: 'order_closed',
  });
});
