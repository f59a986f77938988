import { addCashEntry, createSale, createTestId } from '../../test/builders.ts';
import { createMemoryShop } from '../../test/memoryShop.ts';
import { getCashTotal, listCashAmounts } from '../../test/readers.ts';

let shop;

beforeEach(() => {
  shop = createMemoryShop();
});

describe('addCashEntry', () => {
  it.each([
    ['expense', -10_000],
    ['purchase', -10_000],
    ['withdrawal', -10_000],
    ['income', 10_000],
    ['capital', 10_000],
  ])('changes the cash box for the kind %s by %d', async (kind, expected) => {
    await addCashEntry(shop, { kind, amount: 10_000 });

    expect(await getCashTotal(shop)).toBe(expected);
  });

  it('keeps the balance of each method apart', async () => {
    await addCashEntry(shop, { kind: 'income', amount: 300, method: 'card' });
    await addCashEntry(shop, { kind: 'expense', amount: 100, method: 'transfer' });

    expect(await shop.listRecords('cashBoxes')).toMatchObject([
      { cash: 0, card: 300, transfer: -100 },
    ]);
  });

  it("applies the limit to each of a technician's entries, not to their sum", async () => {
    await addCashEntry(shop.technician, { amount: 100_000 });
    await addCashEntry(shop.technician, { amount: 100_000 });

    expect(await getCashTotal(shop)).toBe(-200_000);
  });

  it.each(['expense', 'purchase', 'withdrawal'])(
    "refuses a technician's %s above the limit",
    async (kind) => {
      await expect(addCashEntry(shop.technician, { kind, amount: 100_001 })).rejects.toMatchObject({
        code: 'expense_limit_exceeded',
      });
    },
  );

  it("does not limit a technician's income", async () => {
    await addCashEntry(shop.technician, { kind: 'income', amount: 500_000 });

    expect(await getCashTotal(shop)).toBe(500_000);
  });

  it('does not limit a technician once the owner removes the limit', async () => {
    await shop.saveMutation('updateBusiness', { expenseLimit: null });

    await addCashEntry(shop.technician, { amount: 500_000 });

    expect(await getCashTotal(shop)).toBe(-500_000);
  });
});

describe('voidCashEntry', () => {
  it('posts one reversal however often it is repeated', async () => {
    const { id } = await addCashEntry(shop, { amount: 10_000 });

    await shop.saveMutation('voidCashEntry', { id });
    await shop.saveMutation('voidCashEntry', { id });

    expect(await listCashAmounts(shop)).toEqual([-10_000, 10_000]);
  });

  it('dates the reversal when it occurs, under the member who voids', async () => {
    const { id } = await addCashEntry(shop.technician);
    shop.setTime('2026-03-05T10:00Z');

    await shop.saveMutation('voidCashEntry', { id });

    expect((await shop.listRecords('cashMoves'))[1]).toMatchObject({
      reversalOfId: id,
      at: '2026-03-05T10:00:00.000Z',
      memberId: shop.memberId,
    });
  });

  it('refuses a reversal', async () => {
    await shop.saveMutation('voidCashEntry', { id: (await addCashEntry(shop)).id });
    const [, { id }] = await shop.listRecords('cashMoves');

    await expect(shop.saveMutation('voidCashEntry', { id })).rejects.toMatchObject({
      code: 'not_voidable',
    });
  });

  it("refuses a sale's cash move", async () => {
    await createSale(shop);
    const [{ id }] = await shop.listRecords('cashMoves');

    await expect(shop.saveMutation('voidCashEntry', { id })).rejects.toMatchObject({
      code: 'not_voidable',
    });
  });

  it("refuses a technician the owner's entry", async () => {
    const { id } = await addCashEntry(shop);

    await expect(shop.technician.saveMutation('voidCashEntry', { id })).rejects.toMatchObject({
      code: 'void_not_allowed',
    });
  });
});

describe('cash categories', () => {
  const input = { id: createTestId(), name: 'Çay', kind: 'expense' };

  it("keeps a deleted category's name on its entries", async () => {
    await shop.saveMutation('createCashCategory', input);
    await addCashEntry(shop, { category: 'Çay' });

    await shop.saveMutation('deleteCashCategory', { id: input.id });

    expect((await shop.getRecord('cashCategories', input.id)).deleted).toBe(true);
    expect(await shop.listRecords('cashMoves')).toMatchObject([{ category: 'Çay' }]);
  });

  it.each(['createCashCategory', 'deleteCashCategory'])('refuses a technician %s', async (name) => {
    await expect(shop.technician.saveMutation(name, input)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});
