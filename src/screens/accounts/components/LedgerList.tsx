import { useNavigation } from '@react-navigation/native';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { CardHeader, ValueRow } from '../../../components/common';
import { ListRow, PagedList } from '../../../components/list';
import type { LedgerRow } from '../../../database/queries/ledger.queries';
import { t } from '../../../i18n';
import { formatLedgerEntry, formatSignedAmount } from '../../../i18n/format';
import { DETAIL_ROUTE_BY_REF_TYPE } from '../../../routes';
import { useLedgerEntriesInfiniteQuery } from '../../../store/endpoints/ledger.endpoints';
import { useRequestSync } from '../../../store/hooks';
import { useShop } from '../../../store/shopContext';
import { useShareDocument } from '../../documents/useShareDocument';
import { ManualEntrySheet } from '../../entries/ManualEntrySheet';
import { toLedgerRowView } from '../account.view';
import { PaymentDetailSheet } from './PaymentDetailSheet';

interface LedgerListProps {
  customerId: string;
  header: ReactNode;
  onAddEntry: () => void;
}

function LedgerEntrySheet({
  entry,
  onClose,
}: {
  entry: LedgerRow;
  onClose: () => void;
}): ReactNode {
  const { payment, documentNumber, isDeposit } = entry;
  if (payment) {
    return (
      <PaymentDetailSheet payment={{ ...payment, documentNumber, isDeposit }} onClose={onClose} />
    );
  }
  return (
    <ManualEntrySheet
      title={formatLedgerEntry(entry)}
      entry={entry}
      voidMutationName="voidLedgerEntry"
      onClose={onClose}
    >
      <ValueRow
        label={t('accounts.amount')}
        value={formatSignedAmount(entry.amount)}
        isEmphasized
      />
    </ManualEntrySheet>
  );
}

/** A customer's ledger with its running balance, under `header`. */
export function LedgerList({ customerId, header, onAddEntry }: LedgerListProps): ReactNode {
  const navigation = useNavigation();
  const { today } = useShop();
  const requestSync = useRequestSync();
  const entriesQuery = useLedgerEntriesInfiniteQuery(customerId);
  const [shareStatement, isSharing] = useShareDocument('statement', customerId);
  const [selectedEntry, setSelectedEntry] = useState<LedgerRow | null>(null);

  function openSource(entry: LedgerRow): void {
    const { refType, refId: id } = entry;
    const isDocument = refType === 'sale' || refType === 'work_order';
    if (id && isDocument) navigation.navigate(DETAIL_ROUTE_BY_REF_TYPE[refType], { id });
    else setSelectedEntry(entry);
  }

  return (
    <>
      <PagedList
        query={entriesQuery}
        header={header}
        isJoined
        cardHeader={
          <CardHeader
            icon={NotebookText}
            title={t('accounts.ledger.title')}
            action={{
              label: t('accounts.ledger.statement'),
              isLoading: isSharing,
              onPress: shareStatement,
            }}
          />
        }
        renderRow={(entry) => (
          <ListRow {...toLedgerRowView(entry, today)} onPress={() => openSource(entry)} />
        )}
        emptyState={{
          icon: NotebookText,
          title: t('accounts.ledger.emptyTitle'),
          message: t('accounts.ledger.emptyMessage'),
          action: {
            label: t('accounts.ledger.addOpeningBalance'),
            icon: Plus,
            variant: 'secondary',
            isWriteAction: true,
            onPress: onAddEntry,
          },
        }}
        onRefresh={requestSync}
      />
      {selectedEntry && (
        <LedgerEntrySheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />
      )}
    </>
  );
}
