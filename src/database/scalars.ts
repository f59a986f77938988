import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Executor } from './database';

/** Evaluates `expressions` in one statement, because each one crosses the native boundary. */
export async function selectScalars<Key extends string, Value>(
  executor: Executor,
  expressions: Record<Key, SQL<Value>>,
): Promise<Record<Key, Value>> {
  const fields: Record<string, SQL<Value>> = expressions;
  const rows: unknown[] = await executor.select(fields).from(sql`(select 1)`);
  // The statement has exactly one row, with a value for each key of `expressions`.
  return rows[0] as Record<Key, Value>;
}

/**
 * Counts the rows that are not deleted without reading them: SQLite counts a whole table by its
 * pages. `table` needs a partial index on `deleted`.
 */
export function countActiveRows(table: SQLiteTable & { deleted: SQLiteColumn }): SQL<number> {
  return sql`(select count(*) from ${table}) - (select count(*) from ${table} where deleted)`;
}
