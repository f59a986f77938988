import { VAT_RATES, type VatRate } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { ChipField, SwitchField } from '../../components/forms';
import { t } from '../../i18n';
import { formatPercent } from '../../i18n/format';

/**
 * The inputs for `vatRate` and `priceIncludesVat` of the form in the enclosing `FormProvider`.
 * `hint` goes under the switch, such as the price that the customer pays.
 */
export function VatFields({ hint }: { hint?: string }): ReactNode {
  const { control } = useFormContext<{ vatRate: VatRate; priceIncludesVat: boolean }>();
  return (
    <>
      <ChipField
        control={control}
        name="vatRate"
        label={t('common.vatRate')}
        options={VAT_RATES.map((rate) => ({ value: rate, label: formatPercent(rate) }))}
        isWrapping
      />
      <SwitchField
        control={control}
        name="priceIncludesVat"
        label={t('common.priceIncludesVat')}
        hint={hint}
      />
    </>
  );
}
