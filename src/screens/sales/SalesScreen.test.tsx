import { screen } from '@testing-library/react-native';
import {
  createCustomer,
  createSale,
  createStockItem,
  createWorkOrder,
  payWorkOrder,
} from '../../../packages/domain/test/builders';
import { createOfflinePhone, renderApp } from '../../../test/support/testPhone';
import { enterText, pressControl, setSwitch } from '../../../test/support/userActions';

/** Opens a new sale and scans one item of 1,200 lira gross. The scanner stays open. */
async function scanIntoNewSale(phone, itemOverrides = {}) {
  await createStockItem(phone, { barcode: '8690000000012', ...itemOverrides });
  await renderApp(phone, 'NewSale');
  await pressControl('Okut');
  await enterText('Scanned code', '8690000000012');
  await screen.findAllByLabelText('Toplam: ₺1.200,00');
}

async function openFilledCart(phone, itemOverrides?) {
  await scanIntoNewSale(phone, itemOverrides);
  await pressControl('Tamam');
}

async function completeSale() {
  await pressControl('Satışı tamamla');
  await screen.findByText('Satış tamamlandı');
}

/** Opens the return form of a cash sale of three chargers at 120 lira gross each. */
async function openReturnForm(phone) {
  const lines = [{ qty: 3000, unitPrice: 10_000 }];
  const { id } = await createSale(phone, { lines, payments: [{ amount: 36_000 }] });
  await renderApp(phone, 'SaleDetail', { id });
  await pressControl('İade al');
}

describe('a new sale', () => {
  it('takes several scanned items out of stock', async () => {
    const phone = await createOfflinePhone();
    await createStockItem(phone, { name: 'Kablo', barcode: '8690000000029' });
    await scanIntoNewSale(phone);
    await enterText('Scanned code', '8690000000029');
    await pressControl('Tamam');
    await pressControl('Kablo: artır');

    await completeSale();

    expect(await phone.listRecords('stockItems')).toMatchObject([{ qty: 3000 }, { qty: 4000 }]);
  });

  it('adds the item that is created for an unknown barcode', async () => {
    await renderApp(await createOfflinePhone(), 'NewSale');
    await pressControl('Okut');
    await enterText('Scanned code', '8690000000012');
    await pressControl('Yeni ürün olarak ekle');
    await enterText('Ürün adı', 'Kılıf');
    await enterText('Satış fiyatı', '100');
    await enterText('Alış fiyatı', '60');

    await pressControl('Kaydet');

    await pressControl('Tamam');
    expect(await screen.findByLabelText('Toplam · Nakit: ₺120,00')).toBeOnTheScreen();
  });

  it('shows the change on a receipt that awaits its number', async () => {
    await openFilledCart(await createOfflinePhone());
    await enterText('Alınan tutar', '1.500');

    await completeSale();

    expect(screen.getByLabelText('Para üstü: ₺300,00')).toBeOnTheScreen();
    expect(screen.getByText('Satış · No bekleniyor')).toBeOnTheScreen();
  });

  it('records one payment for each method of a split', async () => {
    const phone = await createOfflinePhone();
    await openFilledCart(phone);
    await pressControl('Ödemeyi böl');
    await enterText('Nakit alınan', '200');
    await pressControl('Kartla alınan: Kalanı');

    await completeSale();

    expect(await phone.listRecords('payments')).toMatchObject([
      { method: 'cash', amount: 20_000 },
      { method: 'card', amount: 100_000 },
    ]);
  });

  it('asks for a customer for a remainder, by the inputs and in a toast', async () => {
    await openFilledCart(await createOfflinePhone());
    await enterText('Alınan tutar', '200');

    await pressControl('Satışı tamamla');

    expect(await screen.findAllByText('Veresiye için müşteri seçin.')).toHaveLength(2);
  });

  it('posts a ticked remainder to the chosen customer', async () => {
    const phone = await createOfflinePhone();
    await createCustomer(phone);
    await openFilledCart(phone);
    await pressControl('Müşteri seç (isteğe bağlı)');
    await pressControl(/Ayla Kaya/);
    await enterText('Alınan tutar', '200');
    await pressControl(/Kalan ₺1.000,00 veresiye yazılsın/, 'checkbox');

    await completeSale();

    expect(await phone.listRecords('customers')).toMatchObject([{ balance: 100_000 }]);
  });

  it('charges the total that a discount sets', async () => {
    const phone = await createOfflinePhone();
    await openFilledCart(phone);
    await pressControl('İndirim ekle');
    await pressControl('Düz hesap', 'radio');
    await enterText('Toplam kaç olsun?', '1.150');
    await pressControl('Uygula');

    await completeSale();

    expect(await phone.listRecords('sales')).toMatchObject([{ total: 115_000, paid: 115_000 }]);
  });

  it('sells a typed line at a price that includes VAT', async () => {
    const phone = await createOfflinePhone();
    await renderApp(phone, 'NewSale');
    await pressControl('Stok dışı ürün');
    await enterText('Açıklama', 'Kılıf');
    await enterText('Miktar', '3');
    await enterText('Birim fiyat', '100');
    await setSwitch('KDV dahil', true);
    await pressControl('Ekle');

    await completeSale();

    expect(await phone.listRecords('lines')).toMatchObject([{ net: 25_000, gross: 30_000 }]);
  });

  it('saves nothing when the negative stock warning is declined', async () => {
    const phone = await createOfflinePhone();
    await openFilledCart(phone, { qty: 0 });
    await pressControl('Satışı tamamla');

    await pressControl('Vazgeç');

    expect(await phone.listRecords('sales')).toEqual([]);
  });

  it('asks before discarding a filled cart', async () => {
    await openFilledCart(await createOfflinePhone());

    await pressControl('Kapat');

    expect(await screen.findByText('Değişiklikler kaydedilmedi')).toBeOnTheScreen();
  });
});

