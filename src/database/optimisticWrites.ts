import type { TableChanges, TableName } from '@tezgah/domain';
import { insertRows } from './bulkStatements';
import type { Executor } from './database';
import { SqliteRecordReader } from './recordReader';
import { deleteRecords, putRecords } from './recordWriter';
import { serverSnapshots } from './tables/sync.tables';

/** Stores local changes, and the value that each record had before its first local change. */
export async function putOptimisticChanges(
  executor: Executor,
  changes: TableChanges[],
): Promise<void> {
  const reader = new SqliteRecordReader(executor);
  const snapshots: (typeof serverSnapshots.$inferSelect)[] = [];
  for (const { table, records } of changes) {
    const storedRecords = await reader.getMany(
      table,
      records.map(({ id }) => id),
    );
    const storedRecordsById = new Map(storedRecords.map((record) => [record.id, record]));
    for (const { id } of records) {
      snapshots.push({ tableName: table, recordId: id, record: storedRecordsById.get(id) ?? null });
    }
    await putRecords(executor, table, records);
  }
  await insertRows(executor, serverSnapshots, snapshots, 'ignore');
}

/** Returns every locally changed record to its last server value, and names the changed tables. */
export async function revertOptimisticChanges(executor: Executor): Promise<TableName[]> {
  const snapshots = await executor.delete(serverSnapshots).returning();
  const tableNames = [...new Set(snapshots.map(({ tableName }) => tableName))];
  for (const table of tableNames) {
    const tableSnapshots = snapshots.filter(({ tableName }) => tableName === table);
    const newIds = tableSnapshots.filter(({ record }) => !record).map(({ recordId }) => recordId);
    await deleteRecords(executor, table, newIds);
    await putRecords(
      executor,
      table,
      tableSnapshots.flatMap(({ record }) => record ?? []),
    );
  }
  return tableNames;
}
