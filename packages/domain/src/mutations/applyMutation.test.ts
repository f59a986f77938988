import {
  addCashEntry,
  addLedgerEntry,
  addWorkOrderLine,
  createCustomer,
  createDevice,
  createSale,
  createStockItem,
  createWorkOrder,
  recordPurchase,
} from '../../test/builders.ts';
import { createMemoryShop } from '../../test/memoryShop.ts';

let shop;

beforeEach(() => {
  shop = createMemoryShop();
});

it('leaves every record unchanged when a handler refuses after writing', async () => {
  const stockItem = await createStockItem(shop);
  const earlierRecords = shop.store.getChanges();

  await expect(
    createSale(shop, { lines: [{ stockItemId: stockItem.id }], payments: [] }),
  ).rejects.toMatchObject({ code: 'customer_required' });

  expect(shop.store.getChanges()).toEqual(earlierRecords);
});

it('accepts a mutation that occurred in the last moment of the trial', async () => {
  shop.setTime('2026-05-31T05:59:59.999Z');

  expect(await createCustomer(shop)).toMatchObject({ name: 'Ayla Kaya' });
});

it('refuses a mutation that occurred after the trial', async () => {
  shop.setTime('2026-05-31T06:00:00.000Z');

  await expect(createCustomer(shop)).rejects.toMatchObject({ code: 'read_only' });
});

it('refuses an inactive member', async () => {
  const member = await shop.getRecord('members', shop.technician.memberId);
  shop.store.put('members', { ...member, active: false });

  await expect(createCustomer(shop.technician)).rejects.toMatchObject({ code: 'member_inactive' });
});

it.each([
  ['customer', createCustomer],
  ['device', createDevice],
  ['work order', createWorkOrder],
  ['stock item', createStockItem],
  ['sale', createSale],
  ['cash entry', addCashEntry],
  ['line', async (client, input) => addWorkOrderLine(client, await createWorkOrder(client), input)],
  [
    'purchase',
    async (client, input) => recordPurchase(client, await createStockItem(client), input),
  ],
  [
    'ledger entry',
    async (client, input) => addLedgerEntry(client, await createCustomer(client), input),
  ],
])('refuses a second %s with the same id', async (_description, createRecord) => {
  const { id } = await createRecord(shop, {});

  await expect(createRecord(shop, { id })).rejects.toMatchObject({ code: 'already_exists' });
});
