import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormScreen, SelectInput } from '../../../components/forms';
import { t } from '../../../i18n';
import { formatPhone } from '../../../i18n/format';
import { useCustomerQuery } from '../../../store/endpoints/customer.endpoints';
import { CustomerSearchSheet } from '../../customers/components/CustomerSearchSheet';
import { formatAccountLine } from '../account.view';
import { CollectionFields } from './CollectionFields';
import type { CollectionDraft } from './collectionForm.model';
import { useCollectionForm } from './useCollectionForm';

interface CollectionFormProps {
  draft: CollectionDraft;
  /** Shown above the inputs. */
  header?: ReactNode;
  onSaved: (customerId: string) => void;
}

/** A collection as a whole screen, on which the customer can be chosen or changed. */
export function CollectionForm({ draft, header, onSaved }: CollectionFormProps): ReactNode {
  const { form, account } = useCollectionForm(draft, onSaved);
  const { field, fieldState } = useController({ control: form.control, name: 'customerId' });
  const { currentData: customer } = useCustomerQuery(field.value || skipToken);
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function selectCustomer(customerId: string): void {
    field.onChange(customerId);
    setIsSearchOpen(false);
  }

  return (
    <FormScreen
      title={t('accounts.collection.title')}
      form={form}
      submitButton={{ label: t('accounts.collection.submit') }}
    >
      {header}
      <SelectInput
        label={t('customers.customer')}
        placeholder={t('customers.picker.title')}
        value={customer?.name ?? ''}
        hint={
          customer && account ? formatAccountLine(formatPhone(customer.phone), account) : undefined
        }
        error={fieldState.error?.message}
        onPress={() => setIsSearchOpen(true)}
      />
      <CollectionFields form={form} account={account} />
      {isSearchOpen && (
        <CustomerSearchSheet onSelect={selectCustomer} onClose={() => setIsSearchOpen(false)} />
      )}
    </FormScreen>
  );
}
