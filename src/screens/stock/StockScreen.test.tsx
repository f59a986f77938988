import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createSale,
  createStockItem,
  createWorkOrder,
  recordPurchase,
} from '../../../packages/domain/test/builders';
import { getCashTotal, getStockQuantity } from '../../../packages/domain/test/readers';
import { createOfflinePhone, renderApp } from '../../../test/support/testPhone';
import { enterText, pressControl, setSwitch } from '../../../test/support/userActions';

async function scanBarcode(barcode) {
  await pressControl('Barkod okut');
  await enterText('Scanned code', barcode);
}

async function enterRequiredFields() {
  await enterText('Ürün adı', 'Kırılmaz cam');
  await enterText('Satış fiyatı', '150');
  await enterText('Alış fiyatı', '60');
}

/** Opens the detail of an item with 5 in stock, bought at 600 lira. */
async function openItemDetail(phone) {
  const stockItem = await createStockItem(phone);
  await renderApp(phone, 'StockItemDetail', { id: stockItem.id });
  return stockItem;
}

describe('the stock list', () => {
  it('offers a technician the first item but no import', async () => {
    await renderApp(await createOfflinePhone({ role: 'technician' }), 'Tabs', { screen: 'Stock' });

    expect(await screen.findByRole('button', { name: 'Ürün ekle' })).toBeEnabled();
    expect(screen.queryByText('Excel’den aktar')).toBeNull();
  });

  it('shows only low items under the filter of its route', async () => {
    const phone = await createOfflinePhone();
    await createStockItem(phone, { name: 'Batarya', qty: 1000, minQty: 1000 });
    await createStockItem(phone, { name: 'Kablo', qty: 9000, minQty: 1000 });

    await renderApp(phone, 'Tabs', { screen: 'Stock', params: { filter: 'low' } });

    expect(await screen.findByText('Batarya')).toBeOnTheScreen();
    expect(screen.queryByText('Kablo')).toBeNull();
  });

  it('opens the item of a scanned barcode', async () => {
    const phone = await createOfflinePhone();
    await createStockItem(phone, { barcode: '012345678905' });
    await renderApp(phone, 'Tabs', { screen: 'Stock' });

    await scanBarcode('0012345678905');

    expect(await screen.findByLabelText('Stokta: 5 adet')).toBeOnTheScreen();
  });

  it('adds an unknown barcode as a new item, and continues with that item', async () => {
    const phone = await createOfflinePhone();
    await renderApp(phone, 'Tabs', { screen: 'Stock' });
    await scanBarcode('8690000000012');
    await pressControl('Yeni ürün olarak ekle');
    await enterRequiredFields();

    await pressControl('Kaydet');

    expect(await screen.findByLabelText('Stokta: 0 adet')).toBeOnTheScreen();
    expect(await phone.listRecords('stockItems')).toMatchObject([{ barcode: '8690000000012' }]);
  });

  it('offers no new item for an unknown barcode after the trial', async () => {
    await renderApp(await createOfflinePhone({ trialAgeDays: 91 }), 'Tabs', { screen: 'Stock' });

    await scanBarcode('8690000000012');

    await screen.findByText('Stokta 8690000000012 barkodlu bir ürün yok.');
    expect(screen.queryByText('Yeni ürün olarak ekle')).toBeNull();
  });

  it('links to the settings when the camera is refused', async () => {
    const phone = await createOfflinePhone();
    phone.platform.camera.requestPermission.mockResolvedValue(false);
    await renderApp(phone, 'Tabs', { screen: 'Stock' });

    await pressControl('Barkod okut');

    expect(await screen.findByRole('button', { name: 'Ayarları aç' })).toBeEnabled();
  });
});

