import { getTotalAfterReturns, type Payment, type Sale, type ShopDay } from '@tezgah/domain';
import type { ListRowProps } from '../../../components/list';
import type { SaleReturnDetail } from '../../../database/queries/sale.queries';
import { t } from '../../../i18n';
import { formatAmount, formatQuantity, formatRelativeDateTime } from '../../../i18n/format';

/** A return whose refund was voided stays on the account, like one that had no refund. */
export function toReturnRowView(
  saleReturn: SaleReturnDetail,
  payments: readonly Payment[],
  today: ShopDay,
): ListRowProps {
  const refund = payments.find(({ id, voidedAt }) => id === saleReturn.refundId && !voidedAt);
  const isCredited = !refund && saleReturn.total > 0;
  return {
    title: saleReturn.lines
      .map(({ qty, description }) => `${formatQuantity(-qty)} × ${description}`)
      .join(', '),
    subtitle: formatRelativeDateTime(saleReturn.at, today),
    value: formatAmount(saleReturn.total),
    valueCaption: isCredited ? t('sales.detail.credited') : undefined,
  };
}

export function toFooterAmountView(sale: Sale): {
  label: string;
  amount: string;
} {
  return {
    label: t(sale.returnedTotal > 0 ? 'sales.detail.totalAfterReturns' : 'lines.total'),
    amount: formatAmount(getTotalAfterReturns(sale)),
  };
}
