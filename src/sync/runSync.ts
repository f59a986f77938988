import { getSyncState } from '../database/queries/syncState.queries';
import { applyPages, fetchPage, type PulledPage } from './pull';
import { pushOutbox } from './push';
import type { SyncContext } from './syncContext';

/**
 * Pushes, then pulls, until the phone equals the server. Pages are applied together, so that screens
 * never see half of a change. The first sync, which no screen reads, applies each as it arrives.
 */
export async function runSync(context: SyncContext): Promise<void> {
  const state = await context.database.read(getSyncState);
  const isFirstSync = state.syncedAt === null;
  let { cursor } = state;
  let unappliedPages: PulledPage[] = [];

  for (;;) {
    await pushOutbox(context);
    const page = await fetchPage(context, cursor);
    cursor = page.cursor;

    const shouldApply = isFirstSync || !page.hasMore;
    const isApplied = shouldApply && (await applyPages(context, unappliedPages, page));
    unappliedPages = isApplied ? [] : [...unappliedPages, page];
    if (isFirstSync) context.onProgress(page.progress);
    if (isApplied && !page.hasMore) return;
  }
}
