import { toShopDay, type Instant, type ShopDay } from '@tezgah/domain';
import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Executor } from '../database';
import { isInRange } from './reportSql';

/**
 * Sums `amount` over the rows of `table` for each day that `pageRows`, newest first, span. A day's
 * sum includes its rows on other pages.
 */
export async function getTotalByDay(
  executor: Executor,
  table: SQLiteTable & { at: SQLiteColumn },
  amount: SQLiteColumn | SQL,
  pageRows: readonly { at: Instant }[],
): Promise<Map<ShopDay, number>> {
  const totalByDay = new Map<ShopDay, number>();
  const [newestRow, oldestRow] = [pageRows.at(0), pageRows.at(-1)];
  if (!newestRow || !oldestRow) return totalByDay;

  const range = { startDate: toShopDay(oldestRow.at), endDate: toShopDay(newestRow.at) };
  const rows = await executor
    .select({ at: sql<Instant>`${table.at}`, amount: sql<number>`${amount}` })
    .from(table)
    .where(isInRange(table.at, range));
  for (const row of rows) {
    const day = toShopDay(row.at);
    totalByDay.set(day, (totalByDay.get(day) ?? 0) + row.amount);
  }
  return totalByDay;
}
