import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Row } from '../../../components/common';
import { TextField, type InputProps } from '../../../components/forms';
import { t } from '../../../i18n';

/** The inputs for `address`, `district` and `city` of the form in the enclosing `FormProvider`. */
export function AddressFields({
  addressProps,
  cityProps,
}: {
  addressProps?: InputProps;
  cityProps?: InputProps;
}): ReactNode {
  const { control } = useFormContext<{ address: string; district: string; city: string }>();
  return (
    <>
      <TextField
        control={control}
        name="address"
        label={t('customers.form.address')}
        autoCapitalize="words"
        {...addressProps}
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
          isFlexible
          {...cityProps}
        />
      </Row>
    </>
  );
}
