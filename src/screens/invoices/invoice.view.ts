import type { Invoice, InvoiceStatus } from '@tezgah/domain';
import type { BadgeProps } from '../../components/common';
import type { RecordCardView } from '../../components/list';
import { t } from '../../i18n';
import { formatAmount, joinParts } from '../../i18n/format';
import type { Tone } from '../../theme/tokens';

const TONE_BY_STATUS: Record<InvoiceStatus, Tone> = {
  draft: 'neutral',
  queued: 'warning',
  sent: 'info',
  accepted: 'success',
  rejected: 'danger',
  cancelled: 'danger',
};

export function getInvoiceBadge(status: InvoiceStatus): BadgeProps {
  return { label: t(`invoices.statuses.${status}`), tone: TONE_BY_STATUS[status] };
}

export function getInvoiceNumberText({ number }: Invoice): string {
  return number ?? t('common.pendingNumber');
}

/** The kind is unknown until the server has looked the buyer up. */
export function getInvoiceKindText({ kind }: Invoice): string {
  return kind ? t(`invoices.kinds.${kind}`) : t('invoices.invoice');
}

/** `timeText` is the time or day, whichever the list around the card does not already show. */
export function toInvoiceCardView(invoice: Invoice, timeText: string): RecordCardView {
  return {
    title: invoice.customerSnapshot.name,
    amount: formatAmount(invoice.total),
    amountColor: invoice.status === 'cancelled' ? 'textMuted' : undefined,
    subtitle: getInvoiceNumberText(invoice),
    metadata: joinParts(getInvoiceKindText(invoice), timeText),
    badge: getInvoiceBadge(invoice.status),
  };
}
