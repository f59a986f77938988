import { DISCOUNT_KINDS, FULL_PERCENT, type Discount } from '@tezgah/domain';
import { z } from 'zod';
import { allowEmpty, amountSchema } from '../../components/forms/schemas';
import { t } from '../../i18n';
import { formatAmount, formatAmountInput, formatPercent } from '../../i18n/format';

interface DiscountFormValues {
  kind: Discount['kind'];
  value: string;
}

/**
 * `grossTotal` is the document's total before any discount. A blank value gives no discount. A
 * percentage has two decimal digits, like an amount, so one schema parses both.
 */
export function createDiscountFormSchema(
  grossTotal: number,
): z.ZodType<{ discount: Discount | null }, DiscountFormValues> {
  return z
    .object({ kind: z.enum(DISCOUNT_KINDS), value: allowEmpty(amountSchema) })
    .transform(({ kind, value }, context) => {
      if (value === null) return { discount: null };
      const isPercent = kind === 'percent';
      if (value > (isPercent ? FULL_PERCENT : grossTotal)) {
        const limit = isPercent ? formatPercent(100) : formatAmount(grossTotal);
        const message = t('lines.discount.tooLarge', { limit });
        context.addIssue({ code: 'custom', path: ['value'], message });
      }
      return { discount: { kind, value } };
    });
}

export function toDiscountFormValues(discount: Discount | null): DiscountFormValues {
  return { kind: discount?.kind ?? 'percent', value: formatAmountInput(discount?.value) };
}
