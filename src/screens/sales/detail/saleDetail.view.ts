import {
  getReceivedAmount,
  getTotalAfterReturns,
  type Payment,
  type Sale,
  type ShopDay,
} from '@tezgah/domain';
import type { ListRowProps } from '../../../components/list';
import type { SaleReturnDetail } from '../../../database/queries/sale.queries';
import { t } from '../../../i18n';
import {
  formatAmount,
  formatQuantity,
  formatRelativeDateTime,
  joinParts,
} from '../../../i18n/format';
import type { Tone } from '../../../theme/tokens';
import { ICON_BY_PAY_METHOD } from '../../payments/payment.view';

const TONE_BY_PAYMENT_KIND: Record<Payment['kind'], Tone> = {
  payment: 'success',
  refund: 'danger',
};

export function toPaymentRowView(payment: Payment, today: ShopDay): ListRowProps {
  const isVoided = payment.voidedAt !== null;
  const tone = isVoided ? 'neutral' : TONE_BY_PAYMENT_KIND[payment.kind];
  return {
    icon: ICON_BY_PAY_METHOD[payment.method],
    tone,
    title: joinParts(
      payment.kind === 'refund' && t('sales.refund'),
      t(`common.payMethods.${payment.method}`),
    ),
    subtitle: joinParts(
      formatRelativeDateTime(payment.at, today),
      isVoided && t('sales.detail.voided'),
    ),
    value: formatAmount(getReceivedAmount(payment)),
    valueColor: tone,
  };
}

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
