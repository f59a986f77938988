import { v7 as createId } from 'uuid';
import { expect, it } from 'vitest';
import { createMutation, createShop } from './support/shops.js';
import { setUpServer } from './support/testServer.js';

const server = setUpServer();

function createIncomeMutation(amount, occurredAt) {
  const input = {
    id: createId(),
    kind: 'income',
    category: 'other_income',
    method: 'cash',
    amount,
  };
  return createMutation('addCashEntry', input, occurredAt);
}

/** The drawer is 5 lira short. The count has the input that a phone of release 1.0.0 queues. */
const MUTATION_BY_NAME = {
  earlierIncome: createIncomeMutation(20_000, '2026-03-02T15:00:00Z'),
  count: createMutation(
    'closeDay',
    { id: createId(), expectedCash: 0, expectedAdjustment: 0, countedCash: 19_500 },
    '2026-03-02T16:00:00Z',
  ),
  laterIncome: createIncomeMutation(7000, '2026-03-02T17:00:00Z'),
};

it.each([
  ['earlierIncome', 'count', 'laterIncome'],
  ['earlierIncome', 'laterIncome', 'count'],
  ['count', 'earlierIncome', 'laterIncome'],
  ['count', 'laterIncome', 'earlierIncome'],
  ['laterIncome', 'earlierIncome', 'count'],
  ['laterIncome', 'count', 'earlierIncome'],
])('leaves the count plus the later income after the pushes %s, %s, %s', async (...names) => {
  const { owner } = await createShop(server);

  for (const name of names) await owner.pushMutations([MUTATION_BY_NAME[name]]);

  expect(await owner.pullChanges()).toMatchObject({
    cashBoxes: [{ cash: 26_500, countAdjustment: -500 }],
    dayCloses: [{ expectedCash: 20_000, countedCash: 19_500 }],
  });
});
