import {
  DISCOUNT_KINDS,
  priceLines,
  sumGrossBeforeDiscount,
  sumLineAmounts,
  type Discount,
  type LinePricing,
} from '@tezgah/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, Divider, ValueRow } from '../../components/common';
import { AmountField, FormSheet, TileField, useValidatedForm } from '../../components/forms';
import { t } from '../../i18n';
import { formatAmount } from '../../i18n/format';
import { createDiscountFormSchema, toDiscountFormValues } from './discountForm.model';

interface DiscountSheetProps {
  lines: readonly LinePricing[];
  discount: Discount | null;
  /** Gets the new discount, or null for none. The sheet then closes. */
  onSubmit: (discount: Discount | null) => Promise<void> | void;
  onClose: () => void;
}

/** Sets a document's discount as a percentage, an amount or the total to reach. */
export function DiscountSheet({
  lines,
  discount,
  onSubmit,
  onClose,
}: DiscountSheetProps): ReactNode {
  const grossTotal = sumGrossBeforeDiscount(lines);
  const schema = createDiscountFormSchema(grossTotal);
  const form = useValidatedForm({
    schema,
    defaultValues: toDiscountFormValues(discount),
    onSubmit: async (output) => {
      await onSubmit(output.discount);
      onClose();
    },
  });
  const [kind, value] = useWatch({ control: form.control, name: ['kind', 'value'] });
  const typedDiscount = schema.safeParse({ kind, value }).data?.discount;
  const totals = sumLineAmounts(priceLines(lines, typedDiscount));

  function removeDiscount(): void {
    form.setValue('value', '');
    form.submitForm();
  }

  return (
    <FormSheet
      title={t('lines.discount.title')}
      form={form}
      submitButton={{ label: t('lines.discount.apply') }}
      secondaryButton={
        discount
          ? { label: t('lines.discount.remove'), isWriteAction: true, onPress: removeDiscount }
          : undefined
      }
      onClose={onClose}
    >
      <TileField
        control={form.control}
        name="kind"
        options={DISCOUNT_KINDS.map((option) => ({
          value: option,
          label: t(`lines.discount.kinds.${option}`),
        }))}
      />
      <AmountField
        control={form.control}
        name="value"
        label={t(`lines.discount.values.${kind}`)}
        prefix={kind === 'percent' ? '%' : '₺'}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
        autoFocus
      />
      <Card gap="sm">
        <ValueRow label={t('lines.grossSubtotal')} value={formatAmount(grossTotal)} />
        <ValueRow label={t('lines.discount.title')} value={formatAmount(-totals.discount)} />
        <Divider />
        <ValueRow
          label={t('lines.discount.discountedTotal')}
          value={formatAmount(totals.gross)}
          isEmphasized
        />
      </Card>
    </FormSheet>
  );
}
