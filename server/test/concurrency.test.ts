import { expect, it } from 'vitest';
import { createIntakeMutations, createMutation, createShop } from './support/shops.js';
import { setUpServer } from './support/testServer.js';

const server = setUpServer();
const EXPECTED_NUMBERS = Array.from({ length: 40 }, (_, index) => index + 1);

/** Sends 40 batches at once, each twice and each with one invalid mutation. */
function pushConcurrentBatches(member) {
  const batches = EXPECTED_NUMBERS.map(() => [
    createMutation('createWorkOrder', { fault: '' }),
    ...createIntakeMutations(),
  ]);
  return Promise.all(
    batches.flatMap((batch) => [member.pushMutations(batch), member.pushMutations(batch)]),
  );
}

/** Pulls in a loop until `pushes` settles, then once more, and returns every work order seen. */
async function pullWorkOrdersDuring(member, pushes) {
  let isPushing = true;
  const completion = pushes.finally(() => (isPushing = false));
  const workOrders = [];
  let page;
  let isLastPull = false;
  while (!isLastPull) {
    isLastPull = !isPushing;
    page = await member.pullPage(page?.cursor);
    workOrders.push(...page.changes.workOrders);
  }
  await completion;
  return workOrders;
}

function getSortedNumbers(workOrders) {
  return workOrders.map(({ number }) => number).toSorted((left, right) => left - right);
}

it('gives concurrent pushes gapless numbers with no duplicates', async () => {
  const { owner } = await createShop(server);

  await pushConcurrentBatches(owner);

  expect(getSortedNumbers((await owner.pullChanges()).workOrders)).toEqual(EXPECTED_NUMBERS);
});

it('misses no row in a pull that runs during concurrent pushes', async () => {
  const { owner, technician } = await createShop(server);

  const workOrders = await pullWorkOrdersDuring(technician, pushConcurrentBatches(owner));

  expect(getSortedNumbers(workOrders)).toEqual(EXPECTED_NUMBERS);
});
