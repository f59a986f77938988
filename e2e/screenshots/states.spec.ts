import { t } from '../../src/i18n';
import { createServerShop, expect, test } from '../support/fixtures';

const PULL_REQUESTS = '**/sync/pull*';
const STAFF_REQUEST = '**/staff';

/** Answers a push as a server that rejects every mutation would. */
async function rejectPush(route) {
  const error = { code: 'forbidden', message: 'rejected by the test' };
  const results = route
    .request()
    .postDataJSON()
    .mutations.map(({ id }) => ({ id, status: 403, error }));
  await route.fulfill({ json: { results }, headers: { 'Access-Control-Allow-Origin': '*' } });
}

/** Answers a pull with the whole shop, in which every member is a technician. */
async function demoteMembers(route) {
  const response = await route.fetch({ url: route.request().url().split('?')[0] });
  const json = await response.json();
  for (const member of json.changes.members) member.role = 'technician';
  await route.fulfill({ response, json });
}

async function openSettings(app) {
  await app.open((await createServerShop()).owner);
  await app.pressControl(t('navigation.Menu'), 'tab');
  await app.pressText(t('navigation.Settings'));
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

test('a list that is loading', async ({ app }) => {
  await app.open((await createServerShop()).owner);
  // The browser's SQLite runs in a worker, which now receives no query.
  await app.page.evaluate(() => {
    Worker.prototype.postMessage = () => undefined;
  });
  await app.pressControl(t('navigation.WorkOrders'), 'tab');
  await expect(app.page.getByLabel(t('common.loading')).last()).toBeVisible();
  await expect(app.getText(t('workOrders.openCount', { orderCount: 0 }))).toBeHidden();
  await app.captureScreen('list-loading');
});

test('a screen that needs the server', async ({ app }) => {
  await openSettings(app);
  const staffRoute = new Promise((resolve) => void app.page.route(STAFF_REQUEST, resolve));
  await app.pressText(t('staff.title'));
  await expect(app.page.getByLabel(t('common.loading'))).toBeVisible();
  await app.captureScreen('staff-loading');

  await (await staffRoute).abort();
  await expect(app.getText(t('common.loadFailed'))).toBeVisible();
  await app.captureScreen('staff-offline');
});

test('a screen that crashes', async ({ app }) => {
  await openSettings(app);
  // React logs the crash, and the development bundle would show that log over the screen.
  await app.page.evaluate(() => {
    console.error = () => undefined;
  });
  await app.page.route(STAFF_REQUEST, async (route) =>
    route.fulfill({ response: await route.fetch(), json: {} }),
  );
  await app.pressText(t('staff.title'));
  await expect(app.getText(t('common.crash.title'))).toBeVisible();
  await app.captureScreen('screen-crashed');
});

test('a screen that the role does not allow', async ({ app }) => {
  await openSettings(app);
  await app.pressText(t('settings.export'));
  await app.page.route(PULL_REQUESTS, demoteMembers);
  await expect(app.getText(t('common.notAllowed.title'))).toBeVisible();
  await app.captureScreen('not-allowed');
});

test('a refused camera', async ({ app }) => {
  await app.open((await createServerShop()).owner);
  // Chromium denies every permission that the list leaves out.
  await app.page.context().grantPermissions([]);
  await app.pressControl(t('navigation.Stock'), 'tab');
  await app.pressControl(t('common.scanner.title'));
  await expect(app.getText(t('common.scanner.deniedTitle'))).toBeVisible();
  await app.captureScreen('camera-denied');
});
