import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  addLedgerEntry,
  addWorkOrderLine,
  createStockItem,
  createWorkOrder,
  payWorkOrder,
} from '../../../../packages/domain/test/builders';
import { createOfflinePhone, renderApp } from '../../../../test/support/testPhone';
import { enterText, pressControl } from '../../../../test/support/userActions';

/** By default the order has one line of 1,200 lira gross, and no payment. */
async function renderOrder({ lines = [{}], paid = 0, status = 'received', ...details } = {}) {
  const phone = await createOfflinePhone();
  const order = await createWorkOrder(phone, details);
  for (const line of lines) await addWorkOrderLine(phone, order, line);
  if (paid > 0) await payWorkOrder(phone, order, paid);
  await phone.saveMutation('setWorkOrderStatus', { id: order.id, status });
  await renderApp(phone, 'WorkOrderDetail', { id: order.id });
  return phone;
}

describe('the order', () => {
  it('does not offer an earlier status', async () => {
    await renderOrder({ status: 'repairing' });

    await pressControl('Durum: Onarımda');

    expect(await screen.findByRole('radio', { name: 'Arıza tespiti' })).toBeDisabled();
  });

  it('shows an edited fault', async () => {
    await renderOrder();
    await pressControl('Düzenle');
    await pressControl('Şarj almıyor');

    await pressControl('Kaydet');

    expect(await screen.findByText('Ekran kırık, Şarj almıyor')).toBeOnTheScreen();
  });

  it('adds an assignment to the timeline', async () => {
    await renderOrder();
    await pressControl('Teknisyen: Atanmadı');

    await pressControl('Can Aydın', 'radio');

    expect(await screen.findByText('Can Aydın işe atandı')).toBeOnTheScreen();
  });

  it('adds a note to the timeline', async () => {
    await renderOrder();
    await pressControl('Not ekle');
    await enterText('Not', 'Face ID denendi.');

    await pressControl('Kaydet');

    expect(await screen.findByText('Face ID denendi.')).toBeOnTheScreen();
  });
});

describe('after the trial', () => {
  it('disables every control that would change the order', async () => {
    const phone = await createOfflinePhone();
    const { id } = await createWorkOrder(phone);
    phone.setTime('2099-01-01T09:00:00.000Z');

    await renderApp(phone, 'WorkOrderDetail', { id });

    for (const name of [
      'Durum: Alındı',
      'Parça veya işçilik ekle',
      'Ödeme al',
      'Düzenle',
      'Teknisyen: Atanmadı',
      'Not ekle',
      'Durumu ilerlet',
    ]) {
      expect(await screen.findByRole('button', { name })).toBeDisabled();
    }
  });
});

describe('the lines', () => {
  it('warns before a scanned part takes the stock below zero', async () => {
    const phone = await renderOrder({ lines: [] });
    await createStockItem(phone, { barcode: '8690000000012', qty: 0 });
    await pressControl('Parça veya işçilik ekle');
    await pressControl('Barkod okut');
    await enterText('Scanned code', '8690000000012');
    await screen.findByLabelText('Miktar');

    await pressControl('Ekle');

    expect(await screen.findByText('Stok eksiye düşecek')).toBeOnTheScreen();
    expect(await phone.listRecords('lines')).toEqual([]);
  });

  it('recalculates the total when a price changes', async () => {
    await renderOrder();
    await pressControl('Ekran değişimi');
    await enterText('Birim fiyat', '500');

    await pressControl('Kaydet');

    expect(await screen.findByLabelText('Toplam: ₺600,00')).toBeOnTheScreen();
  });

  it('discounts 120 when an order of 1,320 is settled for 1,200', async () => {
    await renderOrder({ lines: [{ unitPrice: 110_000 }] });
    await pressControl('İndirim ekle');
    await pressControl('Düz hesap', 'radio');
    await enterText('Toplam kaç olsun?', '1.200');

    await pressControl('Uygula');

    expect(await screen.findByLabelText('İndirim: −₺120,00')).toBeOnTheScreen();
  });
});

describe('the payments', () => {
  it('records a payment of 300 once when save is tapped twice', async () => {
    const phone = await renderOrder();
    await pressControl('Ödeme al');
    await enterText('Alınan tutar', '300');
    const saveButton = screen.getByRole('button', { name: 'Kaydet' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await screen.findByLabelText('Kalan: ₺900,00');
    expect(await phone.listRecords('cashMoves')).toMatchObject([{ amount: 30_000 }]);
    expect(await phone.listRecords('ledgerEntries')).toMatchObject([{ amount: -30_000 }]);
  });

  it('makes a voided payment due again', async () => {
    await renderOrder({ paid: 30_000 });
    await pressControl('Ödemeyi iptal et: ₺300,00');

    await pressControl('Ödemeyi iptal et');

    expect(await screen.findByLabelText('Kalan: ₺1.200,00')).toBeOnTheScreen();
  });

  it('gives change on what is due after the deposit', async () => {
    await renderOrder({ paid: 50_000, status: 'ready' });
    await pressControl('Teslim et');

    await enterText('Alınan tutar', '1.000');

    expect(await screen.findByLabelText('Para üstü: ₺300,00')).toBeOnTheScreen();
  });

  it("says how another order's deposit lowers the debt that a delivery leaves", async () => {
    const phone = await createOfflinePhone();
    const openOrder = await createWorkOrder(phone);
    const { customerId } = openOrder;
    await addLedgerEntry(phone, { id: customerId }, { amount: 30_000 });
    await payWorkOrder(phone, openOrder, 50_000);
    const order = await createWorkOrder(phone, { customerId });
    await addWorkOrderLine(phone, order);
    await payWorkOrder(phone, order, 10_000);
    await phone.saveMutation('setWorkOrderStatus', { id: order.id, status: 'ready' });
    await renderApp(phone, 'WorkOrderDetail', { id: order.id });
    await pressControl('Teslim et');

    await enterText('Alınan tutar', '600');

    expect(
      await screen.findByText('Toplam borcu ₺300,00 olacak ₺800,00 veresiye − ₺500,00 kapora'),
    ).toBeOnTheScreen();
  });

  it('offers the estimate as the fee when an order with no lines is delivered', async () => {
    await renderOrder({ lines: [], estimate: 75_000, status: 'ready' });
    await pressControl('Teslim et');
    await pressControl('Ücret ekle');
    await screen.findByLabelText('Miktar');

    await pressControl('Ekle');

    expect(await screen.findByText('₺750,00 al ve teslim et')).toBeOnTheScreen();
  });

  it('keeps an overpayment as an advance at delivery', async () => {
    await renderOrder({ paid: 150_000, status: 'ready' });
    await pressControl('Teslim et');
    await pressControl('Avans kalsın', 'radio');

    await pressControl('Cihazı teslim et');

    expect(await screen.findByLabelText('Avans olarak kaldı: ₺300,00')).toBeOnTheScreen();
  });

  it('refunds the deposit of a cancelled order', async () => {
    const phone = await renderOrder({ paid: 50_000 });
    await pressControl('Diğer işlemler');
    await pressControl('İş emrini iptal et');

    await pressControl('₺500,00 iade et ve iptal et');

    await screen.findByText('₺500,00 iade edildi');
    expect(await phone.listRecords('workOrders')).toMatchObject([{ status: 'cancelled', paid: 0 }]);
  });
});
