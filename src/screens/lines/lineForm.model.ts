import {
  calculateLineAmounts,
  DEFAULT_VAT_RATE,
  QUANTITY_SCALE,
  VAT_RATES,
  type LineInput,
} from '@tezgah/domain';
import { z } from 'zod';
import {
  allowEmpty,
  amountSchema,
  nameSchema,
  positiveQuantitySchema,
} from '../../components/forms/schemas';
import { formatAmountInput, formatQuantity } from '../../i18n/format';

/** The line to edit or, with no `id`, the initial values of a new one. */
export type LineDraft = Partial<LineInput> & Pick<LineInput, 'kind'>;

const linePricingSchema = z.object({
  qty: positiveQuantitySchema,
  unitPrice: amountSchema,
  vatRate: z.literal(VAT_RATES),
  priceIncludesVat: z.boolean(),
});

export const lineFormSchema = linePricingSchema.extend({
  description: nameSchema,
  unitCost: allowEmpty(amountSchema).transform((unitCost) => unitCost ?? 0),
});

export type LineFormValues = z.input<typeof lineFormSchema>;

/** `pricesIncludeVat` is the shop's default, which a draft's own choice overrides. */
export function toLineFormValues(draft: LineDraft, pricesIncludeVat: boolean): LineFormValues {
  return {
    description: draft.description ?? '',
    qty: formatQuantity(draft.qty ?? QUANTITY_SCALE),
    unitPrice: formatAmountInput(draft.unitPrice),
    unitCost: formatAmountInput(draft.unitCost),
    vatRate: draft.vatRate ?? DEFAULT_VAT_RATE,
    priceIncludesVat: draft.priceIncludesVat ?? pricesIncludeVat,
  };
}

/** Returns the gross amount of the typed line; null while its quantity or price is invalid. */
export function previewLineGross(values: Partial<LineFormValues>): number | null {
  const { data: pricing } = linePricingSchema.safeParse(values);
  return pricing ? calculateLineAmounts(pricing).gross : null;
}
