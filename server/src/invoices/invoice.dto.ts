import { isValidIntegratorKey } from '@tezgah/domain';
import { z } from 'zod';
import { idSchema } from '../http/fields.dto.js';
import { createRecordSchema } from '../records/record.dto.js';

export const invoiceSchema = createRecordSchema('invoices').meta({ id: 'Invoice' });

export const invoiceIdSchema = z.object({ id: idSchema });

export const cancellationResultSchema = z
  .discriminatedUnion('status', [
    z.object({ status: z.literal('cancelled') }),
    z.object({ status: z.literal('refused'), reason: z.string() }),
  ])
  .meta({ id: 'InvoiceCancellation' });

export const invoiceSettingsSchema = z
  .object({
    isIntegratorConfigured: z.boolean(),
    hasIntegratorKey: z.boolean(),
    anonymousInvoiceLimit: z.int().describe('The largest total for a buyer with no name.'),
  })
  .meta({ id: 'InvoiceSettings' });

export const integratorKeySchema = z.object({
  key: z.string().refine(isValidIntegratorKey, 'must be 8 to 500 visible ASCII characters'),
});

export type InvoiceIdDto = z.infer<typeof invoiceIdSchema>;
export type InvoiceSettingsDto = z.infer<typeof invoiceSettingsSchema>;
export type IntegratorKeyDto = z.infer<typeof integratorKeySchema>;
