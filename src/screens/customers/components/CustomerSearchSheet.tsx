import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { Button, Column, Text } from '../../../components/common';
import { QueryContent } from '../../../components/feedback';
import { FormSheet, SearchInput } from '../../../components/forms';
import { Sheet } from '../../../components/layout';
import { t } from '../../../i18n';
import { useCustomersInfiniteQuery } from '../../../store/endpoints/customer.endpoints';
import { toSearchDraft } from '../form/customerForm.model';
import { CustomerContactFields } from '../form/CustomerFields';
import { useCustomerForm } from '../form/useCustomerForm';
import { CustomerCard } from './CustomerCard';

interface CustomerSearchSheetProps {
  onSelect: (customerId: string) => void;
  onClose: () => void;
}

function CustomerSearch({
  onSelect,
  onAdd,
}: Pick<CustomerSearchSheetProps, 'onSelect'> & { onAdd: (search: string) => void }): ReactNode {
  const [search, setSearch] = useState('');
  const customersQuery = useCustomersInfiniteQuery({ search, filter: 'all' });
  return (
    <>
      <SearchInput
        placeholder={t('customers.searchPlaceholder')}
        value={search}
        onChangeText={setSearch}
        autoFocus
      />
      <Button
        variant="secondary"
        size="compact"
        icon={UserPlus}
        label={t('customers.add')}
        onPress={() => onAdd(search)}
        isWriteAction
      />
      <QueryContent query={customersQuery}>
        {({ pages: [customers = []] }) => (
          <Column gap="sm">
            {customers.map((customer) => (
              <CustomerCard
                key={customer.id}
                customer={customer}
                onPress={() => onSelect(customer.id)}
              />
            ))}
            {customers.length === 0 && (
              <Text color="textMuted" align="center">
                {t('customers.picker.noMatch')}
              </Text>
            )}
            {customersQuery.hasNextPage && (
              <Text color="textMuted" align="center">
                {t('customers.picker.refine')}
              </Text>
            )}
          </Column>
        )}
      </QueryContent>
    </>
  );
}

function NewCustomerSheet({
  search,
  onSelect,
  onClose,
}: CustomerSearchSheetProps & { search: string }): ReactNode {
  const form = useCustomerForm({ draft: toSearchDraft(search), onSaved: onSelect });
  return (
    <FormSheet title={t('customers.form.createTitle')} form={form} onClose={onClose}>
      <CustomerContactFields form={form} />
    </FormSheet>
  );
}

/** Finds a customer by name or phone, or adds one. The caller closes it in `onSelect`. */
export function CustomerSearchSheet({ onSelect, onClose }: CustomerSearchSheetProps): ReactNode {
  const [searchToAdd, setSearchToAdd] = useState<string | null>(null);
  if (searchToAdd !== null) {
    return (
      <NewCustomerSheet
        search={searchToAdd}
        onSelect={onSelect}
        onClose={() => setSearchToAdd(null)}
      />
    );
  }
  return (
    <Sheet title={t('customers.picker.title')} isFullHeight onClose={onClose}>
      <CustomerSearch onSelect={onSelect} onAdd={setSearchToAdd} />
    </Sheet>
  );
}
