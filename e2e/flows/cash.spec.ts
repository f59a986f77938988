import { createServerShop, expect, test } from '../support/fixtures';

async function openCashBox(app) {
  await app.pressControl('Menü', 'tab');
  await app.pressText('Gelir, gider ve gün sonu');
}

test('a collection lowers the debt and enters the cash box', async ({ app }) => {
  await app.open((await createServerShop()).owner);
  await app.pressControl('Müşteriler', 'tab');
  await app.pressControl('Müşteri ekle');
  await app.enterText('Ad soyad veya firma', 'Ayla Kaya');
  await app.enterText('Telefon', '0532 111 22 33');
  await app.pressControl('Kaydet');
  await app.pressControl('Açılış bakiyesi ekle');
  await app.enterText('Tutar', '600');
  await app.pressControl('Kaydet');
  await expect(app.page.getByLabel('Borcu: ₺600,00')).toBeVisible();

  await app.pressControl('Tahsilat yap');
  await app.enterText('Alınan tutar', '250');
  await app.checkAccessibility();
  await app.pressControl('Tahsilatı kaydet');

  await expect(app.page.getByLabel('Borcu: ₺350,00')).toBeVisible();
  await app.checkAccessibility();
  await app.pressControl('Geri');
  await openCashBox(app);
  await expect(app.page.getByLabel('Kasa bakiyesi: ₺250,00')).toBeVisible();
});

test("a technician's offline expense reaches the owner's cash box", async ({
  app,
  createPhone,
}) => {
  const shop = await createServerShop();
  await app.open(shop.technician);
  await app.disconnect();
  await openCashBox(app);

  await app.pressControl('Gider ekle');
  await app.enterText('Tutar', '120,50');
  await app.pressControl('Yemek', 'radio');
  await app.checkAccessibility();
  await app.pressControl('Kaydet');
  await expect(app.page.getByLabel('Kasa bakiyesi: −₺120,50')).toBeVisible();
  await app.reconnect();

  const ownerApp = await createPhone();
  await ownerApp.open(shop.owner);
  await openCashBox(ownerApp);
  await expect(ownerApp.page.getByLabel('Kasa bakiyesi: −₺120,50')).toBeVisible();
  await ownerApp.checkAccessibility();
});

test('a day close brings the cash to what was counted', async ({ app }) => {
  await app.open((await createServerShop()).owner);
  await openCashBox(app);
  await app.pressControl('Gelir ekle');
  await app.enterText('Tutar', '500');
  await app.pressControl('Kaydet');

  await app.pressControl('Gün sonu');
  await app.enterText('Sayılan nakit', '480');
  await expect(app.getText('₺20,00 eksik')).toBeVisible();
  await app.checkAccessibility();
  await app.pressControl('Günü kapat');

  await expect(app.page.getByLabel('Kasa bakiyesi: ₺480,00')).toBeVisible();
  await expect(app.getText('Sayım farkı')).toBeVisible();
});
