import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Row } from '../../../components/common';
import { PhoneField, TextField, type ValidatedForm } from '../../../components/forms';
import { t } from '../../../i18n';
import { parsePhone } from '../../../i18n/format';
import { useCustomersInfiniteQuery } from '../../../store/endpoints/customer.endpoints';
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
  const otherHolder = currentData?.pages[0]?.find(({ id }) => id !== customerId);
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
        hint={otherHolder && t('customers.form.sharedPhone', { name: otherHolder.name })}
      />
    </>
  );
}

export function CustomerBillingFields({
  form: { control, submitForm },
}: CustomerFieldsProps): ReactNode {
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
      <TextField
        control={control}
        name="address"
        label={t('customers.form.address')}
        autoCapitalize="words"
      />
      <Row gap="md" align="flex-start">
        <TextField
          control={control}
          name="district"
          label={t('customers.form.district')}
          autoCapitalize="words"
          isFlexible
        />
        <TextField
          control={control}
          name="city"
          label={t('customers.form.city')}
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={submitForm}
          isFlexible
        />
      </Row>
    </>
  );
}
