import { and, inArray, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { isOneOf } from './bulkStatements';
import type { Executor } from './database';
import type { Page } from './page';
import type { SearchPlan } from './search/searchPlan';

/** Testing a row costs about as much as sorting a candidate, so fewer candidates need no scan. */
const SCAN_ROW_COUNT = 1000;

interface List {
  table: SQLiteTable & { id: SQLiteColumn };
  filter: SQL | undefined;
  order: SQL[];
  search: SearchPlan | undefined;
  /** The most rows that a search scans before it sorts its candidates instead. */
  maxScanRowCount?: number;
}

/** Searches the first rows of the list, and stops as soon as `page` is full. */
async function scanFirstRows(
  executor: Executor,
  { table, filter, order, search, maxScanRowCount = SCAN_ROW_COUNT }: List,
  page: Page,
): Promise<string[]> {
  const firstRows = executor
    .select({ columns: sql`*` })
    .from(table)
    .where(filter)
    .orderBy(...order)
    .limit(maxScanRowCount);
  const rows = await executor
    .select({ id: sql<string>`id` })
    // The subquery takes the table's name, by which the condition and the order refer to it.
    .from(sql`${firstRows} as ${table}`)
    .where(search?.scanCondition)
    .orderBy(...order)
    .limit(page.limit)
    .offset(page.offset);
  return rows.map(({ id }) => id);
}

/**
 * Returns the condition that a row is on `page` of `list`. Choosing the page first keeps the
 * caller's joins and columns off every other match.
 *
 * A short prefix such as `05` matches most of the shop. Sorting all of those matches would take
 * longer every year, whereas the list's first rows already hold a page of them.
 */
export async function createPageCondition(
  executor: Executor,
  list: List,
  page: Page,
): Promise<SQL> {
  const { table, filter, order, search } = list;
  if (search && search.candidateCount > SCAN_ROW_COUNT) {
    const ids = await scanFirstRows(executor, list, page);
    if (ids.length === page.limit) return isOneOf(table.id, ids);
  }
  return inArray(
    table.id,
    executor
      .select({ id: table.id })
      .from(table)
      .where(and(filter, search?.indexCondition))
      .orderBy(...order)
      .limit(page.limit)
      .offset(page.offset),
  );
}
