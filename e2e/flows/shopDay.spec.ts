import { randomUUID } from 'node:crypto';
import { removeMicrophone } from '../support/assistantActions';
import { pickCsvFile } from '../support/filePicker';
import { expect, readMailedCode, test } from '../support/fixtures';

const SETUP_TEXT_BY_LABEL = {
  'Adınız soyadınız': 'Murat Çınar',
  'İşletme adı': 'Çınar Teknik',
  Adres: 'Bahariye Cad. 12',
  İlçe: 'Kadıköy',
  İl: 'İstanbul',
  'Vergi no veya TC kimlik no': '9876543217',
  'Vergi dairesi': 'Kadıköy',
  'Fatura seri kodu': 'CNR',
};
const CUSTOMER_FILE = {
  name: 'veresiye.csv',
  lines: ['Adı Soyadı;Cep;Bakiye', 'Ayla Kaya;0532 111 22 33;300'],
};
const STOCK_FILE = {
  name: 'stok.csv',
  lines: [
    'Ürün;Adet;Alış fiyatı;Satış fiyatı;KDV',
    'iPhone 13 ekran;3;1.200,00;2.000,00;%20',
    'Şarj kablosu;10;40,00;100,00;%20',
  ],
};

function expectText(app, text) {
  return expect(app.getText(text)).toBeVisible();
}

async function expectLabels(app, ...labels) {
  for (const label of labels) {
    const matches = app.page.getByLabel(label, { exact: true });
    await expect(matches.filter({ visible: true }).last()).toBeVisible();
  }
}

async function openQuickAdd(app, title) {
  await app.pressControl('Özet', 'tab');
  await app.pressControl('Hızlı ekle');
  await app.pressControl(title);
}

async function openWorkOrder(app) {
  await app.pressControl('İşler', 'tab');
  await app.pressControl(/Ekran kırık/);
}

async function signInWithCode(app, email) {
  await app.open();
  await app.enterText('E-posta', email);
  await app.pressControl('Giriş kodu gönder');
  await expectText(app, 'Kodu girin');
  const code = await readMailedCode(email);
  await app.page.getByRole('textbox', { name: 'Doğrulama kodu' }).first().fill(code);
}

async function setUpShop(app) {
  await signInWithCode(app, `${randomUUID()}@example.test`);
  for (const [label, text] of Object.entries(SETUP_TEXT_BY_LABEL)) await app.enterText(label, text);
  await app.pressControl('Dükkanı aç');
  await expectText(app, 'İlk adımlar');
}

async function inviteTechnician(app, email) {
  await app.pressControl('Menü', 'tab');
  await app.pressText('Ayarlar');
  await app.pressText('Ekip');
  await app.pressControl('Teknisyen davet et');
  await app.enterText('Ad soyad', 'Deniz Er');
  await app.enterText('E-posta', email);
  await app.pressControl('Daveti gönder');
  await expectText(app, 'Davet edildi');
  await app.pressControl('Geri');
}

async function enterIntegratorKey(app) {
  await app.pressText('Fatura ayarları');
  await app.pressControl('Anahtarı gir');
  await app.enterText('Entegratör anahtarı', `test-${randomUUID()}`);
  await app.pressControl('Kaydet');
  await expectText(app, 'Kayıtlı');
  await app.pressControl('Geri');
  await app.pressControl('Geri');
}

async function importFiles(app) {
  await app.pressControl('Özet', 'tab');
  await app.pressControl('Excel’den aktar');
  await pickCsvFile(app, 'Dosya seç', CUSTOMER_FILE);
  await app.pressControl('1 müşteriyi ekle');
  await app.pressControl('Müşterilere git');
  await expectText(app, '₺300,00 borç');

  await app.pressControl('Stok', 'tab');
  await app.pressControl('Excel’den aktar');
  await pickCsvFile(app, 'Dosya seç', STOCK_FILE);
  await app.pressControl('2 ürünü ekle');
  await app.pressControl('Stoğa git');
  await expectText(app, 'Şarj kablosu');
}

