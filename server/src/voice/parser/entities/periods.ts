import { addShopDays, getPeriodRange, type DayRange, type ShopDay } from '@tezgah/domain';
import type { Match, Utterance } from '../text/utterance.js';
import {
  AGO_MARKERS,
  CURRENT_PERIODS,
  MONTHS,
  PAST_DAYS,
  PERIOD_OFFSETS,
  PERIOD_STARTS,
  PERIOD_UNITS,
  QUARTERS,
  RANGE_JOINERS,
  SINCE_MARKERS,
  TRAILING_PERIOD_MARKERS,
  WEEKDAYS,
  WEEKENDS,
} from '../vocabulary/calendar.js';
import {
  addDuration,
  getWeekdayDate,
  readCalendarDate,
  readCalendarName,
  readDayOfMonth,
  readDuration,
  readYear,
} from './calendarDates.js';

type PeriodMatch = Match<DayRange> | undefined;

function toDayRange(day: ShopDay): DayRange {
  return { startDate: day, endDate: day };
}

/** Reads `son yedi gün`, which includes today. */
function readTrailingPeriod(utterance: Utterance, start: number): PeriodMatch {
  const marker = utterance.matchAt(TRAILING_PERIOD_MARKERS, start);
  const loneUnit = marker && utterance.matchAt(PERIOD_UNITS, marker.end);
  const duration = loneUnit
    ? { ...loneUnit, value: { unit: loneUnit.value, unitCount: 1 } }
    : marker && readDuration(utterance, marker.end);
  if (!duration) return undefined;
  const { unit, unitCount } = duration.value;
  const startDate = addShopDays(addDuration(utterance.today, { unit, unitCount: -unitCount }), 1);
  return { start, end: duration.end, value: { startDate, endDate: utterance.today } };
}

/** Reads `iki ay önce`. */
function readPeriodAgo(utterance: Utterance, start: number): PeriodMatch {
  const duration = readDuration(utterance, start);
  const marker = duration && utterance.matchAt(AGO_MARKERS, duration.end);
  if (!duration || !marker) return undefined;
  const { unit, unitCount } = duration.value;
  return { start, end: marker.end, value: getPeriodRange(unit, utterance.today, -unitCount) };
}

/** Reads `geçen ay` or `this quarter`. */
function readRelativePeriod(utterance: Utterance, start: number): PeriodMatch {
  const { today } = utterance;
  const offset = utterance.matchAt(PERIOD_OFFSETS, start);
  if (!offset) return undefined;
  const unit = utterance.matchAt(PERIOD_UNITS, offset.end);
  if (unit) return { start, end: unit.end, value: getPeriodRange(unit.value, today, offset.value) };

  const quarter = utterance.matchAt(QUARTERS, offset.end);
  const monthOffset = 3 * offset.value - ((Number(today.slice(5, 7)) - 1) % 3);
  const { startDate } = getPeriodRange('month', today, monthOffset);
  const { endDate } = getPeriodRange('month', today, monthOffset + 2);
  return quarter && { start, end: quarter.end, value: { startDate, endDate } };
}

/** A month with no year is the latest one of that name. */
function readMonth(utterance: Utterance, start: number): PeriodMatch {
  const month = readCalendarName(utterance, MONTHS, start);
  if (!month) return undefined;
  const monthsAgo = (Number(utterance.today.slice(5, 7)) - month.value + 12) % 12;
  return { ...month, value: getPeriodRange('month', utterance.today, -monthsAgo) };
}

function readWholeYear(utterance: Utterance, start: number): PeriodMatch {
  const year = readYear(utterance, start);
  return year && { ...year, value: getPeriodRange('year', `${year.value}-01-01`) };
}

/** A weekday or the weekend is the latest one; `geçen` excludes today. */
function readPastWeekday(utterance: Utterance, start: number): PeriodMatch {
  const { today } = utterance;
  const offset = utterance.matchAt(PERIOD_OFFSETS, start);
  const week =
    offset && !utterance.matchAt(WEEKENDS, offset.end)
      ? utterance.matchAt(PERIOD_UNITS, offset.end)
      : undefined;
  const weekday = readCalendarName(utterance, WEEKDAYS, (week ?? offset)?.end ?? start);
  if (!weekday) return undefined;

  const latestDay = offset?.value === -1 ? addShopDays(today, -1) : today;
  const latestWeekOffset = getWeekdayDate(today, weekday.value) > latestDay ? -1 : 0;
  const startDate = getWeekdayDate(today, weekday.value, week ? offset?.value : latestWeekOffset);
  const endDate = addShopDays(startDate, utterance.matchAt(WEEKENDS, weekday.start) ? 1 : 0);
  return { start, end: weekday.end, value: { startDate, endDate } };
}

