import { INVOICE_KINDS } from '@tezgah/domain';
import { z } from 'zod';
import { idSchema } from '../http/fields.dto.js';

/** More orders, sales or invoices than a busy shop has in a year. */
const DEFAULT_SKIP_COUNT = 20_000;
/** Leaves room in an invoice number's nine digits. */
const MAX_NUMBER = 100_000_000;

const numberSchema = z.int().min(0).max(MAX_NUMBER);

const invoiceNumberSchema = z
  .string()
  .regex(/^[A-Z]{3}\d{13}$/, 'must be an invoice number, such as UST2027000000057');

const lastNumbersSchema = z.strictObject({
  businessId: idSchema,
  workOrder: numberSchema.optional(),
  sale: numberSchema.optional(),
  invoices: z
    .array(z.strictObject({ kind: z.enum(INVOICE_KINDS), number: invoiceNumberSchema }))
    .optional(),
});

export const epochRenewalSchema = z.object({
  skipCount: z.coerce.number().pipe(numberSchema).default(DEFAULT_SKIP_COUNT),
  lastNumbers: z.array(lastNumbersSchema).default([]),
});

/** The last numbers that a business used before the restore, as far as the operator knows them. */
export type LastNumbers = z.infer<typeof lastNumbersSchema>;
export type EpochRenewal = z.infer<typeof epochRenewalSchema>;
