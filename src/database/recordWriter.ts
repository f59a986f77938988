import { toSortKey, type RecordByTable, type TableName } from '@tezgah/domain';
import { insertRows, isOneOf } from './bulkStatements';
import type { Executor } from './database';
import { RECORD_TABLES } from './recordTables';
import { deleteSearchTokens, replaceSearchTokens } from './search/searchIndex';

/** Stores `records` with what the phone derives from them: sort keys and search tokens. */
export async function putRecords<Table extends TableName>(
  executor: Executor,
  table: Table,
  records: RecordByTable[Table][],
): Promise<void> {
  const rows = records.map((record: RecordByTable[TableName]) =>
    'name' in record ? { ...record, sortKey: toSortKey(record.name) } : record,
  );
  await insertRows(executor, RECORD_TABLES[table], rows, 'replace');
  await replaceSearchTokens(executor, table, records);
}

export async function deleteRecords(
  executor: Executor,
  tableName: TableName,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  const table = RECORD_TABLES[tableName];
  await executor.delete(table).where(isOneOf(table.id, ids));
  await deleteSearchTokens(executor, tableName, ids);
}
