import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/common';
import { Banner } from '../../components/feedback';
import { ChipSelector, SearchInput } from '../../components/forms';
import { Screen } from '../../components/layout';
import { PagedList } from '../../components/list';
import { t } from '../../i18n';
import { formatAmount, joinParts } from '../../i18n/format';
import type { TabScreenProps } from '../../routes';
import {
  useCustomerCountQuery,
  useCustomersInfiniteQuery,
  useReceivablesQuery,
} from '../../store/endpoints/customer.endpoints';
import { useDepositAccountsQuery } from '../../store/endpoints/ledger.endpoints';
import { useRequestSync } from '../../store/hooks';
import { formatTotalOwedBreakdown } from '../accounts/account.view';
import { useImportAction } from '../import/useImportAction';
import { CustomerCard } from './components/CustomerCard';

export function CustomersScreen({ navigation, route }: TabScreenProps<'Customers'>): ReactNode {
  const filter = route.params?.filter ?? 'all';
  const [search, setSearch] = useState('');
  const customersQuery = useCustomersInfiniteQuery({ search, filter });
  const { data: customerCount } = useCustomerCountQuery();
  const { debtorCount, totalOwed = 0 } = useReceivablesQuery().data ?? {};
  const { data: accountByCustomerId = {} } = useDepositAccountsQuery();
  const breakdown = formatTotalOwedBreakdown(totalOwed, Object.values(accountByCustomerId));
  const requestSync = useRequestSync();
  const importAction = useImportAction({ kind: 'customers' });
  const addAction = {
    icon: Plus,
    isWriteAction: true,
    onPress: () => navigation.navigate('CustomerForm'),
  };

  function clearFilter(): void {
    setSearch('');
    navigation.setParams({ filter: 'all' });
  }

  return (
    <Screen
      variant="tab"
      title={t('customers.title')}
      subtitle={joinParts(
        customerCount !== undefined && t('customers.count', { customerCount }),
        totalOwed > 0 && t('customers.totalOwed', { amount: formatAmount(totalOwed) }),
      )}
      actions={<Button size="compact" label={t('common.new')} {...addAction} />}
      toolbar={
        <>
          <SearchInput
            placeholder={t('customers.searchPlaceholder')}
            value={search}
            onChangeText={setSearch}
          />
          <ChipSelector
            options={[
              { value: 'all', label: t('common.all'), count: customerCount },
              { value: 'debtors', label: t('customers.debtors'), count: debtorCount },
            ]}
            value={filter}
            onChange={(value) => navigation.setParams({ filter: value })}
          />
        </>
      }
    >
      <PagedList
        query={customersQuery}
        header={
          filter === 'debtors' &&
          breakdown && <Banner tone="neutral" icon={Info} message={breakdown} />
        }
        renderRow={(customer) => (
          <CustomerCard
            customer={customer}
            onPress={() => navigation.navigate('CustomerDetail', { id: customer.id })}
          />
        )}
        emptyState={{
          icon: Users,
          title: t('customers.empty.title'),
          message: t('customers.empty.message'),
          action: { label: t('customers.add'), ...addAction },
          secondaryAction: importAction && { icon: FileSpreadsheet, ...importAction },
        }}
        onClearFilter={search !== '' || filter !== 'all' ? clearFilter : undefined}
        onRefresh={requestSync}
      />
    </Screen>
  );
}
