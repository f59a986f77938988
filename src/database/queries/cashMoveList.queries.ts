import {
  getCashBalance,
  getSignedAmount,
  toShopDay,
  type CashMove,
  type DayClose,
  type Payment,
  type StockItem,
} from '@tezgah/domain';
import { desc, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Executor } from '../database';
import type { Page } from '../page';
import { addRunningBalances } from '../runningBalance';
import { cashMoves, dayCloses, payments } from '../tables/cash.tables';
import { customers } from '../tables/customer.tables';
import { sales } from '../tables/sale.tables';
import { stockItems, stockMoves } from '../tables/stock.tables';
import { workOrders } from '../tables/workOrder.tables';
import { getCashBox, signedCashAmount } from './cash.queries';
import { getTotalByDay } from './dayTotals.queries';
import { documentFields, type DocumentFields } from './payment.queries';

interface CashMoveWithSource extends CashMove, DocumentFields {
  payment: Payment | null;
  customerName: string | null;
  /** The item of a purchase. */
  stockItem: Pick<StockItem, 'id' | 'name'> | null;
  dayClose: DayClose | null;
  isVoided: boolean;
}

export interface CashMoveRow extends CashMoveWithSource {
  /** The balance of the cash box, over all methods, after the move. */
  balance: number;
  /** The change of the move's whole day, whichever pages hold that day. */
  dayChange: number;
}

const NEWEST_FIRST = [desc(cashMoves.at), desc(cashMoves.id)];
const reversals = alias(cashMoves, 'reversals');

function listMovesWithSources(executor: Executor, page: Page): Promise<CashMoveWithSource[]> {
  return executor
    .select({
      ...getTableColumns(cashMoves),
      ...documentFields,
      payment: payments,
      customerName: customers.name,
      stockItem: { id: stockItems.id, name: stockItems.name },
      dayClose: dayCloses,
      isVoided: isNotNull(reversals.id).mapWith(Boolean),
    })
    .from(cashMoves)
    .leftJoin(payments, eq(payments.id, cashMoves.refId))
    .leftJoin(customers, eq(customers.id, payments.customerId))
    .leftJoin(sales, eq(sales.id, payments.saleId))
    .leftJoin(workOrders, eq(workOrders.id, payments.workOrderId))
    .leftJoin(stockMoves, eq(stockMoves.id, cashMoves.refId))
    .leftJoin(stockItems, eq(stockItems.id, stockMoves.stockItemId))
    .leftJoin(dayCloses, eq(dayCloses.id, cashMoves.refId))
    .leftJoin(reversals, eq(reversals.reversalOfId, cashMoves.id))
    .orderBy(...NEWEST_FIRST)
    .limit(page.limit)
    .offset(page.offset);
}

/** Returns the balance before the newest `moveCount` moves, without reading any older move. */
async function getEarlierBalance(executor: Executor, moveCount: number): Promise<number> {
  const newestMoves = executor
    .select({ change: signedCashAmount.as('change') })
    .from(cashMoves)
    .orderBy(...NEWEST_FIRST)
    .limit(moveCount)
    .as('newest_moves');
  const [row] = await executor
    .select({ change: sql<number | null>`sum(${newestMoves.change})` })
    .from(newestMoves);
  return getCashBalance(await getCashBox(executor)) - (row?.change ?? 0);
}

/** Lists the cash moves, newest first. */
export async function listCashMoves(
  executor: Executor,
  _params: void,
  page: Page,
): Promise<CashMoveRow[]> {
  const moves = await listMovesWithSources(executor, page);
  const latestBalance = await getEarlierBalance(executor, page.offset);
  const changeByDay = await getTotalByDay(executor, cashMoves, signedCashAmount, moves);
  return addRunningBalances(moves, latestBalance, getSignedAmount).map((move) => ({
    ...move,
    dayChange: changeByDay.get(toShopDay(move.at)) ?? 0,
  }));
}
