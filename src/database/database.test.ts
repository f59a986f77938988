import { sql } from 'drizzle-orm';
import { createNodeSqlite } from '../../test/support/nodeSqlite';
import { Database } from './database';

const CREATE_NOTES = 'create table notes (text text)';

async function openDatabase(sqlite = createNodeSqlite(), scripts = [CREATE_NOTES]) {
  const database = new Database(await sqlite.openDatabase('test'));
  await database.migrate(scripts);
  return database;
}

function insertNote(executor, text = 'kept') {
  return executor.run(sql`insert into notes (text) values (${text})`);
}

function listNotes(database) {
  return database.read((executor) => executor.all(sql`select * from notes`));
}

async function insertThenFail(executor) {
  await insertNote(executor);
  await new Promise((resolve) => setImmediate(resolve));
  throw new Error('failed after the insert');
}

it('rolls back a write that fails', async () => {
  const database = await openDatabase();

  await expect(database.write(insertThenFail)).rejects.toThrow('failed after the insert');

  expect(await listNotes(database)).toEqual([]);
});

it('hides an unfinished write from a concurrent read', async () => {
  const database = await openDatabase();

  const [, read] = await Promise.allSettled([database.write(insertThenFail), listNotes(database)]);

  expect(read.value).toEqual([]);
});

it('keeps the rows when a later release adds a migration', async () => {
  const sqlite = createNodeSqlite();
  await (await openDatabase(sqlite)).write(insertNote);

  const database = await openDatabase(sqlite, [
    CREATE_NOTES,
    'alter table notes add rank default 1',
  ]);

  expect(await listNotes(database)).toEqual([['kept', 1]]);
});

it('applies none of a migration that fails halfway', async () => {
  const sqlite = createNodeSqlite();
  const database = await openDatabase(sqlite);
  await database.write(insertNote);

  await Promise.allSettled([openDatabase(sqlite, [CREATE_NOTES, 'delete from notes; not sql'])]);

  expect(await listNotes(database)).toEqual([['kept']]);
});
