import { getAmountDue, isOpenStatus, type WorkOrder } from '@tezgah/domain';
import { t } from '../../../i18n';
import { formatAmount } from '../../../i18n/format';
import type { ColorName } from '../../../theme/tokens';
import type { SettledTender } from '../../payments/tender.model';
import { getSurplus, type ClosingKind } from './settlement.model';

/** Returns what a closed order left on the customer's account, or null for nothing. */
export function toAccountPostingView(
  order: WorkOrder,
): { label: string; value: string; color: ColorName } | null {
  if (isOpenStatus(order.status)) return null;
  const isDelivered = order.status === 'delivered';
  const advance = getSurplus(order, isDelivered ? 'delivery' : 'cancellation');
  if (advance > 0) {
    const label = t('workOrders.payments.keptAsAdvance');
    return { label, value: formatAmount(advance), color: 'success' };
  }
  const remainder = isDelivered ? getAmountDue(order) : 0;
  if (remainder === 0) return null;
  const label = t('workOrders.payments.postedToAccount');
  return { label, value: formatAmount(remainder), color: 'warning' };
}

/** Names the outcome of a delivery with `tender`, which is null while an amount is invalid. */
export function formatTenderAction(
  tender: Pick<SettledTender, 'paid' | 'shouldPostRemainder'> | null,
): string {
  if (tender && tender.paid > 0) {
    return t('workOrders.delivery.collectAction', { amount: formatAmount(tender.paid) });
  }
  return t(`workOrders.delivery.${tender?.shouldPostRemainder ? 'postAction' : 'action'}`);
}

export function formatClosingAction(kind: ClosingKind, refundAmount: number): string {
  return refundAmount > 0
    ? t(`workOrders.${kind}.refundAction`, { amount: formatAmount(refundAmount) })
    : t(`workOrders.${kind}.confirm`);
}
