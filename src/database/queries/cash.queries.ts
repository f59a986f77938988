import {
  sumBy,
  type CashBox,
  type CashCategory,
  type CashMoveKind,
  type DayClose,
  type PaymentMethod,
  type ShopDay,
} from '@tezgah/domain';
import { asc, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../database';
import type { Page } from '../page';
import { cashBoxes, cashCategories, cashMoves, dayCloses } from '../tables/cash.tables';
import { isInRange, sumIntegers } from './reportSql';

export interface CashDaySummary {
  /** The cash in the drawer before the day's first move. */
  openingCash: number;
  /** The day's change in cash by each kind of move, from the largest gain to the largest loss. */
  cashChanges: { kind: CashMoveKind; change: number }[];
  expectedCash: number;
  cardChange: number;
  transferChange: number;
  lastClose: DayClose | null;
}

/** The SQL form of `getSignedAmount`. */
export const signedCashAmount = sql<number>`iif(${cashMoves.direction} = 'in', ${cashMoves.amount}, -${cashMoves.amount})`;

function isMoveOnDay(day: ShopDay): SQL | undefined {
  return isInRange(cashMoves.at, { startDate: day, endDate: day });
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
    .select({ change: sumIntegers(signedCashAmount) })
    .from(cashMoves)
    .where(isMoveOnDay(day));
  return row?.change ?? 0;
}

export function listCashCategories(executor: Executor): Promise<CashCategory[]> {
  return executor
    .select()
    .from(cashCategories)
    .where(eq(cashCategories.deleted, false))
    .orderBy(asc(cashCategories.id));
}

/** Lists the day closes, newest first. */
export function listDayCloses(executor: Executor, _params: void, page: Page): Promise<DayClose[]> {
  return executor
    .select()
    .from(dayCloses)
    .orderBy(desc(dayCloses.at), desc(dayCloses.id))
    .limit(page.limit)
    .offset(page.offset);
}

export async function getCashDaySummary(
  executor: Executor,
  today: ShopDay,
): Promise<CashDaySummary> {
  const change = sumIntegers(signedCashAmount);
  const changes = await executor
    .select({ method: cashMoves.method, kind: cashMoves.kind, change })
    .from(cashMoves)
    .where(isMoveOnDay(today))
    .groupBy(cashMoves.method, cashMoves.kind)
    .orderBy(desc(change));
  const listChanges = (method: PaymentMethod): typeof changes =>
    changes.filter((row) => row.method === method && row.change !== 0);
  const sumChanges = (method: PaymentMethod): number =>
    sumBy(listChanges(method), (row) => row.change);

  const { cash } = await getCashBox(executor);
  const [lastClose = null] = await listDayCloses(executor, undefined, { limit: 1, offset: 0 });
  return {
    openingCash: cash - sumChanges('cash'),
    cashChanges: listChanges('cash'),
    expectedCash: cash,
    cardChange: sumChanges('card'),
    transferChange: sumChanges('transfer'),
    lastClose,
  };
}
