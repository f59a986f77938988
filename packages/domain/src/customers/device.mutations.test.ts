import {
  createDevice,
  createTestId,
  createWorkOrder,
  deliverWorkOrder,
} from '../../test/builders.ts';
import { createMemoryShop } from '../../test/memoryShop.ts';

let shop;

beforeEach(() => {
  shop = createMemoryShop();
});

it('refuses a device of an unknown customer', async () => {
  await expect(createDevice(shop, { customerId: createTestId() })).rejects.toMatchObject({
    code: 'not_found',
  });
});

it('keeps the serial that an edit leaves out', async () => {
  const { id } = await createDevice(shop, { serial: 'F2LX91' });

  await shop.saveMutation('updateDevice', {
    id,
    type: 'phone',
    brand: 'Apple',
    model: 'iPhone 14',
  });

  expect(await shop.getRecord('devices', id)).toMatchObject({
    model: 'iPhone 14',
    serial: 'F2LX91',
  });
});

it('deletes a device whose orders are closed', async () => {
  const { deviceId } = await deliverWorkOrder(shop, await createWorkOrder(shop));

  await shop.saveMutation('deleteDevice', { id: deviceId });

  expect((await shop.getRecord('devices', deviceId)).deleted).toBe(true);
});

it('refuses to delete a device with an open order', async () => {
  const { deviceId } = await createWorkOrder(shop);

  await expect(shop.saveMutation('deleteDevice', { id: deviceId })).rejects.toMatchObject({
    code: 'device_has_open_order',
  });
});

it("restores a deleted device for a stale phone's order", async () => {
  const { id } = await createDevice(shop);
  await shop.saveMutation('deleteDevice', { id });

  await createWorkOrder(shop, { deviceId: id });

  expect((await shop.getRecord('devices', id)).deleted).toBe(false);
});
