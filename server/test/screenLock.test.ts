import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createIntakeMutations, createShop } from './support/shops.js';
import { setUpServer } from './support/testServer.js';

const server = setUpServer();

async function pushScreenLock(credential) {
  const { owner } = await createShop(server);
  const mutations = createIntakeMutations();
  const workOrderId = mutations[2].input.id;
  await owner.pushMutations(mutations);
  const result = await owner.pushMutation('setScreenLock', { workOrderId, credential });
  return { owner, workOrderId, result };
}

it.each([
  ['deliverWorkOrder', { expectedTotal: 0, shouldPostRemainder: false }],
  ['cancelWorkOrder', {}],
])('erases the lock from the database on %s', async (name, input) => {
  const { owner, workOrderId: id } = await pushScreenLock({ kind: 'pin', secret: '482916' });

  await owner.pushMutation(name, { ...input, id });

  expect(
    await server.executeSql(sql`select credential from screen_locks where id = ${id}`),
  ).toEqual([{ credential: null }]);
});

it('leaves an invalid secret out of the result that it stores', async () => {
  const { result } = await pushScreenLock({ kind: 'pin', secret: 'gizli-parola' });

  expect(result.error).toEqual({
    code: 'invalid_input',
    message: expect.not.stringContaining('gizli-parola'),
  });
});
