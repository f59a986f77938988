import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { PhoneField, TextField, type InputProps } from '../../components/forms';
import { t } from '../../i18n';
import { AddressFields } from '../customers/form/AddressFields';
import type { BusinessFormValues } from './businessForm.model';

/** The inputs for the business of the form in the enclosing `FormProvider`. */
export function BusinessFields({ lastInputProps }: { lastInputProps?: InputProps }): ReactNode {
  const { control } = useFormContext<BusinessFormValues>();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('setup.name')}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <PhoneField
        control={control}
        name="phone"
        label={t('setup.phone')}
        placeholder={t('common.optional')}
        autoComplete="tel"
      />
      <AddressFields addressProps={{ autoComplete: 'street-address' }} />
      <TextField
        control={control}
        name="taxId"
        label={t('setup.taxId')}
        keyboardType="number-pad"
      />
      <TextField
        control={control}
        name="taxOffice"
        label={t('setup.taxOffice')}
        autoCapitalize="words"
        {...lastInputProps}
      />
    </>
  );
}
