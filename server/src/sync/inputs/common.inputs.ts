import {
  DISCOUNT_KINDS,
  FULL_PERCENT,
  LINE_KINDS,
  PAYMENT_METHODS,
  VAT_RATES,
} from '@tezgah/domain';
import { z } from 'zod';
import {
  amountSchema,
  idSchema,
  nameSchema,
  positiveAmountSchema,
  positiveQuantitySchema,
} from '../../http/fields.dto.js';

export const idInput = z.object({ id: idSchema });

export const vatRateSchema = z.literal(VAT_RATES);

export const paymentInput = idInput.extend({
  amount: positiveAmountSchema,
  method: z.enum(PAYMENT_METHODS),
});

export const lineInput = idInput.extend({
  kind: z.enum(LINE_KINDS),
  stockItemId: idSchema.nullish(),
  description: nameSchema,
  qty: positiveQuantitySchema,
  unitPrice: amountSchema,
  unitCost: amountSchema,
  vatRate: vatRateSchema,
  priceIncludesVat: z.boolean().optional(),
});

export const discountInput = z
  .object({ kind: z.enum(DISCOUNT_KINDS), value: amountSchema })
  .refine(({ kind, value }) => kind !== 'percent' || value <= FULL_PERCENT, {
    error: `a percent value must be at most ${FULL_PERCENT}`,
  });
