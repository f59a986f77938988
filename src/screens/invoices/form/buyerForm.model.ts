import {
  ANONYMOUS_BUYER_NAME,
  ANONYMOUS_NATIONAL_ID,
  getCustomerBuyerDetails,
  getRequiredBuyerFields,
  isValidBuyerTaxId,
  type BuyerDetails,
  type Customer,
  type MutationDraft,
} from '@tezgah/domain';
import { z } from 'zod';
import {
  allowEmpty,
  createTaxIdSchema,
  emailSchema,
  nameSchema,
  noteSchema,
} from '../../../components/forms/schemas';
import { t } from '../../../i18n';

const buyerSchema = z.object({
  name: allowEmpty(nameSchema),
  taxId: allowEmpty(createTaxIdSchema(isValidBuyerTaxId)),
  taxOffice: allowEmpty(nameSchema),
  address: allowEmpty(noteSchema),
  district: allowEmpty(nameSchema),
  city: allowEmpty(nameSchema),
  email: allowEmpty(emailSchema),
});

export type BuyerFormValues = z.input<typeof buyerSchema>;
export type BuyerField = keyof BuyerFormValues;

export const BUYER_FIELDS: BuyerField[] = buyerSchema.keyof().options;

/** `isNameRequired` holds for a total above the limit for an unnamed buyer. */
export function createBuyerFormSchema(isNameRequired: boolean): typeof buyerSchema {
  return buyerSchema.superRefine((buyer, context) => {
    if (isNameRequired && !buyer.name) {
      context.addIssue({ code: 'custom', path: ['name'], message: t('errors.buyer_required') });
    }
    for (const field of getRequiredBuyerFields(buyer.taxId)) {
      if (buyer[field]) continue;
      context.addIssue({ code: 'custom', path: [field], message: t('validation.required') });
    }
  });
}

/** The legal placeholders of a stored buyer are shown as empty inputs. */
export function toBuyerFormValues(buyer: BuyerDetails): BuyerFormValues {
  return {
    name: buyer.name === ANONYMOUS_BUYER_NAME ? '' : (buyer.name ?? ''),
    taxId: buyer.taxId === ANONYMOUS_NATIONAL_ID ? '' : (buyer.taxId ?? ''),
    taxOffice: buyer.taxOffice ?? '',
    address: buyer.address ?? '',
    district: buyer.district ?? '',
    city: buyer.city ?? '',
    email: buyer.email ?? '',
  };
}

/**
 * Returns the fields to ask for: the name, the ID and what that ID requires, unless known. A field
 * with a typed value stays after the ID changes, because the invoice states that value.
 */
export function getMissingBuyerFields(
  knownBuyer: BuyerDetails,
  values: Partial<BuyerFormValues>,
): BuyerField[] {
  const knownValues = toBuyerFormValues(knownBuyer);
  const taxId = buyerSchema.shape.taxId.safeParse(values.taxId).data;
  const requiredFields: BuyerField[] = ['name', 'taxId', ...getRequiredBuyerFields(taxId)];
  return BUYER_FIELDS.filter(
    (field) => knownValues[field] === '' && (requiredFields.includes(field) || values[field]),
  );
}

/**
 * Stores newly typed details on the customer, so that the next invoice does not ask for them. A
 * buyer that contradicts the customer, such as their employer, changes nothing.
 */
export function toCustomerDrafts(customer: Customer | null, buyer: BuyerDetails): MutationDraft[] {
  const knownValues = toBuyerFormValues(getCustomerBuyerDetails(customer));
  const values = toBuyerFormValues(buyer);
  const changedFields = BUYER_FIELDS.filter((field) => values[field] !== knownValues[field]);
  const isOnlyCompleted = changedFields.every((field) => knownValues[field] === '');
  if (!customer || changedFields.length === 0 || !isOnlyCompleted) return [];

  const { id, name, phone } = customer;
  const { taxId: taxIdOrNationalId, ...details } = buyer;
  return [{ name: 'updateCustomer', input: { ...details, id, name, phone, taxIdOrNationalId } }];
}
