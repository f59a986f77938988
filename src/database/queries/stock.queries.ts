import { sumBy, toBarcodeKey, type LineInput, type StockItem } from '@tezgah/domain';
import { and, asc, eq, inArray, lte, type SQL } from 'drizzle-orm';
import type { StockFilter } from '../../routes';
import type { Executor } from '../database';
import type { Page } from '../page';
import { matchesSearch } from '../search/searchIndex';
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

const isActive = eq(stockItems.deleted, false);

/** `low` includes the items that are out of stock, as `isLowStock` does. */
const CONDITION_BY_FILTER: Record<StockFilter, SQL | undefined> = {
  all: isActive,
  low: and(isActive, lte(stockItems.qty, stockItems.minQty)),
  out: and(isActive, lte(stockItems.qty, 0)),
};

/** Lists stock items by name. */
export function listStockItems(
  executor: Executor,
  { search, filter }: StockListParams,
  page: Page,
): Promise<StockItem[]> {
  return executor
    .select()
    .from(stockItems)
    .where(and(CONDITION_BY_FILTER[filter], matchesSearch(search, { stockItems: stockItems.id })))
    .orderBy(asc(stockItems.sortKey), asc(stockItems.id))
    .limit(page.limit)
    .offset(page.offset);
}

export async function countStockItems(executor: Executor): Promise<Record<StockFilter, number>> {
  return {
    all: await executor.$count(stockItems, CONDITION_BY_FILTER.all),
    low: await executor.$count(stockItems, CONDITION_BY_FILTER.low),
    out: await executor.$count(stockItems, CONDITION_BY_FILTER.out),
  };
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
