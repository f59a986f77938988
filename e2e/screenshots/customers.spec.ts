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

test('a customer account', async ({ app }) => {
  await app.open((await createServerShop({ hasDemoData: true })).owner);
  await app.pressControl(t('navigation.Customers'), 'tab');
  await app.pressText('Deniz Eczanesi');
  await expect(app.getText(t('accounts.ledger.title'))).toBeVisible();
  await app.captureScreen('account-ledger');

  await app.pressControl(t('accounts.collection.action'));
  await app.captureScreen('account-collection');
  await app.enterText(t('payments.receivedAmount'), '20000');
  await app.captureScreen('account-collection-change');
  await app.pressControl(t('accounts.collection.keepChange'), 'checkbox');
  await app.pressControl(t('accounts.collection.submit'));
  await app.pressControl(t('accounts.refund.action'));
  await app.captureScreen('account-refund');
  await app.pressControl(t('accounts.refund.submit'));

  await app.pressControl(new RegExp(t('customers.tabs.payments')), 'radio');
  await expect(app.getText(t('accounts.entries.refund.cash'))).toBeVisible();
  await app.captureScreen('account-payments');
  await app.pressText(t('accounts.entries.refund.cash'));
  await app.captureScreen('account-payment-sheet');
});

async function fillIntake(app, { deposit = '', fee = '' }) {
  await app.pressControl(t('common.moreActions'));
  await app.pressControl(t('workOrders.add'));
  await expect(app.getText(t('intake.returningCustomer'))).toBeVisible();
  await app.enterText(t('workOrders.fields.fault'), 'Ekran kırık');
  await app.enterText(t('workOrders.fields.estimate'), fee);
  await app.pressControl(t('intake.extras'));
  await app.enterText(t('intake.deposit'), deposit);
}

test('an old debt beside the deposit of an open order', async ({ app }) => {
  await app.open((await createServerShop()).owner);
  await app.pressControl(t('navigation.Customers'), 'tab');
  await app.pressControl(t('customers.add'));
  await app.enterText(t('customers.form.name'), 'Ayla Kaya');
  await app.enterText(t('customers.form.phone'), '0532 111 22 33');
  await app.pressControl(t('common.save'));
  await app.pressControl(t('accounts.ledger.addOpeningBalance'));
  await app.enterText(t('accounts.amount'), '300');
  await app.pressControl(t('common.save'));
  await fillIntake(app, { deposit: '500' });
  await app.pressControl(t('intake.submit'));
  await expect(app.getText(t('workOrders.lines.title'))).toBeVisible();
  await app.pressControl(t('common.back'));
  await app.captureScreen('deposit-account');
  await app.pressControl(t('accounts.collection.action'));
  await app.captureScreen('deposit-collection');
  await app.page.keyboard.press('Escape');
  await app.pressControl(t('messages.remind'));
  await app.captureScreen('deposit-reminder');
  await app.page.keyboard.press('Escape');

  await fillIntake(app, { fee: '1200' });
  await app.getText(t('intake.phone')).scrollIntoViewIfNeeded();
  await app.captureScreen('deposit-intake');
  await app.pressControl(t('intake.submit'));
  await app.pressControl(t('workOrders.status.advance'));
  await app.pressControl(t('workOrders.statuses.delivered'), 'radio');
  await app.pressControl(t('workOrders.delivery.addFee'));
  await app.pressControl(t('common.add'));
  await app.enterText(t('payments.receivedAmount'), '700');
  await app.page.getByRole('checkbox').click();
  await app.captureScreen('deposit-delivery');
  await app.pressControl(new RegExp(t('workOrders.delivery.collectAction', { amount: '.+' })));
  await expect(app.getText(t('workOrders.payments.postedToAccount'))).toBeVisible();

  await app.pressControl(t('common.back'));
  await app.pressControl(t('common.back'));
  await app.pressControl(new RegExp(t('customers.debtors')), 'radio');
  await app.captureScreen('deposit-debtors');
});

test('an account with a long name and a large debt', async ({ app }) => {
  await app.open((await createServerShop()).owner);
  await app.pressControl(t('navigation.Customers'), 'tab');
  await app.pressControl(t('customers.add'));
  await app.enterText(t('customers.form.name'), 'Karamürselli Soğutma Sistemleri Ltd. Şti');
  await app.enterText(t('customers.form.phone'), '0216 330 42 42');
  await app.enterText(t('common.note'), 'Ay sonunda havaleyle öder.');
  await app.enterText(t('customers.form.taxId'), '1234567890');
  await app.enterText(t('customers.form.address'), 'Söğütlüçeşme Caddesi, Kalem Sokak No: 42/A');
  await app.pressControl(t('common.save'));
  await expect(app.getText(t('accounts.ledger.emptyTitle'))).toBeVisible();
  await app.captureScreen('account-empty');

  await app.pressControl(t('accounts.ledger.addOpeningBalance'));
  await app.enterText(t('accounts.amount'), '1234567.89');
  await app.captureScreen('account-opening-balance');
  await app.pressControl(t('common.save'));
  await expect(app.getText(t('accounts.ledger.title'))).toBeVisible();
  await expect(app.getText(t('accounts.manualEntry.saved'))).toBeHidden();
  await app.captureScreen('account-large-debt');
  await app.pressControl(t('customers.tabs.profile'), 'radio');
  await app.captureScreen('account-profile');
  await app.pressControl(t('common.moreActions'));
  await app.captureScreen('customer-menu');
  await app.page.keyboard.press('Escape');

  await app.pressControl(t('customers.tabs.devices'), 'radio');
  await app.captureScreen('devices-empty');
  await app.pressControl(t('devices.add'));
  await app.enterText(t('devices.form.model'), 'Redmi 12');
  await app.pressControl(t('common.save'));
  await app.pressControl(/Redmi 12/);
  await app.captureScreen('device-detail-empty');
});
