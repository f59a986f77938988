import type { Instant } from '@tezgah/domain';
import { getTableColumns } from 'drizzle-orm';
import type { Executor } from '../database';
import { RECORD_TABLES } from '../recordTables';
import { syncStates } from '../tables/sync.tables';

export type SyncState = Omit<typeof syncStates.$inferSelect, 'id' | 'schemaSignature'>;

const SCHEMA_SIGNATURE = Object.entries(RECORD_TABLES)
  .map(([name, table]) => `${name}(${Object.keys(getTableColumns(table)).join()})`)
  .join();

const INITIAL_STATE: SyncState = {
  cursor: '',
  backfillCursor: null,
  syncedAt: null,
  clockOffsetMs: 0,
  clockFloor: new Date(0).toISOString(),
  publicUrl: '',
};

/** A cursor is `<epoch>.<version>`. It keeps its epoch, so that a restore is still noticed. */
function restartCursor(cursor: string): string {
  return cursor.replace(/\.\d+$/, '.0');
}

/**
 * After an upgrade that adds a table or a column, a cursor restarts, to pull what was ignored: the
 * backfill's, or during the first sync the main one.
 */
export async function getSyncState(executor: Executor): Promise<SyncState> {
  const [row] = await executor.select().from(syncStates);
  if (!row) return INITIAL_STATE;
  if (row.schemaSignature === SCHEMA_SIGNATURE) return row;
  const firstCursor = restartCursor(row.cursor);
  return row.syncedAt ? { ...row, backfillCursor: firstCursor } : { ...row, cursor: firstCursor };
}

export async function putSyncState(executor: Executor, state: SyncState): Promise<void> {
  const row = { ...state, id: 1, schemaSignature: SCHEMA_SIGNATURE };
  await executor
    .insert(syncStates)
    .values(row)
    .onConflictDoUpdate({ target: syncStates.id, set: row });
}

export async function putClockFloor(executor: Executor, clockFloor: Instant): Promise<void> {
  await executor.update(syncStates).set({ clockFloor });
}
