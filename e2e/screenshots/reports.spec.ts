import { t } from '../../src/i18n';
import { createServerShop, expect, test } from '../support/fixtures';

function scrollToText(app, text) {
  return app.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function captureReport(app, name) {
  await expect(app.getText(t('reports.figures.netProfit'))).toBeVisible();
  await app.captureScreen(name);
}

test('dashboard, search and reports', async ({ app }) => {
  await app.open((await createServerShop({ hasDemoData: true })).owner);
  await expect(app.getText(t('dashboard.attention.title'))).toBeVisible();
  await app.captureScreen('dashboard');

  await app.pressControl(t('dashboard.search.title'));
  await expect(app.getText(t('dashboard.search.prompt.title'))).toBeVisible();
  await app.captureScreen('search-empty');
  await app.enterText(t('dashboard.search.placeholder'), 'ka');
  await expect(app.getText('USB-C kablo 1 m')).toBeVisible();
  await app.captureScreen('search-results');
  await app.enterText(t('dashboard.search.placeholder'), 'tornavida');
  await expect(app.getText(t('common.noResults.title'))).toBeVisible();
  await app.captureScreen('search-no-results');
  await app.pressControl(t('common.back'));

  await app.pressText(t('dashboard.turnover'));
  await captureReport(app, 'report-day');
  await app.pressControl(t('reports.chips.thisWeek'), 'radio');
  await captureReport(app, 'report-week');
  await app.pressControl(t('reports.chips.custom'));
  await app.captureScreen('report-range');
  await app.pressControl(t('reports.presets.thisYear'), 'radio');
  await captureReport(app, 'report-year');
  await app.pressControl(t('reports.chips.thisMonth'), 'radio');
  await captureReport(app, 'report-month');
  await app.pressControl(t('reports.chart.showTable'));
  await app.captureScreen('report-table');
  await scrollToText(app, t('reports.sections.expenses'));
  await app.captureScreen('report-expenses');
  await scrollToText(app, t('reports.sections.collections'));
  await app.captureScreen('report-collections');
  await app.pressControl(t('reports.share.title'));
  await app.captureScreen('report-share');
});

test('the dashboard and report of a new shop', async ({ app }) => {
  await app.open((await createServerShop()).owner);
  await expect(app.getText(t('dashboard.firstSteps.title'))).toBeVisible();
  await app.captureScreen('dashboard-first-steps');

  await app.pressText(t('dashboard.turnover'));
  await expect(app.getText(t('reports.chart.empty'))).toBeVisible();
  await app.captureScreen('report-empty');
  await app.pressControl(t('common.back'));

  await app.pressControl(t('dashboard.quickAdd.title'));
  await app.captureScreen('dashboard-quick-add');
});
