import {
  countDaysBetween,
  toShopDateTime,
  toShopDay,
  type Instant,
  type ShopDay,
} from '@tezgah/domain';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import { parseISO } from 'date-fns/parseISO';
import { getLanguage, t } from '..';

/** `8 Oca 2027`, or `day` in another date-fns `pattern`. */
export function formatDay(day: ShopDay, pattern = 'd MMM yyyy'): string {
  return format(parseISO(day), pattern, { locale: getLanguage() === 'tr' ? tr : enGB });
}

/** `Bugün`, `Dün`, `Yarın` or `14 Eki`, with the year if it is not this one. */
export function formatRelativeDay(day: ShopDay, today: ShopDay): string {
  const dayOffset = countDaysBetween(today, day);
  if (dayOffset === 0) return t('common.today');
  if (dayOffset === -1) return t('common.yesterday');
  if (dayOffset === 1) return t('common.tomorrow');
  return day.slice(0, 4) === today.slice(0, 4) ? formatDay(day, 'd MMM') : formatDay(day);
}

/** `09:05`, in Istanbul. */
export function formatTime(instant: Instant): string {
  return toShopDateTime(instant).slice(11, 16);
}

/** `8 Oca 2027 09:05`. */
export function formatDateTime(instant: Instant): string {
  return `${formatDay(toShopDay(instant))} ${formatTime(instant)}`;
}

/** `Bugün 09:05`. */
export function formatRelativeDateTime(instant: Instant, today: ShopDay): string {
  return `${formatRelativeDay(toShopDay(instant), today)} ${formatTime(instant)}`;
}
