import type { CashMove, StockMove } from '@tezgah/domain';
import { and, desc, eq, getTableColumns, isNull, sum } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Executor } from '../database';
import type { Page } from '../page';
import { addRunningBalances } from '../runningBalance';
import { cashMoves } from '../tables/cash.tables';
import { sales } from '../tables/sale.tables';
import { stockMoves } from '../tables/stock.tables';
import { workOrders } from '../tables/workOrder.tables';
import { findStockItem } from './stock.queries';

export interface StockMoveRow extends StockMove {
  /** The item's quantity after the move. */
  balance: number;
  saleNumber: number | null;
  workOrderNumber: number | null;
  /** The move that voids this one. */
  reversalId: string | null;
  /** What the cash box paid for a purchase. */
  payment: Pick<CashMove, 'amount' | 'method'> | null;
}

const NEWEST_FIRST = [desc(stockMoves.at), desc(stockMoves.id)];
const reversals = alias(stockMoves, 'reversals');

/** Counts back from the current quantity, so that the cost does not grow with the history. */
async function getQuantityBeforeNewestMoves(
  executor: Executor,
  stockItemId: string,
  moveCount: number,
): Promise<number> {
  const item = await findStockItem(executor, stockItemId);
  const newestMoves = executor
    .select({ delta: stockMoves.delta })
    .from(stockMoves)
    .where(eq(stockMoves.stockItemId, stockItemId))
    .orderBy(...NEWEST_FIRST)
    .limit(moveCount)
    .as('newest_moves');
  const [total] = await executor
    .select({ delta: sum(newestMoves.delta).mapWith(Number) })
    .from(newestMoves);
  return (item?.qty ?? 0) - (total?.delta ?? 0);
}

/** Lists the moves of one item, newest first. */
export async function listStockMoves(
  executor: Executor,
  stockItemId: string,
  page: Page,
): Promise<StockMoveRow[]> {
  const moves = await executor
    .select({
      ...getTableColumns(stockMoves),
      saleNumber: sales.number,
      workOrderNumber: workOrders.number,
      reversalId: reversals.id,
      payment: { amount: cashMoves.amount, method: cashMoves.method },
    })
    .from(stockMoves)
    .leftJoin(sales, eq(sales.id, stockMoves.refId))
    .leftJoin(workOrders, eq(workOrders.id, stockMoves.refId))
    .leftJoin(reversals, eq(reversals.reversalOfId, stockMoves.id))
    .leftJoin(cashMoves, and(eq(cashMoves.refId, stockMoves.id), isNull(cashMoves.reversalOfId)))
    .where(eq(stockMoves.stockItemId, stockItemId))
    .orderBy(...NEWEST_FIRST)
    .limit(page.limit)
    .offset(page.offset);

  const latestQty = await getQuantityBeforeNewestMoves(executor, stockItemId, page.offset);
  return addRunningBalances(moves, latestQty, (move) => move.delta);
}
