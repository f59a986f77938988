import { foldText, isValidInvoicePrefix, isValidTaxId, type Business } from '@tezgah/domain';
import { z } from 'zod';
import {
  allowEmpty,
  createTaxIdSchema,
  nameSchema,
  phoneSchema,
  requiredNoteSchema,
} from '../../components/forms/schemas';
import { t } from '../../i18n';
import { formatPhone } from '../../i18n/format';

export const businessFormSchema = z.object({
  name: nameSchema,
  phone: allowEmpty(phoneSchema),
  taxId: createTaxIdSchema(isValidTaxId),
  taxOffice: nameSchema,
  address: requiredNoteSchema,
  district: nameSchema,
  city: nameSchema,
});

/** An invoice number holds only A to Z, so `çağ` becomes `CAG`. */
export const invoicePrefixSchema = z
  .string()
  .overwrite((text) => foldText(text.trim()).toUpperCase())
  .refine(isValidInvoicePrefix, { error: () => t('setup.invalidPrefix') });

export const setupFormSchema = businessFormSchema.extend({
  ownerName: nameSchema,
  invoicePrefix: invoicePrefixSchema,
});

export type BusinessFormValues = z.input<typeof businessFormSchema>;
export type SetupFormValues = z.input<typeof setupFormSchema>;

export function toBusinessFormValues(business: Partial<Business>): BusinessFormValues {
  return {
    name: business.name ?? '',
    phone: formatPhone(business.phone ?? ''),
    taxId: business.taxId ?? '',
    taxOffice: business.taxOffice ?? '',
    address: business.address ?? '',
    district: business.district ?? '',
    city: business.city ?? '',
  };
}
