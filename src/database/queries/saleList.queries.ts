import { toInstantRange, toShopDay, type Sale, type ShopDay } from '@tezgah/domain';
import { and, desc, eq, getTableColumns, gte, inArray, lt, or, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../database';
import type { Page } from '../page';
import { matchesSearch } from '../search/searchIndex';
import { customers } from '../tables/customer.tables';
import { lines } from '../tables/line.tables';
import { sales } from '../tables/sale.tables';
import { stockMoves } from '../tables/stock.tables';

export const SALE_FILTERS = ['all', 'onAccount', 'returned'] as const;
export type SaleFilter = (typeof SALE_FILTERS)[number];

interface SaleListParams {
  filter: SaleFilter;
  search?: string;
  customerId?: string;
}

export interface SaleSummary extends Sale {
  customerName: string | null;
  /** The descriptions of the sale's lines, separated by commas. */
  itemNames: string;
  /** The total of all the sales of its day; null in a list that shows only some of them. */
  dayTotal: number | null;
}

/** SQLite uses a partial index only for a condition that is spelled like the index's own. */
const CONDITION_BY_FILTER: Record<SaleFilter, SQL | undefined> = {
  all: undefined,
  onAccount: sql`${sales.paid} < ${sales.total}`,
  returned: sql`${sales.returnedTotal} > 0`,
};

const itemNames = sql<string>`(
  select group_concat(${lines.description}, ', ' order by ${lines.position})
  from ${lines} where ${lines.refId} = ${sales.id})`;

/** A sale is found by its number, its customer, or a stock item that it sold. */
function matchesSaleSearch(executor: Executor, search: string): SQL | undefined {
  const matchesItem = matchesSearch(search, { stockItems: stockMoves.stockItemId });
  if (!matchesItem) return undefined;
  return or(
    matchesSearch(search, { sales: sales.id, customers: sales.customerId }),
    inArray(
      sales.id,
      executor.select({ id: stockMoves.refId }).from(stockMoves).where(matchesItem),
    ),
  );
}

/** Returns the sales total of each day that `page`, which is ordered newest first, touches. */
async function getDayTotals(executor: Executor, page: Sale[]): Promise<Map<ShopDay, number>> {
  const totalByDay = new Map<ShopDay, number>();
  const [newestSale, oldestSale] = [page.at(0), page.at(-1)];
  if (!newestSale || !oldestSale) return totalByDay;

  const { start, end } = toInstantRange({
    startDate: toShopDay(oldestSale.at),
    endDate: toShopDay(newestSale.at),
  });
  const rows = await executor
    .select({ at: sales.at, total: sales.total })
    .from(sales)
    .where(and(gte(sales.at, start), lt(sales.at, end)));
  for (const { at, total } of rows) {
    const day = toShopDay(at);
    totalByDay.set(day, (totalByDay.get(day) ?? 0) + total);
  }
  return totalByDay;
}

/** Lists sales, newest first. */
export async function listSales(
  executor: Executor,
  { filter, search = '', customerId }: SaleListParams,
  page: Page,
): Promise<SaleSummary[]> {
  const condition = and(
    CONDITION_BY_FILTER[filter],
    customerId ? eq(sales.customerId, customerId) : undefined,
    matchesSaleSearch(executor, search),
  );
  const newestFirst = [desc(sales.at), desc(sales.id)];
  // Choosing the page first keeps the join and `itemNames` off the other matches of a search.
  const pageIds = executor
    .select({ id: sales.id })
    .from(sales)
    .where(condition)
    .orderBy(...newestFirst)
    .limit(page.limit)
    .offset(page.offset);
  const rows = await executor
    .select({ ...getTableColumns(sales), customerName: customers.name, itemNames })
    .from(sales)
    .leftJoin(customers, eq(customers.id, sales.customerId))
    .where(inArray(sales.id, pageIds))
    .orderBy(...newestFirst);

  const totalByDay = condition ? undefined : await getDayTotals(executor, rows);
  return rows.map((row) => ({ ...row, dayTotal: totalByDay?.get(toShopDay(row.at)) ?? null }));
}

export async function countSales(executor: Executor): Promise<Record<SaleFilter, number>> {
  return {
    all: await executor.$count(sales),
    onAccount: await executor.$count(sales, CONDITION_BY_FILTER.onAccount),
    returned: await executor.$count(sales, CONDITION_BY_FILTER.returned),
  };
}

export async function countCustomerSales(executor: Executor, customerId: string): Promise<number> {
  return executor.$count(sales, eq(sales.customerId, customerId));
}
