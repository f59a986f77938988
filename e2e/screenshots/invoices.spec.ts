import { t } from '../../src/i18n';
import { createServerShop, expect, test } from '../support/fixtures';

async function openInvoices(app, session) {
  await app.open(session);
  await app.pressControl(t('navigation.Menu'), 'tab');
  await app.pressText(t('invoices.list.title'));
}

async function openFormForSale(app) {
  await app.pressControl(t('common.new'));
  await app.pressText(t('invoices.buyer.anonymous'));
}

function setIntegratorMode(request, { account }, mode) {
  return request.post(`${process.env.TEST_SERVER_URL}/dev/integrator`, {
    data: { businessId: account.membership.businessId, mode },
  });
}

test('issued invoices', async ({ app, request }) => {
  const { owner } = await createServerShop({ hasDemoData: true });
  await setIntegratorMode(request, owner, 'reject');
  await openInvoices(app, owner);
  await app.pressText('Deniz Eczanesi');
  await app.captureScreen('invoice-accepted');
  await app.pressControl(t('common.moreActions'));
  await app.pressControl(t('invoices.actions.cancel'));
  await app.pressControl(t('invoices.actions.cancel'));
  await expect(app.getText(t('invoices.cancellation.refused'))).toBeVisible();
  await app.captureScreen('invoice-cancellation-refused');
  await app.pressControl(t('common.back'));

  await app.pressText('Oğuz Koç');
  await app.pressControl(t('common.moreActions'));
  await app.captureScreen('invoice-menu');
  await app.pressControl(t('invoices.actions.cancel'));
  await app.captureScreen('invoice-cancel-dialog');
  await app.pressControl(t('invoices.actions.cancel'));
  await expect(app.getText(t('invoices.detail.messages.cancelled'))).toBeVisible();
  await app.captureScreen('invoice-cancelled');
  await app.pressControl(t('common.back'));

  await openFormForSale(app);
  await app.enterText(t('customers.form.name'), 'Karaosmanoğlu Elektronik Ticaret Ltd Şti');
  await app.enterText(t('customers.form.taxId'), '9876543217');
  await app.pressControl(t('invoices.form.submit'));
  await app.captureScreen('invoice-form-errors');
  await app.enterText(t('customers.form.taxId'), '');
  await app.disconnect();
  await app.pressControl(t('invoices.form.submit'));
  await expect(app.getText(t('invoices.detail.offline'))).toBeVisible();
  await app.captureScreen('invoice-offline');

  await app.reconnect();
  await expect(app.getText(t('errors.invoice_rejected'))).toBeVisible();
  await app.captureScreen('invoice-rejected');
  await app.pressControl(t('invoices.actions.editBuyer'));
  await app.captureScreen('invoice-buyer-sheet');
  await app.page.keyboard.press('Escape');
  await app.pressControl(t('common.back'));
  await app.captureScreen('invoices');
  await app.enterText(t('invoices.list.searchPlaceholder'), 'zzz');
  await expect(app.getText(t('common.noResults.title'))).toBeVisible();
  await app.captureScreen('invoices-no-results');
});

test('an invoice that the integrator is processing', async ({ app, request }) => {
  const { technician } = await createServerShop({ hasDemoData: true });
  await setIntegratorMode(request, technician, 'keep_processing');
  await openInvoices(app, technician);
  await openFormForSale(app);
  await app.pressControl(t('invoices.form.submit'));
  await expect(app.getText(t('invoices.detail.messages.sent'))).toBeVisible();
  await app.captureScreen('invoice-sent');
});

test('a shop with no integrator key', async ({ app }) => {
  const { owner } = await createServerShop({ hasDemoData: true, hasIntegratorKey: false });
  await openInvoices(app, owner);
  await app.pressControl(t('common.new'));
  await expect(app.getText(t('invoices.picker.lastDay'))).toBeVisible();
  await app.captureScreen('invoice-picker');
  await app.pressText('Şule Güneş');
  await expect(app.getText(t('invoices.form.noIntegrator'))).toBeVisible();
  await app.captureScreen('invoice-form');
  await app.pressControl(t('invoices.form.submit'));
  await expect(app.getText(t('errors.integrator_key_missing'))).toBeVisible();
  await app.captureScreen('invoice-key-missing');

  await app.pressControl(t('invoices.actions.openSettings'));
  await expect(app.getText(t('invoices.settings.hasNoKey'))).toBeVisible();
  await app.captureScreen('invoice-settings');
  await app.pressControl(t('common.edit'));
  await app.captureScreen('invoice-settings-series');
  await app.page.keyboard.press('Escape');
  await app.pressControl(t('invoices.settings.enterKey'));
  await app.enterText(t('invoices.settings.key'), 'unknown-key');
  await app.pressControl(t('common.save'));
  await expect(app.getText(t('errors.integrator_key_invalid'))).toBeVisible();
  await app.captureScreen('invoice-settings-key');
});

test('no invoices', async ({ app }) => {
  await openInvoices(app, (await createServerShop()).owner);
  await expect(app.getText(t('invoices.empty.title'))).toBeVisible();
  await app.captureScreen('invoices-empty');
  await app.disconnect();
  await app.pressControl(t('invoices.settings.title'));
  await expect(app.getText(t('errors.network_unavailable'))).toBeVisible();
  await app.captureScreen('invoice-settings-offline');
});

test('an expired trial', async ({ app }) => {
  await openInvoices(app, (await createServerShop({ trialAgeDays: 91 })).owner);
  await expect(app.getText(t('invoices.empty.title'))).toBeVisible();
  await app.captureScreen('invoices-read-only');
});
