import { createWorkOrder, deliverWorkOrder } from '../../test/builders.ts';
import { createMemoryShop } from '../../test/memoryShop.ts';
import { getWarrantyEndDate } from './warranty.ts';

it.each([
  ['2026-03-02T06:00:00.000Z', 6, '2026-09-02'],
  ['2026-03-09T21:30:00.000Z', 6, '2026-09-10'],
  ['2026-08-31T06:00:00.000Z', 6, '2027-02-28'],
  ['2026-03-02T06:00:00.000Z', 0, null],
])(
  'ends the warranty of a delivery at %s for %i months on %s',
  (statusChangedAt, warrantyMonths, expected) => {
    expect(getWarrantyEndDate({ statusChangedAt, warrantyMonths })).toBe(expected);
  },
);

it('keeps the period of a delivered order when the setting changes', async () => {
  const shop = createMemoryShop();
  const { id } = await deliverWorkOrder(shop, await createWorkOrder(shop));

  await shop.saveMutation('updateBusiness', { warrantyMonths: 3 });

  expect(await shop.getRecord('workOrders', id)).toMatchObject({ warrantyMonths: 6 });
});

it("refuses a warranty order under another device's order", async () => {
  const shop = createMemoryShop();
  const { id } = await deliverWorkOrder(shop, await createWorkOrder(shop));

  await expect(createWorkOrder(shop, { warrantyOfId: id })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});
