import { gt } from 'drizzle-orm';
import { insertRows } from './bulkStatements';
import type { Executor } from './database';
import { RECORD_TABLES } from './recordTables';
import { searchTokens } from './tables/search.tables';
import { serverSnapshots, syncStates } from './tables/sync.tables';

const COPY_BATCH_SIZE = 5000;

/** Returns the database to its state before the first sync. The outbox and the clock stay. */
export async function deleteSyncedData(executor: Executor): Promise<void> {
  for (const table of [...Object.values(RECORD_TABLES), searchTokens, serverSnapshots]) {
    await executor.delete(table);
  }
  await executor.update(syncStates).set({ cursor: '', backfillCursor: null, syncedAt: null });
}

/**
 * Replaces the records of `target` with those of `source`, a batch at a time. Screen locks are
 * left out, because no delivery would erase them from the copy.
 */
export async function copyRecords(source: Executor, target: Executor): Promise<void> {
  for (const table of Object.values(RECORD_TABLES)) {
    if (table === RECORD_TABLES.screenLocks) continue;
    await target.delete(table);
    let lastId: string | undefined = '';
    while (lastId !== undefined) {
      const rows: { id: string }[] = await source
        .select()
        .from(table)
        .where(gt(table.id, lastId))
        .orderBy(table.id)
        .limit(COPY_BATCH_SIZE);
      await insertRows(target, table, rows, 'abort');
      lastId = rows.at(-1)?.id;
    }
  }
}
