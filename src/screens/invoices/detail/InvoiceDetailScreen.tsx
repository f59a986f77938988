import { canEditInvoiceBuyer, type Invoice } from '@tezgah/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../../components/common';
import { QueryScreen, Screen, ScreenContent } from '../../../components/layout';
import { t } from '../../../i18n';
import { formatDateTime, joinParts } from '../../../i18n/format';
import type { ScreenProps } from '../../../routes';
import { useInvoiceQuery } from '../../../store/endpoints/invoice.endpoints';
import { useRequestSync } from '../../../store/hooks';
import { BuyerCard } from '../components/BuyerCard';
import { InvoiceLinesCard } from '../components/InvoiceLinesCard';
import { formatInvoiceKind } from '../invoice.view';
import { BuyerFormSheet } from './BuyerFormSheet';
import { InvoiceFooter } from './InvoiceFooter';
import { InvoiceMenu } from './InvoiceMenu';
import { InvoiceReferencesCard } from './InvoiceReferencesCard';
import { InvoiceStatusCard } from './InvoiceStatusCard';
import { useInvoiceActions } from './useInvoiceActions';
import { useStatusPolling } from './useStatusPolling';

function InvoiceDetail({ invoice }: { invoice: Invoice }): ReactNode {
  const [sheet, setSheet] = useState<'menu' | 'buyer' | null>(null);
  const actions = useInvoiceActions(invoice);
  const requestSync = useRequestSync();
  const editBuyer = (): void => setSheet('buyer');
  const closeSheet = (): void => setSheet(null);
  useStatusPolling(invoice);

  return (
    <Screen
      title={invoice.number ?? t('invoices.draftTitle')}
      subtitle={joinParts(
        invoice.kind && formatInvoiceKind(invoice),
        formatDateTime(invoice.issuedAt ?? invoice.createdAt),
      )}
      actions={
        <IconButton
          icon={Ellipsis}
          label={t('common.moreActions')}
          onPress={() => setSheet('menu')}
        />
      }
    >
      <ScreenContent onRefresh={requestSync}>
        <InvoiceStatusCard
          invoice={invoice}
          integratorReason={actions.refusalReason ?? invoice.error}
        />
        <BuyerCard
          buyer={invoice.customerSnapshot}
          onEdit={canEditInvoiceBuyer(invoice) ? editBuyer : undefined}
        />
        <InvoiceLinesCard lines={invoice.lines} />
        <InvoiceReferencesCard invoice={invoice} />
      </ScreenContent>
      <InvoiceFooter invoice={invoice} actions={actions} onEditBuyer={editBuyer} />
      {sheet === 'menu' && <InvoiceMenu invoice={invoice} actions={actions} onClose={closeSheet} />}
      {sheet === 'buyer' && <BuyerFormSheet invoice={invoice} onClose={closeSheet} />}
    </Screen>
  );
}

export function InvoiceDetailScreen({ route }: ScreenProps<'InvoiceDetail'>): ReactNode {
  return (
    <QueryScreen query={useInvoiceQuery(route.params.id)} title={t('invoices.invoice')}>
      {(invoice) => <InvoiceDetail invoice={invoice} />}
    </QueryScreen>
  );
}
