import { toInstantRange, type DayRange } from '@tezgah/domain';
import { and, gte, lt, sql, type Column, type SQL } from 'drizzle-orm';

/** The condition that the instant in `column` falls on one of the shop's days in `range`. */
export function isInRange(column: Column, range: DayRange): SQL | undefined {
  const { start, end } = toInstantRange(range);
  return and(gte(column, start), lt(column, end));
}

/** The integer sum of `value`, which is 0 rather than null over no rows. */
export function sumIntegers(value: Column | SQL): SQL<number> {
  return sql<number>`coalesce(sum(${value}), 0)`;
}
