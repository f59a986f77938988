import { assertWritable } from '../business/entitlement.ts';
import { assertPermission } from '../business/permissions.ts';
import type { Instant } from '../calendar/shopDay.ts';
import { BufferedRecordStore } from '../store/bufferedRecordStore.ts';
import { requireRecord, type RecordStore } from '../store/recordStore.ts';
import { MUTATIONS, type MutationDraft, type MutationName } from './registry.ts';

export type Mutation<Name extends MutationName = MutationName> = MutationDraft<Name> & {
  id: string;
  occurredAt: Instant;
};

export interface MutationEnvironment {
  store: RecordStore;
  businessId: string;
  memberId: string;
  createId: () => string;
}

/**
 * Runs the handler of `mutation`, on the phone and on the server alike. A refusal throws a
 * `DomainError` and leaves `store` unchanged.
 */
export async function applyMutation<Name extends MutationName>(
  { store, businessId, memberId, createId }: MutationEnvironment,
  mutation: Mutation<Name>,
): Promise<void> {
  const { name, input }: MutationDraft<Name> = mutation;
  const { occurredAt } = mutation;
  const business = await requireRecord(store, 'businesses', businessId);
  const actor = await requireRecord(store, 'members', memberId);
  assertPermission(actor, MUTATIONS[name].permission);
  assertWritable(business, occurredAt);

  const buffer = new BufferedRecordStore(store);
  await MUTATIONS[name].handle({ store: buffer, business, actor, occurredAt, createId }, input);
  for (const { table, records } of buffer.getChanges()) {
    for (const record of records) store.put(table, record);
  }
}
