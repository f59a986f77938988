import { isValidBuyerTaxId, type Customer } from '@tezgah/domain';
import { z } from 'zod';
import {
  allowEmpty,
  createTaxIdSchema,
  emailSchema,
  nameSchema,
  noteSchema,
  phoneSchema,
} from '../../../components/forms/schemas';
import { formatPhone } from '../../../i18n/format';

export const customerFormSchema = z.object({
  name: nameSchema,
  phone: phoneSchema,
  note: allowEmpty(noteSchema),
  taxIdOrNationalId: allowEmpty(createTaxIdSchema(isValidBuyerTaxId)),
  taxOffice: allowEmpty(nameSchema),
  email: allowEmpty(emailSchema),
  address: allowEmpty(noteSchema),
  district: allowEmpty(nameSchema),
  city: allowEmpty(nameSchema),
});

export type CustomerFormValues = z.input<typeof customerFormSchema>;

export function toCustomerFormValues(customer: Partial<Customer>): CustomerFormValues {
  return {
    name: customer.name ?? '',
    phone: formatPhone(customer.phone ?? ''),
    note: customer.note ?? '',
    taxIdOrNationalId: customer.taxIdOrNationalId ?? '',
    taxOffice: customer.taxOffice ?? '',
    email: customer.email ?? '',
    address: customer.address ?? '',
    district: customer.district ?? '',
    city: customer.city ?? '',
  };
}

/** Carries a search that found nobody into the new customer's name or phone. */
export function toSearchDraft(search: string): Partial<Customer> {
  return /\p{L}/u.test(search) ? { name: search } : { phone: search };
}
