import type { MutationContext } from '../mutations/mutationContext.ts';
import { requireRecord } from '../store/recordStore.ts';
import type { ScreenLockCredential } from './screenLock.records.ts';
import { assertOpenWorkOrder } from './workOrderGuards.ts';

/** A null `credential` removes the lock. The last write wins by `occurredAt`. */
async function setScreenLock(
  { store, occurredAt }: MutationContext,
  { workOrderId, credential }: { workOrderId: string; credential: ScreenLockCredential | null },
): Promise<void> {
  assertOpenWorkOrder(await requireRecord(store, 'workOrders', workOrderId));
  const storedLock = await store.get('screenLocks', workOrderId);
  if (storedLock && occurredAt < storedLock.updatedAt) return;
  store.put('screenLocks', { id: workOrderId, credential, updatedAt: occurredAt });
}

export async function eraseScreenLock(
  { store }: MutationContext,
  workOrderId: string,
): Promise<void> {
  const screenLock = await store.get('screenLocks', workOrderId);
  if (screenLock?.credential) store.put('screenLocks', { ...screenLock, credential: null });
}

export const screenLockMutations = {
  setScreenLock: { permission: 'editRecords', handle: setScreenLock },
} as const;
