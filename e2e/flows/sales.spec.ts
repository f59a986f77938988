import { createServerShop, expect, test } from '../support/fixtures';

test('sells two of a scanned item for cash, then takes one back', async ({ app }) => {
  await app.open((await createServerShop({ hasDemoData: true })).owner);
  await app.pressControl('Menü', 'tab');
  await app.pressText('Satışlar');
  await app.checkAccessibility();

  await test.step('fill the cart', async () => {
    await app.pressControl('Yeni');
    await app.pressControl('Okut');
    await app.enterText('Scanned code', '8690000000159');
    await app.page.keyboard.press('Enter');
    await expect(app.getText('₺240,00')).toBeVisible();
    await app.pressControl('Tamam');
    await expect(app.page.getByRole('dialog')).toBeHidden();
    await app.pressControl('Termal macun 4 g: artır');
    await app.enterText('Alınan tutar', '500');
    await app.checkAccessibility();
  });

  await test.step('complete the sale', async () => {
    await app.pressControl('Satışı tamamla');
    await expect(app.page.getByRole('heading', { name: /^Satış #\d+$/ })).toBeVisible();
    await expect(app.page.getByRole('group', { name: 'Para üstü: ₺20,00' })).toBeVisible();
    await app.checkAccessibility();
    await app.pressControl('Tamam');
  });

  await test.step('return one unit', async () => {
    await app.enterText('Ürün, müşteri veya satış no', 'macun');
    await app.pressText('Termal macun 4 g');
    await app.pressControl('İade al');
    await app.enterText('Termal macun 4 g: İade miktarı', '1');
    await app.checkAccessibility();
    await app.pressControl('İadeyi kaydet');
    await expect(app.page.getByRole('group', { name: 'İadeden sonra: ₺240,00' })).toBeVisible();
    await app.checkAccessibility();
  });
});
