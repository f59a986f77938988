import { toShopDay } from '@tezgah/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { PagedList } from '../../../components/list';
import { t } from '../../../i18n';
import { formatRelativeDay } from '../../../i18n/format';
import { useInvoicesInfiniteQuery } from '../../../store/endpoints/invoice.endpoints';
import { useShop } from '../../../store/shopContext';
import { InvoiceCard } from './InvoiceCard';
import { NewInvoiceSheet } from './NewInvoiceSheet';

interface CustomerInvoiceListProps {
  customerId: string;
  header: ReactNode;
}

/** The invoices of a customer, under `header`. */
export function CustomerInvoiceList({ customerId, header }: CustomerInvoiceListProps): ReactNode {
  const { today } = useShop();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PagedList
        query={useInvoicesInfiniteQuery({ customerId, filter: 'all' })}
        header={header}
        renderRow={(invoice) => (
          <InvoiceCard
            invoice={invoice}
            timeText={formatRelativeDay(toShopDay(invoice.createdAt), today)}
          />
        )}
        emptyState={{
          icon: FileText,
          title: t('invoices.empty.title'),
          message: t('invoices.empty.message'),
          action: {
            label: t('invoices.create'),
            icon: Plus,
            variant: 'secondary',
            isWriteAction: true,
            onPress: () => setIsSheetOpen(true),
          },
        }}
      />
      {isSheetOpen && (
        <NewInvoiceSheet customerId={customerId} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
