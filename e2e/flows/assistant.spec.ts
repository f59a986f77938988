import { refuseMicrophone, removeMicrophone, typeCommand } from '../support/assistantActions';
import { createServerShop, expect, test } from '../support/fixtures';

test('opens a work order that was spoken offline', async ({ app }) => {
  await removeMicrophone(app);
  await app.open((await createServerShop()).owner);
  await app.disconnect();

  await app.pressControl('Sesli komut');
  await expect(app.getText('Komut sıraya alındı')).toBeVisible();
  await app.checkAccessibility();
  await app.page.reload();
  await expect(app.getText('1 komut sırada bekliyor')).toBeVisible();

  await app.reconnect();
  await app.pressControl('İncele');
  await app.enterText('Telefon numarası', '0532 111 22 33');
  await app.checkAccessibility();
  await app.pressControl('İş emrini aç');

  await expect(app.getText('İş emri #1')).toBeVisible();
});

test('answers a typed question when the microphone is refused', async ({ app }) => {
  await refuseMicrophone(app);
  await app.open((await createServerShop({ hasDemoData: true })).owner);

  await app.pressControl('Sesli komut');
  await expect(app.getText('Mikrofon izni gerekli')).toBeVisible();
  await app.checkAccessibility();

  await typeCommand(app, 'Hangi ürünler azaldı?');
  await expect(app.getText('Redmi Note 12 şarj soketi')).toBeVisible();
  await app.checkAccessibility();
  await app.pressControl('Azalan ürünleri aç');

  await expect(app.page.getByRole('radio', { name: /^Azalan/ })).toBeChecked();
});
