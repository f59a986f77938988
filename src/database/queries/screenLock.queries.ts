import type { MutationDraft, ScreenLockCredential } from '@tezgah/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../database';
import { outbox, serverSnapshots } from '../tables/sync.tables';
import { screenLocks } from '../tables/workOrder.tables';
import { REDACTED_MUTATION } from './outbox.queries';

export async function findScreenLockCredential(
  executor: Executor,
  workOrderId: string,
): Promise<ScreenLockCredential | null> {
  const [screenLock] = await executor
    .select()
    .from(screenLocks)
    .where(eq(screenLocks.id, workOrderId));
  return screenLock?.credential ?? null;
}

/** Erases the copies that sync keeps of the screen lock of each order that `mutations` close. */
export async function eraseScreenLockCopies(
  executor: Executor,
  mutations: MutationDraft[],
): Promise<void> {
  for (const { name, input } of mutations) {
    if (name !== 'deliverWorkOrder' && name !== 'cancelWorkOrder') continue;
    const snapshots = await executor
      .update(serverSnapshots)
      .set({ record: sql`json_replace(${serverSnapshots.record}, '$.credential', null)` })
      .where(
        and(eq(serverSnapshots.tableName, 'screenLocks'), eq(serverSnapshots.recordId, input.id)),
      )
      .returning({ recordId: serverSnapshots.recordId });
    // A queued lock always has a snapshot, so most orders need no scan of the outbox.
    if (snapshots.length === 0) continue;
    await executor
      .update(outbox)
      .set({ mutation: REDACTED_MUTATION })
      .where(sql`${outbox.mutation} ->> '$.input.workOrderId' = ${input.id}`);
  }
}
