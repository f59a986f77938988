import {
  getAmountDue,
  getOverpaidAmount,
  getReceivedAmount,
  html,
  toShopDay,
  type HtmlContent,
  type Payment,
} from '@tezgah/domain';
import { t } from '../i18n';
import { formatAmount, formatDay, formatPaymentTitle } from '../i18n/format';
import { renderHeading, type TotalRow } from './parts';

export function renderPayments(payments: readonly Payment[]): HtmlContent {
  const unvoidedPayments = payments.filter(({ voidedAt }) => voidedAt === null);
  if (unvoidedPayments.length === 0) return null;
  const rows = unvoidedPayments.map(
    (payment) =>
      html`<tr>
        <td class="muted">${formatDay(toShopDay(payment.at))}</td>
        <td>${formatPaymentTitle({ ...payment, isDeposit: false })}</td>
        <td class="number">${formatAmount(getReceivedAmount(payment))}</td>
      </tr>`,
  );
  return html`${renderHeading(t('documents.payments.title'))}
    <table class="totals">
      ${rows}
    </table>`;
}

/**
 * Returns what was paid, then the advance or the unpaid amount. Once `isPosted`, that amount is on
 * the customer's account, where later payments settle it.
 */
export function toPaymentTotals(
  amounts: { total: number; paid: number },
  { isPosted }: { isPosted: boolean },
): TotalRow[] {
  const overpaidAmount = getOverpaidAmount(amounts);
  const amountDue = getAmountDue(amounts);
  const dueLabel = t(
    isPosted && amountDue > 0 ? 'documents.payments.onAccount' : 'documents.payments.due',
  );
  return [
    { label: t('documents.payments.paid'), value: formatAmount(amounts.paid) },
    overpaidAmount > 0
      ? { label: t('documents.payments.overpaid'), value: formatAmount(overpaidAmount) }
      : { label: dueLabel, value: formatAmount(amountDue) },
  ];
}
