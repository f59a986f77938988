import { getSyncState } from '../database/queries/syncState.queries';
import { deleteSyncedData } from '../database/syncedData';
import { AppError } from '../errors';
import { applyPages, fetchPage, type PulledPage } from './pull';
import { pushOutbox } from './push';
import type { SyncContext } from './syncContext';

/** Applies each page while the next one downloads, and returns the first page that it left. */
async function applyLeadingPages(context: SyncContext, firstPage: PulledPage): Promise<PulledPage> {
  let page = firstPage;
  while (page.hasMore) {
    const [nextPage, isApplied] = await Promise.all([
      fetchPage(context, page.cursor),
      applyPages(context, [], page),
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
async function applyRemainingPages(context: SyncContext, firstPage: PulledPage): Promise<void> {
  const earlierPages: PulledPage[] = [];
  let page = firstPage;
  while (page.hasMore || !(await applyPages(context, earlierPages, page))) {
    earlierPages.push(page);
    page = await pushThenFetchPage(context, page.cursor);
  }
}

/** No screen reads the database yet, so no page has to wait for the others. */
async function runFirstSync(context: SyncContext, cursor: string): Promise<void> {
  const page = await applyLeadingPages(context, await pushThenFetchPage(context, cursor));
  await applyRemainingPages(context, page);
  context.onProgress(1);
}

/**
 * Pushes, then pulls, until the phone equals the server. After a restore of the server it fails
 * with `epoch_changed` and changes nothing; only an unfinished first sync starts over by itself.
 */
export async function runSync(context: SyncContext): Promise<void> {
  const { cursor, syncedAt } = await context.database.read(getSyncState);
  if (syncedAt) return applyRemainingPages(context, await pushThenFetchPage(context, cursor));

  try {
    await runFirstSync(context, cursor);
  } catch (error) {
    if (!(error instanceof AppError && error.code === 'epoch_changed')) throw error;
    await context.database.write(deleteSyncedData);
    await runFirstSync(context, '');
  }
}
