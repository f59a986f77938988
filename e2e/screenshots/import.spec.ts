import { t } from '../../src/i18n';
import { pickCsvFile } from '../support/filePicker';
import { createServerShop, expect, test } from '../support/fixtures';

const CUSTOMER_FILE = {
  name: 'Veresiye defteri.csv',
  lines: [
    'Adı Soyadı;Cep;Bakiye;Grup',
    'Karadeniz Soğutma Sistemleri San. Tic. AŞ;0216 330 11 22;1.234.567,89;Bayi',
    'İsmail Işık;0532 111 44 55;-200',
    'Şule Güneş;0532 11;40',
    'Ayla Kaya;0532 111 22 33;',
    ...Array.from({ length: 3000 }, (_row, index) => `Can Demir ${index};${5_331_000_000 + index}`),
    'Toplam;;1.234.407,89',
  ],
};

async function openSettings(app) {
  await app.open((await createServerShop({ hasDemoData: true })).owner);
  await app.disconnect();
  await app.pressControl(t('navigation.Menu'), 'tab');
  await app.pressText(t('navigation.Settings'));
}

test('import and export', async ({ app }) => {
  await openSettings(app);
  await app.pressText(t('settings.export'));
  await expect(app.getText(t('spreadsheets.sheets.cashMoves'))).toBeVisible();
  await app.captureScreen('export');
  await app.pressControl(t('common.back'));

  await app.pressText(t('settings.import'));
  await app.captureScreen('import-1-start');
  await app.pressControl(t('spreadsheets.sheets.stockItems'), 'radio');
  await pickCsvFile(app, t('spreadsheets.import.pickFile'), { name: 'stok.xls', lines: [] });
  await expect(app.getText(t('spreadsheets.fileErrors.xls'))).toBeVisible();
  await app.captureScreen('import-2-file-error');

  const lines = ['Ürün;Adet;Etiket', 'iPhone 16 ekran;4;2.450,00'];
  await pickCsvFile(app, t('spreadsheets.import.pickFile'), { name: 'stok.csv', lines });
  await expect(app.getText('Etiket')).toBeVisible();
  await app.captureScreen('import-3-missing-column');
  await app.pressText('Etiket');
  await app.captureScreen('import-4-column-sheet');
  await app.pressControl(t('spreadsheets.fields.sellPrice'), 'radio');
  await app.captureScreen('import-5-stock-preview');
  await app.pressControl(t('spreadsheets.import.kinds.stock.action', { recordCount: 1 }));
  await expect(app.getText(t('spreadsheets.import.run.complete'))).toBeVisible();
  await app.captureScreen('import-5-stock-done');
  await app.pressControl(t('common.back'));

  await app.pressText(t('settings.import'));
  await pickCsvFile(app, t('spreadsheets.import.pickFile'), CUSTOMER_FILE);
  await expect(app.getText(t('spreadsheets.import.problems.title'))).toBeVisible();
  await app.captureScreen('import-6-customer-preview');
  await app.getText(t('spreadsheets.skipped.total')).scrollIntoViewIfNeeded();
  await app.captureScreen('import-7-skipped-rows');

  await app.pressControl(t('spreadsheets.import.kinds.customers.action', { recordCount: 3002 }));
  await expect(app.getText(/^[1-9][\d.,]{2,} \/ 3[.,]002$/)).toBeVisible();
  await app.captureScreen('import-8-progress', { isMoving: true });
  await app.pressControl(t('spreadsheets.import.run.stop'));
  await expect(app.getText(t('spreadsheets.import.kinds.customers.open'))).toBeVisible();
  await app.captureScreen('import-9-stopped');
});

test('an export under way', async ({ app }) => {
  await openSettings(app);
  await app.pressText(t('settings.export'));
  // The export goes on from a timer with no delay after each page. Without it, it stays at the first.
  await app.page.evaluate(() => {
    const startTimer = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler, delayMs) => (delayMs === undefined ? 0 : startTimer(handler, delayMs)),
    });
  });

  await app.pressControl(t('spreadsheets.export.action'));

  await expect(app.getText(t('spreadsheets.export.stayHint'))).toBeVisible();
  await app.captureScreen('export-progress', { isMoving: true });
});
