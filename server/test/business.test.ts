import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { signIn } from './support/accounts.js';
import { createMemberClient } from './support/shops.js';
import { setUpServer } from './support/testServer.js';

const server = setUpServer();

function postBusiness({ accessToken }, overrides = {}) {
  return server
    .createClient(accessToken)
    .post('/business')
    .send({
      name: 'Usta Teknik',
      taxId: '1234567890',
      taxOffice: 'Kadıköy',
      address: 'Söğütlüçeşme Cad. 42',
      district: 'Kadıköy',
      city: 'İstanbul',
      invoicePrefix: 'UST',
      ...overrides,
    });
}

it('makes the user the owner of the new business', async () => {
  const session = await signIn(server);

  await postBusiness(session);

  const { members } = await createMemberClient(server, session).pullChanges();
  expect(members).toMatchObject([{ userId: session.account.userId, role: 'owner', active: true }]);
});

it('starts the trial at the first sign-in, not at the setup', async () => {
  const session = await signIn(server);
  await server.executeSql(
    sql`update users set created_at = '2026-12-01T09:00:00Z' where id = ${session.account.userId}`,
  );

  await postBusiness(session);

  const { businesses } = await createMemberClient(server, session).pullChanges();
  expect(businesses[0].trialStart).toBe('2026-12-01T09:00:00.000Z');
});

it.each([
  { taxId: '1234567891' },
  { taxId: '12345678951' },
  { invoicePrefix: 'US' },
  { city: ' ' },
])('refuses the setup %j', async (overrides) => {
  expect((await postBusiness(await signIn(server), overrides)).status).toBe(400);
});

it('creates one business when the setup is sent twice at once', async () => {
  const session = await signIn(server);

  const responses = await Promise.all([postBusiness(session), postBusiness(session)]);

  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([201, 409]));
});
