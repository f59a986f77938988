import { toShopDay, type DayRange, type Instant, type IntervalUnit } from '@tezgah/domain';
import { t } from '..';
import { formatDay, formatTime } from './dates';

const PATTERN_BY_UNIT = { month: 'MMMM yyyy', year: 'yyyy' };

/** `4–10 Oca 2027`. A month or year that both ends share is written once. */
export function formatDayRange({ startDate, endDate }: DayRange): string {
  const endText = formatDay(endDate);
  if (startDate === endDate) return endText;
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  if (isSameMonth) return `${formatDay(startDate, 'd')}–${endText}`;
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${isSameYear ? formatDay(startDate, 'd MMM') : formatDay(startDate)} – ${endText}`;
}

/** Names the hour, day, month or year that begins at `start`. */
export function formatInterval(start: Instant, unit: IntervalUnit): string {
  return unit === 'hour'
    ? formatTime(start)
    : formatDay(toShopDay(start), unit === 'day' ? t('reports.dayPattern') : PATTERN_BY_UNIT[unit]);
}
