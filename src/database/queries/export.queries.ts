import type { RecordByTable, TableName } from '@tezgah/domain';
import { eq } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Executor } from '../database';
import { RECORD_TABLES, TABLE_NAMES } from '../recordTables';

export type RecordLists = { [Table in TableName]: RecordByTable[Table][] };

function getSortColumn(table: (typeof RECORD_TABLES)[TableName]): SQLiteColumn {
  if ('sortKey' in table) return table.sortKey;
  return 'at' in table ? table.at : table.id;
}

/** Lists every synced record: customers and items by name, and the others oldest first. */
export async function listAllRecords(executor: Executor): Promise<RecordLists> {
  const records: Partial<Record<TableName, unknown[]>> = {};
  for (const tableName of TABLE_NAMES) {
    const table = RECORD_TABLES[tableName];
    records[tableName] = await executor
      .select()
      .from(table)
      .orderBy(getSortColumn(table), table.id);
  }
  // `RECORD_TABLES` is checked against the record types where it is declared.
  return records as RecordLists;
}

/** Counts the records of each of `tableNames`, without the deleted ones. */
export async function countRecords(
  executor: Executor,
  tableNames: TableName[],
): Promise<Partial<Record<TableName, number>>> {
  const counts: Partial<Record<TableName, number>> = {};
  for (const tableName of tableNames) {
    const table = RECORD_TABLES[tableName];
    counts[tableName] = await executor.$count(
      table,
      'deleted' in table ? eq(table.deleted, false) : undefined,
    );
  }
  return counts;
}