async function reconnectAndSync(app) {
  await app.pressControl('Özet', 'tab');
  await app.reconnect();
  await expectLabels(app, 'Eşitleme: Her şey güncel');
}

async function acceptInvitation(app, email) {
  await signInWithCode(app, email);
  await app.pressControl('Daveti kabul et');
  await expectLabels(app, 'Alacaklar: ₺300,00. 1 müşteri');
}

async function takeInDevice(app) {
  await openQuickAdd(app, 'Yeni iş emri');
  await app.enterText('Telefon numarası', '5321112233');
  await expectText(app, '₺300,00 borç');
  await app.pressControl('Ekran kırık');
  await app.pressControl(/^Kapora/);
  await app.enterText('Kapora tutarı', '500');
  await app.pressControl('İş emrini aç');
  await expectText(app, 'No bekleniyor');
}

async function reloadApp(app) {
  await app.page.reload();
  await openWorkOrder(app);
  await expectLabels(app, 'Alınan kapora: ₺500,00');
}

async function addPartAndLabour(app) {
  await app.pressControl('Parça veya işçilik ekle');
  await app.pressControl('Stoktan parça');
  await app.pressText('iPhone 13 ekran');
  await app.pressControl('Ekle');
  await app.pressControl('Parça veya işçilik ekle');
  await app.pressControl('İşçilik');
  await app.enterText('Açıklama', 'Ekran değişimi');
  await app.enterText('Birim fiyat', '500');
  await app.pressControl('Ekle');
  await app.pressControl('Durumu ilerlet');
  await app.pressControl('Hazır', 'radio');
  // (2,000 + 500) × 1.2 − 500 deposit
  await expectLabels(app, 'Kalan: ₺2.500,00');
  await app.pressControl('Geri');
}

async function sellCables(app) {
  await openQuickAdd(app, 'Yeni satış');
  await app.pressText('Ürün ara');
  await app.pressText('Şarj kablosu');
  await app.pressControl('Şarj kablosu: artır');
  await app.pressControl('Şarj kablosu: artır');
  await app.enterText('Alınan tutar', '400');
  await app.pressControl('Satışı tamamla');
  // 400 − 3 × 120
  await expectText(app, 'Satış tamamlandı');
  await expectLabels(app, 'Para üstü: ₺40,00');
  await app.pressControl('Tamam');
}

async function returnCable(app) {
  await app.pressControl(/^Bugünkü ciro: ₺300,00/);
  await app.pressControl(/Şarj kablosu/);
  await app.pressControl('İade al');
  await app.enterText('Şarj kablosu: İade miktarı', '1');
  await app.pressControl('İadeyi kaydet');
  await expectLabels(app, 'İadeden sonra: ₺240,00');
  await app.pressControl('Geri');
  await app.pressControl('Geri');
}

async function collectDebt(app) {
  await app.pressControl('Müşteriler', 'tab');
  await app.pressControl(/Ayla Kaya/);
  await app.pressControl('Tahsilat yap');
  await app.enterText('Alınan tutar', '200');
  await app.pressControl('Tahsilatı kaydet');
  await expectText(app, '₺100,00 veresiye − ₺500,00 kapora');
  await app.pressControl('Geri');
}

async function addExpense(app) {
  await openQuickAdd(app, 'Yeni gider');
  await app.enterText('Tutar', '150');
  await app.pressControl('Yemek', 'radio');
  await app.pressControl('Kaydet');
  // 500 deposit + 360 sale − 120 return + 200 collection − 150 expense
  await expectLabels(app, 'Kasa: ₺790,00. Bugün +₺790,00');
}

async function deliverDevice(app) {
  await openWorkOrder(app);
  await expectText(app, 'İş emri #1');
  await app.pressControl('Teslim et');
  await app.pressControl('Kart', 'radio');
  await app.enterText('Alınan tutar', '2000');
  await app.pressText('Kalan ₺500,00 veresiye yazılsın');
  await app.pressControl('₺2.000,00 al ve teslim et');
  await expectLabels(app, 'Veresiye yazıldı: ₺500,00');
}

