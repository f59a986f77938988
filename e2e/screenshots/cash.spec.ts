import { t } from '../../src/i18n';
import { createServerShop, expect, test } from '../support/fixtures';

async function openCashBox(app, session) {
  await app.open(session);
  await app.pressControl(t('navigation.Menu'), 'tab');
  await app.pressText(t('navigation.descriptions.CashBox'));
  await expect(app.getText(t('cash.balance'))).toBeVisible();
}

test('the cash box', async ({ app }) => {
  await openCashBox(app, (await createServerShop({ hasDemoData: true })).owner);
  await app.captureScreen('cash-box');

  await app.pressControl(t('cash.dayClose.title'));
  await app.enterText(t('cash.dayClose.countedCash'), '5000');
  await app.captureScreen('cash-day-close');
  await app.pressControl(t('cash.dayClose.submit'));
  await app.pressControl(t('cash.tabs.dayCloses'), 'radio');
  await expect(app.page.getByRole('button', { name: /Hakan Usta/ })).toBeVisible();
  await app.captureScreen('cash-day-closes');
  await app.pressControl(new RegExp(`^${t('common.today')} \\d`));
  await app.captureScreen('cash-day-close-sheet');
});

test('a count that a late entry corrects', async ({ app, createPhone }) => {
  const shop = await createServerShop();
  const technicianApp = await createPhone();
  await openCashBox(technicianApp, shop.technician);
  await technicianApp.disconnect();
  await technicianApp.pressControl(t('cash.entry.add.in'));
  await technicianApp.enterText(t('accounts.amount'), '200');
  await technicianApp.pressControl(t('common.save'));

  await openCashBox(app, shop.owner);
  await app.pressControl(t('cash.dayClose.title'));
  await app.enterText(t('cash.dayClose.countedCash'), '200');
  const pushResponse = app.page.waitForResponse('**/sync/push');
  await app.pressControl(t('cash.dayClose.submit'));
  await pushResponse;
  await technicianApp.reconnect();

  // The owner's phone pulls every 15 s.
  const differenceRows = app.page.getByText(t('cash.categories.count_difference'), { exact: true });
  await expect(differenceRows).toHaveCount(2, { timeout: 40_000 });
  await app.captureScreen('cash-box-corrected-count');
  await app.pressText(t('cash.categories.count_difference'));
  await expect(app.getText(t('cash.dayClose.correctionNotice'))).toBeVisible();
  await app.captureScreen('cash-day-close-corrected');
});

test('cash categories', async ({ app }) => {
  await openCashBox(app, (await createServerShop()).owner);
  await app.captureScreen('cash-box-empty');
  await app.pressControl(t('cash.tabs.dayCloses'), 'radio');
  await expect(app.getText(t('cash.dayClose.emptyTitle'))).toBeVisible();
  await app.captureScreen('cash-day-closes-empty');

  await app.pressControl(t('cash.categoryList.title'));
  await app.captureScreen('cash-categories');
  await app.pressControl(t('common.new'));
  await app.enterText(t('cash.categoryForm.name'), t('cash.categories.rent'));
  await app.pressControl(t('common.save'));
  await app.captureScreen('cash-category-form');
});

test("a technician's entries", async ({ app }) => {
  await openCashBox(app, (await createServerShop()).technician);
  await app.pressControl(t('cash.entry.add.out'));
  await app.enterText(t('accounts.amount'), '1234567.89');
  await app.pressControl(t('common.save'));
  await app.captureScreen('cash-entry-limit');

  await app.pressControl(t('cash.directions.in'), 'radio');
  await app.enterText(t('common.note'), 'Hurda anakartların ve eski ekranların toplu satışı');
  await app.captureScreen('cash-entry-income');
  await app.pressControl(t('common.save'));
  await expect(app.getText(t('cash.balance'))).toBeVisible();
  await app.captureScreen('cash-box-large-amount');
  await app.pressText(t('cash.categories.other_income'));
  await app.captureScreen('cash-move-sheet');
});
