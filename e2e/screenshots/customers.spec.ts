import { t } from '../../src/i18n';
import { createServerShop, expect, test } from '../support/fixtures';

test('customers and devices', async ({ app }) => {
  await app.open((await createServerShop({ hasDemoData: true })).owner);
  await app.pressControl(t('navigation.Customers'), 'tab');
  await expect(app.getText('Ayla Kaya')).toBeVisible();
  await app.captureScreen('customers');

  await app.enterText(t('customers.searchPlaceholder'), 'xyz');
  await expect(app.getText(t('common.noResults.title'))).toBeVisible();
  await app.captureScreen('customers-no-results');
  await app.pressControl(t('common.noResults.clear'));

  await app.pressText('Ayla Kaya');
  await app.captureScreen('customer-detail');
  await app.pressControl(new RegExp(t('customers.tabs.devices')), 'radio');
  await app.pressText('Apple iPhone 13');
  await app.captureScreen('device-detail');
  await app.pressControl(t('common.moreActions'));
  await app.captureScreen('device-menu');
  await app.pressControl(t('devices.form.editTitle'));
  await app.captureScreen('device-form');
});

test('the first customer', async ({ app }) => {
  await app.open((await createServerShop()).owner);
  await app.pressControl(t('navigation.Customers'), 'tab');
  await expect(app.getText(t('customers.empty.title'))).toBeVisible();
  await app.captureScreen('customers-empty');

  await app.pressControl(t('customers.add'));
  await app.enterText(t('customers.form.phone'), '0532 11');
  await app.pressControl(t('common.save'));
  await app.captureScreen('customer-form-errors');
  await app.pressControl(t('common.close'));
  await app.captureScreen('discard-dialog');
});
