import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';
import { expect, inject, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../dev/databaseAdmin.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';

/** Returns a client of a new database that has only the first `migrationCount` migrations. */
async function createEarlierDatabase(migrationCount) {
  const migrationsDirectory = await mkdtemp(path.join(tmpdir(), 'tezgah-migrations-'));
  onTestFinished(() => rm(migrationsDirectory, { recursive: true }));
  await cp(new URL('../migrations', import.meta.url), migrationsDirectory, { recursive: true });
  const journalPath = path.join(migrationsDirectory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(
    journalPath,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, migrationCount) }),
  );

  const databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
  const client = new Client(databaseUrl);
  await client.connect();
  onTestFinished(async () => {
    await client.end();
    await dropDatabase(databaseUrl);
  });
  await migrate(drizzle({ client }), { migrationsFolder: migrationsDirectory });
  return { client, databaseUrl };
}

it('keeps the cash moves and day closes of the first schema', async () => {
  const { client, databaseUrl } = await createEarlierDatabase(1);
  await client.query(`
    insert into business_counters (business_id) values (gen_random_uuid());
    insert into day_closes (business_id, id, version, at, member_id, expected_cash, counted_cash)
      select business_id, gen_random_uuid(), 1, now(), gen_random_uuid(), 0, 500
      from business_counters;
    insert into cash_moves
        (business_id, id, version, at, member_id, amount, direction, method, kind, category, ref_id)
      select business_id, gen_random_uuid(), 2, at, member_id, 500, 'in', 'cash',
        'count_difference', 'count_difference', id
      from day_closes`);

  await migrateDatabase(databaseUrl);

  const { rows } = await client.query(
    'select amount, counted_cash from cash_moves join day_closes on day_closes.id = ref_id',
  );
  expect(rows).toEqual([{ amount: '500', counted_cash: '500' }]);
});
