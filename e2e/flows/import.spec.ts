import { createServerShop, expect, test } from '../support/fixtures';
import { pickCsvFile, pickFile } from '../support/filePicker';

const CUSTOMER_FILE = {
  name: 'veresiye.csv',
  lines: [
    'Veresiye defteri',
    'ADI SOYADI;CEP;BAKİYE',
    'İsmail Işık;0532 111 22 33;1.250,50 TL',
    'Şule Güneş;0532 11;40',
  ],
};

async function openSettingsEntry(app, title) {
  await app.pressControl('Menü', 'tab');
  await app.pressText('Ayarlar');
  await app.pressText(title);
}

test('imported customers reach a second phone with their balances', async ({
  app,
  createPhone,
}) => {
  const { owner, technician } = await createServerShop();
  await app.open(owner);
  await openSettingsEntry(app, 'İçe aktar');
  await app.checkAccessibility();

  await pickCsvFile(app, 'Dosya seç', CUSTOMER_FILE);
  await expect(app.getText('Satır 4 · CEP · “0532 11”')).toBeVisible();
  await app.checkAccessibility();
  await app.pressControl('1 müşteriyi ekle');
  await app.pressControl('Müşterilere git');
  await expect(app.getText('İsmail Işık')).toBeVisible();

  const secondPhone = await createPhone();
  await secondPhone.open(technician);
  await secondPhone.pressControl('Müşteriler', 'tab');
  await expect(secondPhone.getText('₺1.250,50 borç')).toBeVisible();
});

test("importing a shop's own export offline adds nothing", async ({ app }, testInfo) => {
  const exportPath = testInfo.outputPath('export.xlsx');
  await app.open((await createServerShop({ hasDemoData: true })).owner);
  await app.disconnect();
  await openSettingsEntry(app, 'Dışa aktar');
  await app.checkAccessibility();
  const download = app.page.waitForEvent('download');
  await app.pressControl('Excel dosyasını paylaş');
  await (await download).saveAs(exportPath);

  await app.pressControl('Geri');
  await app.pressText('İçe aktar');
  await pickFile(app, 'Dosya seç', exportPath);

  await expect(app.page.getByLabel('Hatalı: 0')).toBeVisible();
  await expect(app.getText('Eklenecek kayıt yok')).toBeVisible();
});
