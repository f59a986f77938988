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
  const values = fieldNames.map((_name, index) => `tuple ->> '$[${index}]'`).join(', ');
  const tuples = rows.map((row) => fieldNames.map((name) => Reflect.get(row, name)));
  // Arrays that are parsed once, into JSONB, take half the time of reading objects field by field.
  await executor.run(sql`
    with tuples as materialized (
      select jsonb(value) as tuple from json_each(${JSON.stringify(tuples)}))
    insert or ${sql.raw(onConflict)} into ${table} (${sql.raw(columns)})
    select ${sql.raw(values)} from tuples`);
}