describe('a return', () => {
  it('refunds part of a line', async () => {
    await openReturnForm(await createOfflinePhone());
    await enterText('Şarj adaptörü: İade miktarı', '1');

    await pressControl('İadeyi kaydet');

    expect(await screen.findByText('−₺120,00')).toBeOnTheScreen();
  });

  it('credits an unpaid sale to the account although a deposit outweighs its debt', async () => {
    const phone = await createOfflinePhone();
    const order = await createWorkOrder(phone);
    await payWorkOrder(phone, order, 200_000);
    const sale = await createSale(phone, { customerId: order.customerId, payments: [] });

    await renderApp(phone, 'SaleReturn', { saleId: sale.id });

    expect(await screen.findByRole('radio', { name: 'Hesaba' })).toBeChecked();
  });

  it('refuses more than was sold', async () => {
    await openReturnForm(await createOfflinePhone());
    await enterText('Şarj adaptörü: İade miktarı', '4');

    await pressControl('İadeyi kaydet');

    expect(await screen.findByText('En fazla 3 adet iade alabilirsiniz.')).toBeOnTheScreen();
  });
});

describe('the sale detail', () => {
  it('moves a voided payment to the customer’s account', async () => {
    const phone = await createOfflinePhone();
    const { id } = await createSale(phone, { customerId: (await createCustomer(phone)).id });
    await renderApp(phone, 'SaleDetail', { id });
    await pressControl('Ödemeyi iptal et: ₺1.200,00');

    await pressControl('Ödemeyi iptal et');

    expect(await screen.findByText('₺1.200,00 borç')).toBeOnTheScreen();
  });
});

describe('the sales list', () => {
  it('disables the first sale once the trial has expired', async () => {
    await renderApp(await createOfflinePhone({ trialAgeDays: 91 }), 'Sales');

    expect(await screen.findByRole('button', { name: 'Satış yap' })).toBeDisabled();
  });
});
