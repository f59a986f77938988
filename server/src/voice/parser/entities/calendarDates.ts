import { addShopDays, getPeriodRange, type PeriodUnit, type ShopDay } from '@tezgah/domain';
import type { Lexicon } from '../text/lexicon.js';
import type { Match, Utterance } from '../text/utterance.js';
import {
  ARTICLES,
  DATE_JOINERS,
  DAY_OF_MONTH_LABELS,
  MONTHS,
  PERIOD_UNITS,
} from '../vocabulary/calendar.js';
import { LIRA, NON_MONEY_UNITS } from '../vocabulary/numbers.js';
import { isUsedAsName } from './customerNames.js';
import { readNumber, type NumberMatch } from './numbers.js';

interface DateParts {
  day: number;
  month?: number;
  year?: number;
}

export interface Duration {
  unit: PeriodUnit;
  unitCount: number;
}

const NUMERIC_DATE = /^(\d{1,2})[./](\d{1,2})[./](20\d\d)/;
const MAX_UNIT_COUNT = 366;

/** Matches a month or a weekday, unless it is a person's name here: Kasım, Eylül, Cuma. */
export function readCalendarName(
  utterance: Utterance,
  names: Lexicon<number>,
  start: number,
): Match<number> | undefined {
  const match = utterance.matchAt(names, start);
  return match && !isUsedAsName(utterance, start) ? match : undefined;
}

export function readYear(utterance: Utterance, start: number): Match<number> | undefined {
  const number = readNumber(utterance, start);
  const isYear =
    number && /^20[1-9]\d$/.test(String(number.value)) && !utterance.matchAt(LIRA, number.end);
  return isYear ? number : undefined;
}

/** Reads `üç gün` or `a week`. */
export function readDuration(utterance: Utterance, start: number): Match<Duration> | undefined {
  const number = readNumber(utterance, start) ?? utterance.matchAt(ARTICLES, start);
  const unit = number && utterance.matchAt(PERIOD_UNITS, number.end);
  if (!number || !unit || !Number.isInteger(number.value)) return undefined;
  if (number.value < 1 || number.value > MAX_UNIT_COUNT) return undefined;
  return { start, end: unit.end, value: { unit: unit.value, unitCount: number.value } };
}

/** A month after 31 January is the last day of February. */
export function addDuration(day: ShopDay, { unit, unitCount }: Duration): ShopDay {
  if (unit === 'day') return addShopDays(day, unitCount);
  if (unit === 'week') return addShopDays(day, 7 * unitCount);
  const { startDate, endDate } = getPeriodRange(
    'month',
    day,
    unit === 'year' ? 12 * unitCount : unitCount,
  );
  const sameDay = startDate.slice(0, 8) + day.slice(8);
  return sameDay < endDate ? sameDay : endDate;
}

/** `weekday` is 0 for Monday. */
export function getWeekdayDate(today: ShopDay, weekday: number, weekOffset = 0): ShopDay {
  return addShopDays(getPeriodRange('week', today, weekOffset).startDate, weekday);
}

export function readDayOfMonth(utterance: Utterance, start: number): NumberMatch | undefined {
  const number = readNumber(utterance, start);
  if (!number || !Number.isInteger(number.value) || number.value < 1 || number.value > 31)
    return undefined;
  const hasUnit = [LIRA, NON_MONEY_UNITS].some((units) => utterance.matchAt(units, number.end));
  return hasUnit && !number.hasSuffix ? undefined : number;
}

function skipJoiner(utterance: Utterance, index: number): number {
  return utterance.matchAt(DATE_JOINERS, index)?.end ?? index;
}

/** Reads `15 Ocak`, `ocağın on beşi` or `15th of January 2027`. */
function readDayAndMonth(utterance: Utterance, start: number): Match<DateParts> | undefined {
  const leadingDay = readDayOfMonth(utterance, start);
  const month = leadingDay
    ? utterance.matchAt(MONTHS, skipJoiner(utterance, leadingDay.end))
    : readCalendarName(utterance, MONTHS, start);
  const day = leadingDay ?? (month && readDayOfMonth(utterance, skipJoiner(utterance, month.end)));
  if (!day || !month) return undefined;

  const end = Math.max(day.end, month.end);
  const year = readYear(utterance, end);
  return {
    start,
    end: year?.end ?? end,
    value: { day: day.value, month: month.value, year: year?.value },
  };
}

/** Reads `ayın on beşi` or `the 15th`. */
function readDayAlone(utterance: Utterance, start: number): Match<DateParts> | undefined {
  const label = utterance.matchAt(DAY_OF_MONTH_LABELS, start);
  const day = label && readDayOfMonth(utterance, label.end);
  if (!day?.hasSuffix) return undefined;
  return {
    ...(readDayAndMonth(utterance, day.start) ?? { end: day.end, value: { day: day.value } }),
    start,
  };
}

function readNumericDate(utterance: Utterance, start: number): Match<DateParts> | undefined {
  const [, day, month, year] =
    NUMERIC_DATE.exec(utterance.getToken(start)?.word ?? '')?.map(Number) ?? [];
  return day ? { start, end: start + 1, value: { day, month, year } } : undefined;
}

function resolveDate(
  { day, month, year }: DateParts,
  today: ShopDay,
  direction: 1 | -1,
): ShopDay | undefined {
  const origin = year ? `${year}-${direction > 0 ? '01-01' : '12-31'}` : today;
  for (let monthOffset = 0; monthOffset <= (year ? 11 : 12); monthOffset += 1) {
    const { startDate, endDate } = getPeriodRange('month', origin, monthOffset * direction);
    const date = addShopDays(startDate, day - 1);
    const isInMonth =
      date <= endDate && (month === undefined || Number(date.slice(5, 7)) === month);
    if (isInMonth && (direction > 0 ? date >= origin : date <= origin)) return date;
  }
  return undefined;
}

/** Reads a date. Without a year it is the next such day (`direction` 1) or the latest one (-1). */
export function readCalendarDate(
  utterance: Utterance,
  start: number,
  direction: 1 | -1,
): Match<ShopDay> | undefined {
  const parts =
    readNumericDate(utterance, start) ??
    readDayAndMonth(utterance, start) ??
    readDayAlone(utterance, start);
  const date = parts && resolveDate(parts.value, utterance.today, direction);
  return parts && date ? { ...parts, value: date } : undefined;
}
