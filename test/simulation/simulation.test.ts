import { MUTATIONS } from '@tezgah/domain';
import { SERVER_URL } from '../support/testServer';
import { ACTIONS } from './actions';
import { runHistory } from './runHistory';

const QUICK_SEEDS = Array.from({ length: 6 }, (_value, index) => index + 1);

it('has an action for every mutation', () => {
  expect(Object.keys(ACTIONS).toSorted()).toEqual(Object.keys(MUTATIONS).toSorted());
});

it.each(QUICK_SEEDS)('keeps every guarantee in the history of seed %d', async (seed) => {
  const { savedNames } = await runHistory(SERVER_URL, seed);

  expect(savedNames.length).toBeGreaterThan(20);
});

it('repeats a history and its outcome from the seed', async () => {
  const firstResult = await runHistory(SERVER_URL, 7);

  expect(await runHistory(SERVER_URL, 7)).toEqual(firstResult);
});
