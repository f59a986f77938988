import { addShopDays, type DayRange, type ShopDay } from './shopDay.ts';

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

function getMonthsRange(year: number, firstMonthIndex: number, monthCount: number): DayRange {
  const start = new Date(Date.UTC(year, firstMonthIndex, 1));
  const end = new Date(Date.UTC(year, firstMonthIndex + monthCount, 0));
  return { startDate: start.toISOString().slice(0, 10), endDate: end.toISOString().slice(0, 10) };
}

/**
 * Returns the calendar period that contains `day`, moved by `offset` periods. Weeks start on
 * Monday.
 */
export function getPeriodRange(unit: PeriodUnit, day: ShopDay, offset = 0): DayRange {
  const date = new Date(day);
  switch (unit) {
    case 'day': {
      const startDate = addShopDays(day, offset);
      return { startDate, endDate: startDate };
    }
    case 'week': {
      const daysSinceMonday = (date.getUTCDay() + 6) % 7;
      const startDate = addShopDays(day, offset * 7 - daysSinceMonday);
      return { startDate, endDate: addShopDays(startDate, 6) };
    }
    case 'month':
      return getMonthsRange(date.getUTCFullYear(), date.getUTCMonth() + offset, 1);
    case 'year':
      return getMonthsRange(date.getUTCFullYear() + offset, 0, 12);
  }
}
