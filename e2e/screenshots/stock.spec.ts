import { t } from '../../src/i18n';
import { createServerShop, expect, test } from '../support/fixtures';

const LONG_NAME = 'Samsung Galaxy S24 Ultra orijinal ekranı';

async function openStockTab(app, shopOptions = {}) {
  await app.open((await createServerShop(shopOptions)).owner);
  await app.pressControl(t('navigation.Stock'), 'tab');
}

test('stock and its movements', async ({ app }) => {
  await openStockTab(app, { hasDemoData: true });
  await expect(app.getText('20 W şarj adaptörü')).toBeVisible();
  await app.captureScreen('stock');
  await app.pressControl(new RegExp(t('stock.filters.low')), 'radio');
  await app.captureScreen('stock-low');

  await app.pressText('Galaxy A54 batarya');
  await app.captureScreen('stock-detail');
  await app.pressControl(t('stock.purchase.title'));
  await app.enterText(t('stock.purchase.qty'), '10');
  await app.enterText(t('stock.purchase.unitPrice'), '395');
  await app.pressControl(t('stock.purchase.payFromCashBox'), 'switch');
  await app.captureScreen('stock-purchase');
  await app.pressControl(t('common.save'));

  await app.pressText(t('stock.moves.kinds.purchase'));
  await app.captureScreen('stock-move');
  await app.pressControl(t('stock.voiding.action'));
  await app.captureScreen('stock-void-dialog');
  await app.pressControl(t('common.cancel'));

  await app.pressControl(t('stock.adjustment.action'));
  await app.enterText(t('stock.adjustment.quantities.count'), '20');
  await app.captureScreen('stock-count');
  await app.pressControl(t('stock.adjustment.modes.decrease'), 'radio');
  await app.pressControl(t('stock.adjustment.reasons.lost'), 'radio');
  await app.captureScreen('stock-decrease');
  await app.pressControl(t('common.save'));
  await app.pressControl(t('stock.negativeWarning.confirm'));
  await expect(app.getText(t('stock.levels.negative'))).toBeVisible();
  await app.captureScreen('stock-negative');

  await app.pressControl(t('common.back'));
  await app.pressControl(t('navigation.Dashboard'), 'tab');
  await app.getText(t('flags.kinds.negative_stock.label')).scrollIntoViewIfNeeded();
  await app.captureScreen('dashboard-flag');
});

test('the first stock item', async ({ app }) => {
  await openStockTab(app);
  await expect(app.getText(t('stock.empty.title'))).toBeVisible();
  await app.captureScreen('stock-empty');

  await app.pressControl(t('common.scanner.title'));
  await app.enterText('Scanned code', '8690000000012');
  await app.captureScreen('stock-scanner');
  await app.page.keyboard.press('Enter');
  await app.captureScreen('stock-unknown-barcode');
  await app.pressControl(t('stock.unknownBarcode.confirm'));

  await app.pressControl(t('common.save'));
  await app.captureScreen('stock-form-errors');
  await app.enterText(t('stock.form.name'), LONG_NAME);
  await app.enterText(t('stock.form.sellPrice'), '1234567.89');
  await app.enterText(t('stock.form.buyPrice'), '950000');
  await app.captureScreen('stock-form');
  await app.pressControl(t('common.save'));

  await expect(app.getText(t('stock.moves.empty.title'))).toBeVisible();
  await app.captureScreen('stock-detail-empty');
  await app.pressControl(t('common.back'));
  await app.captureScreen('stock-long-name');
  await app.pressText(LONG_NAME);
  await app.pressControl(t('common.moreActions'));
  await app.captureScreen('stock-menu');
});
