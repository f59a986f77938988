import {
  applyMutation,
  BufferedRecordStore,
  type Mutation,
  type MutationDraft,
} from '@tezgah/domain';
import type { Executor } from '../database/database';
import { putOptimisticChanges } from '../database/optimisticWrites';
import { deleteOutboxEntries, enqueueMutations } from '../database/queries/outbox.queries';
import { putClockFloor } from '../database/queries/syncState.queries';
import { SqliteRecordReader } from '../database/recordReader';
import { createId } from '../platform/createId';
import type { ChangedTable, SyncContext } from './syncContext';

async function applyAndEnqueue(
  { businessId, memberId, clock }: SyncContext,
  executor: Executor,
  drafts: MutationDraft[],
): Promise<ChangedTable[]> {
  const occurredAt = clock.getNow();
  const mutations = drafts.map((draft): Mutation => ({ ...draft, id: createId(), occurredAt }));
  const store = new BufferedRecordStore(new SqliteRecordReader(executor));
  for (const mutation of mutations) {
    await applyMutation({ store, businessId, memberId, createId }, mutation);
  }

  const changes = store.getChanges();
  await putOptimisticChanges(executor, changes);
  await enqueueMutations(executor, mutations);
  await putClockFloor(executor, occurredAt);
  return [...changes.map(({ table }) => table), 'outbox'];
}

/** Applies `drafts` to the phone's records and queues them, all in one transaction or not at all. */
export async function saveMutations(context: SyncContext, drafts: MutationDraft[]): Promise<void> {
  const tables = await context.database.write((executor) =>
    applyAndEnqueue(context, executor, drafts),
  );
  context.onTablesChanged(tables);
}

/** Saves a rejected mutation again, under a new id, because the server remembers its old answer. */
export async function retryMutation(context: SyncContext, id: string): Promise<void> {
  const tables = await context.database.write(async (executor) => {
    const entries = await deleteOutboxEntries(executor, [id]);
    return applyAndEnqueue(
      context,
      executor,
      entries.map(({ mutation }) => mutation),
    );
  });
  context.onTablesChanged(tables);
}

export async function discardMutation(context: SyncContext, id: string): Promise<void> {
  await context.database.write((executor) => deleteOutboxEntries(executor, [id]));
  context.onTablesChanged(['outbox']);
}
