import { sumBy, toBarcodeKey, type LineInput, type StockItem } from '@tezgah/domain';
import { and, asc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { StockFilter } from '../../routes';
import type { Executor } from '../database';
import type { Page } from '../page';
import { createPageCondition } from '../pageCondition';
import { planSearch } from '../search/searchPlan';
import { countActiveRows, selectScalars } from '../scalars';
import { stockItems } from '../tables/stock.tables';

export interface StockListParams {
  search: string;
  filter: StockFilter;
}

/** A quantity that is about to leave the stock. One with no `stockItemId` deducts nothing. */
export type StockDeduction = Pick<LineInput, 'stockItemId' | 'qty'>;

export interface StockShortage {
  name: string;
  qty: number;
  /** The negative quantity that the deductions would leave. */
  remainingQty: number;
}

/** Items are named after their model, so a model's matches lie together anywhere in the list. */
const MAX_SCAN_ROW_COUNT = 5000;

const isActive = eq(stockItems.deleted, false);

/**
 * `low` includes the items that are out of stock, as `isLowStock` does. `low` and `out` are spelled
 * like the conditions of their partial indexes, or SQLite would not use those.
 */
const CONDITION_BY_FILTER: Record<StockFilter, SQL> = {
  all: isActive,
  low: sql`not ${stockItems.deleted} and ${stockItems.qty} <= ${stockItems.minQty}`,
  out: sql`not ${stockItems.deleted} and ${stockItems.qty} <= 0`,
};

/** Lists stock items by name. */
export async function listStockItems(
  executor: Executor,
  { search, filter }: StockListParams,
  page: Page,
): Promise<StockItem[]> {
  const list = {
    table: stockItems,
    filter: CONDITION_BY_FILTER[filter],
    order: [asc(stockItems.sortKey), asc(stockItems.id)],
    search: await planSearch(executor, search, { stockItems: stockItems.id }),
    maxScanRowCount: MAX_SCAN_ROW_COUNT,
  };
  return executor
    .select()
    .from(stockItems)
    .where(await createPageCondition(executor, list, page))
    .orderBy(...list.order);
}

export function countStockItems(executor: Executor): Promise<Record<StockFilter, number>> {
  return selectScalars(executor, {
    all: countActiveRows(stockItems),
    low: executor.$count(stockItems, CONDITION_BY_FILTER.low),
    out: executor.$count(stockItems, CONDITION_BY_FILTER.out),
  });
}

export async function findStockItem(executor: Executor, id: string): Promise<StockItem | null> {
  const [item] = await executor.select().from(stockItems).where(eq(stockItems.id, id));
  return item ?? null;
}

/** Returns the oldest item that has `barcode`, in any of its spellings. */
export async function findStockItemByBarcode(
  executor: Executor,
  barcode: string,
): Promise<StockItem | null> {
  const [item] = await executor
    .select()
    .from(stockItems)
    .where(and(isActive, eq(stockItems.barcodeKey, toBarcodeKey(barcode))))
    .orderBy(asc(stockItems.id))
    .limit(1);
  return item ?? null;
}

/** Lists the items that `deductions`, taken together, would leave below zero. */
export async function listStockShortages(
  executor: Executor,
  deductions: readonly StockDeduction[],
): Promise<StockShortage[]> {
  const itemIds = deductions.flatMap(({ stockItemId }) => stockItemId ?? []);
  const items = await executor
    .select()
    .from(stockItems)
    .where(inArray(stockItems.id, itemIds))
    .orderBy(asc(stockItems.sortKey));
  return items.flatMap(({ id, name, qty }) => {
    const deductedQty = sumBy(deductions, (line) => (line.stockItemId === id ? line.qty : 0));
    const remainingQty = qty - deductedQty;
    return deductedQty > 0 && remainingQty < 0 ? [{ name, qty, remainingQty }] : [];
  });
}
