import { expect, it } from 'vitest';
import {
  createCustomerInput,
  createIntakeMutations,
  createMutation,
  createShop,
} from './support/shops.js';
import { setUpServer } from './support/testServer.js';

const server = setUpServer();

it('numbers the first work order of each business 1', async () => {
  const shops = [await createShop(server), await createShop(server)];

  for (const { owner } of shops) await owner.pushMutations(createIntakeMutations());

  for (const { owner } of shops)
    expect((await owner.pullChanges()).workOrders).toMatchObject([{ number: 1 }]);
});

it('answers a resent mutation with its stored result and changes nothing', async () => {
  const { owner } = await createShop(server);
  const mutations = createIntakeMutations();
  const firstResults = await owner.pushMutations(mutations);
  const { cursor } = await owner.pullPage();

  expect(await owner.pushMutations(mutations)).toEqual(firstResults);
  expect((await owner.pullPage()).cursor).toBe(cursor);
});

it('keeps a rejection when the mutation would now succeed', async () => {
  const { owner } = await createShop(server);
  const [createCustomer, createDevice] = createIntakeMutations();
  await owner.pushMutations([createDevice]);

  const results = await owner.pushMutations([createCustomer, createDevice]);

  expect(results.map(({ status }) => status)).toEqual([200, 404]);
});

it('applies a mutation once when one push holds it twice', async () => {
  const { owner } = await createShop(server);
  const mutation = createMutation('createCustomer', createCustomerInput());

  const results = await owner.pushMutations([mutation, mutation]);

  expect(results.map(({ status }) => status)).toEqual([200, 200]);
});

it.each([
  ['an unknown name', createMutation('unknownMutation', {})],
  ['a missing input', createMutation('createCustomer', undefined)],
  ['an empty name', createMutation('createCustomer', createCustomerInput({ name: ' ' }))],
  [
    'a 201-character name',
    createMutation('createCustomer', createCustomerInput({ name: 'a'.repeat(201) })),
  ],
  ['U+0000', createMutation('createCustomer', createCustomerInput({ name: 'a\u0000b' }))],
  ['a lone surrogate', createMutation('createCustomer', createCustomerInput({ name: 'a\ud800' }))],
  ['the year 0', createMutation('createCustomer', createCustomerInput(), '0000-01-01T00:00:00Z')],
])('rejects only the mutation with %s', async (_title, invalidMutation) => {
  const { owner } = await createShop(server);

  const results = await owner.pushMutations([invalidMutation, ...createIntakeMutations()]);

  expect(results.map(({ status }) => status)).toEqual([400, 200, 200, 200]);
});

it('ignores derived fields that a phone sends', async () => {
  const { owner } = await createShop(server);
  const customer = createCustomerInput();
  await owner.pushMutation('createCustomer', customer);

  await owner.pushMutation('updateCustomer', { ...customer, balance: -500 });

  expect((await owner.pullChanges()).customers[0].balance).toBe(0);
});

it('caps occurredAt at the current time', async () => {
  const { owner } = await createShop(server);

  await owner.pushMutation('createCustomer', createCustomerInput(), '2099-01-01T00:00:00Z');

  const { changes, serverTime } = await owner.pullPage();
  expect(Date.parse(changes.customers[0].updatedAt)).toBeLessThanOrEqual(Date.parse(serverTime));
});

it('refuses a push of 501 mutations and names the limit', async () => {
  const { owner } = await createShop(server);
  const mutations = Array.from({ length: 501 }, () =>
    createMutation('createCustomer', createCustomerInput()),
  );

  const response = await owner.http.post('/sync/push').send({ mutations });

  expect(response).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('500') },
  });
});

it('refuses a push above 2 MB and names the limit', async () => {
  const { owner } = await createShop(server);

  const response = await owner.http.post('/sync/push').send({ padding: 'a'.repeat(2_100_000) });

  expect(response).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('2097152') },
  });
});
