import {
  addLedgerEntry,
  createCustomer,
  createSale,
  createTestId,
  createWorkOrder,
  deliverWorkOrder,
  recordPayment,
} from '../../test/builders.ts';
import { createMemoryShop } from '../../test/memoryShop.ts';
import { listFlagKinds } from '../../test/readers.ts';

let shop;

beforeEach(() => {
  shop = createMemoryShop();
});

describe('createCustomer', () => {
  it('starts with a balance of 0', async () => {
    expect(await createCustomer(shop)).toMatchObject({ balance: 0, email: null, deleted: false });
  });

  it('lets customers share a phone number', async () => {
    await createCustomer(shop, { phone: '+905321112233' });
    await createCustomer(shop, { phone: '+905321112233' });

    expect(await shop.listRecords('customers')).toHaveLength(2);
  });
});

describe('updateCustomer', () => {
  it('keeps the later edit although the earlier one arrives last', async () => {
    const { id, phone } = await createCustomer(shop);
    shop.setTime('2026-03-02T11:00Z');
    await shop.saveMutation('updateCustomer', { id, phone, name: 'Ayla Demir' });
    shop.setTime('2026-03-02T10:00Z');

    await shop.saveMutation('updateCustomer', { id, phone, name: 'Ayla K.' });

    expect((await shop.getRecord('customers', id)).name).toBe('Ayla Demir');
  });

  it('refuses an unknown customer', async () => {
    const input = { id: createTestId(), name: 'Ayla', phone: '+905321112233' };

    await expect(shop.saveMutation('updateCustomer', input)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('deleteCustomer', () => {
  it('keeps the name for the history of closed orders', async () => {
    const { customerId } = await deliverWorkOrder(shop, await createWorkOrder(shop));

    await shop.saveMutation('deleteCustomer', { id: customerId });

    expect(await shop.listRecords('customers')).toMatchObject([
      { name: 'Ayla Kaya', deleted: true },
    ]);
  });

  it.each([1, -1])('refuses a customer with a balance of %d kuruş', async (amount) => {
    const customer = await createCustomer(shop);
    await addLedgerEntry(shop, customer, { amount });

    await expect(shop.saveMutation('deleteCustomer', { id: customer.id })).rejects.toMatchObject({
      code: 'customer_has_balance',
    });
  });

  it('refuses a customer with an open order', async () => {
    const { customerId } = await createWorkOrder(shop);

    await expect(shop.saveMutation('deleteCustomer', { id: customerId })).rejects.toMatchObject({
      code: 'customer_has_open_order',
    });
  });

  it('is refused to a technician', async () => {
    const { id } = await createCustomer(shop);

    await expect(shop.technician.saveMutation('deleteCustomer', { id })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  it.each([
    ['order', (customerId) => createWorkOrder(shop, { customerId })],
    ['payment', (customerId) => recordPayment(shop, { customerId, amount: 100 })],
    ['sale', (customerId) => createSale(shop, { customerId })],
  ])("is undone and flagged by a stale phone's %s", async (_description, saveRecord) => {
    const { id } = await createCustomer(shop);
    await shop.saveMutation('deleteCustomer', { id });

    await saveRecord(id);

    expect((await shop.getRecord('customers', id)).deleted).toBe(false);
    expect(await listFlagKinds(shop)).toEqual(['customer_restored']);
  });
});
