import { createServerShop, expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.open((await createServerShop()).owner);
});

async function startIntake(app) {
  await app.pressControl('İşler', 'tab');
  await app.pressControl('Yeni');
}

async function createWorkOrder(app) {
  await startIntake(app);
  await app.enterText('Telefon numarası', '0532 111 2233');
  await app.enterText('Ad soyad veya firma', 'Ayla Kaya');
  await app.pressControl('Ekran kırık');
  await app.pressControl('İş emrini aç');
}

test('recognises a returning customer by their number', async ({ app }) => {
  await app.pressControl('Müşteriler', 'tab');
  await app.pressControl('Müşteri ekle');
  await app.enterText('Ad soyad veya firma', 'Ayla Kaya');
  await app.enterText('Telefon', '0532 111 2233');
  await app.pressControl('Kaydet');
  await app.pressControl('Geri');
  await startIntake(app);

  await app.enterText('Telefon numarası', '5321112233');

  await expect(app.getText('Kayıtlı müşteri')).toBeVisible();
  await expect(app.getText('0 geçmiş iş')).toBeVisible();
  await app.checkAccessibility();
});

test('numbers an offline order once the phone reconnects', async ({ app }) => {
  await app.disconnect();
  await createWorkOrder(app);
  await expect(app.getText('No bekleniyor')).toBeVisible();
  await app.checkAccessibility();

  await app.reconnect();

  await expect(app.getText('İş emri #1')).toBeVisible();
  await app.pressControl('Geri');
  await app.pressControl('Özet', 'tab');
  await expect(app.page.getByRole('button', { name: 'Eşitleme: Her şey güncel' })).toBeVisible();
});

test('delivers an order that is paid in part, with the remainder on account', async ({ app }) => {
  await createWorkOrder(app);
  await app.pressControl('Parça veya işçilik ekle');
  await app.pressControl('İşçilik');
  await app.enterText('Açıklama', 'Ekran değişimi');
  await app.enterText('Birim fiyat', '1000');
  await app.pressControl('Ekle');
  await app.pressControl('Durumu ilerlet');
  await app.pressControl('Teslim edildi', 'radio');
  await app.enterText('Alınan tutar', '700');
  await app.pressText('Kalan ₺500,00 veresiye yazılsın');
  await app.checkAccessibility();

  await app.pressControl('₺700,00 al ve teslim et');

  await expect(app.getText('Müşteriye teslim edildi')).toBeVisible();
  await expect(app.page.getByLabel('Veresiye yazıldı: ₺500,00')).toBeVisible();
});
