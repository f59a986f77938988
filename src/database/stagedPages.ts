import type { RecordChanges } from '@tezgah/domain';
import { eq } from 'drizzle-orm';
import type { Executor } from './database';
import { stagedPages } from './tables/sync.tables';

/**
 * A page of a pull whose rows wait on disk, so that memory does not grow with the pull. Its screen
 * locks stay in memory, where no failed pull leaves a copy that closing the order would not erase.
 */
export interface StagedPage {
  pageIndex: number;
  screenLocks: RecordChanges['screenLocks'];
}

/** Replaces the page that an unfinished pull has left at `pageIndex`. */
export async function stagePage(
  executor: Executor,
  pageIndex: number,
  { screenLocks, ...changes }: RecordChanges,
): Promise<StagedPage> {
  await executor.delete(stagedPages).where(eq(stagedPages.pageIndex, pageIndex));
  await executor.insert(stagedPages).values({ pageIndex, changes });
  return { pageIndex, screenLocks };
}

export async function readStagedPage(
  executor: Executor,
  { pageIndex, screenLocks }: StagedPage,
): Promise<RecordChanges> {
  const [row] = await executor
    .select()
    .from(stagedPages)
    .where(eq(stagedPages.pageIndex, pageIndex));
  if (!row) throw new Error(`staged_pages has no row with page_index ${pageIndex}`);
  return { ...row.changes, screenLocks };
}

export async function deleteStagedPages(executor: Executor): Promise<void> {
  await executor.delete(stagedPages);
}
