import { canCancelInvoice, isIssuedInvoice, type Invoice } from '@tezgah/domain';
import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import FileCode from 'lucide-react-native/icons/file-code';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { MenuSheet } from '../../../components/layout';
import { t } from '../../../i18n';
import { useShop } from '../../../store/shopContext';
import type { InvoiceActions } from './useInvoiceActions';

interface InvoiceMenuProps {
  invoice: Invoice;
  actions: InvoiceActions;
  onClose: () => void;
}

export function InvoiceMenu({ invoice, actions, onClose }: InvoiceMenuProps): ReactNode {
  const isCancellationOffered =
    useShop().hasPermission('cancelInvoice') && canCancelInvoice(invoice);
  return (
    <MenuSheet
      title={invoice.number ?? t('invoices.draftTitle')}
      onClose={onClose}
      items={[
        { icon: Eye, title: t('invoices.actions.viewPdf'), onPress: actions.viewPdf },
        { icon: Share2, title: t('invoices.actions.sharePdf'), onPress: actions.sharePdf },
        isIssuedInvoice(invoice)
          ? { icon: FileCode, title: t('invoices.actions.shareXml'), onPress: actions.shareXml }
          : {
              icon: Trash,
              tone: 'danger',
              title: t('invoices.actions.discard'),
              isWriteAction: true,
              onPress: actions.discardDraft,
            },
        isCancellationOffered && {
          icon: Ban,
          tone: 'danger',
          title: t('invoices.actions.cancel'),
          isWriteAction: true,
          onPress: actions.confirmCancellation,
        },
      ]}
    />
  );
}
