import type { Mutation, RecordStore } from '@tezgah/domain';

/**
 * A phone erases every copy of a screen lock as it closes the order. If the closing is rejected,
 * this gives the lock a new version, so that the phone's next pull restores it.
 */
export async function resendScreenLock(
  store: RecordStore,
  { name, input }: Mutation,
): Promise<void> {
  if (name !== 'deliverWorkOrder' && name !== 'cancelWorkOrder') return;
  const screenLock = await store.get('screenLocks', input.id);
  if (screenLock?.credential) store.put('screenLocks', screenLock);
}
