import { DomainError } from '../errors.ts';
import type { IdInput, MutationContext } from '../mutations/mutationContext.ts';
import { mergeEdit } from '../mutations/mergeEdit.ts';
import { insertRecord, requireRecord } from '../store/recordStore.ts';
import type { OptionalCustomerDetails } from './customer.records.ts';
import { findCustomerDeletionBlocker } from './customerDeletion.ts';

export interface CustomerInput extends Partial<OptionalCustomerDetails> {
  id: string;
  name: string;
  phone: string;
}

async function createCustomer(
  { store, occurredAt }: MutationContext,
  input: CustomerInput,
): Promise<void> {
  await insertRecord(store, 'customers', {
    id: input.id,
    name: input.name,
    phone: input.phone,
    taxIdOrNationalId: input.taxIdOrNationalId ?? null,
    taxOffice: input.taxOffice ?? null,
    email: input.email ?? null,
    address: input.address ?? null,
    district: input.district ?? null,
    city: input.city ?? null,
    note: input.note ?? null,
    balance: 0,
    createdAt: occurredAt,
    updatedAt: occurredAt,
    deleted: false,
  });
}

async function updateCustomer(
  { store, occurredAt }: MutationContext,
  input: CustomerInput,
): Promise<void> {
  const customer = await requireRecord(store, 'customers', input.id);
  store.put('customers', mergeEdit(customer, input, occurredAt));
}

async function deleteCustomer({ store }: MutationContext, { id }: IdInput): Promise<void> {
  const blocker = await findCustomerDeletionBlocker(store, id);
  if (blocker) throw new DomainError(blocker, `customer ${id} cannot be deleted: ${blocker}`);
  store.put('customers', { ...(await requireRecord(store, 'customers', id)), deleted: true });
}

export const customerMutations = {
  createCustomer: { permission: 'editRecords', handle: createCustomer },
  updateCustomer: { permission: 'editRecords', handle: updateCustomer },
  deleteCustomer: { permission: 'deleteCustomer', handle: deleteCustomer },
} as const;
