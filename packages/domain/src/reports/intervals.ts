import { getPeriodRange } from '../calendar/period.ts';
import {
  addShopDays,
  countDaysBetween,
  toInstantRange,
  type DayRange,
  type Instant,
} from '../calendar/shopDay.ts';

export type IntervalUnit = 'hour' | 'day' | 'month' | 'year';

/** The half-open interval `[start, end)`. */
export interface Interval {
  start: Instant;
  end: Instant;
}

const HOUR_MS = 60 * 60 * 1000;

/** The longest range that each unit splits into a readable number of bars. */
const MAX_DAY_COUNT_BY_UNIT = { hour: 1, day: 62, month: 3 * 366 };

export function getIntervalUnit({ startDate, endDate }: DayRange): IntervalUnit {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (dayCount <= MAX_DAY_COUNT_BY_UNIT.hour) return 'hour';
  if (dayCount <= MAX_DAY_COUNT_BY_UNIT.day) return 'day';
  return dayCount <= MAX_DAY_COUNT_BY_UNIT.month ? 'month' : 'year';
}

function splitIntoHours({ start, end }: Interval): Interval[] {
  const startMs = Date.parse(start);
  return Array.from({ length: (Date.parse(end) - startMs) / HOUR_MS }, (_, index) => ({
    start: new Date(startMs + index * HOUR_MS).toISOString(),
    end: new Date(startMs + (index + 1) * HOUR_MS).toISOString(),
  }));
}

/** The intervals cover `range` exactly, so the first and last may be partial months or years. */
export function splitRange(range: DayRange, unit: IntervalUnit): Interval[] {
  if (unit === 'hour') return splitIntoHours(toInstantRange(range));

  const intervals: Interval[] = [];
  let { startDate } = range;
  while (countDaysBetween(startDate, range.endDate) >= 0) {
    const periodEndDate = getPeriodRange(unit, startDate).endDate;
    const endDate = periodEndDate < range.endDate ? periodEndDate : range.endDate;
    intervals.push(toInstantRange({ startDate, endDate }));
    startDate = addShopDays(endDate, 1);
  }
  return intervals;
}
