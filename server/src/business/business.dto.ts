import { isValidInvoicePrefix, isValidTaxId } from '@tezgah/domain';
import { z } from 'zod';
import { nameSchema, noteSchema, phoneSchema } from '../http/fields.dto.js';

export const businessDetailsSchema = z.object({
  name: nameSchema,
  taxId: z.string().refine(isValidTaxId, 'must be a valid 10-digit VKN or 11-digit TCKN'),
  taxOffice: nameSchema,
  address: noteSchema.min(1),
  district: nameSchema,
  city: nameSchema,
  phone: phoneSchema.nullish(),
  invoicePrefix: z.string().refine(isValidInvoicePrefix, 'must be three letters A-Z'),
});

export const businessSetupSchema = businessDetailsSchema
  .extend({ ownerName: nameSchema.optional() })
  .meta({ id: 'BusinessSetup' });

export type BusinessSetupDto = z.infer<typeof businessSetupSchema>;
