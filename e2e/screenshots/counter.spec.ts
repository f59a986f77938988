import { readFile } from 'node:fs/promises';
import { getLanguage, t } from '../../src/i18n';
import { createServerShop, expect, test } from '../support/fixtures';
import { waitUntilStable } from '../support/screenshots';

async function openDemoShop(app, tabName) {
  await app.open((await createServerShop({ hasDemoData: true })).owner);
  await app.pressControl(t(`navigation.${tabName}`), 'tab');
}

/** Drags through `points`, each a share of the width and the height of `pad`. */
async function drawStroke(page, pad, points) {
  const { mouse } = page;
  // A capture ends by resizing the page, after which the sheet slides to its new position.
  await waitUntilStable(page);
  await pad.hover();
  const box = await pad.boundingBox();
  for (const [index, [x, y]] of points.entries()) {
    await mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 6 });
    if (index === 0) await mouse.down();
  }
  await mouse.up();
}

async function readDocument(app, kind) {
  const download = app.page.waitForEvent('download');
  await app.pressControl(`${t('documents.print')}: ${t(`documents.orderDocuments.${kind}.title`)}`);
  return readFile(await (await download).path(), 'utf8');
}

test('an intake with photos, a lock and a signature, to its tracking page', async ({
  app,
  createPhone,
}) => {
  const { page } = app;
  const sheet = page.getByRole('dialog');
  await openDemoShop(app, 'WorkOrders');
  await app.pressControl(t('common.new'));
  await app.enterText(t('intake.phone'), '0532 111 22 33');
  await app.pressControl('iPhone 13', 'radio');
  await page.getByRole('switch').first().click();
  await app.captureScreen('counter-warranty');
  await app.enterText(t('workOrders.fields.fault'), 'Dokunmatik çalışmıyor');
  await app.enterText(t('workOrders.fields.estimate'), '4200');
  await app.pressText(t('common.pickDate'));
  await app.pressText(t('common.tomorrow'));

  await app.pressControl(t('intake.extras'));
  await app.pressText(t('attachments.photos.title'));
  await app.pressControl(t('attachments.photos.take'));
  await app.captureScreen('counter-camera');
  await app.pressControl(t('attachments.photos.take'));
  await app.pressControl(t('common.done'));
  await app.pressText(t('screenLock.title'));
  await app.pressControl(t('screenLock.kinds.pattern.name'), 'radio');
  await app.pressControl(t('common.save'));
  await app.captureScreen('counter-pattern-empty');
  await drawStroke(page, sheet.locator('svg').first(), [
    [0.17, 0.17],
    [0.17, 0.83],
    [0.83, 0.17],
  ]);
  await expect(sheet.getByRole('textbox')).toHaveValue('14753');
  await app.captureScreen('counter-pattern');
  await app.pressControl(t('common.save'));
  await app.pressText(t('attachments.signature.title'));
  await app.captureScreen('counter-signature-empty');
  await drawStroke(page, sheet.locator('svg').first(), [
    [0.2, 0.7],
    [0.3, 0.2],
    [0.35, 0.8],
    [0.5, 0.4],
    [0.8, 0.5],
  ]);
  await app.captureScreen('counter-signature');
  await app.pressControl(t('attachments.signature.save'));
  await app.enterText(t('intake.deposit'), '1000');
  await app.captureScreen('counter-extras');

  await page.route('**/attachments/**', (route) => route.abort());
  await app.pressControl(t('intake.submit'));
  await expect(app.getText(t('common.retry'))).toBeVisible();
  await app.captureScreen('counter-saved');
  await app.getText(t('common.retry')).scrollIntoViewIfNeeded();
  await app.captureScreen('counter-upload-failed');
  await page.unroute('**/attachments/**');
  await app.pressControl(t('attachments.photos.numberedTitle', { number: 1 }));
  await app.captureScreen('counter-photo');
  await page.keyboard.press('Escape');

  await app.pressControl(t('documents.print'));
  await app.captureScreen('counter-documents');
  const printouts = [];
  for (const [kind, width, height] of [
    ['a4Receipt', 688, 800],
    ['thermalReceipt', 270, 840],
    ['deviceLabel', 189, 113],
  ]) {
    printouts.push({ kind, size: { width, height }, html: await readDocument(app, kind) });
  }
  await page.keyboard.press('Escape');

  const customerPhone = await createPhone();
  const trackingPath = printouts[0].html.match(/\/track\/\w+/)[0];
  await customerPhone.page.goto(process.env.TEST_SERVER_URL + trackingPath);
  await customerPhone.captureScreen('counter-tracking-received');
  await app.pressControl(t('workOrders.status.advance'));
  await app.pressControl(t('workOrders.statuses.ready'), 'radio');
  await expect(app.getText(t('messages.notify'))).toBeVisible();
  await expect(app.getText(t('common.retry'))).toBeHidden();
  await app.captureScreen('counter-ready');
  await app.pressControl(t('messages.notify'));
  await app.captureScreen('counter-message');
  await customerPhone.page.reload();
  await customerPhone.captureScreen('counter-tracking-ready');
  await customerPhone.page.goto(`${process.env.TEST_SERVER_URL}/track/unknown`);
  await customerPhone.captureScreen('counter-tracking-unknown');

  for (const { kind, size, html } of printouts) {
    await customerPhone.page.setViewportSize(size);
    await customerPhone.page.setContent(html);
    await customerPhone.page.screenshot({
      path: `screenshots/${getLanguage()}-print/${kind}.png`,
      fullPage: true,
    });
    const pdf = await customerPhone.page.pdf({ preferCSSPageSize: true });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  }
});

test('the scanner, the debt reminder and the settings', async ({ app }) => {
  await openDemoShop(app, 'WorkOrders');
  await app.pressControl(t('workOrders.scan.title'));
  await app.captureScreen('counter-scanner');
  await app.page.keyboard.press('Escape');

  await app.pressControl(t('navigation.Customers'), 'tab');
  await app.page.getByRole('button', { name: /Deniz Eczanesi.*0\d{3} \d{3}/ }).click();
  await expect(app.getText(t('messages.remind'))).toBeVisible();
  await app.captureScreen('counter-balance');
  await app.pressControl(t('messages.remind'));
  await app.captureScreen('counter-reminder');
  await app.page.keyboard.press('Escape');
  await app.pressControl(t('common.back'));

  await app.pressControl(t('navigation.Menu'), 'tab');
  await app.pressText(t('navigation.Settings'));
  await app.pressText(t('documents.termsSetting.title'));
  await app.captureScreen('counter-terms-setting');
  await app.page.keyboard.press('Escape');
  await app.pressText(t('warranty.setting.title'));
  await app.captureScreen('counter-warranty-setting');
});