async function issueInvoice(app) {
  await app.pressText('Fatura kes');
  await app.pressControl('Faturayı kes');
  await expectText(app, 'Fatura kesildi. Müşteriyle paylaşabilirsiniz.');
  await expectText(app, /^CNR\d{4}000000001$/);
  await expectLabels(app, 'Toplam: ₺3.000,00');
  await app.pressControl('Geri');
  await app.pressControl('Geri');
}

async function dictateWorkOrder(app) {
  await app.pressControl('Özet', 'tab');
  await app.pressControl('Sesli komut');
  await app.enterText('Telefon numarası', '0533 444 55 66');
  await app.pressControl('İş emrini aç');
  await expectText(app, 'İş emri #2');
  await expectText(app, 'Selin Arslan');
  await app.pressControl('Geri');
}

async function closeDay(app) {
  await app.pressControl(/^Kasa:/);
  await app.pressControl('Gün sonu');
  await expectLabels(app, 'Olması gereken: ₺790,00');
  await app.enterText('Sayılan nakit', '780');
  await expectText(app, '₺10,00 eksik');
  await app.pressControl('Günü kapat');
  // 780 counted + 2,000 by card
  await expectLabels(app, 'Kasa bakiyesi: ₺2.780,00');
  await app.pressControl('Geri');
}

async function checkReport(app) {
  // 300 opening balance − 200 collection + 500 remainder
  await expectLabels(app, 'Alacaklar: ₺600,00. 1 müşteri');
  await app.pressControl(/^Bugünkü ciro:/);
  await expectLabels(
    app,
    'Ciro: ₺2.700,00', // 2,000 part + 500 labour + 2 × 100 cables
    'Maliyet: −₺1.280,00', // 1,200 + 2 × 40
    'Brüt kâr: ₺1.420,00',
    'Giderler: −₺150,00',
    'Net kâr: ₺1.270,00',
    'Nakit: ₺940,00', // 500 + 360 − 120 + 200
    'Kart: ₺2.000,00',
    'Toplam KDV: ₺540,00',
  );
}

test("a new shop's first day on two phones adds up in the report", async ({ createPhone }) => {
  test.slow();
  const [owner, technician] = [await createPhone(), await createPhone()];
  const technicianEmail = `${randomUUID()}@example.test`;
  await removeMicrophone(owner);

  await test.step('sign up and set up the shop', () => setUpShop(owner));
  await test.step('invite a technician', () => inviteTechnician(owner, technicianEmail));
  await test.step("enter the integrator's key", () => enterIntegratorKey(owner));
  await owner.disconnect();
  await test.step('import customers and stock offline', () => importFiles(owner));
  await test.step('push the import', () => reconnectAndSync(owner));
  await test.step('accept the invitation', () => acceptInvitation(technician, technicianEmail));

  await Promise.all([owner.disconnect(), technician.disconnect()]);
  await test.step('take in a device with a deposit', () => takeInDevice(technician));
  await test.step('reload while offline', () => reloadApp(technician));
  await test.step('add a part and labour', () => addPartAndLabour(technician));
  await test.step('sell three cables', () => sellCables(technician));
  await test.step('return one cable', () => returnCable(technician));
  await test.step('collect part of the opening balance', () => collectDebt(technician));
  await test.step('add an expense', () => addExpense(technician));
  await test.step('push the offline work', () => reconnectAndSync(technician));
  await test.step('pull the offline work', () => reconnectAndSync(owner));

  await test.step('deliver the numbered order', () => deliverDevice(owner));
  await test.step('issue its invoice', () => issueInvoice(owner));
  await test.step('open an order by voice', () => dictateWorkOrder(owner));
  await test.step('close the day', () => closeDay(owner));
  await test.step('read the report', () => checkReport(owner));
});