/** Reads a date, or two days that share their month: `1-15 Aralık`, `December 1 to 15`. */
function readDates(utterance: Utterance, start: number): PeriodMatch {
  const skipJoiner = (index: number): number =>
    utterance.matchAt(RANGE_JOINERS, index)?.end ?? index;
  const setDay = (date: ShopDay, day: number): ShopDay =>
    addShopDays(`${date.slice(0, 8)}01`, day - 1);

  const date = readCalendarDate(utterance, start, -1);
  if (date) {
    const nextIndex = skipJoiner(date.end);
    const lastDay = readCalendarDate(utterance, nextIndex, -1)
      ? undefined
      : readDayOfMonth(utterance, nextIndex);
    const endDate = lastDay ? setDay(date.value, lastDay.value) : date.value;
    return { start, end: (lastDay ?? date).end, value: { startDate: date.value, endDate } };
  }
  const firstDay = readDayOfMonth(utterance, start);
  const lastDate = firstDay && readCalendarDate(utterance, skipJoiner(firstDay.end), -1);
  if (!firstDay || !lastDate) return undefined;
  return {
    start,
    end: lastDate.end,
    value: { startDate: setDay(lastDate.value, firstDay.value), endDate: lastDate.value },
  };
}

function readNamedPeriod(utterance: Utterance, start: number): PeriodMatch {
  const { today } = utterance;
  const day = utterance.matchAt(PAST_DAYS, start);
  if (day) return { ...day, value: toDayRange(addShopDays(today, day.value)) };
  const unit = utterance.matchAt(PERIOD_STARTS, start);
  return unit && { ...unit, value: { ...getPeriodRange(unit.value, today), endDate: today } };
}

function readPeriod(utterance: Utterance, start: number): PeriodMatch {
  return (
    readNamedPeriod(utterance, start) ??
    readPeriodAgo(utterance, start) ??
    readDates(utterance, start) ??
    readPastWeekday(utterance, start) ??
    readRelativePeriod(utterance, start) ??
    readTrailingPeriod(utterance, start) ??
    readMonth(utterance, start) ??
    readWholeYear(utterance, start)
  );
}

function isWholePeriod(unit: 'month' | 'year', { startDate, endDate }: DayRange): boolean {
  const period = getPeriodRange(unit, startDate);
  return period.startDate === startDate && period.endDate === endDate;
}

/**
 * A date with no year resolves to the past, which puts the end of `1 Aralık - 15 Ocak` before its
 * start when asked on 8 January. Ends less than half a year apart were only said in reverse.
 */
function findRangeWithFutureEnd([first, last]: readonly DayRange[]): DayRange | undefined {
  if (!first || !last) return undefined;
  const endDate = addDuration(last.endDate, { unit: 'year', unitCount: 1 });
  const halfYearLater = addDuration(last.endDate, { unit: 'month', unitCount: 6 });
  return halfYearLater < first.startDate && first.endDate <= endDate
    ? { startDate: first.startDate, endDate }
    : undefined;
}

/** A year qualifies a month (`geçen yıl mart`); any other two periods are the ends of a range. */
function combineRanges(ranges: readonly DayRange[]): DayRange | undefined {
  const year = ranges.find((range) => isWholePeriod('year', range));
  const month = ranges.find((range) => isWholePeriod('month', range));
  if (year && month)
    return getPeriodRange('month', year.startDate.slice(0, 4) + month.startDate.slice(4));

  const days = ranges.flatMap(({ startDate, endDate }) => [startDate, endDate]).sort();
  const [startDate, endDate] = [days[0], days.at(-1)];
  if (!startDate || !endDate) return undefined;
  return findRangeWithFutureEnd(ranges) ?? { startDate, endDate };
}

/** Consumes the period that a question is about. */
export function extractPeriod(utterance: Utterance): DayRange | undefined {
  const periods = utterance.findAll(readPeriod);
  for (const period of periods) utterance.consumeSpan(period);
  const [currentPeriod] = utterance.consumePhrases(CURRENT_PERIODS);

  const range = combineRanges(periods.map(({ value }) => value));
  if (!range) return currentPeriod && getPeriodRange(currentPeriod.value, utterance.today);
  return utterance.hasPhrase(SINCE_MARKERS) ? { ...range, endDate: utterance.today } : range;
}
