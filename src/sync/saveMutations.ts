import {
  applyMutation,
  BufferedRecordStore,
  type Mutation,
  type MutationDraft,
} from '@tezgah/domain';
import type { Executor } from '../database/database';
import { putOptimisticChanges } from '../database/optimisticWrites';
import { insertFile, type AttachmentFile } from '../database/queries/attachment.queries';
import { deleteOutboxEntries, enqueueMutations } from '../database/queries/outbox.queries';
import { eraseScreenLockCopies } from '../database/queries/screenLock.queries';
import { putClockFloor } from '../database/queries/syncState.queries';
import { SqliteRecordReader } from '../database/recordReader';
import { createId } from '../platform/createId';
import type { ChangedTable, SyncContext } from './syncContext';

/** Runs in the transaction that saves `drafts`, so that both commit or neither does. */
export type SaveEffect = (executor: Executor, drafts: MutationDraft[]) => Promise<void>;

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
  await eraseScreenLockCopies(executor, mutations);
  await putClockFloor(executor, occurredAt);
  return [...changes.map(({ table }) => table), 'outbox'];
}

/** Applies `drafts` to the phone's records and queues them with their `files`, in one transaction. */
export async function saveMutations(
  context: SyncContext,
  drafts: MutationDraft[],
  files: AttachmentFile[],
  runEffect?: SaveEffect,
): Promise<void> {
  const tables = await context.database.write(async (executor) => {
    for (const file of files) await insertFile(executor, { ...file, isUploaded: false });
    await runEffect?.(executor, drafts);
    return applyAndEnqueue(context, executor, drafts);
  });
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
