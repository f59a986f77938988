import {
  listDocumentLines,
  type Customer,
  type Line,
  type Payment,
  type Sale,
  type SaleReturn,
  type StockItem,
} from '@tezgah/domain';
import { and, asc, count, desc, eq, getTableColumns, inArray } from 'drizzle-orm';
import type { Executor } from '../database';
import { SqliteRecordReader } from '../recordReader';
import { payments } from '../tables/cash.tables';
import { lines } from '../tables/line.tables';
import { saleReturns, sales } from '../tables/sale.tables';
import { stockItems } from '../tables/stock.tables';
import { findCustomer } from './customer.queries';

const RECENT_SALE_COUNT = 200;
const FREQUENT_ITEM_COUNT = 8;

export interface SaleReturnDetail extends SaleReturn {
  lines: Line[];
}

export interface SaleDetail extends Sale {
  customer: Customer | null;
  lines: Line[];
  /** Payments and refunds, oldest first, the voided ones included. */
  payments: Payment[];
  returns: SaleReturnDetail[];
}

async function listSaleReturns(executor: Executor, saleId: string): Promise<SaleReturnDetail[]> {
  const reader = new SqliteRecordReader(executor);
  const rows = await executor
    .select()
    .from(saleReturns)
    .where(eq(saleReturns.saleId, saleId))
    .orderBy(asc(saleReturns.at), asc(saleReturns.id));
  const details: SaleReturnDetail[] = [];
  for (const row of rows) details.push({ ...row, lines: await listDocumentLines(reader, row.id) });
  return details;
}

export async function findSaleDetail(executor: Executor, id: string): Promise<SaleDetail | null> {
  const reader = new SqliteRecordReader(executor);
  const sale = await reader.get('sales', id);
  if (!sale) return null;
  return {
    ...sale,
    customer: sale.customerId ? await findCustomer(executor, sale.customerId) : null,
    lines: await listDocumentLines(reader, id),
    payments: await executor
      .select()
      .from(payments)
      .where(eq(payments.saleId, id))
      .orderBy(asc(payments.at), asc(payments.id)),
    returns: await listSaleReturns(executor, id),
  };
}

/** Lists the stock items that the latest sales hold most often. */
export function listFrequentlySoldItems(executor: Executor): Promise<StockItem[]> {
  const recentSaleIds = executor
    .select({ id: sales.id })
    .from(sales)
    .orderBy(desc(sales.at))
    .limit(RECENT_SALE_COUNT);
  return executor
    .select(getTableColumns(stockItems))
    .from(lines)
    .innerJoin(stockItems, eq(stockItems.id, lines.stockItemId))
    .where(and(inArray(lines.refId, recentSaleIds), eq(stockItems.deleted, false)))
    .groupBy(lines.stockItemId)
    .orderBy(desc(count()), asc(stockItems.sortKey))
    .limit(FREQUENT_ITEM_COUNT);
}
