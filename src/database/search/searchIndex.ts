import type { RecordByTable, TableName } from '@tezgah/domain';
import { and, sql } from 'drizzle-orm';
import { insertRows, isOneOf } from '../bulkStatements';
import type { Executor } from '../database';
import { searchTokens } from '../tables/search.tables';
import { TOKENIZERS } from './recordTokens';

export async function deleteSearchTokens(
  executor: Executor,
  tableName: TableName,
  ids: string[],
): Promise<void> {
  if (!TOKENIZERS[tableName]) return;
  // The unary `+` keeps SQLite off the primary key, by which it would read every token of the table.
  const isInTable = sql`+${searchTokens.tableName} = ${tableName}`;
  await executor.delete(searchTokens).where(and(isOneOf(searchTokens.recordId, ids), isInTable));
}

export async function replaceSearchTokens<Table extends TableName>(
  executor: Executor,
  tableName: Table,
  records: RecordByTable[Table][],
): Promise<void> {
  const getTokens = TOKENIZERS[tableName];
  if (!getTokens || records.length === 0) return;
  await deleteSearchTokens(
    executor,
    tableName,
    records.map(({ id }) => id),
  );
  const rows = records.flatMap((record) =>
    [...new Set(getTokens(record))].map((token) => ({ tableName, token, recordId: record.id })),
  );
  await insertRows(executor, searchTokens, rows, 'ignore');
}
