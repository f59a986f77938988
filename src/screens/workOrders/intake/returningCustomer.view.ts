import { toShopDay, type ShopDay } from '@tezgah/domain';
import type { ListRowProps } from '../../../components/list';
import type { WorkOrderSummary } from '../../../database/queries/workOrderList.queries';
import { t } from '../../../i18n';
import {
  formatAmount,
  formatDocumentNumber,
  formatRelativeDay,
  formatShortDeviceName,
  joinParts,
} from '../../../i18n/format';

export function formatLastOrder(order: WorkOrderSummary, today: ShopDay): string {
  return t('intake.lastOrder', {
    summary: joinParts(
      formatRelativeDay(toShopDay(order.createdAt), today),
      formatShortDeviceName(order.device),
      order.fault,
    ),
  });
}

export function toPastOrderRow(order: WorkOrderSummary, today: ShopDay): ListRowProps {
  return {
    title: joinParts(formatShortDeviceName(order.device), order.fault),
    subtitle: joinParts(
      formatDocumentNumber(order.number),
      formatRelativeDay(toShopDay(order.createdAt), today),
      order.status === 'delivered' && formatAmount(order.total),
    ),
  };
}
