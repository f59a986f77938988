import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createEmail, requestCode } from './support/accounts.js';
import { createShop } from './support/shops.js';
import { setUpServer } from './support/testServer.js';

const server = setUpServer();

async function deleteAccount(member) {
  const code = await requestCode(server, member.session.account.email);
  await member.http.post('/account/deletion').send({ code }).expect(204);
}

/** Searches every column of every table, the job queue's too. */
async function findTablesContaining(text) {
  const tables = await server.executeSql(
    sql`select schemaname, tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const table = sql`${sql.identifier(schemaname)}.${sql.identifier(tablename)}`;
    const rows = await server.executeSql(
      sql`select from ${table} as record where strpos(record::text, ${text}) > 0`,
    );
    if (rows.length > 0) tableNames.push(tablename);
  }
  return tableNames;
}

it('leaves no row of the business after its owner’s deletion', async () => {
  const { owner } = await createShop(server, { hasDemoData: true });
  await owner.pullPage();
  await owner.http
    .post('/staff/invitations')
    .send({ email: createEmail(), name: 'Deniz' })
    .expect(204);
  await owner.http.post('/subscription/orders').send({ planId: '1-month' }).expect(201);

  await deleteAccount(owner);

  expect(await findTablesContaining(owner.businessId)).toEqual([]);
});

it('leaves another business as it was', async () => {
  const { owner } = await createShop(server);
  const { owner: otherOwner } = await createShop(server);
  const changesBefore = await otherOwner.pullChanges();

  await deleteAccount(owner);

  expect(await otherOwner.pullChanges()).toEqual(changesBefore);
});

it('sends the technicians of an erased business to the setup, also after the trial', async () => {
  const { owner, technician } = await createShop(server, { trialAgeDays: 91 });

  await deleteAccount(owner);

  expect((await technician.http.get('/sync/pull')).body.code).toBe('setup_required');
});

it('leaves no row with a deleted technician’s email', async () => {
  const { technician } = await createShop(server);

  await deleteAccount(technician);

  expect(await findTablesContaining(technician.session.account.email)).toEqual([]);
});

it('keeps a deleted technician’s name in the shop’s history', async () => {
  const { owner, technician } = await createShop(server);

  await deleteAccount(technician);

  expect((await owner.pullChanges()).members).toContainEqual(
    expect.objectContaining({ name: 'Can Aydın', userId: null, active: false }),
  );
});

it('deletes nothing without the emailed code', async () => {
  const { owner } = await createShop(server);

  await owner.http.post('/account/deletion').send({ code: '123456' }).expect(401);

  expect(await findTablesContaining(owner.businessId)).toContain('businesses');
});
