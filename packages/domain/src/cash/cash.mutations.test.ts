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

describe('closeDay', () => {
  it.each([
    [48_000, [-2000]],
    [50_000, []],
    [50_500, [500]],
  ])('records a count of %d against 50000 with the moves %j', async (countedCash, expected) => {
    await shop.saveMutation('closeDay', { id: createTestId(), expectedCash: 50_000, countedCash });

    expect(await shop.listRecords('dayCloses')).toMatchObject([{ countedCash }]);
    expect(await listCashAmounts(shop)).toEqual(expected);
  });
});

describe('two day closes that both expected 500 lira', () => {
  function closeDayAt(time, countedCash, overrides = {}) {
    shop.setTime(`2026-03-02T${time}:00Z`);
    const expectedFigures = { expectedCash: 50_000, expectedAdjustment: 0, ...overrides };
    return shop.saveMutation('closeDay', { id: createTestId(), countedCash, ...expectedFigures });
  }

  beforeEach(() => addCashEntry(shop, { kind: 'capital', amount: 50_000 }));

  it('post the same shortage once', async () => {
    await closeDayAt('16:00', 48_000);

    await closeDayAt('16:05', 48_000);

    expect(await listCashAmounts(shop)).toEqual([50_000, -2000]);
  });

  it.each([47_000, 50_000, 51_000])('leave the later count of %d', async (countedCash) => {
    await closeDayAt('16:00', 48_000);

    await closeDayAt('16:05', countedCash);

    expect(await getCashTotal(shop)).toBe(countedCash);
  });

  it('leave the later count when the earlier one arrives last', async () => {
    await closeDayAt('16:05', 47_000);

    await closeDayAt('16:00', 48_000);

    expect(await getCashTotal(shop)).toBe(47_000);
  });

  it('do not hide a new shortage from a close that has seen them', async () => {
    await closeDayAt('16:00', 48_000);
    await closeDayAt('16:05', 48_000);

    await closeDayAt('17:00', 46_000, { expectedCash: 48_000, expectedAdjustment: -2000 });

    expect(await listCashAmounts(shop)).toEqual([50_000, -2000, -2000]);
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
