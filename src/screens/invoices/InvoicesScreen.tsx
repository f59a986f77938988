import { toShopDay } from '@tezgah/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '../../components/common';
import { ChipSelector, SearchInput } from '../../components/forms';
import { Screen } from '../../components/layout';
import { PagedList } from '../../components/list';
import type { InvoiceFilter } from '../../database/queries/invoice.queries';
import { t } from '../../i18n';
import { formatRelativeDay, formatTime } from '../../i18n/format';
import type { ScreenProps } from '../../routes';
import {
  useInvoicesInfiniteQuery,
  useOpenInvoiceCountsQuery,
} from '../../store/endpoints/invoice.endpoints';
import { useRequestSync } from '../../store/hooks';
import { useShop } from '../../store/shopContext';
import { InvoiceCard } from './components/InvoiceCard';
import { NewInvoiceSheet } from './components/NewInvoiceSheet';
import { getInvoiceFilterOptions, formatOpenInvoiceCounts } from './invoice.view';

export function InvoicesScreen({ navigation }: ScreenProps<'Invoices'>): ReactNode {
  const { today, hasPermission } = useShop();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<InvoiceFilter>('all');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const invoicesQuery = useInvoicesInfiniteQuery({ search, filter });
  const { data: counts } = useOpenInvoiceCountsQuery();
  const requestSync = useRequestSync();
  const addAction = { icon: Plus, isWriteAction: true, onPress: () => setIsSheetOpen(true) };

  function clearFilter(): void {
    setSearch('');
    setFilter('all');
  }

  return (
    <Screen
      title={t('invoices.list.title')}
      subtitle={counts && formatOpenInvoiceCounts(counts)}
      actions={
        <>
          {hasPermission('manageBusiness') && (
            <IconButton
              icon={Settings}
              label={t('invoices.settings.title')}
              onPress={() => navigation.navigate('InvoiceSettings')}
            />
          )}
          <Button size="compact" label={t('common.new')} {...addAction} />
        </>
      }
      toolbar={
        <>
          <SearchInput
            placeholder={t('invoices.list.searchPlaceholder')}
            value={search}
            onChangeText={setSearch}
          />
          <ChipSelector
            options={getInvoiceFilterOptions(counts)}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <PagedList
        query={invoicesQuery}
        getSection={({ createdAt }) => ({ title: formatRelativeDay(toShopDay(createdAt), today) })}
        renderRow={(invoice) => (
          <InvoiceCard invoice={invoice} timeText={formatTime(invoice.createdAt)} />
        )}
        emptyState={{
          icon: FileText,
          title: t('invoices.empty.title'),
          message: t('invoices.empty.message'),
          action: { label: t('invoices.create'), ...addAction },
        }}
        onClearFilter={search !== '' || filter !== 'all' ? clearFilter : undefined}
        onRefresh={requestSync}
      />
      {isSheetOpen && <NewInvoiceSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
