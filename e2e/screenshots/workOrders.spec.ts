import { t } from '../../src/i18n';
import { formatAmount } from '../../src/i18n/format/numbers';
import { createServerShop, expect, test } from '../support/fixtures';

async function openWorkOrders(app, shopOptions?) {
  await app.open((await createServerShop(shopOptions)).owner);
  await app.pressControl(t('navigation.WorkOrders'), 'tab');
}

async function captureAfterToast(app, name) {
  await expect(app.page.getByRole('alert')).toBeVisible();
  await expect(app.page.getByRole('alert')).toBeHidden();
  await app.captureScreen(name);
}

async function openDelivery(app) {
  await app.pressControl(new RegExp(`^${t('workOrders.status.title')}:`));
  await app.pressControl(t('workOrders.statuses.delivered'), 'radio');
}

test('a returning customer, from intake to delivery', async ({ app }) => {
  await openWorkOrders(app, { hasDemoData: true });
  await expect(app.getText('Ayla Kaya')).toBeVisible();
  await app.captureScreen('work-orders');
  await app.enterText(t('workOrders.searchPlaceholder'), 'xyz');
  await expect(app.getText(t('common.noResults.title'))).toBeVisible();
  await app.captureScreen('work-orders-no-results');
  await app.pressControl(t('common.noResults.clear'));

  await app.pressControl(t('common.new'));
  await app.enterText(t('customers.form.name'), 'ay');
  await expect(app.getText(t('intake.returningCustomer'))).toBeVisible();
  await app.captureScreen('intake-name-lookup');
  await app.enterText(t('intake.phone'), '0532 111 22 33');
  await app.pressControl('iPhone 13', 'radio');
  await app.enterText(t('workOrders.fields.fault'), 'Ekran kırık');
  await app.page.getByRole('checkbox').first().click();
  await app.enterText(t('workOrders.fields.estimate'), '4200');
  await app.pressText(t('common.pickDate'));
  await app.captureScreen('intake-due-date');
  await app.pressText(t('common.tomorrow'));
  await app.captureScreen('intake-returning-customer');
  await app.pressControl(new RegExp(t('intake.lastOrder', { summary: '' })));
  await app.captureScreen('intake-past-orders');
  await app.pressControl(t('intake.extras'));
  await app.enterText(t('intake.deposit'), '1000');
  await app.pressControl(t('common.payMethods.card'), 'radio');
  await app.captureScreen('intake-deposit');
  await app.pressControl(t('intake.submit'));
  await captureAfterToast(app, 'work-order-new');

  await app.pressControl(t('workOrders.lines.add'));
  await app.captureScreen('work-order-add-line');
  await app.pressControl(t('workOrders.lines.stockPart'));
  await app.enterText(t('stock.searchPlaceholder'), '13 ekran');
  await app.pressText('iPhone 13 ekran');
  await app.captureScreen('work-order-line-form');
  await app.pressControl(t('common.add'));
  await app.pressControl(t('workOrders.lines.add'));
  await app.pressControl(t('lines.labour'));
  await app.enterText(t('lines.form.description'), 'Ekran değişimi');
  await app.enterText(t('lines.form.unitPrice'), '750');
  await app.pressControl(t('common.add'));
  await app.pressControl(t('workOrders.status.advance'));
  await app.captureScreen('work-order-status');
  await app.pressControl(t('workOrders.statuses.ready'), 'radio');
  await captureAfterToast(app, 'work-order-ready');

  await app.pressControl(t('workOrders.delivery.action'));
  await app.enterText(t('payments.receivedAmount'), '2000');
  await app.page.getByRole('checkbox').click();
  await app.captureScreen('work-order-delivery');
  await app.pressControl(new RegExp(t('workOrders.delivery.collectAction', { amount: '.+' })));
  await captureAfterToast(app, 'work-order-delivered');

  await app.pressControl(t('workOrders.note.add'));
  await app.enterText(t('common.note'), 'Dokunmatik ve Face ID denendi.');
  await app.captureScreen('work-order-note');
  await app.pressControl(t('common.save'));
  await app.getText(t('workOrders.timeline.statuses.received')).scrollIntoViewIfNeeded();
  await captureAfterToast(app, 'work-order-timeline');
});

test('a new customer with long values, from intake to cancellation', async ({ app }) => {
  await openWorkOrders(app);
  await expect(app.getText(t('workOrders.noOpenOrders.title'))).toBeVisible();
  await app.captureScreen('work-orders-empty');

  await app.pressControl(t('common.new'));
  await app.pressControl(t('intake.submit'));
  await app.captureScreen('intake-errors');
  await app.enterText(t('intake.phone'), '0533 444 55 66');
  await app.enterText(t('customers.form.name'), 'Abdurrahman Muhammed Karaosmanoğullarından');
  await app.pressControl(t('devices.types.washing_machine'), 'radio');
  await app.enterText(t('devices.form.brand'), 'Arçelik');
  await app.enterText(t('workOrders.fields.fault'), 'Su boşaltmıyor, sıkarken çok ses yapıyor');
  await app.pressControl(t('intake.extras'));
  await app.enterText(t('intake.deposit'), '1234567.89');
  await app.pressControl(t('intake.submit'));
  await captureAfterToast(app, 'work-order-long-values');

  await app.pressControl(t('workOrders.payments.add'));
  await app.enterText(t('payments.receivedAmount'), '300');
  await app.captureScreen('work-order-deposit');
  await app.pressControl(t('common.save'));
  await app.pressControl(`${t('payments.void.payment.action')}: ${formatAmount(30_000)}`);
  await app.pressControl(t('payments.void.payment.action'));
  await captureAfterToast(app, 'work-order-voided-payment');

  await openDelivery(app);
  await app.captureScreen('work-order-delivery-unpriced');
  await app.pressControl(t('workOrders.keepOpen'));
  await app.pressText(t('workOrders.assignee.none'));
  await app.captureScreen('work-order-assignee');
  await app.pressControl(t('workOrders.assignee.none'), 'radio');
  await app.pressControl(t('common.edit'));
  await app.captureScreen('work-order-edit');
  await app.pressControl(t('common.close'));

  await app.pressControl(t('common.moreActions'));
  await app.captureScreen('work-order-menu');
  await app.pressControl(t('workOrders.cancellation.action'));
  await app.captureScreen('work-order-cancellation');
  await app.pressControl(t('workOrders.surplus.advance'), 'radio');
  await app.pressControl(t('workOrders.cancellation.confirm'));
  await captureAfterToast(app, 'work-order-cancelled');
});

test('an order that waits to sync', async ({ app }) => {
  await openWorkOrders(app);
  await app.disconnect();
  await app.pressControl(t('common.new'));
  await app.enterText(t('intake.phone'), '0533 444 55 66');
  await app.enterText(t('customers.form.name'), 'Emre Yıldız');
  await app.enterText(t('workOrders.fields.fault'), 'Şarj almıyor');
  await app.pressControl(t('intake.submit'));
  await expect(app.getText(t('common.pendingNumber'))).toBeVisible();
  await app.pressControl(t('common.back'));
  await app.captureScreen('work-orders-offline');
});
