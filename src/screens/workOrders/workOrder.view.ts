import {
  countOverdueDays,
  getWorkOrderCode,
  OPEN_STATUSES,
  type ShopDay,
  type WorkOrder,
  type WorkOrderStatus,
} from '@tezgah/domain';
import type { BadgeProps } from '../../components/common';
import type { Option } from '../../components/forms';
import type { RecordCardView } from '../../components/list';
import type {
  OpenWorkOrderCounts,
  WorkOrderSummary,
} from '../../database/queries/workOrderList.queries';
import { t } from '../../i18n';
import {
  formatAmount,
  formatDocumentNumber,
  formatShortDeviceName,
  joinParts,
} from '../../i18n/format';
import type { WorkOrderFilter } from '../../routes';
import type { Tone } from '../../theme/tokens';

export const TONE_BY_STATUS: Record<WorkOrderStatus, Tone> = {
  received: 'neutral',
  diagnosing: 'purple',
  waiting_parts: 'warning',
  repairing: 'info',
  ready: 'success',
  delivered: 'success',
  cancelled: 'danger',
};

export function getStatusBadge(status: WorkOrderStatus): BadgeProps {
  return { label: t(`workOrders.statuses.${status}`), tone: TONE_BY_STATUS[status] };
}

/** The estimate, marked with `~`, stands in until the order has lines. */
function formatOrderAmount({ status, total, estimate }: WorkOrder): string | undefined {
  if (status === 'cancelled') return undefined;
  if (total > 0 || status === 'delivered') return formatAmount(total);
  return estimate === null ? undefined : `~${formatAmount(estimate)}`;
}

/** `timeText` is the time or day, whichever the list around the card does not already show. */
export function toWorkOrderCardView(
  order: WorkOrderSummary,
  today: ShopDay,
  timeText: string,
): RecordCardView {
  const dayCount = countOverdueDays(order, today);
  // Until it has a number, only its code identifies an order.
  const detail = order.number === null ? getWorkOrderCode(order.id) : timeText;
  return {
    title: order.customerName,
    amount: formatOrderAmount(order),
    subtitle: joinParts(formatShortDeviceName(order.device), order.fault),
    metadata: joinParts(
      formatDocumentNumber(order.number),
      dayCount > 0 ? t('workOrders.overdueDays', { dayCount }) : detail,
    ),
    metadataColor: dayCount > 0 ? 'danger' : undefined,
    badge: getStatusBadge(order.status),
  };
}

/** Closed orders have no count: it only grows, and counting it would slow an old shop's list. */
export function getFilterOptions(
  counts: OpenWorkOrderCounts | undefined,
): Option<WorkOrderFilter>[] {
  return [
    { value: 'open', label: t('workOrders.filters.open'), count: counts?.open },
    ...OPEN_STATUSES.map((status) => ({
      value: status,
      label: t(`workOrders.statuses.${status}`),
      count: counts?.[status],
    })),
    { value: 'overdue', label: t('workOrders.filters.overdue'), count: counts?.overdue },
    {
      value: 'uncollected',
      label: t('workOrders.filters.uncollected'),
      count: counts?.uncollected,
    },
    { value: 'delivered', label: t('workOrders.statuses.delivered') },
    { value: 'cancelled', label: t('workOrders.statuses.cancelled') },
    { value: 'all', label: t('common.all') },
  ];
}
