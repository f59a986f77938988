import { MAX_LINE_COUNT, PAYMENT_METHODS } from '@tezgah/domain';
import { z } from 'zod';
import { idSchema, positiveQuantitySchema } from '../../http/fields.dto.js';
import { discountInput, idInput, lineInput, paymentInput } from './common.inputs.js';

export const saleInputs = {
  createSale: idInput.extend({
    customerId: idSchema.nullish(),
    lines: z.array(lineInput).min(1).max(MAX_LINE_COUNT),
    discount: discountInput.nullish(),
    payments: z.array(paymentInput).max(PAYMENT_METHODS.length),
  }),
  createSaleReturn: idInput.extend({
    saleId: idSchema,
    lines: z
      .array(z.object({ saleLineId: idSchema, qty: positiveQuantitySchema }))
      .min(1)
      .max(MAX_LINE_COUNT),
    refund: paymentInput.nullish(),
  }),
};
