import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/common';
import { useAction } from '../../components/feedback';
import { ChipSelector, ScannerSheet, SearchInput, type Option } from '../../components/forms';
import { Screen } from '../../components/layout';
import { PagedList } from '../../components/list';
import {
  SEARCH_SCOPES,
  type SearchParams,
  type SearchRow,
} from '../../database/queries/search.queries';
import { getQueryTerms } from '../../database/search/searchTerms';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { useSearchRowsInfiniteQuery } from '../../store/endpoints/dashboard.endpoints';
import { useLazyScannedWorkOrderIdQuery } from '../../store/endpoints/workOrder.endpoints';
import { useShop } from '../../store/shopContext';
import { CustomerCard } from '../customers/components/CustomerCard';
import { ScanButton } from '../stock/components/ScanButton';
import { StockItemCard } from '../stock/components/StockItemCard';
import { WorkOrderCard } from '../workOrders/components/WorkOrderCard';

function getScopeOptions(): Option<SearchParams['scope']>[] {
  return [
    { value: 'all', label: t('common.all') },
    ...SEARCH_SCOPES.map((value) => ({ value, label: t(`dashboard.search.scopes.${value}`) })),
  ];
}

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactNode {
  const { today } = useShop();
  const [search, setSearch] = useState('');
  const [scope, setScope] = useState<SearchParams['scope']>('all');
  const [isScannerOpen, setIsScannerOpen] = useState(false);
  const rowsQuery = useSearchRowsInfiniteQuery({ search, scope, today });
  const [findOrderId] = useLazyScannedWorkOrderIdQuery();

  function clearFilter(): void {
    setSearch('');
    setScope('all');
  }

  // A receipt's QR code is a link, which no search token matches.
  const [handleScan] = useAction(async (scannedText: string) => {
    const orderId = await findOrderId(scannedText).unwrap();
    setIsScannerOpen(false);
    if (orderId) return navigation.navigate('WorkOrderDetail', { id: orderId });
    setSearch(scannedText);
    setScope('all');
  });

  function renderRow(row: SearchRow): ReactNode {
    const { id } = row;
    switch (row.kind) {
      case 'customer':
        return (
          <CustomerCard
            customer={row.record}
            onPress={() => navigation.navigate('CustomerDetail', { id })}
          />
        );
      case 'workOrder':
        return <WorkOrderCard order={row.record} />;
      case 'stockItem':
        return (
          <StockItemCard
            item={row.record}
            onPress={() => navigation.navigate('StockItemDetail', { id })}
          />
        );
      case 'more':
        return (
          <Button
            variant="text"
            size="compact"
            label={t(`dashboard.search.more.${row.scope}`)}
            onPress={() => setScope(row.scope)}
          />
        );
    }
  }

  return (
    <Screen
      title={t('dashboard.search.title')}
      toolbar={
        <>
          <SearchInput
            autoFocus
            placeholder={t('dashboard.search.placeholder')}
            value={search}
            onChangeText={setSearch}
            trailing={<ScanButton onPress={() => setIsScannerOpen(true)} />}
          />
          <ChipSelector options={getScopeOptions()} value={scope} onChange={setScope} />
        </>
      }
    >
      <PagedList
        key={scope}
        query={rowsQuery}
        renderRow={renderRow}
        getSection={(row) => ({ title: t(`dashboard.search.scopes.${row.scope}`) })}
        emptyState={{
          icon: Search,
          title: t('dashboard.search.prompt.title'),
          message: t('dashboard.search.prompt.message'),
        }}
        onClearFilter={getQueryTerms(search).length > 0 ? clearFilter : undefined}
      />
      {isScannerOpen && (
        <ScannerSheet onScan={handleScan} onClose={() => setIsScannerOpen(false)} />
      )}
    </Screen>
  );
}
