import { asc, count, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Schemas } from '../../api/types';
import { insertRows, isOneOf } from '../bulkStatements';
import type { Executor } from '../database';
import type { Page } from '../page';
import { outbox } from '../tables/sync.tables';

export type OutboxEntry = typeof outbox.$inferSelect;

export interface OutboxCounts {
  pendingCount: number;
  rejectedCount: number;
}

/** An entry's mutation without the screen lock that a `setScreenLock` carries. */
export const REDACTED_MUTATION = sql`json_replace(${outbox.mutation}, '$.input.credential', null)`;

export async function enqueueMutations(
  executor: Executor,
  mutations: Schemas['Mutation'][],
): Promise<void> {
  const rows = mutations.map((mutation) => ({ id: mutation.id, mutation }));
  await insertRows(executor, outbox, rows, 'abort');
}

/** Lists the pending or the rejected entries in the order in which they were saved. */
export function listOutbox(
  executor: Executor,
  state: 'pending' | 'rejected',
  page: Page,
): Promise<OutboxEntry[]> {
  return executor
    .select()
    .from(outbox)
    .where(state === 'pending' ? isNull(outbox.errorCode) : isNotNull(outbox.errorCode))
    .orderBy(asc(outbox.sequence))
    .limit(page.limit)
    .offset(page.offset);
}

export async function countOutbox(executor: Executor): Promise<OutboxCounts> {
  const [row] = await executor
    .select({ entryCount: count(), rejectedCount: count(outbox.errorCode) })
    .from(outbox);
  const { entryCount = 0, rejectedCount = 0 } = row ?? {};
  return { pendingCount: entryCount - rejectedCount, rejectedCount };
}

/** Deletes the entries and returns those that existed. */
export function deleteOutboxEntries(executor: Executor, ids: string[]): Promise<OutboxEntry[]> {
  return executor.delete(outbox).where(isOneOf(outbox.id, ids)).returning();
}

/** Removes the accepted mutations and marks the rejected ones. */
export async function storePushResults(
  executor: Executor,
  results: Schemas['MutationResult'][],
): Promise<void> {
  const acceptedIds = results.filter(({ error }) => !error).map(({ id }) => id);
  await executor.delete(outbox).where(isOneOf(outbox.id, acceptedIds));
  for (const { id, error } of results) {
    if (!error) continue;
    await executor
      .update(outbox)
      .set({ errorCode: error.code, mutation: REDACTED_MUTATION })
      .where(eq(outbox.id, id));
  }
}
