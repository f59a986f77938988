import type { MutationContext } from '../mutations/mutationContext.ts';
import { mergeEdit } from '../mutations/mergeEdit.ts';
import type { BusinessDetails, BusinessSettings } from './business.records.ts';

function updateBusiness(
  { store, business, occurredAt }: MutationContext,
  input: Partial<BusinessDetails & BusinessSettings>,
): void {
  store.put('businesses', mergeEdit(business, input, occurredAt));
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
