import { toShopDay } from '@tezgah/domain';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '../../components/common';
import { ChipSelector, SearchInput } from '../../components/forms';
import { Screen } from '../../components/layout';
import { PagedList } from '../../components/list';
import { getListTimeField } from '../../database/queries/workOrderList.queries';
import { t } from '../../i18n';
import { formatRelativeDay, formatTime, joinParts } from '../../i18n/format';
import type { TabScreenProps } from '../../routes';
import {
  useOpenWorkOrderCountsQuery,
  useWorkOrdersInfiniteQuery,
} from '../../store/endpoints/workOrderList.endpoints';
import { useRequestSync } from '../../store/hooks';
import { useShop } from '../../store/shopContext';
import { OrderScannerSheet } from './components/OrderScannerSheet';
import { WorkOrderCard } from './components/WorkOrderCard';
import { getFilterOptions } from './workOrder.view';

export function WorkOrdersScreen({ navigation, route }: TabScreenProps<'WorkOrders'>): ReactNode {
  const { today } = useShop();
  const [search, setSearch] = useState('');
  const [isScanning, setIsScanning] = useState(false);
  // Until the user picks a filter, a search also finds the closed orders.
  const filter = route.params?.filter ?? (search === '' ? 'open' : 'all');
  const timeField = getListTimeField(filter);
  const ordersQuery = useWorkOrdersInfiniteQuery({ search, filter, today });
  const { data: counts } = useOpenWorkOrderCountsQuery(today);
  const requestSync = useRequestSync();
  const addAction = {
    icon: Plus,
    isWriteAction: true,
    onPress: () => navigation.navigate('WorkOrderIntake'),
  };

  function clearFilter(): void {
    setSearch('');
    navigation.setParams({ filter: undefined });
  }

  return (
    <Screen
      variant="tab"
      title={t('workOrders.title')}
      subtitle={
        counts &&
        joinParts(
          t('workOrders.openCount', { orderCount: counts.open }),
          counts.overdue > 0 && t('workOrders.overdueCount', { orderCount: counts.overdue }),
        )
      }
      actions={<Button size="compact" label={t('common.new')} {...addAction} />}
      toolbar={
        <>
          <SearchInput
            placeholder={t('workOrders.searchPlaceholder')}
            value={search}
            onChangeText={setSearch}
            trailing={
              <IconButton
                icon={ScanLine}
                variant="plain"
                label={t('workOrders.scan.title')}
                onPress={() => setIsScanning(true)}
              />
            }
          />
          <ChipSelector
            options={getFilterOptions(counts)}
            value={filter}
            onChange={(value) => navigation.setParams({ filter: value })}
          />
        </>
      }
    >
      <PagedList
        query={ordersQuery}
        getSection={(order) => ({ title: formatRelativeDay(toShopDay(order[timeField]), today) })}
        renderRow={(order) => (
          <WorkOrderCard order={order} timeText={formatTime(order[timeField])} />
        )}
        emptyState={{
          icon: Wrench,
          title: t('workOrders.noOpenOrders.title'),
          message: t('workOrders.noOpenOrders.message'),
          action: { label: t('workOrders.add'), ...addAction },
        }}
        onClearFilter={search !== '' || filter !== 'open' ? clearFilter : undefined}
        onRefresh={requestSync}
      />
      {isScanning && <OrderScannerSheet onClose={() => setIsScanning(false)} />}
    </Screen>
  );
}
