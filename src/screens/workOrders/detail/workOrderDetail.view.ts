import {
  countOverdueDays,
  getAmountDue,
  getOverpaidAmount,
  isOpenStatus,
  OPEN_STATUSES,
  type ShopDay,
  type WorkOrder,
  type WorkOrderStatus,
} from '@tezgah/domain';
import type { WorkOrderAggregate } from '../../../database/queries/workOrderDetail.queries';
import { t } from '../../../i18n';
import {
  formatAmount,
  formatDocumentNumber,
  formatRelativeDay,
  joinParts,
} from '../../../i18n/format';
import type { ColorName } from '../../../theme/tokens';

/** The statuses of a repair from intake to delivery. */
export const STATUS_STEPS = [...OPEN_STATUSES, 'delivered'] as const;
export type StatusStep = (typeof STATUS_STEPS)[number];

/** Returns how many of `STATUS_STEPS` the step bar fills; a cancelled order fills them all. */
export function countFilledSteps(status: WorkOrderStatus): number {
  return status === 'cancelled' ? STATUS_STEPS.length : STATUS_STEPS.indexOf(status) + 1;
}

export function formatOrderTitle({ number }: Pick<WorkOrder, 'number'>): string {
  return number === null ? t('common.pendingNumber') : t('workOrders.numberedTitle', { number });
}

/** `#1048 · Ayla Kaya`, under the title of a sheet or form. */
export function formatOrderReference({ number, customer }: WorkOrderAggregate): string {
  return joinParts(formatDocumentNumber(number), customer.name);
}

/** `#1048 · Ayla Kaya · Kalan ₺3.200,00`. */
export function formatPaymentReference(order: WorkOrderAggregate): string {
  const amountDue = getAmountDue(order);
  return joinParts(
    formatOrderReference(order),
    amountDue > 0 && `${t('workOrders.payments.due')} ${formatAmount(amountDue)}`,
  );
}

/** Returns null for a closed order, where `dueDate` would read as the date of its delivery. */
export function toDueDateView(
  order: Pick<WorkOrder, 'status' | 'dueDate'>,
  today: ShopDay,
): { value: string; color?: ColorName } | null {
  if (!order.dueDate || !isOpenStatus(order.status)) return null;
  const day = formatRelativeDay(order.dueDate, today);
  const dayCount = countOverdueDays(order, today);
  if (dayCount === 0) return { value: day };
  return { value: joinParts(day, t('workOrders.overdueDays', { dayCount })), color: 'danger' };
}

/** The amount that an open order pins. Before it has a total, what was paid is only a deposit. */
export function toFooterAmountView(order: Pick<WorkOrder, 'total' | 'paid' | 'estimate'>): {
  label: string;
  amount: string;
} {
  const { total, paid, estimate } = order;
  if (total === 0 && paid > 0) {
    return { label: t('workOrders.payments.deposit'), amount: formatAmount(paid) };
  }
  if (total === 0 && estimate) {
    return { label: t('workOrders.fields.estimate'), amount: formatAmount(estimate) };
  }
  if (paid > total) {
    return {
      label: t('workOrders.payments.overpaid'),
      amount: formatAmount(getOverpaidAmount(order)),
    };
  }
  return { label: t('workOrders.payments.due'), amount: formatAmount(getAmountDue(order)) };
}
