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
import { getInvoiceKindText } from '../invoice.view';
import { BuyerFormSheet } from './BuyerFormSheet';
import { InvoiceFooter } from './InvoiceFooter';
import { InvoiceMenu } from './InvoiceMenu';
import { InvoiceReferencesCard } from './InvoiceReferencesCard';
import { InvoiceStatusCard } from './InvoiceStatusCard';
import { useInvoiceActions } from './useInvoiceActions';
import { useStatusPolling } from './useStatusPolling';

function InvoiceDetail({ invoice }: { invoice: Invoice }): ReactNode {
  const [openSheet, setOpenSheet] = useState<'menu' | 'buyer' | null>(null);
  const actions = useInvoiceActions(invoice);
  const requestSync = useRequestSync();
  const editBuyer = (): void => setOpenSheet('buyer');
  const closeSheet = (): void => setOpenSheet(null);
  useStatusPolling(invoice);

  return (
    <Screen
      title={invoice.number ?? t('invoices.draftTitle')}
      subtitle={joinParts(
        invoice.kind && getInvoiceKindText(invoice),
        formatDateTime(invoice.issuedAt ?? invoice.createdAt),
      )}
      actions={
        <IconButton
          icon={Ellipsis}
          label={t('common.moreActions')}
          onPress={() => setOpenSheet('menu')}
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
      {openSheet === 'menu' && (
        <InvoiceMenu invoice={invoice} actions={actions} onClose={closeSheet} />
      )}
      {openSheet === 'buyer' && <BuyerFormSheet invoice={invoice} onClose={closeSheet} />}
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
