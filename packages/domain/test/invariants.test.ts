import * as fc from 'fast-check';
import { PROPERTY_SEED } from './arbitraries.ts';
import { CHECK_BY_INVARIANT, readMoneyRecords } from './invariants.ts';
import { createMemoryShop } from './memoryShop.ts';
import {
  createActionArbitrary,
  createActionTargets,
  MONEY_ACTIONS,
  performAction,
} from './moneyActions.ts';

const sequenceArbitrary = fc.array(createActionArbitrary(MONEY_ACTIONS), {
  maxLength: 60,
  size: 'max',
});
const RUN_PARAMETERS = { seed: PROPERTY_SEED, numRuns: 60 };

async function runSequence(actions) {
  const shop = createMemoryShop();
  await createActionTargets(shop);
  const savedNames = [];
  for (const action of actions) {
    if (await performAction(shop, MONEY_ACTIONS, action)) savedNames.push(action.name);
  }
  return { records: await readMoneyRecords(shop), savedNames };
}

describe('after any sequence of money actions', () => {
  it.each(Object.entries(CHECK_BY_INVARIANT))('%s', async (_invariant, checkInvariant) => {
    const property = fc.asyncProperty(sequenceArbitrary, async (actions) => {
      checkInvariant((await runSequence(actions)).records);
    });

    await expect(fc.assert(property, RUN_PARAMETERS)).resolves.toBeUndefined();
  });
});

it('saves every kind of action in the seeded sequences', async () => {
  const runs = await Promise.all(fc.sample(sequenceArbitrary, RUN_PARAMETERS).map(runSequence));

  expect(new Set(runs.flatMap(({ savedNames }) => savedNames))).toEqual(
    new Set(Object.keys(MONEY_ACTIONS)),
  );
});
