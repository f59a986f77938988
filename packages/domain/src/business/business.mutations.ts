import { DomainError } from '../errors.ts';
import type { MutationContext } from '../mutations/mutationContext.ts';
import { mergeEdit } from '../mutations/mergeEdit.ts';
import type { BusinessDetails, BusinessSettings } from './business.records.ts';

function updateBusiness(
  { store, business, occurredAt }: MutationContext,
  input: Partial<BusinessDetails & BusinessSettings>,
): void {
  const editedBusiness = mergeEdit(business, input, occurredAt);
  if (editedBusiness.invoicePrefix === editedBusiness.eInvoicePrefix) {
    throw new DomainError(
      'invoice_prefix_in_use',
      `invoicePrefix and eInvoicePrefix must differ; both are ${editedBusiness.invoicePrefix}`,
    );
  }
  store.put('businesses', editedBusiness);
}

function updateProfile(
  { store, actor, occurredAt }: MutationContext,
  input: { name: string },
): void {
  store.put('members', mergeEdit(actor, input, occurredAt));
}

export const businessMutations = {
  updateBusiness: { permission: 'manageBusiness', handle: updateBusiness },
  updateProfile: { permission: 'editRecords', handle: updateProfile },
} as const;
