import { toInstantRange, type CashBox, type ShopDay } from '@tezgah/domain';
import { and, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../database';
import { cashBoxes, cashMoves } from '../tables/cash.tables';

/** The SQL form of `getSignedAmount`. */
export const signedCashAmount = sql<number>`iif(${cashMoves.direction} = 'in', 1, -1) * ${cashMoves.amount}`;

function isMoveOnDay(day: ShopDay): SQL | undefined {
  const { start, end } = toInstantRange({ startDate: day, endDate: day });
  return and(gte(cashMoves.at, start), lt(cashMoves.at, end));
}

/** Returns the balance of each method; `getCashBalance` gives their sum. */
export async function getCashBox(executor: Executor): Promise<CashBox> {
  const [cashBox] = await executor.select().from(cashBoxes);
  if (!cashBox) throw new Error('cash_boxes is empty: the first sync has not completed');
  return cashBox;
}

/** Returns Σin − Σout of `day`, over all methods. */
export async function getCashChange(executor: Executor, day: ShopDay): Promise<number> {
  const [row] = await executor
    .select({ change: sql<number | null>`sum(${signedCashAmount})` })
    .from(cashMoves)
    .where(isMoveOnDay(day));
  return row?.change ?? 0;
}
