import { t } from '../../src/i18n';
import { createServerShop, test } from '../support/fixtures';

/** Answers as a restored server does, until the app pulls from the beginning. */
async function refuseOldCursor(page) {
  let hasRestarted = false;
  await page.route('**/sync/pull*', (route) => {
    hasRestarted ||= !new URL(route.request().url()).searchParams.get('since');
    if (hasRestarted) return route.continue();
    return route.fulfill({ status: 409, json: { code: 'epoch_changed' } });
  });
}

test('a restored server', async ({ app }) => {
  const { owner } = await createServerShop({ hasDemoData: true });
  await app.open(owner);
  await refuseOldCursor(app.page);
  await app.pressControl(`${t('navigation.Sync')}: ${t('sync.conditions.synced.title')}`);
  await app.pressControl(t('sync.syncNow'));
  await app.getText(t('sync.restart')).waitFor();
  await app.captureScreen('sync-restored');

  await app.pressControl(t('sync.restart'));
  await app.pressControl(`${t('navigation.Sync')}: ${t('sync.conditions.synced.title')}`);
  await app.getText(t('sync.archive.title')).waitFor();
  await app.getText(t('sync.lists.pending.emptyTitle')).waitFor();
  await app.captureScreen('sync-archive');

  await app.pressControl(t('sync.archive.deletion.action'));
  await app.captureScreen('sync-archive-deletion');
});
