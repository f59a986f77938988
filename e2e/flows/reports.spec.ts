import { createServerShop, expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.open((await createServerShop({ hasDemoData: true })).owner);
});

test('the dashboard shows every figure without scrolling', async ({ app }) => {
  for (const name of [
    /^Kasa:/,
    /^Bugünkü ciro:/,
    /^Alacaklar:/,
    /^Azalan stok:/,
    /^Hazır:/,
    /^Sesli komut/,
  ]) {
    await expect(app.page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
  }
  await app.checkAccessibility();
});

test("the turnover leads to the report, which charts last week's", async ({ app }) => {
  await app.pressControl(/^Bugünkü ciro:/);
  await app.pressControl('Tarih');

  await app.pressControl('Geçen hafta', 'radio');

  await expect(app.getText('Pzt')).toBeVisible();
  await app.checkAccessibility();
});
