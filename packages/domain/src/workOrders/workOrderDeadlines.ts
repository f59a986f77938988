import { countDaysBetween, toShopDay, type ShopDay } from '../calendar/shopDay.ts';
import type { WorkOrder } from './workOrder.records.ts';
import { isOpenStatus } from './workOrderStatus.ts';

/** A ready order needs attention once it has waited this many days for its customer. */
export const UNCOLLECTED_DAY_THRESHOLD = 7;

/** Returns the days by which an unfinished order has missed its due date, or 0. */
export function countOverdueDays(
  { status, dueDate }: Pick<WorkOrder, 'status' | 'dueDate'>,
  today: ShopDay,
): number {
  if (!dueDate || !isOpenStatus(status) || status === 'ready') return 0;
  return Math.max(countDaysBetween(dueDate, today), 0);
}

/** Returns the days that a ready order has waited for its customer, or 0. */
export function countUncollectedDays(
  { status, statusChangedAt }: Pick<WorkOrder, 'status' | 'statusChangedAt'>,
  today: ShopDay,
): number {
  return status === 'ready' ? Math.max(countDaysBetween(toShopDay(statusChangedAt), today), 0) : 0;
}
