import type { RecordByTable, TableName } from '@tezgah/domain';
import { and, eq } from 'drizzle-orm';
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
  await executor
    .delete(searchTokens)
    .where(and(isOneOf(searchTokens.recordId, ids), eq(searchTokens.tableName, tableName)));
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
