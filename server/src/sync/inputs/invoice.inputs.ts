import { INVOICE_REF_TYPES, isValidBuyerTaxId } from '@tezgah/domain';
import { z } from 'zod';
import {
  emailSchema,
  idSchema,
  noteSchema,
  phoneSchema,
  shortTextSchema,
} from '../../http/fields.dto.js';
import { idInput } from './common.inputs.js';

const buyerInput = z.object({
  name: shortTextSchema.nullish(),
  taxId: z.string().refine(isValidBuyerTaxId, 'must be a valid VKN or TCKN').nullish(),
  taxOffice: shortTextSchema.nullish(),
  address: noteSchema.nullish(),
  district: shortTextSchema.nullish(),
  city: shortTextSchema.nullish(),
  phone: phoneSchema.nullish(),
  email: emailSchema.nullish(),
});

export const invoiceInputs = {
  createInvoice: idInput.extend({
    refType: z.enum(INVOICE_REF_TYPES),
    refId: idSchema,
    buyer: buyerInput.optional(),
  }),
  updateInvoiceBuyer: idInput.extend({ buyer: buyerInput }),
  discardInvoice: idInput,
};
