import { isPendingInvoice, type Invoice, type InvoiceErrorCode } from '@tezgah/domain';
import { t } from '../../../i18n';
import { formatError } from '../../../i18n/format';

export type FooterAction = 'viewPdf' | 'sharePdf' | 'send' | 'editBuyer' | 'openSettings';

/** The actions that can resolve each error, the main one last. */
const ACTIONS_BY_ERROR_CODE: Record<InvoiceErrorCode, FooterAction[]> = {
  integrator_not_configured: ['viewPdf', 'send'],
  integrator_key_missing: ['viewPdf', 'openSettings'],
  integrator_key_invalid: ['send', 'openSettings'],
  integrator_quota_exceeded: ['send'],
  integrator_unavailable: ['viewPdf', 'send'],
  buyer_required: ['editBuyer'],
  invoice_prefix_in_use: ['openSettings', 'send'],
  invoice_rejected: ['editBuyer', 'send'],
};

/** The server resends a pending invoice by itself, and only the owner has the settings. */
export function getFooterActions(invoice: Invoice, canOpenSettings: boolean): FooterAction[] {
  const resolvingActions = (invoice.errorCode ? ACTIONS_BY_ERROR_CODE[invoice.errorCode] : [])
    .filter((action) => action !== 'send' || !isPendingInvoice(invoice))
    .filter((action) => action !== 'openSettings' || canOpenSettings);
  if (resolvingActions.length > 0) return resolvingActions;
  // The PDF of a draft or a cancelled invoice is marked as void, so only the menu shares it.
  const isShareable = invoice.status === 'accepted' || isPendingInvoice(invoice);
  return isShareable ? ['viewPdf', 'sharePdf'] : ['viewPdf'];
}

/** Whether the server will change the invoice's status with no action from the user. */
export function isAwaitingServer(invoice: Invoice): boolean {
  const { status, errorCode } = invoice;
  if (status === 'draft') return errorCode === null || errorCode === 'integrator_unavailable';
  return isPendingInvoice(invoice);
}

export function formatStatusMessage(invoice: Invoice, isOffline: boolean): string {
  const { status, errorCode } = invoice;
  if (errorCode) {
    const error = formatError(errorCode);
    return isAwaitingServer(invoice) ? t('invoices.detail.retrying', { error }) : error;
  }
  if (status === 'draft' && isOffline) return t('invoices.detail.offline');
  return t(`invoices.detail.messages.${status}`);
}
