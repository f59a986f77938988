import { addLedgerEntry, createCustomer, createSale, createTestId } from '../../test/builders.ts';
import { createMemoryShop } from '../../test/memoryShop.ts';
import { getCustomerBalance, listCashAmounts } from '../../test/readers.ts';

let shop;
let customer;

beforeEach(async () => {
  shop = createMemoryShop();
  customer = await createCustomer(shop);
});

describe('addLedgerEntry', () => {
  it.each([50_000, -50_000])('changes the balance by %d and moves no cash', async (amount) => {
    await addLedgerEntry(shop, customer, { amount });

    expect(await getCustomerBalance(shop, customer.id)).toBe(amount);
    expect(await listCashAmounts(shop)).toEqual([]);
  });

  it('marks an opening balance', async () => {
    expect(await addLedgerEntry(shop, customer, { isOpeningBalance: true })).toMatchObject({
      refType: 'manual',
      isOpeningBalance: true,
    });
  });

  it('refuses an unknown customer', async () => {
    await expect(addLedgerEntry(shop, { id: createTestId() })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('voidLedgerEntry', () => {
  it('posts one reversal however often it is repeated', async () => {
    const { id } = await addLedgerEntry(shop, customer, { amount: 50_000 });

    await shop.saveMutation('voidLedgerEntry', { id });
    await shop.saveMutation('voidLedgerEntry', { id });

    expect(await shop.listRecords('ledgerEntries')).toMatchObject([
      { amount: 50_000 },
      { amount: -50_000, reversalOfId: id },
    ]);
  });

  it("refuses a sale's debit", async () => {
    await createSale(shop, { customerId: customer.id, payments: [] });
    const [{ id }] = await shop.listRecords('ledgerEntries');

    await expect(shop.saveMutation('voidLedgerEntry', { id })).rejects.toMatchObject({
      code: 'not_voidable',
    });
  });

  it('refuses a technician their own entry of the day before', async () => {
    const { id } = await addLedgerEntry(shop.technician, customer);
    shop.setTime('2026-03-03T06:00Z');

    await expect(shop.technician.saveMutation('voidLedgerEntry', { id })).rejects.toMatchObject({
      code: 'void_not_allowed',
    });
  });
});
