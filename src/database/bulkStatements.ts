import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Executor } from './database';

// Each parameter crosses the native boundary on a phone, so lists travel as one JSON parameter.

export function isOneOf(column: Column, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Inserts any number of rows in one statement. Fields that `table` lacks are ignored. */
export async function insertRows(
  executor: Executor,
  table: SQLiteTable,
  rows: readonly object[],
  onConflict: 'replace' | 'ignore' | 'abort',
): Promise<void> {
  if (rows.length === 0) return;
  const fieldNames = Object.keys(getTableColumns(table));
  const columns = fieldNames.map((name) => `"${toSnakeCase(name)}"`).join(', ');
  const values = fieldNames.map((name) => `value ->> '$.${name}'`).join(', ');
  await executor.run(sql`
    insert or ${sql.raw(onConflict)} into ${table} (${sql.raw(columns)})
    select ${sql.raw(values)} from json_each(${JSON.stringify(rows)})`);
}
