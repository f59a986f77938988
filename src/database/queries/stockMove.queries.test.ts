import {
  createSale,
  createStockItem,
  recordPurchase,
} from '../../../packages/domain/test/builders';
import { openOfflineClient } from '../../../test/support/testClient';
import { listStockMoves } from './stockMove.queries';

it.each([
  [0, [14_000, 4000]],
  [2, [5000]],
])('gives the quantity after each move of the page at offset %d', async (offset, expected) => {
  const client = await openOfflineClient();
  const stockItem = await createStockItem(client, { qty: 5000 });
  await createSale(client, { lines: [{ stockItemId: stockItem.id, qty: 1000 }] });
  await recordPurchase(client, stockItem, { qty: 10_000 });

  const moves = await client.runQuery(listStockMoves, stockItem.id, { limit: 2, offset });

  expect(moves.map(({ balance }) => balance)).toEqual(expected);
});

it('lists a voided purchase once, with its payment and its reversal', async () => {
  const client = await openOfflineClient();
  const stockItem = await createStockItem(client, { qty: 0 });
  const payment = { amount: 72_000, method: 'card' };
  const { id } = await recordPurchase(client, stockItem, { payment });
  await client.saveMutation('voidPurchase', { id });

  const moves = await client.runQuery(listStockMoves, stockItem.id, { limit: 40, offset: 0 });

  expect(moves).toMatchObject([
    { reversalOfId: id, payment: null },
    { id, payment, reversalId: moves[0].id },
  ]);
});
