import { createNodeSqlite } from '../../test/support/nodeSqlite';
import { Database } from './database';
import migrationScripts from './migrations/bundle.json';
import { listOutbox } from './queries/outbox.queries';
import { getSyncState } from './queries/syncState.queries';
import { SqliteRecordReader } from './recordReader';
import { serverSnapshots } from './tables/sync.tables';

const TIME = '2027-01-08T09:00:00.000Z';
const MUTATION = {
  id: 'mutation',
  name: 'createCashCategory',
  input: { id: 'category', name: 'Kargo', kind: 'expense' },
  occurredAt: TIME,
};

/** A phone of release 1.0.0 that has synced, and has then saved one change offline. */
const RELEASED_ROWS = `
  insert into sync_states values (1, 'epoch.42', 'released', '${TIME}', 250, '${TIME}', 'https://a.test');
  insert into outbox values (1, 'mutation', '${JSON.stringify(MUTATION)}', null);
  insert into server_snapshots values ('cashCategories', 'category', null);
  insert into cash_categories (id, name, kind, deleted)
    values ('category', 'Kargo', 'expense', 0);`;

describe('a database of the first release', () => {
  let database;

  beforeEach(async () => {
    const connection = await createNodeSqlite().openDatabase('test');
    await new Database(connection).migrate(migrationScripts.slice(0, 1));
    await connection.executeScript(RELEASED_ROWS);
    database = new Database(connection);
    await database.migrate();
  });

  it('keeps its queued mutation', async () => {
    const entries = await database.read((executor) =>
      listOutbox(executor, 'pending', { limit: 10, offset: 0 }),
    );

    expect(entries).toMatchObject([{ mutation: MUTATION }]);
  });

  it('keeps the unsent record and its snapshot', async () => {
    const rows = await database.read(async (executor) => [
      await new SqliteRecordReader(executor).get('cashCategories', 'category'),
      ...(await executor.select().from(serverSnapshots)),
    ]);

    expect(rows).toMatchObject([{ name: 'Kargo' }, { recordId: 'category', record: null }]);
  });

  it('continues from its cursor', async () => {
    expect(await database.read(getSyncState)).toMatchObject({
      cursor: 'epoch.42',
      syncedAt: TIME,
      clockOffsetMs: 250,
    });
  });
});
