import { addShopDays, getDayStart, toShopDay } from '@tezgah/domain';
import { addCashEntry, createSale, createTestId } from '../../../packages/domain/test/builders';
import { openOfflineClient } from '../../../test/support/testClient';
import { getCashChange, getCashDaySummary, listCashCategories } from './cash.queries';

const LATER_DAY = addShopDays(toShopDay(new Date().toISOString()), 7);

describe('getCashChange', () => {
  it('counts a move at Istanbul midnight in the day that it starts', async () => {
    const client = await openOfflineClient();
    await createSale(client);
    client.setTime(getDayStart(LATER_DAY));
    await addCashEntry(client, { amount: 10_000 });

    expect(await client.runQuery(getCashChange, addShopDays(LATER_DAY, -1))).toBe(0);
    expect(await client.runQuery(getCashChange, LATER_DAY)).toBe(-10_000);
  });
});

describe('getCashDaySummary', () => {
  it('leads from the opening cash to the expected cash, apart from card and transfer', async () => {
    const client = await openOfflineClient();
    await addCashEntry(client, { kind: 'capital', category: 'owner_deposit', amount: 50_000 });
    client.setTime(getDayStart(LATER_DAY));
    await createSale(client, {
      payments: [{ amount: 80_000 }, { amount: 40_000, method: 'card' }],
    });
    await addCashEntry(client, { amount: 10_000 });
    await addCashEntry(client, { amount: 7000, method: 'transfer' });

    expect(await client.runQuery(getCashDaySummary, LATER_DAY)).toMatchObject({
      openingCash: 50_000,
      cashChanges: [
        { kind: 'payment', change: 80_000 },
        { kind: 'expense', change: -10_000 },
      ],
      expectedCash: 120_000,
      cardChange: 40_000,
      transferChange: -7000,
    });
  });

  it('shows neither a voided expense nor its reversal', async () => {
    const client = await openOfflineClient();
    client.setTime(getDayStart(LATER_DAY));
    const { id } = await addCashEntry(client);

    await client.saveMutation('voidCashEntry', { id });

    expect((await client.runQuery(getCashDaySummary, LATER_DAY)).cashChanges).toEqual([]);
  });
});

describe('listCashCategories', () => {
  it('leaves out a deleted category', async () => {
    const client = await openOfflineClient();
    const id = createTestId();
    await client.saveMutation('createCashCategory', { id, name: 'Reklam', kind: 'expense' });

    await client.saveMutation('deleteCashCategory', { id });

    const categories = await client.runQuery(listCashCategories);
    expect(categories.map(({ name }) => name)).not.toContain('Reklam');
  });
});