describe('the item form', () => {
  it('refuses a scanned duplicate barcode beside its input', async () => {
    const phone = await createOfflinePhone();
    await createStockItem(phone, { name: 'Batarya', barcode: '012345678905' });
    await renderApp(phone, 'StockItemForm');
    await enterRequiredFields();
    await scanBarcode('0012345678905');

    await pressControl('Kaydet');

    expect(await screen.findByText(/^Bu barkod şu üründe kayıtlı: Batarya/)).toBeOnTheScreen();
    expect(await phone.listRecords('stockItems')).toHaveLength(1);
  });

  async function openFromPicker(search) {
    const phone = await createOfflinePhone();
    await renderApp(phone, 'WorkOrderDetail', { id: (await createWorkOrder(phone)).id });
    await pressControl('Parça veya işçilik ekle');
    await pressControl(/^Stoktan parça/);
    await enterText('Ürün adı veya barkod', search);
    await pressControl('Ürün ekle');
  }

  it('starts with the name that the picker did not find', async () => {
    await openFromPicker('Kırılmaz cam');

    expect(await screen.findByLabelText('Ürün adı')).toHaveDisplayValue('Kırılmaz cam');
  });

  it('returns to the picker that opened it, whose search finds the new item', async () => {
    await openFromPicker('cam');
    await enterRequiredFields();

    await pressControl('Kaydet');

    expect(await screen.findByRole('button', { name: /^Kırılmaz cam/ })).toBeEnabled();
    expect(screen.getByLabelText('Ürün adı veya barkod')).toHaveDisplayValue('cam');
  });

  it.each([
    ['2.500', '2.500,00'],
    ['2,500', '2,500'],
    ['', ''],
  ])('shows the price "%s" as "%s" once its input loses focus', async (text, expected) => {
    await renderApp(await createOfflinePhone(), 'StockItemForm');
    await enterText('Satış fiyatı', text);

    await act(async () => fireEvent(screen.getByLabelText('Satış fiyatı'), 'blur'));

    expect(screen.getByLabelText('Satış fiyatı')).toHaveDisplayValue(expected);
  });

  it('saves an edit of an item that keeps its own barcode', async () => {
    const phone = await createOfflinePhone();
    const { id } = await createStockItem(phone, { barcode: '8690000000012' });
    await renderApp(phone, 'StockItemForm', { id });
    await enterText('Satış fiyatı', '1.100');

    await pressControl('Kaydet');

    await screen.findByText('Ürün kaydedildi');
    expect((await phone.getRecord('stockItems', id)).sellPrice).toBe(110_000);
  });
});

describe('the item detail', () => {
  it('stores a count as the difference from the quantity that the person saw', async () => {
    const phone = await createOfflinePhone();
    const stockItem = await openItemDetail(phone);
    await pressControl('Say / düzelt');
    await createSale(phone, { lines: [{ stockItemId: stockItem.id, qty: 1000 }] });
    await enterText('Saydığınız miktar', '3');

    await pressControl('Kaydet');

    expect(await screen.findByLabelText('Stokta: 2 adet')).toBeOnTheScreen();
  });

  it('goes below zero only after a warning', async () => {
    await openItemDetail(await createOfflinePhone());
    await pressControl('Say / düzelt');
    await pressControl('Azalt', 'radio');
    await enterText('Düşülecek miktar', '6');
    await pressControl('Kayıp', 'radio');
    await pressControl('Kaydet');

    await pressControl('Yine de devam et');

    expect(await screen.findByLabelText('Stokta: −1 adet')).toBeOnTheScreen();
  });

  it('records a purchase at a new price, paid from the cash box', async () => {
    const phone = await createOfflinePhone();
    await openItemDetail(phone);
    await pressControl('Alış gir');
    await enterText('Alınan miktar', '2');
    await enterText('Birim fiyat', '650');
    await setSwitch('Kasadan öde', true);

    await pressControl('Kaydet');

    await screen.findByText('Alış kaydedildi');
    expect(await phone.listRecords('stockItems')).toMatchObject([{ qty: 7000, buyPrice: 65_000 }]);
    expect(await getCashTotal(phone)).toBe(-156_000);
  });

  it('voids a purchase after one question', async () => {
    const phone = await createOfflinePhone();
    const stockItem = await openItemDetail(phone);
    await recordPurchase(phone, stockItem, { note: 'Fatura 18' });
    await pressControl(/Fatura 18/);
    await pressControl('Alışı iptal et');

    await pressControl('Alışı iptal et');

    await screen.findByText('Alış iptal edildi');
    expect(await getStockQuantity(phone, stockItem)).toBe(5000);
  });

  it('deletes the item after one question', async () => {
    const phone = await createOfflinePhone();
    await openItemDetail(phone);
    await pressControl('Diğer işlemler');
    await pressControl('Ürünü sil');

    await pressControl('Ürünü sil');

    await screen.findByText('Ürün silindi');
    expect(await phone.listRecords('stockItems')).toMatchObject([{ deleted: true }]);
  });
});
