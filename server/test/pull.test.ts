import { expect, it } from 'vitest';
import { createCustomerInput, createMutation, createShop } from './support/shops.js';
import { setUpServer } from './support/testServer.js';

const server = setUpServer();

async function createCustomers(member, batchCount) {
  for (let batchIndex = 0; batchIndex < batchCount; batchIndex += 1) {
    await member.pushMutations(
      Array.from({ length: 500 }, () => createMutation('createCustomer', createCustomerInput())),
    );
  }
}

it('returns only the rows that changed after the cursor', async () => {
  const { owner } = await createShop(server);
  await owner.pushMutation('createCustomer', createCustomerInput({ name: 'Önceki' }));
  const { cursor } = await owner.pullPage();
  await owner.pushMutation('createCustomer', createCustomerInput({ name: 'Sonraki' }));

  const { changes } = await owner.pullPage(cursor);

  expect(Object.values(changes).flat()).toMatchObject([{ name: 'Sonraki' }]);
});

it('returns the same cursor and no rows when nothing has changed', async () => {
  const { owner } = await createShop(server);
  const { cursor } = await owner.pullPage();

  const page = await owner.pullPage(cursor);

  expect(page).toMatchObject({ cursor, hasMore: false, progress: 1, changes: { businesses: [] } });
});

it('splits a long history into pages of at most 5,000 rows', async () => {
  const { owner } = await createShop(server);
  await createCustomers(owner, 11);

  const firstPage = await owner.pullPage();
  const secondPage = await owner.pullPage(firstPage.cursor);

  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect(Object.values(firstPage.changes).flat()).toHaveLength(5000);
  expect([...firstPage.changes.customers, ...secondPage.changes.customers]).toHaveLength(5500);
});

it('compresses a page', async () => {
  const { owner } = await createShop(server, { hasDemoData: true });

  const response = await owner.http.get('/sync/pull').set('Accept-Encoding', 'gzip');

  expect(response.headers['content-encoding']).toBe('gzip');
});

it('refuses a malformed cursor', async () => {
  const { owner } = await createShop(server);

  expect((await owner.http.get('/sync/pull?since=yesterday')).status).toBe(400);
});
