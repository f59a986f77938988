import { useNavigation } from '@react-navigation/native';
import { getSignedAmount } from '@tezgah/domain';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { ValueRow } from '../../../components/common';
import { ListRow, PagedList } from '../../../components/list';
import type { CashMoveRow } from '../../../database/queries/cashMoveList.queries';
import { t } from '../../../i18n';
import { formatSignedAmount } from '../../../i18n/format';
import { useCashMovesInfiniteQuery } from '../../../store/endpoints/cash.endpoints';
import { useRequestSync } from '../../../store/hooks';
import { useShop } from '../../../store/shopContext';
import { ManualEntrySheet } from '../../entries/ManualEntrySheet';
import { formatCashMoveTitle, getCashMoveSection, toCashMoveRowView } from '../cash.view';
import { DayCloseSheet } from '../dayClose/DayCloseSheet';

function CashMoveSheet({ move, onClose }: { move: CashMoveRow; onClose: () => void }): ReactNode {
  if (move.dayClose)
    return <DayCloseSheet dayClose={move.dayClose} move={move} onClose={onClose} />;
  return (
    <ManualEntrySheet
      title={formatCashMoveTitle(move)}
      entry={move}
      voidMutationName="voidCashEntry"
      onClose={onClose}
    >
      <ValueRow
        label={t('accounts.amount')}
        value={formatSignedAmount(getSignedAmount(move))}
        isEmphasized
      />
      <ValueRow label={t('common.paymentMethod')} value={t(`common.payMethods.${move.method}`)} />
    </ManualEntrySheet>
  );
}

/** The cash moves by day with the running balance, under `header`. */
export function CashMoveList({ header }: { header: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const { today } = useShop();
  const requestSync = useRequestSync();
  const movesQuery = useCashMovesInfiniteQuery();
  const [selectedMove, setSelectedMove] = useState<CashMoveRow | null>(null);

  function openSource(move: CashMoveRow): void {
    const { saleId, workOrderId, customerId } = move.payment ?? {};
    if (saleId) navigation.navigate('SaleDetail', { id: saleId });
    else if (workOrderId) navigation.navigate('WorkOrderDetail', { id: workOrderId });
    else if (customerId) navigation.navigate('CustomerDetail', { id: customerId });
    else if (move.stockItem) navigation.navigate('StockItemDetail', { id: move.stockItem.id });
    else setSelectedMove(move);
  }

  return (
    <>
      <PagedList
        query={movesQuery}
        header={header}
        isJoined
        getSection={(move) => getCashMoveSection(move, today)}
        renderRow={(move) => (
          <ListRow {...toCashMoveRowView(move)} onPress={() => openSource(move)} />
        )}
        emptyState={{
          icon: Wallet,
          title: t('cash.empty.title'),
          message: t('cash.empty.message'),
        }}
        onRefresh={requestSync}
      />
      {selectedMove && <CashMoveSheet move={selectedMove} onClose={() => setSelectedMove(null)} />}
    </>
  );
}
