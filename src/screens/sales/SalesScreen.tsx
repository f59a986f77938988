import Plus from 'lucide-react-native/icons/plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/common';
import { ChipSelector, SearchInput } from '../../components/forms';
import { Screen } from '../../components/layout';
import { PagedList } from '../../components/list';
import { SALE_FILTERS, type SaleFilter } from '../../database/queries/saleList.queries';
import { t } from '../../i18n';
import { formatTime } from '../../i18n/format';
import type { ScreenProps } from '../../routes';
import { useSaleCountsQuery, useSalesInfiniteQuery } from '../../store/endpoints/sale.endpoints';
import { useRequestSync } from '../../store/hooks';
import { useShop } from '../../store/shopContext';
import { SaleCard } from './components/SaleCard';
import { toDaySection } from './sale.view';

export function SalesScreen({ navigation }: ScreenProps<'Sales'>): ReactNode {
  const { today } = useShop();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<SaleFilter>('all');
  const salesQuery = useSalesInfiniteQuery({ search, filter });
  const { data: counts } = useSaleCountsQuery();
  const requestSync = useRequestSync();
  const addAction = {
    icon: Plus,
    isWriteAction: true,
    onPress: () => navigation.navigate('NewSale'),
  };

  function clearFilter(): void {
    setSearch('');
    setFilter('all');
  }

  return (
    <Screen
      title={t('navigation.Sales')}
      subtitle={counts && t('sales.count', { saleCount: counts.all })}
      actions={<Button size="compact" label={t('common.new')} {...addAction} />}
      toolbar={
        <>
          <SearchInput
            placeholder={t('sales.searchPlaceholder')}
            value={search}
            onChangeText={setSearch}
          />
          <ChipSelector
            options={SALE_FILTERS.map((value) => ({
              value,
              label: t(`sales.filters.${value}`),
              count: counts?.[value],
            }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <PagedList
        query={salesQuery}
        renderRow={(sale) => <SaleCard sale={sale} timeText={formatTime(sale.at)} />}
        getSection={(sale) => toDaySection(sale, today)}
        emptyState={{
          icon: ShoppingBag,
          title: t('sales.empty.title'),
          message: t('sales.empty.message'),
          action: { label: t('sales.add'), ...addAction },
        }}
        onClearFilter={search !== '' || filter !== 'all' ? clearFilter : undefined}
        onRefresh={requestSync}
      />
    </Screen>
  );
}
