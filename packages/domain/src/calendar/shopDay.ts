/** An ISO 8601 UTC instant with milliseconds. Instants in this form compare as strings. */
export type Instant = string;

/** A Europe/Istanbul calendar day as `YYYY-MM-DD`. */
export type ShopDay = string;

/** A range of days that includes `endDate`. */
export interface DayRange {
  startDate: ShopDay;
  endDate: ShopDay;
}

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Europe/Istanbul has been UTC+3 all year since September 2016. */
const ISTANBUL_OFFSET_MS = 3 * 60 * 60 * 1000;

/** Returns the Istanbul wall-clock time of `instant` as `YYYY-MM-DDTHH:mm:ss`. */
export function toShopDateTime(instant: Instant): string {
  return new Date(Date.parse(instant) + ISTANBUL_OFFSET_MS).toISOString().slice(0, 19);
}

export function toShopDay(instant: Instant): ShopDay {
  return toShopDateTime(instant).slice(0, 10);
}

export function getDayStart(day: ShopDay): Instant {
  return new Date(Date.parse(day) - ISTANBUL_OFFSET_MS).toISOString();
}

export function addShopDays(day: ShopDay, dayCount: number): ShopDay {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns a negative count when `endDay` precedes `startDay`. */
export function countDaysBetween(startDay: ShopDay, endDay: ShopDay): number {
  return (Date.parse(endDay) - Date.parse(startDay)) / DAY_MS;
}

/** Returns the half-open interval `[start, end)` of the instants in `range`. */
export function toInstantRange(range: DayRange): { start: Instant; end: Instant } {
  return { start: getDayStart(range.startDate), end: getDayStart(addShopDays(range.endDate, 1)) };
}
