import { FLAG_KINDS, MAX_WARRANTY_MONTHS } from '@tezgah/domain';
import { z } from 'zod';
import { businessDetailsSchema } from '../../business/business.dto.js';
import { amountSchema, idSchema, nameSchema, noteSchema } from '../../http/fields.dto.js';

export const businessInputs = {
  updateBusiness: businessDetailsSchema
    .extend({
      expenseLimit: amountSchema.nullable(),
      pricesIncludeVat: z.boolean(),
      eInvoicePrefix: businessDetailsSchema.shape.invoicePrefix,
      receiptTerms: noteSchema.nullable(),
      warrantyMonths: z.int().min(0).max(MAX_WARRANTY_MONTHS),
    })
    .partial(),
  updateProfile: z.object({ name: nameSchema }),
  resolveFlag: z.object({ refId: idSchema, kind: z.enum(FLAG_KINDS) }),
};
