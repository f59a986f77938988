import { toShopDay, type Sale } from '@tezgah/domain';
import { and, desc, eq, getTableColumns, or, sql, type SQL } from 'drizzle-orm';
import { isOneOf } from '../bulkStatements';
import type { Executor } from '../database';
import type { Page } from '../page';
import { createPageCondition } from '../pageCondition';
import { planSearch, type SearchPlan } from '../search/searchPlan';
import { selectScalars } from '../scalars';
import { customers } from '../tables/customer.tables';
import { lines } from '../tables/line.tables';
import { sales } from '../tables/sale.tables';
import { stockItems, stockMoves } from '../tables/stock.tables';
import { getTotalByDay } from './dayTotals.queries';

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

/** An item's cost in candidate rows. It only chooses between two plans with the same result. */
const CANDIDATE_COUNT_PER_ITEM = 4;

const itemNames = sql<string>`(
  select group_concat(${lines.description}, ', ' order by ${lines.position})
  from ${lines} where ${lines.refId} = ${sales.id})`;

async function listMatchingItemIds(executor: Executor, search: string): Promise<string[]> {
  const plan = await planSearch(executor, search, { stockItems: stockItems.id });
  if (!plan?.candidateCount) return [];
  const items = await executor
    .select({ id: stockItems.id })
    .from(stockItems)
    .where(plan.indexCondition);
  return items.map(({ id }) => id);
}

/**
 * Selects the ids of the newest `rowCount` sales that satisfy `filter` and sold one of `itemIds`.
 * A sale's stock moves have its time and id, so their index sorts the sales without reading them.
 */
function selectNewestSaleIds(itemIds: string[], filter: SQL | undefined, rowCount: number): SQL {
  const { stockItemId, reason, at, refId } = stockMoves;
  const condition = and(
    isOneOf(stockItemId, itemIds),
    eq(reason, 'sale'),
    filter && sql`exists (select 1 from ${sales} where ${sales.id} = ${refId} and ${filter})`,
  );
  return sql`select ref_id from (
    select distinct ${at}, ${refId} from ${stockMoves} where ${condition}
    order by ${at} desc, ${refId} desc limit ${rowCount})`;
}

/**
 * A sale is found by its number, its customer, or a stock item that it sold. The plan omits the
 * items' older sales, so it is valid only for `page` of the sales that satisfy `filter`.
 */
async function planSaleSearch(
  executor: Executor,
  search: string,
  filter: SQL | undefined,
  page: Page,
): Promise<SearchPlan | undefined> {
  const salePlan = await planSearch(executor, search, {
    sales: sales.id,
    customers: sales.customerId,
  });
  const itemIds = await listMatchingItemIds(executor, search);
  if (!salePlan || itemIds.length === 0) return salePlan;

  const hasMatchingLine = sql`exists (
    select 1 from ${lines}
    where ${lines.refId} = ${sales.id} and ${isOneOf(lines.stockItemId, itemIds)})`;
  return {
    // With `or` in place of this union, SQLite scans every sale.
    indexCondition: sql`${sales.id} in (
      ${selectNewestSaleIds(itemIds, filter, page.offset + page.limit)}
      union all select ${sales.id} from ${sales} where ${salePlan.indexCondition})`,
    scanCondition: or(salePlan.scanCondition, hasMatchingLine),
    candidateCount: salePlan.candidateCount + itemIds.length * CANDIDATE_COUNT_PER_ITEM,
  };
}

/** Lists sales, newest first. */
export async function listSales(
  executor: Executor,
  { filter, search = '', customerId }: SaleListParams,
  page: Page,
): Promise<SaleSummary[]> {
  const filterCondition = and(
    CONDITION_BY_FILTER[filter],
    customerId ? eq(sales.customerId, customerId) : undefined,
  );
  const list = {
    table: sales,
    filter: filterCondition,
    order: [desc(sales.at), desc(sales.id)],
    search: await planSaleSearch(executor, search, filterCondition, page),
  };
  const rows = await executor
    .select({ ...getTableColumns(sales), customerName: customers.name, itemNames })
    .from(sales)
    .leftJoin(customers, eq(customers.id, sales.customerId))
    .where(await createPageCondition(executor, list, page))
    .orderBy(...list.order);

  const isWholeList = !list.filter && !list.search;
  const totalByDay = isWholeList ? await getTotalByDay(executor, sales, sales.total, rows) : null;
  return rows.map((row) => ({ ...row, dayTotal: totalByDay?.get(toShopDay(row.at)) ?? null }));
}

export function countSales(executor: Executor): Promise<Record<SaleFilter, number>> {
  return selectScalars(executor, {
    all: executor.$count(sales),
    onAccount: executor.$count(sales, CONDITION_BY_FILTER.onAccount),
    returned: executor.$count(sales, CONDITION_BY_FILTER.returned),
  });
}

export async function countCustomerSales(executor: Executor, customerId: string): Promise<number> {
  return executor.$count(sales, eq(sales.customerId, customerId));
}
