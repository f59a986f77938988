import { getPeriodRange } from '../calendar/period.ts';
import { toShopDay, type ShopDay } from '../calendar/shopDay.ts';
import type { WorkOrder } from './workOrder.records.ts';

/**
 * Returns the last day of a delivered order's warranty, or null if it has none. A month that lacks
 * the day of delivery ends the warranty on its own last day.
 */
export function getWarrantyEndDate({
  statusChangedAt,
  warrantyMonths,
}: Pick<WorkOrder, 'statusChangedAt' | 'warrantyMonths'>): ShopDay | null {
  if (!warrantyMonths) return null;
  const deliveryDate = toShopDay(statusChangedAt);
  const monthEndDate = getPeriodRange('month', deliveryDate, warrantyMonths).endDate;
  const anniversaryDate = monthEndDate.slice(0, -2) + deliveryDate.slice(-2);
  return anniversaryDate < monthEndDate ? anniversaryDate : monthEndDate;
}
