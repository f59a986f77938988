import {
  getIntervalUnit,
  splitRange,
  type DayRange,
  type Instant,
  type IntervalUnit,
  type VatRate,
} from '@tezgah/domain';
import { and, asc, desc, eq, gt, gte, lt, ne, or, sql } from 'drizzle-orm';
import type { Executor } from '../database';
import { lines } from '../tables/line.tables';
import { stockItems } from '../tables/stock.tables';
import { isInRange, sumIntegers } from './reportSql';

export interface TurnoverSeries {
  unit: IntervalUnit;
  /** One for each interval of the range, also where nothing was sold. */
  points: { start: Instant; turnover: number }[];
}

export interface TopItem {
  name: string;
  qty: number;
  turnover: number;
}

export interface VatTotal {
  vatRate: VatRate;
  net: number;
  vat: number;
}

const TOP_ITEM_COUNT = 10;

/** Sums the lines of the sales, deliveries and returns in `range`. */
export async function sumPostedLines(
  executor: Executor,
  range: DayRange,
): Promise<{ turnover: number; cost: number }> {
  const [totals] = await executor
    .select({ turnover: sumIntegers(lines.net), cost: sumIntegers(lines.cost) })
    .from(lines)
    .where(isInRange(lines.postedAt, range));
  return totals ?? { turnover: 0, cost: 0 };
}

/** Each interval is one range scan of the index, which is faster than sorting for a `group by`. */
export async function getTurnoverSeries(
  executor: Executor,
  range: DayRange,
): Promise<TurnoverSeries> {
  const unit = getIntervalUnit(range);
  const start = sql<Instant>`intervals.value ->> 'start'`;
  const end = sql<Instant>`intervals.value ->> 'end'`;
  const intervalTurnover = executor
    .select({ turnover: sumIntegers(lines.net) })
    .from(lines)
    .where(and(gte(lines.postedAt, start), lt(lines.postedAt, end)));
  const points = await executor
    .select({ start, turnover: sql<number>`${intervalTurnover}` })
    .from(sql`json_each(${JSON.stringify(splitRange(range, unit))}) as intervals`)
    .orderBy(start);
  return { unit, points };
}

/** Lists the parts with the most turnover. Parts with no stock item are grouped by description. */
export function listTopItems(executor: Executor, range: DayRange): Promise<TopItem[]> {
  const itemKey = sql<string>`coalesce(${lines.stockItemId}, ${lines.description})`;
  const itemTotals = executor
    .select({
      itemKey: itemKey.as('item_key'),
      qty: sumIntegers(lines.qty).as('sold_qty'),
      turnover: sumIntegers(lines.net).as('turnover'),
    })
    .from(lines)
    .where(and(isInRange(lines.postedAt, range), eq(lines.kind, 'part')))
    .groupBy(itemKey)
    .as('item_totals');
  const name = sql<string>`coalesce(${stockItems.name}, ${itemTotals.itemKey})`;
  return executor
    .select({ name, qty: itemTotals.qty, turnover: itemTotals.turnover })
    .from(itemTotals)
    .leftJoin(stockItems, eq(stockItems.id, itemTotals.itemKey))
    .where(gt(itemTotals.turnover, 0))
    .orderBy(desc(itemTotals.turnover), asc(name))
    .limit(TOP_ITEM_COUNT);
}

export function listVatTotals(executor: Executor, range: DayRange): Promise<VatTotal[]> {
  return executor
    .select({ vatRate: lines.vatRate, net: sumIntegers(lines.net), vat: sumIntegers(lines.vat) })
    .from(lines)
    .where(isInRange(lines.postedAt, range))
    .groupBy(lines.vatRate)
    .having(({ net, vat }) => or(ne(net, 0), ne(vat, 0)))
    .orderBy(asc(lines.vatRate));
}
