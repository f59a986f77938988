import { addShopDays, getDayStart, toShopDay } from '@tezgah/domain';
import {
  addCashEntry,
  closeDay,
  createCustomer,
  createStockItem,
  createTestId,
  recordPayment,
} from '../../../packages/domain/test/builders';
import { openOfflineClient } from '../../../test/support/testClient';
import { listCashMoves } from './cashMoveList.queries';

const FIRST_PAGE = { limit: 40, offset: 0 };
const LATER_DAY = addShopDays(toShopDay(new Date().toISOString()), 7);

/** Adds +1,000 and −1 lira on one day, then −20, −300 and −4 lira on the next. */
async function openClientWithTwoDays() {
  const client = await openOfflineClient();
  client.setTime(getDayStart(LATER_DAY));
  await addCashEntry(client, { kind: 'income', category: 'other_income', amount: 100_000 });
  await addCashEntry(client, { amount: 100 });
  client.setTime(getDayStart(addShopDays(LATER_DAY, 1)));
  await addCashEntry(client, { amount: 2000 });
  await addCashEntry(client, { amount: 30_000, method: 'card' });
  await addCashEntry(client, { amount: 400 });
  return client;
}

describe('listCashMoves', () => {
  it('continues the running balance on a later page', async () => {
    const client = await openClientWithTwoDays();

    const rows = await client.runQuery(listCashMoves, undefined, { limit: 2, offset: 2 });

    expect(rows.map((row) => row.balance)).toEqual([97_900, 99_900]);
  });

  it('gives the whole change of a day that the page holds in part', async () => {
    const client = await openClientWithTwoDays();

    const rows = await client.runQuery(listCashMoves, undefined, { limit: 2, offset: 2 });

    expect(rows.map((row) => row.dayChange)).toEqual([-32_400, 99_900]);
  });

  it('joins each move to its own source', async () => {
    const client = await openOfflineClient();
    const customer = await createCustomer(client);
    const stockItem = await createStockItem(client);
    await recordPayment(client, { customerId: customer.id, amount: 30_000 });
    await client.saveMutation('recordPurchase', {
      id: createTestId(),
      stockItemId: stockItem.id,
      qty: 1000,
      payment: { amount: 20_000, method: 'cash' },
    });
    await closeDay(client, 9500);

    expect(await client.runQuery(listCashMoves, undefined, FIRST_PAGE)).toMatchObject([
      { dayClose: { countedCash: 9500 }, stockItem: null, payment: null },
      { dayClose: null, stockItem: { name: 'iPhone 13 ekran' }, payment: null },
      { dayClose: null, stockItem: null, payment: { amount: 30_000 }, customerName: 'Ayla Kaya' },
    ]);
  });
});
