import { t } from '../../src/i18n';
import { createServerShop, expect, test } from '../support/fixtures';

const PULL_REQUESTS = '**/sync/pull*';

/** Answers a push as a server that rejects every mutation would. */
async function rejectPush(route) {
  const error = { code: 'forbidden', message: 'rejected by the test' };
  const results = route
    .request()
    .postDataJSON()
    .mutations.map(({ id }) => ({ id, status: 403, error }));
  await route.fulfill({ json: { results }, headers: { 'Access-Control-Allow-Origin': '*' } });
}

test('the first sync', async ({ app }) => {
  const { owner } = await createServerShop();
  await app.open();
  const pullRoute = new Promise((resolve) => void app.page.route(PULL_REQUESTS, resolve));
  await app.pressControl(t('auth.usePassword'));
  await app.enterText(t('auth.email'), owner.account.email);
  await app.enterText(t('auth.password'), 'tezgah123');
  await app.pressControl(t('auth.signIn'));
  await expect(app.getText(t('sync.firstSync.title'))).toBeVisible();
  await app.captureScreen('first-sync');

  await (await pullRoute).abort();
  await expect(app.getText(t('sync.firstSync.failed'))).toBeVisible();
  await app.captureScreen('first-sync-failed');
});

test('a rejected change', async ({ app }) => {
  await app.open((await createServerShop()).owner);
  await app.page.route('**/sync/push', rejectPush);
  await app.pressControl(t('navigation.Customers'), 'tab');
  await app.pressControl(t('customers.add'));
  await app.enterText(t('customers.form.name'), 'Ayla Kaya');
  await app.enterText(t('customers.form.phone'), '0532 111 22 33');
  await app.pressControl(t('common.save'));
  await expect(app.getText(t('common.notFound.title'))).toBeVisible();
  await app.captureScreen('record-not-found');

  await app.pressControl(t('common.back'));
  await app.pressControl(t('navigation.Dashboard'), 'tab');
  await app.captureScreen('dashboard-rejected');
  await app.pressText(t('sync.conditions.rejected.title', { rejectedCount: 1 }));
  await app.captureScreen('sync-rejected');
});

test('a technician', async ({ app }) => {
  await app.open((await createServerShop()).technician);
  await app.pressControl(t('navigation.Menu'), 'tab');
  await app.captureScreen('menu-technician');
  await app.pressText(t('navigation.Subscription'));
  await app.captureScreen('subscription-technician');
});
