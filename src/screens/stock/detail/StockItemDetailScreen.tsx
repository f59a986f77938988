import type { StockItem } from '@tezgah/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '../../../components/common';
import { Banner } from '../../../components/feedback';
import { QueryScreen, Screen, ScreenFooter } from '../../../components/layout';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../routes';
import { useStockItemQuery } from '../../../store/endpoints/stock.endpoints';
import { FlagNotices } from '../../flags/FlagNotices';
import { AdjustmentSheet } from '../adjustment/AdjustmentSheet';
import { PurchaseSheet } from '../purchase/PurchaseSheet';
import { StockItemMenu } from './StockItemMenu';
import { StockItemSummary } from './StockItemSummary';
import { StockMoveList } from './StockMoveList';

function StockItemDetail({ item }: { item: StockItem }): ReactNode {
  const [sheet, setSheet] = useState<'menu' | 'adjustment' | 'purchase' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const menuButton = (
    <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={() => setSheet('menu')} />
  );

  return (
    <Screen
      title={item.name}
      subtitle={item.barcode ?? undefined}
      actions={!item.deleted && menuButton}
    >
      <StockMoveList
        item={item}
        header={
          <>
            {item.deleted && (
              <Banner tone="neutral" icon={Trash} message={t('stock.deletion.notice')} />
            )}
            <FlagNotices refId={item.id} />
            <StockItemSummary item={item} />
          </>
        }
      />
      {!item.deleted && (
        <ScreenFooter>
          <Button
            variant="secondary"
            icon={ClipboardCheck}
            label={t('stock.adjustment.action')}
            onPress={() => setSheet('adjustment')}
            isWriteAction
            isFlexible
          />
          <Button
            icon={PackagePlus}
            label={t('stock.purchase.title')}
            onPress={() => setSheet('purchase')}
            isWriteAction
            isFlexible
          />
        </ScreenFooter>
      )}
      {sheet === 'menu' && <StockItemMenu item={item} onClose={closeSheet} />}
      {sheet === 'adjustment' && <AdjustmentSheet item={item} onClose={closeSheet} />}
      {sheet === 'purchase' && <PurchaseSheet item={item} onClose={closeSheet} />}
    </Screen>
  );
}

export function StockItemDetailScreen({ route }: ScreenProps<'StockItemDetail'>): ReactNode {
  return (
    <QueryScreen query={useStockItemQuery(route.params.id)} title={t('stock.item')}>
      {(item) => <StockItemDetail item={item} />}
    </QueryScreen>
  );
}
