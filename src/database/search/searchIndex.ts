import type { RecordByTable, TableName } from '@tezgah/domain';
import { and, eq, or, sql, type Column, type SQL } from 'drizzle-orm';
import { insertRows, isOneOf } from '../bulkStatements';
import type { Executor } from '../database';
import { searchTokens } from '../tables/search.tables';
import { TOKENIZERS } from './recordTokens';
import { getQueryTerms } from './searchTerms';

const LAST_CODE_POINT = '\u{10ffff}';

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

/**
 * Returns the condition that every term of `query` starts a token of one of the records in
 * `idColumns`, or undefined for an empty query.
 */
export function matchesSearch(
  query: string,
  idColumns: Partial<Record<TableName, Column>>,
): SQL | undefined {
  const termConditions = getQueryTerms(query).map((term) =>
    or(
      ...Object.entries(idColumns).map(
        ([tableName, idColumn]) => sql`${idColumn} in (
          select record_id from ${searchTokens}
          where table_name = ${tableName} and token >= ${term} and token < ${term + LAST_CODE_POINT})`,
      ),
    ),
  );
  return and(...termConditions);
}
