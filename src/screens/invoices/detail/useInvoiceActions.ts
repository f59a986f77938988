import { useNavigation } from '@react-navigation/native';
import type { Invoice } from '@tezgah/domain';
import { useState } from 'react';
import { useAction, useConfirmation, useToast } from '../../../components/feedback';
import { createInvoiceDocument } from '../../../documents/invoiceDocument';
import { t } from '../../../i18n';
import { formatError } from '../../../i18n/format';
import { useRequestSync, useServices } from '../../../store/hooks';
import { useConfirmedSave } from '../../useConfirmedSave';

export interface InvoiceActions {
  viewPdf: () => void;
  sharePdf: () => void;
  isSharingPdf: boolean;
  shareXml: () => void;
  sendInvoice: () => void;
  isSending: boolean;
  discardDraft: () => void;
  confirmCancellation: () => void;
  /** The menu's action that is waiting for the server. */
  runningMenuAction: 'shareXml' | 'cancel' | false;
  /** The integrator's reason for refusing the last cancellation. */
  refusalReason: string | null;
}

export function useInvoiceActions(invoice: Invoice): InvoiceActions {
  const { id, number, status } = invoice;
  const navigation = useNavigation();
  const { api, platform } = useServices();
  const requestSync = useRequestSync();
  const askConfirmation = useConfirmation();
  const confirmAndSave = useConfirmedSave();
  const showToast = useToast();
  const [refusalReason, setRefusalReason] = useState<string | null>(null);

  const [viewPdf] = useAction(() => platform.printer.printDocument(createInvoiceDocument(invoice)));
  const [sharePdf, isSharingPdf] = useAction(() =>
    platform.printer.sharePdf(createInvoiceDocument(invoice)),
  );

  const [shareXml, isSharingXml] = useAction(async () => {
    const xml = await api.request('get', '/invoices/{id}/xml', { path: { id } });
    const bytes = new TextEncoder().encode(xml);
    await platform.files.shareFile({ name: `${number}.xml`, mimeType: 'text/xml', bytes });
  });

  const [sendInvoice, isSending] = useAction(async () => {
    const { errorCode } = await (status === 'draft'
      ? api.request('post', '/invoices', { body: { id } })
      : api.request('post', '/invoices/{id}/retry', { path: { id } }));
    await requestSync();
    if (errorCode) showToast(formatError(errorCode), 'error');
  });

  const [cancelInvoice, isCancelling] = useAction(async () => {
    const result = await api.request('post', '/invoices/{id}/cancel', { path: { id } });
    setRefusalReason(result.status === 'refused' ? result.reason : null);
    if (result.status === 'refused') return showToast(t('invoices.cancellation.refused'), 'error');
    await requestSync();
    showToast(t('invoices.cancellation.done'));
  });

  const [confirmCancellation] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('invoices.cancellation.title'),
      message: t('invoices.cancellation.message'),
      confirmLabel: t('invoices.actions.cancel'),
      cancelLabel: t('invoices.cancellation.keep'),
      isDestructive: true,
    });
    if (isConfirmed) cancelInvoice();
  });

  function discardDraft(): void {
    confirmAndSave({
      title: t('invoices.discard.title'),
      message: t('invoices.discard.message'),
      confirmLabel: t('invoices.actions.discard'),
      draft: { name: 'discardInvoice', input: { id } },
      successMessage: t('invoices.discard.done'),
      onSaved: () => navigation.goBack(),
    });
  }

  return {
    viewPdf,
    sharePdf,
    isSharingPdf,
    shareXml,
    sendInvoice,
    isSending,
    discardDraft,
    confirmCancellation,
    runningMenuAction: isCancelling ? 'cancel' : isSharingXml && 'shareXml',
    refusalReason,
  };
}
