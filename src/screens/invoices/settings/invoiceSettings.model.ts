import { isValidIntegratorKey } from '@tezgah/domain';
import { z } from 'zod';
import { t } from '../../../i18n';
import { invoicePrefixSchema } from '../../setup/businessForm.model';

export const seriesFormSchema = z.object({
  invoicePrefix: invoicePrefixSchema,
  eInvoicePrefix: invoicePrefixSchema,
});

export const integratorKeyFormSchema = z.object({
  key: z
    .string()
    .trim()
    .refine(isValidIntegratorKey, { error: () => t('invoices.settings.invalidKey') }),
});
