import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Row } from '../../components/common';
import { PhoneField, TextField } from '../../components/forms';
import { t } from '../../i18n';
import type { BusinessFormValues } from './businessForm.model';

/** The inputs for the business of the form in the enclosing `FormProvider`. */
export function BusinessFields(): ReactNode {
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
      <TextField
        control={control}
        name="address"
        label={t('setup.address')}
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <Row gap="md" align="flex-start">
        <TextField
          control={control}
          name="district"
          label={t('setup.district')}
          autoCapitalize="words"
          isFlexible
        />
        <TextField
          control={control}
          name="city"
          label={t('setup.city')}
          autoCapitalize="words"
          isFlexible
        />
      </Row>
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
      />
    </>
  );
}
