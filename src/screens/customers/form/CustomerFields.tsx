import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { PhoneField, TextField, type ValidatedForm } from '../../../components/forms';
import { t } from '../../../i18n';
import { parsePhone } from '../../../i18n/format';
import { useCustomersInfiniteQuery } from '../../../store/endpoints/customer.endpoints';
import { AddressFields } from './AddressFields';
import type { CustomerFormValues } from './customerForm.model';

interface CustomerFieldsProps {
  form: ValidatedForm<CustomerFormValues>;
  /** The customer being edited. */
  customerId?: string;
}

/** Customers may share a number, so another holder of it is a hint, not an error. */
export function CustomerContactFields({
  form: { control },
  customerId,
}: CustomerFieldsProps): ReactNode {
  const phone = parsePhone(useWatch({ control, name: 'phone' }));
  const { currentData } = useCustomersInfiniteQuery(
    phone ? { search: phone, filter: 'all' } : skipToken,
  );
  const otherCustomer = currentData?.pages[0]?.find(({ id }) => id !== customerId);
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('customers.form.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <PhoneField
        control={control}
        name="phone"
        label={t('customers.form.phone')}
        hint={otherCustomer && t('customers.form.sharedPhone', { name: otherCustomer.name })}
      />
    </>
  );
}

export function CustomerBillingFields({ form }: Pick<CustomerFieldsProps, 'form'>): ReactNode {
  const { control } = form;
  return (
    <>
      <TextField
        control={control}
        name="taxIdOrNationalId"
        label={t('customers.form.taxId')}
        keyboardType="number-pad"
      />
      <TextField
        control={control}
        name="taxOffice"
        label={t('customers.form.taxOffice')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="email"
        label={t('customers.form.email')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormProvider {...form}>
        <AddressFields cityProps={{ returnKeyType: 'done', onSubmitEditing: form.submitForm }} />
      </FormProvider>
    </>
  );
}
