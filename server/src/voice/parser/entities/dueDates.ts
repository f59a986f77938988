import { addShopDays, getPeriodRange, type ShopDay } from '@tezgah/domain';
import type { Match, Span, Utterance } from '../text/utterance.js';
import {
  CLOCK_LABELS,
  DEADLINE_WORDS,
  DUE_DATE_CONTEXT,
  DURATION_MARKERS,
  FUTURE_DAYS,
  HOUR_UNITS,
  MONTH_BOUNDARIES,
  PAST_EVENT_MARKERS,
  PERIOD_OFFSETS,
  PERIOD_UNITS,
  SINCE_MARKERS,
  TIMES_OF_DAY,
  WEEKDAYS,
  WEEK_AHEAD,
} from '../vocabulary/calendar.js';
import {
  addDuration,
  getWeekdayDate,
  readCalendarDate,
  readCalendarName,
  readDuration,
} from './calendarDates.js';
import { readNumber } from './numbers.js';

type DateMatch = Match<ShopDay> | undefined;

function hasDeadlineWord(utterance: Utterance, span: Span): boolean {
  const { start, end } = utterance.expandSpan(span, DUE_DATE_CONTEXT);
  return utterance.tokens
    .slice(start, end)
    .some((_, offset) => utterance.matchAt(DEADLINE_WORDS, start + offset));
}

/** The dative marks a deadline: `akşama`, `üç güne`. */
function isDeadline(utterance: Utterance, span: Span): boolean {
  return utterance.hasCase(span.end - 1, 'dative') || hasDeadlineWord(utterance, span);
}

/** A weekday alone is its next occurrence; with `haftaya` it is in the next calendar week. */
function readWeekday(utterance: Utterance, start: number): DateMatch {
  const { today } = utterance;
  const leadingWeek = utterance.matchAt(WEEK_AHEAD, start);
  const weekday = readCalendarName(utterance, WEEKDAYS, leadingWeek?.end ?? start);
  if (!weekday) return leadingWeek && { ...leadingWeek, value: addShopDays(today, 7) };

  const trailingWeek = utterance.matchAt(WEEK_AHEAD, weekday.end);
  const isNextWeek =
    Boolean(leadingWeek ?? trailingWeek) || getWeekdayDate(today, weekday.value) <= today;
  return {
    start,
    end: (trailingWeek ?? weekday).end,
    value: getWeekdayDate(today, weekday.value, Number(isNextWeek)),
  };
}

/** A weekday after a date only repeats it: `18 Ocak pazartesi`. */
function readFullDate(utterance: Utterance, start: number): DateMatch {
  const date = readCalendarDate(utterance, start, 1);
  return date && { ...date, end: utterance.matchAt(WEEKDAYS, date.end)?.end ?? date.end };
}

function readNamedDay(utterance: Utterance, start: number): DateMatch {
  const day = utterance.matchAt(FUTURE_DAYS, start);
  if (!day) return undefined;
  // "Today" more often tells when the device came or broke.
  const isLast = utterance.expandSpan(day, DUE_DATE_CONTEXT).end === utterance.tokens.length;
  if (day.value === 0 && !isDeadline(utterance, day) && !(isLast && utterance.language === 'tr'))
    return undefined;
  return { ...day, value: addShopDays(utterance.today, day.value) };
}

function readMonthBoundary(utterance: Utterance, start: number): DateMatch {
  const boundary = utterance.matchAt(MONTH_BOUNDARIES, start);
  return (
    boundary && {
      ...boundary,
      value: addShopDays(getPeriodRange('month', utterance.today).endDate, boundary.value),
    }
  );
}

function readHours(utterance: Utterance, start: number): DateMatch {
  const number = readNumber(utterance, start, 72);
  const unit = utterance.matchAt(HOUR_UNITS, number?.end ?? start);
  if (!unit || (!number && utterance.language === 'tr')) return undefined;
  return {
    start,
    end: unit.end,
    value: addShopDays(utterance.today, Math.floor((number?.value ?? 1) / 24)),
  };
}

/** Reads `üç gün sonra` or `in two hours`. */
function readDelay(utterance: Utterance, start: number): DateMatch {
  const duration = readDuration(utterance, start);
  const delay = duration
    ? { ...duration, value: addDuration(utterance.today, duration.value) }
    : readHours(utterance, start);
  if (!delay) return undefined;
  // "Shuts down after two hours" is a fault, so hours need a word such as "ready".
  if (!duration) return hasDeadlineWord(utterance, delay) ? delay : undefined;
  const hasMarker =
    utterance.matchAt(DURATION_MARKERS, delay.end) ??
    utterance.matchBefore(DURATION_MARKERS, start);
  return hasMarker || isDeadline(utterance, delay) ? delay : undefined;
}

function isPastEvent(utterance: Utterance, date: Span): boolean {
  const { start, end } = utterance.expandSpan(date, TIMES_OF_DAY);
  const offsetEnd = utterance.matchBefore(PERIOD_UNITS, start)?.start ?? start;
  if (utterance.matchBefore(PERIOD_OFFSETS, offsetEnd)?.value === -1) return true;
  if (utterance.language === 'en') return Boolean(utterance.matchBefore(SINCE_MARKERS, start));
  return !utterance.isBoundary(end) && Boolean(utterance.matchAt(PAST_EVENT_MARKERS, end));
}

function readDueDate(utterance: Utterance, start: number): DateMatch {
  const date =
    readFullDate(utterance, start) ??
    readDelay(utterance, start) ??
    readMonthBoundary(utterance, start) ??
    readWeekday(utterance, start) ??
    readNamedDay(utterance, start);
  return date && !isPastEvent(utterance, date) ? date : undefined;
}

/** Returns the end of a time such as `saat beşte` at `start`, or `start` if there is none. */
function skipClockTime(utterance: Utterance, start: number): number {
  const label = utterance.matchAt(CLOCK_LABELS, start);
  const index = label?.end ?? start;
  if (/^\d{1,2}[:.]\d\d(?!\d)/.test(utterance.getToken(index)?.word ?? '')) return index + 1;
  const hour = readNumber(utterance, index);
  return hour && hour.value <= 24 && (label || hour.hasSuffix) ? hour.end : start;
}

/** Consumes the promised day with the words around it. Of several, the last is the correction. */
export function extractDueDate(utterance: Utterance): ShopDay | undefined {
  const dates = utterance.findAll(readDueDate);
  // In `yarın akşama`, the second word would mean today on its own.
  const dueDate = dates.findLast(({ value }) => value !== utterance.today) ?? dates[0];
  for (const date of dates) {
    const { start, end } = utterance.expandSpan(date, DUE_DATE_CONTEXT);
    utterance.consumeSpan(
      utterance.expandSpan({ start, end: skipClockTime(utterance, end) }, DUE_DATE_CONTEXT),
    );
  }
  return dueDate?.value;
}
