import { FLAG_KINDS } from '@tezgah/domain';
import { z } from 'zod';
import { businessDetailsSchema } from '../../business/business.dto.js';
import { amountSchema, idSchema, nameSchema } from '../../http/fields.dto.js';

export const businessInputs = {
  updateBusiness: businessDetailsSchema
    .extend({
      expenseLimit: amountSchema.nullable(),
      pricesIncludeVat: z.boolean(),
      eInvoicePrefix: businessDetailsSchema.shape.invoicePrefix,
    })
    .partial(),
  updateProfile: z.object({ name: nameSchema }),
  resolveFlag: z.object({ refId: idSchema, kind: z.enum(FLAG_KINDS) }),
};
