import { useNavigation } from '@react-navigation/native';
import type { StockItem } from '@tezgah/domain';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactNode } from 'react';
import { CardHeader } from '../../../components/common';
import { ListRow, PagedList } from '../../../components/list';
import type { StockMoveRow } from '../../../database/queries/stockMove.queries';
import { t } from '../../../i18n';
import { useStockMovesInfiniteQuery } from '../../../store/endpoints/stock.endpoints';
import { useRequestSync } from '../../../store/hooks';
import { useShop } from '../../../store/shopContext';
import { getMoveSource, toStockMoveRowView } from './stockMove.view';
import { StockMoveSheet } from './StockMoveSheet';

/** The moves of `item` with the quantity after each, under `header`. */
export function StockMoveList({ item, header }: { item: StockItem; header: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const { today } = useShop();
  const movesQuery = useStockMovesInfiniteQuery(item.id);
  const requestSync = useRequestSync();
  const [selectedMove, setSelectedMove] = useState<StockMoveRow | null>(null);

  function openMove(move: StockMoveRow): void {
    const source = getMoveSource(move);
    if (source) navigation.navigate(source.routeName, { id: source.id });
    else setSelectedMove(move);
  }

  return (
    <>
      <PagedList
        query={movesQuery}
        header={header}
        isJoined
        cardHeader={<CardHeader icon={ArrowUpDown} title={t('stock.moves.title')} />}
        renderRow={(move) => (
          <ListRow {...toStockMoveRowView(move, today)} onPress={() => openMove(move)} />
        )}
        emptyState={{
          icon: ArrowUpDown,
          tone: 'neutral',
          title: t('stock.moves.empty.title'),
          message: t('stock.moves.empty.message'),
        }}
        onRefresh={requestSync}
      />
      {selectedMove && (
        <StockMoveSheet
          move={selectedMove}
          currentQty={item.qty}
          onClose={() => setSelectedMove(null)}
        />
      )}
    </>
  );
}
