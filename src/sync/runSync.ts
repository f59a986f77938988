import { getSyncState, type SyncState } from '../database/queries/syncState.queries';
import { stagePage, type StagedPage } from '../database/stagedPages';
import { deleteSyncedData } from '../database/syncedData';
import { AppError } from '../errors';
import { applyPages, fetchPage, type PulledPage } from './pull';
import { pushOutbox } from './push';
import type { SyncContext } from './syncContext';

interface SyncResult {
  /** Whether an upgrade's backfill has further pages, each of which needs another sync. */
  isBackfilling: boolean;
}

/** Applies each page while the next one downloads, and returns the first page that it left. */
async function applyLeadingPages(context: SyncContext, firstPage: PulledPage): Promise<PulledPage> {
  let page = firstPage;
  while (page.hasMore) {
    const [nextPage, isApplied] = await Promise.all([
      fetchPage(context, page.cursor),
      applyPages(context, page),
    ]);
    if (!isApplied) break;
    context.onProgress(page.progress);
    page = nextPage;
  }
  return page;
}

async function pushThenFetchPage(context: SyncContext, cursor: string): Promise<PulledPage> {
  await pushOutbox(context, cursor);
  return fetchPage(context, cursor);
}

/** Applies `firstPage` and all later pages together, so that screens never see half of a change. */
async function applyRemainingPages(
  context: SyncContext,
  firstPage: PulledPage,
  backfillPage?: PulledPage,
): Promise<void> {
  const stagedPages: StagedPage[] = [];
  let page = firstPage;
  while (page.hasMore || !(await applyPages(context, page, { backfillPage, stagedPages }))) {
    const { changes, cursor } = page;
    stagedPages.push(
      await context.database.write((executor) => stagePage(executor, stagedPages.length, changes)),
    );
    page = await pushThenFetchPage(context, cursor);
  }
}

/** No screen reads the database yet, so no page has to wait for the others. */
async function runFirstSync(context: SyncContext, cursor: string): Promise<void> {
  const page = await applyLeadingPages(context, await pushThenFetchPage(context, cursor));
  await applyRemainingPages(context, page);
  context.onProgress(1);
}

/**
 * Takes one page of a backfill along. That page is fetched first, so each of its rows either has
 * the version that the phone holds already, or is replaced by the pull from `cursor`.
 */
async function runLaterSync(
  context: SyncContext,
  { cursor, backfillCursor }: SyncState,
): Promise<SyncResult> {
  await pushOutbox(context, cursor);
  const backfillPage =
    backfillCursor === null ? undefined : await fetchPage(context, backfillCursor);
  await applyRemainingPages(context, await fetchPage(context, cursor), backfillPage);
  return { isBackfilling: backfillPage?.hasMore ?? false };
}

/**
 * Pushes, then pulls, until the phone has the server's last change. After a restore of the server it
 * fails with `epoch_changed` and changes nothing; only an unfinished first sync starts over by itself.
 */
export async function runSync(context: SyncContext): Promise<SyncResult> {
  const state = await context.database.read(getSyncState);
  if (state.syncedAt) return runLaterSync(context, state);

  try {
    await runFirstSync(context, state.cursor);
  } catch (error) {
    if (!(error instanceof AppError && error.code === 'epoch_changed')) throw error;
    await context.database.write(deleteSyncedData);
    await runFirstSync(context, '');
  }
  return { isBackfilling: false };
}
