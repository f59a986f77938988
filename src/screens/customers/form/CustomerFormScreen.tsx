import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { QueryScreen } from '../../../components/layout';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../routes';
import { useCustomerQuery } from '../../../store/endpoints/customer.endpoints';
import { CustomerForm } from './CustomerForm';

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
