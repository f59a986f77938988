import { KURUS_PER_LIRA, toQuantity, toShopDay, type Instant } from '@tezgah/domain';
import type { Bar } from '../../components/charts';
import type { TurnoverSeries } from '../../database/queries/reportTurnover.queries';
import { t } from '../../i18n';
import { formatDay, formatInterval, formatQuantity, formatTime } from '../../i18n/format';

/** A day's chart always shows these hours, and any other hour that has turnover. */
const OPENING_HOURS = { first: 8, last: 19 };
const DAYS_PER_WEEK = 7;

export interface TurnoverBar extends Bar {
  title: string;
}

function getAxisPattern({ unit, points }: TurnoverSeries): string {
  if (unit === 'year') return 'yyyy';
  if (unit === 'month') return points.length > 12 ? 'MMM yy' : 'MMM';
  if (points.length <= DAYS_PER_WEEK) return 'EEE';
  const months = new Set(points.map(({ start }) => toShopDay(start).slice(0, 7)));
  return months.size > 1 ? 'd MMM' : 'd';
}

function trimClosedHours(hourBars: TurnoverBar[]): TurnoverBar[] {
  const activeHours = hourBars.flatMap((bar, hour) => (bar.value === 0 ? [] : hour));
  const firstHour = Math.min(OPENING_HOURS.first, ...activeHours);
  const lastHour = Math.max(OPENING_HOURS.last, ...activeHours);
  return hourBars.slice(firstHour, lastHour + 1);
}

export function toTurnoverBars(series: TurnoverSeries): TurnoverBar[] {
  const { unit, points } = series;
  const pattern = getAxisPattern(series);
  const formatAxisLabel = (start: Instant): string =>
    unit === 'hour' ? formatTime(start) : formatDay(toShopDay(start), pattern);
  const bars = points.map(({ start, turnover }) => ({
    title: formatInterval(start, unit),
    axisLabel: formatAxisLabel(start),
    value: turnover,
  }));
  return unit === 'hour' ? trimClosedHours(bars) : bars;
}

/** Returns the first of the highest `bars`, which must not be empty. */
export function getPeakBar(bars: TurnoverBar[]): TurnoverBar {
  return bars.reduce((peakBar, bar) => (bar.value > peakBar.value ? bar : peakBar));
}

/** `500`, `10 bin` or `1,5 mn` lira. */
export function formatAxisAmount(kurus: number): string {
  const lira = kurus / KURUS_PER_LIRA;
  const formatIn = (unitSize: number): string => formatQuantity(toQuantity(lira / unitSize));
  if (Math.abs(lira) >= 1e6) return t('reports.chart.millions', { value: formatIn(1e6) });
  if (Math.abs(lira) >= 1e3) return t('reports.chart.thousands', { value: formatIn(1e3) });
  return formatIn(1);
}
