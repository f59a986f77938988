import { getPeriodRange, type PeriodUnit } from '../calendar/period.ts';
import { addShopDays, countDaysBetween, type DayRange, type ShopDay } from '../calendar/shopDay.ts';

export function isSameRange(left: DayRange, right: DayRange): boolean {
  return left.startDate === right.startDate && left.endDate === right.endDate;
}

function isCalendarPeriod(range: DayRange, unit: PeriodUnit): boolean {
  return isSameRange(range, getPeriodRange(unit, range.startDate));
}

/** A day that the earlier month lacks, such as 30 February, becomes that month's last day. */
function subtractMonths(day: ShopDay, monthCount: number): ShopDay {
  const dayIndex = countDaysBetween(getPeriodRange('month', day).startDate, day);
  const { startDate, endDate } = getPeriodRange('month', day, -monthCount);
  return addShopDays(startDate, Math.min(dayIndex, countDaysBetween(startDate, endDate)));
}

/** Moves `day` back by the length of `range`: in months for a month or year, else in days. */
function subtractRangeLength(day: ShopDay, range: DayRange): ShopDay {
  if (isCalendarPeriod(range, 'month')) return subtractMonths(day, 1);
  if (isCalendarPeriod(range, 'year')) return subtractMonths(day, 12);
  return addShopDays(day, countDaysBetween(range.endDate, range.startDate) - 1);
}

/**
 * Returns the period that precedes `range`. While `range` is still running, the result ends on the
 * day that corresponds to `today`. A range that has not started has no comparison.
 */
export function getComparisonRange(range: DayRange, today: ShopDay): DayRange | null {
  if (today < range.startDate) return null;
  const isComplete = today > range.endDate;
  return {
    startDate: subtractRangeLength(range.startDate, range),
    endDate: isComplete ? addShopDays(range.startDate, -1) : subtractRangeLength(today, range),
  };
}
