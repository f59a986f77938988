import { t } from '../../src/i18n';
import { createServerShop, expect, test } from '../support/fixtures';

async function openSales(app, shopOptions?) {
  await app.open((await createServerShop(shopOptions)).owner);
  await app.pressControl(t('navigation.Menu'), 'tab');
  await app.pressText(t('navigation.Sales'));
}

async function scanBarcode(app, barcode) {
  await app.enterText('Scanned code', barcode);
  await app.page.keyboard.press('Enter');
}

test('a sale and its return', async ({ app }) => {
  await openSales(app, { hasDemoData: true });
  await expect(app.getText(t('common.payMethods.cash'))).toBeVisible();
  await app.captureScreen('sales');

  await app.pressControl(t('common.new'));
  await app.captureScreen('sale-form-empty');
  await app.pressControl(t('sales.form.scan'));
  await scanBarcode(app, '8690000000012');
  await app.captureScreen('sale-scanner');
  await app.pressControl(t('common.done'));
  await app.pressControl(t('sales.form.searchItems'));
  await app.captureScreen('sale-item-picker');
  await app.enterText(t('stock.searchPlaceholder'), 'tornavida');
  await expect(app.getText(t('stock.picker.noMatch'))).toBeVisible();
  await app.captureScreen('sale-item-picker-no-results');
  await app.enterText(t('stock.searchPlaceholder'), 'soket');
  await app.pressText('Redmi Note 12 şarj soketi');
  await app.pressControl(t('sales.form.increase', { name: 'Redmi Note 12 şarj soketi' }));
  await app.pressControl(t('sales.form.increase', { name: 'Redmi Note 12 şarj soketi' }));
  await app.captureScreen('sale-form');

  await app.pressControl(t('lines.discount.add'));
  await app.pressControl(t('lines.discount.kinds.total'), 'radio');
  await app.enterText(t('lines.discount.values.total'), '1100');
  await app.captureScreen('sale-discount');
  await app.pressControl(t('lines.discount.apply'));
  await app.enterText(t('payments.receivedAmount'), '1200');
  await app.getText(t('payments.split')).scrollIntoViewIfNeeded();
  await app.captureScreen('sale-change');

  await app.pressControl(t('common.payMethods.account'), 'radio');
  await app.pressControl(t('customers.picker.title'));
  await app.pressText('Ayla Kaya');
  await app.captureScreen('sale-on-account');
  await app.pressControl(t('payments.split'));
  await app.enterText(t('payments.amountByMethod.cash'), '500');
  await app.enterText(t('payments.amountByMethod.card'), '400');
  await app.pressControl(t('sales.form.submit'));
  await app.getText(t('payments.unsplit')).scrollIntoViewIfNeeded();
  await app.captureScreen('sale-split');
  await app.page.getByRole('checkbox').click();
  await app.pressControl(t('sales.form.submit'));
  await expect(app.getText(t('stock.negativeWarning.title'))).toBeVisible();
  await app.captureScreen('sale-negative-stock');
  await app.pressControl(t('stock.negativeWarning.confirm'));
  await expect(app.getText(t('sales.receipt.title'))).toBeVisible();
  await app.captureScreen('sale-receipt');

  await app.pressControl(t('common.done'));
  await app.pressText('20 W şarj adaptörü, Redmi Note 12 şarj soketi');
  await app.pressControl(t('sales.return.title'));
  await app.enterText(`20 W şarj adaptörü: ${t('sales.return.qty')}`, '2');
  await app.enterText(`Redmi Note 12 şarj soketi: ${t('sales.return.qty')}`, '1');
  await app.pressControl(t('sales.return.submit'));
  await app.captureScreen('sale-return');
  await app.enterText(`20 W şarj adaptörü: ${t('sales.return.qty')}`, '');
  await app.pressControl(t('sales.return.submit'));
  await expect(app.getText(t('sales.detail.returns'))).toBeVisible();
  await expect(app.getText(t('sales.return.saved'))).toBeHidden();
  await app.captureScreen('sale-detail');
});

test('the first sale, with a long name and a large amount', async ({ app }) => {
  await openSales(app);
  await expect(app.getText(t('sales.empty.title'))).toBeVisible();
  await app.captureScreen('sales-empty');

  await app.pressControl(t('sales.add'));
  await app.pressControl(t('sales.form.customLine'));
  await app.enterText(t('lines.form.description'), 'Endüstriyel soğutma ünitesi kompresörü X2');
  await app.enterText(t('lines.form.unitPrice'), '1234567.89');
  await app.captureScreen('sale-line-form');
  await app.pressControl(t('common.add'));
  await app.enterText(t('payments.receivedAmount'), '1500000');
  await app.captureScreen('sale-form-large');
  await app.pressControl(t('sales.form.submit'));
  await expect(app.getText(t('sales.receipt.title'))).toBeVisible();
  await app.captureScreen('sale-receipt-large');

  await app.pressControl(t('common.done'));
  await app.pressControl(new RegExp(t('sales.filters.returned')), 'radio');
  await expect(app.getText(t('common.noResults.title'))).toBeVisible();
  await app.captureScreen('sales-no-results');
  await app.pressControl(t('common.back'));
  await app.pressControl(t('navigation.Dashboard'), 'tab');
  await app.captureScreen('dashboard-large-amounts');
  await app.pressText(t('dashboard.turnover'));
  await expect(app.getText(t('reports.figures.netProfit'))).toBeVisible();
  await app.captureScreen('report-large-amounts');
});
