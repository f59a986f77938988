import { PAYMENT_METHODS, type DayRange, type PaymentMethod } from '@tezgah/domain';
import { and, asc, desc, eq, inArray, ne, sql } from 'drizzle-orm';
import type { Executor } from '../database';
import { cashMoves } from '../tables/cash.tables';
import { signedCashAmount } from './cash.queries';
import { isInRange, sumIntegers } from './reportSql';

export interface ExpenseTotal {
  category: string;
  amount: number;
}

export interface CollectionTotal {
  method: PaymentMethod;
  amount: number;
}

/** Largest first. A void counts on its own day, so a category's amount can be negative. */
export function listExpenseTotals(executor: Executor, range: DayRange): Promise<ExpenseTotal[]> {
  const amount = sumIntegers(sql`-${signedCashAmount}`);
  return executor
    .select({ category: cashMoves.category, amount })
    .from(cashMoves)
    .where(and(isInRange(cashMoves.at, range), eq(cashMoves.kind, 'expense')))
    .groupBy(cashMoves.category)
    .having(ne(amount, 0))
    .orderBy(desc(amount), asc(cashMoves.category));
}

/** Money that the owner puts into the cash box is not income. */
export async function sumOtherIncome(executor: Executor, range: DayRange): Promise<number> {
  const [total] = await executor
    .select({ amount: sumIntegers(signedCashAmount) })
    .from(cashMoves)
    .where(and(isInRange(cashMoves.at, range), eq(cashMoves.kind, 'income')));
  return total?.amount ?? 0;
}

/** Lists customers' payments, less refunds and voids, for every method. */
export async function listCollectionTotals(
  executor: Executor,
  range: DayRange,
): Promise<CollectionTotal[]> {
  const totals = await executor
    .select({ method: cashMoves.method, amount: sumIntegers(signedCashAmount) })
    .from(cashMoves)
    .where(and(isInRange(cashMoves.at, range), inArray(cashMoves.kind, ['payment', 'refund'])))
    .groupBy(cashMoves.method);
  return PAYMENT_METHODS.map(
    (method) => totals.find((total) => total.method === method) ?? { method, amount: 0 },
  );
}
