import { randomUUID } from 'node:crypto';
import { t } from '../../src/i18n';
import { createServerShop, expect, readMailedCode, test } from '../support/fixtures';

async function openMenuEntry(app, route) {
  await app.pressControl(t('navigation.Menu'), 'tab');
  await app.pressText(t(`navigation.${route}`));
}

test('sign-in and setup', async ({ app }) => {
  const email = `${randomUUID().slice(0, 8)}@example.test`;
  await app.open();
  await app.captureScreen('sign-in');

  await app.pressControl(t('auth.usePassword'));
  await app.enterText(t('auth.email'), email);
  await app.enterText(t('auth.password'), 'wrong-password');
  await app.pressControl(t('auth.signIn'));
  await expect(app.getText(t('errors.wrong_credentials'))).toBeVisible();
  await app.captureScreen('sign-in-wrong-password');

  await app.pressControl(t('auth.useCode'));
  await app.pressControl(t('auth.sendCode'));
  await expect(app.getText(t('auth.code.title'))).toBeVisible();
  const code = await readMailedCode(email);
  await app.page.keyboard.type(code.slice(0, 3), { delay: 100 });
  await app.captureScreen('sign-in-code');

  await app.page.keyboard.type(code.slice(3), { delay: 100 });
  await expect(app.getText(t('setup.title'))).toBeVisible();
  await app.captureScreen('setup');
});

test('settings and staff', async ({ app }) => {
  await app.open((await createServerShop()).owner);
  await app.pressControl(t('navigation.Menu'), 'tab');
  await app.captureScreen('menu');
  await app.pressText(t('navigation.Settings'));
  await app.captureScreen('settings');

  await app.pressText(t('staff.title'));
  await app.pressControl(t('staff.invite'));
  await app.enterText(t('staff.name'), 'Deniz Er');
  await app.enterText(t('auth.email'), 'deniz@example.test');
  await app.captureScreen('staff-invitation');
  await app.pressControl(t('staff.sendInvitation'));
  await expect(app.getText(t('staff.invited'))).toBeVisible();
  await app.captureScreen('staff');
  await app.pressControl(t('common.back'));

  await app.pressText(t('settings.password.change'));
  await app.pressControl(t('settings.sendCode'));
  await expect(app.getText(t('settings.password.label'))).toBeVisible();
  await app.captureScreen('settings-password');
  await app.pressControl(t('common.close'));

  await app.pressText(t('settings.deletion.title'));
  await app.captureScreen('settings-account-deletion');
});

test('sync while offline', async ({ app }) => {
  await app.open((await createServerShop()).owner);
  await app.disconnect();
  await openMenuEntry(app, 'Settings');
  await app.pressText(t('settings.business'));
  await app.enterText(t('setup.name'), 'Usta Teknik Servis');
  await app.captureScreen('settings-business');
  await app.pressControl(t('common.save'));
  await expect(app.getText(t('common.saved'))).toBeVisible();
  await expect(app.getText(t('common.saved'))).toBeHidden();
  await app.pressControl(t('auth.signOut'));
  await app.captureScreen('settings-sign-out-warning');
  await app.pressControl(t('common.cancel'));
  await app.pressControl(t('common.back'));

  await app.pressText(t('navigation.Sync'));
  await expect(app.getText(t('sync.mutations.updateBusiness'))).toBeVisible();
  await app.captureScreen('sync-offline');
});

test('an expired trial', async ({ app }) => {
  await app.open((await createServerShop({ trialAgeDays: 91 })).owner);
  await app.captureScreen('dashboard-read-only');
  await app.pressControl(t('navigation.WorkOrders'), 'tab');
  await app.captureScreen('work-orders-read-only');
  await openMenuEntry(app, 'Settings');
  await app.pressControl('Developer panel');
  await app.pressControl('transfer', 'radio');
  await app.page.keyboard.press('Escape');

  await app.pressControl(t('subscription.plans'));
  await expect(app.getText(t('subscription.buy'))).toBeVisible();
  await app.captureScreen('subscription-expired');
  await app.pressControl(t('subscription.buy'));
  await expect(app.getText(t('subscription.results.pending'))).toBeVisible();
  await app.captureScreen('subscription-transfer');
});
