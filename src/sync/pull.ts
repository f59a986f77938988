import type { RecordChanges, TableName } from '@tezgah/domain';
import type { Schemas } from '../api/types';
import type { Executor } from '../database/database';
import { revertOptimisticChanges } from '../database/optimisticWrites';
import { countOutbox } from '../database/queries/outbox.queries';
import { putSyncState, type SyncState } from '../database/queries/syncState.queries';
import { TABLE_NAMES } from '../database/recordTables';
import { putRecords } from '../database/recordWriter';
import { deleteStagedPages, readStagedPage, type StagedPage } from '../database/stagedPages';
import type { SyncContext } from './syncContext';

export type PulledPage = Schemas['PullResponse'] & { receivedAtMs: number };

/** What is stored before a pull's last page, in this order. */
interface EarlierPages {
  backfillPage?: PulledPage;
  stagedPages?: StagedPage[];
}

export async function fetchPage({ api, signal }: SyncContext, since: string): Promise<PulledPage> {
  const page = await api.request('get', '/sync/pull', { query: { since }, signal });
  return { ...page, receivedAtMs: Date.now() };
}

function toSyncState(page: PulledPage, backfillPage: PulledPage | undefined): SyncState {
  const { cursor, hasMore, serverTime, publicUrl, receivedAtMs } = page;
  return {
    cursor,
    backfillCursor: backfillPage?.hasMore ? backfillPage.cursor : null,
    syncedAt: hasMore ? null : serverTime,
    clockOffsetMs: Date.parse(serverTime) - receivedAtMs,
    clockFloor: serverTime,
    publicUrl,
  };
}

async function putChanges(executor: Executor, changes: RecordChanges): Promise<TableName[]> {
  const changedTables = TABLE_NAMES.filter((table) => changes[table]?.length);
  for (const table of changedTables) await putRecords(executor, table, changes[table] ?? []);
  return changedTables;
}

/**
 * Replaces the optimistic changes with the server's rows, in one transaction. Returns false and
 * stores nothing if a mutation is pending, because its record would disappear until the next pull.
 */
export async function applyPages(
  { database, clock, onTablesChanged }: SyncContext,
  lastPage: PulledPage,
  { backfillPage, stagedPages = [] }: EarlierPages = {},
): Promise<boolean> {
  const changedTables = await database.write(async (executor) => {
    if ((await countOutbox(executor)).pendingCount > 0) return null;
    const tables = await revertOptimisticChanges(executor);
    tables.push(...(await putChanges(executor, backfillPage?.changes ?? {})));
    for (const page of stagedPages) {
      tables.push(...(await putChanges(executor, await readStagedPage(executor, page))));
    }
    tables.push(...(await putChanges(executor, lastPage.changes)));
    await deleteStagedPages(executor);

    const state = toSyncState(lastPage, backfillPage);
    await putSyncState(executor, state);
    clock.reset(state);
    return [...new Set(tables)];
  });
  if (changedTables?.length) onTablesChanged(changedTables);
  return changedTables !== null;
}
