import { skipToken } from '@reduxjs/toolkit/query';
import type { Customer } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { SectionTitle } from '../../../components/common';
import { FormScreen, TextField } from '../../../components/forms';
import { QueryScreen } from '../../../components/layout';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../routes';
import { useCustomerQuery } from '../../../store/endpoints/customer.endpoints';
import { CustomerBillingFields, CustomerContactFields } from './CustomerFields';
import { useCustomerForm } from './useCustomerForm';

interface CustomerFormProps {
  draft: Partial<Customer>;
  /** Shown above the inputs. */
  header?: ReactNode;
  onSaved: (customerId: string) => void;
}

export function CustomerForm({ draft, header, onSaved }: CustomerFormProps): ReactNode {
  const form = useCustomerForm({ draft, onSaved });
  return (
    <FormScreen
      title={t(draft.id ? 'customers.form.editTitle' : 'customers.form.createTitle')}
      form={form}
    >
      {header}
      <CustomerContactFields form={form} customerId={draft.id} />
      <TextField
        control={form.control}
        name="note"
        label={t('common.note')}
        placeholder={t('common.optional')}
      />
      <SectionTitle title={t('customers.form.billingSection')} />
      <CustomerBillingFields form={form} />
    </FormScreen>
  );
}

export function CustomerFormScreen({ navigation, route }: ScreenProps<'CustomerForm'>): ReactNode {
  const customerQuery = useCustomerQuery(route.params?.id ?? skipToken);
  if (!route.params) {
    return (
      <CustomerForm draft={{}} onSaved={(id) => navigation.replace('CustomerDetail', { id })} />
    );
  }
  return (
    <QueryScreen query={customerQuery} variant="form" title={t('customers.form.editTitle')}>
      {(customer) => <CustomerForm draft={customer} onSaved={() => navigation.goBack()} />}
    </QueryScreen>
  );
}
