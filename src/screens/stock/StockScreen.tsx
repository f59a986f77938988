import type { StockItem } from '@tezgah/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/common';
import { ChipSelector, SearchInput } from '../../components/forms';
import { Screen } from '../../components/layout';
import { PagedList } from '../../components/list';
import { t } from '../../i18n';
import type { TabScreenProps } from '../../routes';
import {
  useStockCountsQuery,
  useStockItemsInfiniteQuery,
} from '../../store/endpoints/stock.endpoints';
import { useRequestSync } from '../../store/hooks';
import { useImportAction } from '../import/useImportAction';
import { ScanButton } from './components/ScanButton';
import { StockItemCard } from './components/StockItemCard';
import { StockScannerSheet } from './components/StockScannerSheet';

export function StockScreen({ navigation, route }: TabScreenProps<'Stock'>): ReactNode {
  const filter = route.params?.filter ?? 'all';
  const [search, setSearch] = useState('');
  const [isScanning, setIsScanning] = useState(false);
  const itemsQuery = useStockItemsInfiniteQuery({ search, filter });
  const { data: counts } = useStockCountsQuery();
  const requestSync = useRequestSync();
  const addAction = {
    icon: Plus,
    isWriteAction: true,
    onPress: () => navigation.navigate('StockItemForm'),
  };
  const importAction = useImportAction({ kind: 'stock' });

  function clearFilter(): void {
    setSearch('');
    navigation.setParams({ filter: 'all' });
  }

  function openItem({ id }: StockItem): void {
    setIsScanning(false);
    navigation.navigate('StockItemDetail', { id });
  }

  return (
    <Screen
      variant="tab"
      title={t('navigation.Stock')}
      subtitle={counts && t('stock.itemCount', { itemCount: counts.all })}
      actions={<Button size="compact" label={t('common.new')} {...addAction} />}
      toolbar={
        <>
          <SearchInput
            placeholder={t('stock.searchPlaceholder')}
            value={search}
            onChangeText={setSearch}
            trailing={<ScanButton onPress={() => setIsScanning(true)} />}
          />
          <ChipSelector
            options={[
              { value: 'all', label: t('common.all'), count: counts?.all },
              { value: 'low', label: t('stock.filters.low'), count: counts?.low },
              { value: 'out', label: t('stock.filters.out'), count: counts?.out },
            ]}
            value={filter}
            onChange={(value) => navigation.setParams({ filter: value })}
          />
        </>
      }
    >
      <PagedList
        query={itemsQuery}
        renderRow={(item) => <StockItemCard item={item} onPress={() => openItem(item)} />}
        emptyState={{
          icon: Package,
          title: t('stock.empty.title'),
          message: t('stock.empty.message'),
          action: { label: t('stock.add'), ...addAction },
          secondaryAction: importAction && { icon: FileSpreadsheet, ...importAction },
        }}
        onClearFilter={search !== '' || filter !== 'all' ? clearFilter : undefined}
        onRefresh={requestSync}
      />
      {isScanning && <StockScannerSheet onSelect={openItem} onClose={() => setIsScanning(false)} />}
    </Screen>
  );
}
