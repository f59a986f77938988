import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { StockItem } from '@tezgah/domain';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { Column, Text } from '../../../components/common';
import { EmptyState, QueryContent } from '../../../components/feedback';
import { SearchInput } from '../../../components/forms';
import { Sheet } from '../../../components/layout';
import { t } from '../../../i18n';
import { useStockItemsInfiniteQuery } from '../../../store/endpoints/stock.endpoints';
import { ScanButton } from './ScanButton';
import { StockItemCard } from './StockItemCard';
import { StockScannerSheet } from './StockScannerSheet';

/** A new item takes a search of this form as its barcode, and any other as its name. */
const BARCODE_PATTERN = /^\d{8,14}$/;

interface StockItemSearchSheetProps {
  onSelect: (item: StockItem) => void;
  onClose: () => void;
}

interface StockItemSearchProps extends Pick<StockItemSearchSheetProps, 'onSelect'> {
  search: string;
  onChangeSearch: (search: string) => void;
  onScan: () => void;
  onAdd: () => void;
}

function StockItemSearch({
  search,
  onChangeSearch,
  onSelect,
  onScan,
  onAdd,
}: StockItemSearchProps): ReactNode {
  const itemsQuery = useStockItemsInfiniteQuery({ search, filter: 'all' });
  return (
    <>
      <SearchInput
        placeholder={t('stock.searchPlaceholder')}
        value={search}
        onChangeText={onChangeSearch}
        trailing={<ScanButton onPress={onScan} />}
        autoFocus
      />
      <QueryContent query={itemsQuery}>
        {({ pages: [items = []] }) => (
          <Column gap="sm">
            {items.map((item) => (
              <StockItemCard key={item.id} item={item} onPress={() => onSelect(item)} />
            ))}
            {items.length === 0 && (
              <EmptyState
                icon={SearchX}
                tone="neutral"
                title={t(search === '' ? 'stock.empty.title' : 'common.noResults.title')}
                message={t('stock.picker.noMatch')}
                action={{
                  label: t('stock.add'),
                  icon: Plus,
                  isWriteAction: true,
                  onPress: onAdd,
                }}
              />
            )}
            {itemsQuery.hasNextPage && (
              <Text color="textMuted" align="center">
                {t('stock.picker.refine')}
              </Text>
            )}
          </Column>
        )}
      </QueryContent>
    </>
  );
}

/** Finds a stock item by search or scan, or adds one. The caller closes it in `onSelect`. */
export function StockItemSearchSheet({ onSelect, onClose }: StockItemSearchSheetProps): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isScanning, setIsScanning] = useState(false);
  // The search outlives the sheet, so that it finds the item that is added for it.
  const [search, setSearch] = useState('');

  function openItemForm(): void {
    const text = search.trim();
    navigation.navigate(
      'StockItemForm',
      BARCODE_PATTERN.test(text) ? { barcode: text } : { name: text },
    );
  }

  if (isScanning) {
    return <StockScannerSheet onSelect={onSelect} onClose={() => setIsScanning(false)} />;
  }
  // An open sheet would cover the item form.
  if (!isFocused) return null;
  return (
    <Sheet title={t('stock.picker.title')} isFullHeight onClose={onClose}>
      <StockItemSearch
        search={search}
        onChangeSearch={setSearch}
        onSelect={onSelect}
        onScan={() => setIsScanning(true)}
        onAdd={openItemForm}
      />
    </Sheet>
  );
}
