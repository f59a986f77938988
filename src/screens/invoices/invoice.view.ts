import type { Invoice, InvoiceStatus } from '@tezgah/domain';
import type { BadgeProps } from '../../components/common';
import type { Option } from '../../components/forms';
import type { RecordCardView } from '../../components/list';
import type { InvoiceFilter, OpenInvoiceCounts } from '../../database/queries/invoice.queries';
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

export function formatInvoiceReference({ number }: Invoice): string {
  return number ?? t('common.pendingNumber');
}

/** The kind is unknown until the server has looked the buyer up. */
export function formatInvoiceKind({ kind }: Invoice): string {
  return kind ? t(`invoices.kinds.${kind}`) : t('invoices.invoice');
}

/** `timeText` is the time or day, whichever the list around the card does not already show. */
export function toInvoiceCardView(invoice: Invoice, timeText: string): RecordCardView {
  return {
    title: invoice.customerSnapshot.name,
    amount: formatAmount(invoice.total),
    amountColor: invoice.status === 'cancelled' ? 'textMuted' : undefined,
    subtitle: formatInvoiceReference(invoice),
    metadata: joinParts(formatInvoiceKind(invoice), timeText),
    badge: getInvoiceBadge(invoice.status),
  };
}

/** Finished invoices have no count: it only grows, and counting it would slow an old shop's list. */
export function getInvoiceFilterOptions(counts?: OpenInvoiceCounts): Option<InvoiceFilter>[] {
  return [
    { value: 'all', label: t('common.all') },
    { value: 'rejected', label: t('invoices.statuses.rejected'), count: counts?.rejected },
    { value: 'draft', label: t('invoices.statuses.draft'), count: counts?.draft },
    { value: 'pending', label: t('invoices.list.pending'), count: counts?.pending },
    { value: 'accepted', label: t('invoices.statuses.accepted') },
    { value: 'cancelled', label: t('invoices.statuses.cancelled') },
  ];
}

export function formatOpenInvoiceCounts({ rejected, draft, pending }: OpenInvoiceCounts): string {
  const openParts = joinParts(
    rejected > 0 && t('invoices.list.rejectedCount', { invoiceCount: rejected }),
    draft + pending > 0 && t('invoices.list.waitingCount', { invoiceCount: draft + pending }),
  );
  return openParts || t('invoices.list.noneWaiting');
}
