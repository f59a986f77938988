import { screen } from '@testing-library/react-native';
import { getTrackingUrl } from '@tezgah/domain';
import {
  createCustomer,
  createSale,
  createStockItem,
  createWorkOrder,
} from '../../../packages/domain/test/builders';
import { createOfflinePhone, renderApp } from '../../../test/support/testPhone';
import { enterText, pressControl } from '../../../test/support/userActions';
import { navigationRef } from '../../navigation/AppNavigation';

describe('the dashboard', () => {
  it('shows a sale in the cash box and the turnover as soon as it is saved', async () => {
    const phone = await createOfflinePhone();
    await renderApp(phone);
    await screen.findByLabelText('Kasa: ₺0,00. Bugün değişmedi');

    await createSale(phone);

    expect(await screen.findByLabelText('Kasa: ₺1.200,00. Bugün +₺1.200,00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bugünkü ciro: ₺1.000,00. 1 işlem, KDV hariç')).toBeOnTheScreen();
  });

  it.each([
    [/^Alacaklar/, 'Customers', 'debtors'],
    [/^Azalan stok/, 'Stock', 'low'],
    ['Alındı: 1', 'WorkOrders', 'received'],
  ])('opens from %s the tab %s with the filter %s', async (controlName, name, filter) => {
    const phone = await createOfflinePhone();
    await createWorkOrder(phone);
    await renderApp(phone);

    await pressControl(controlName);

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params: { filter } });
  });

  it('leads a technician from the turnover to the sales, not to the report', async () => {
    await renderApp(await createOfflinePhone({ role: 'technician' }));

    await pressControl(/^Bugünkü ciro/);

    expect(navigationRef.getCurrentRoute().name).toBe('Sales');
  });

  it('links to the overdue orders that it has no room for', async () => {
    const phone = await createOfflinePhone();
    for (let index = 0; index < 5; index += 1)
      await createWorkOrder(phone, { dueDate: '2026-01-05' });
    await renderApp(phone);

    await pressControl('2 geciken iş daha');

    expect(await screen.findByRole('radio', { name: 'Geciken 5' })).toBeChecked();
  });

  it('opens a flagged record', async () => {
    const phone = await createOfflinePhone();
    const { id } = await createStockItem(phone, { qty: 0 });
    await createSale(phone, { lines: [{ stockItemId: id }] });
    await renderApp(phone);

    await pressControl(/Eksi stok/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'StockItemDetail',
      params: { id },
    });
  });

  it('leads a new shop to its first work order', async () => {
    await renderApp(await createOfflinePhone());

    await pressControl(/^İlk iş emrini açın/);

    expect(navigationRef.getCurrentRoute().name).toBe('WorkOrderIntake');
  });

  it('opens a form from the quick-add sheet', async () => {
    await renderApp(await createOfflinePhone());
    await pressControl('Hızlı ekle');

    await pressControl('Yeni satış');

    expect(navigationRef.getCurrentRoute().name).toBe('NewSale');
  });

  it('disables quick add after the trial', async () => {
    await renderApp(await createOfflinePhone({ trialAgeDays: 91 }));

    expect(await screen.findByRole('button', { name: 'Hızlı ekle' })).toBeDisabled();
  });
});

describe('the search', () => {
  it('finds customers, orders and stock items at once', async () => {
    const phone = await createOfflinePhone();
    await createWorkOrder(phone, {
      customerId: (await createCustomer(phone, { name: 'İsmail Işık' })).id,
    });
    await createStockItem(phone, { name: 'Işık sensörü' });
    await renderApp(phone);
    await pressControl('Arama');

    await enterText('Müşteri, iş emri veya ürün', 'ISIK');

    expect(await screen.findByText('0532 111 22 33')).toBeOnTheScreen();
    expect(await screen.findByText('iPhone 13 · Ekran kırık')).toBeOnTheScreen();
    expect(await screen.findByText('Işık sensörü')).toBeOnTheScreen();
  });

  it('shows the further matches of one kind on request', async () => {
    const phone = await createOfflinePhone();
    for (const name of ['Ali Kaya', 'Banu Kaya', 'Cem Kaya', 'Zeynep Kaya'])
      await createCustomer(phone, { name });
    await renderApp(phone, 'Search');
    await enterText('Müşteri, iş emri veya ürün', 'kaya');

    await pressControl('Diğer müşterileri göster');

    expect(await screen.findByText('Zeynep Kaya')).toBeOnTheScreen();
  });

  it('opens the order of a scanned receipt', async () => {
    const phone = await createOfflinePhone();
    const { id, trackingToken } = await createWorkOrder(phone, { trackingToken: 'a'.repeat(32) });
    await renderApp(phone, 'Search');
    await pressControl('Barkod okut');

    await enterText('Scanned code', getTrackingUrl('https://tezgah.example', trackingToken));

    await screen.findByText('Ekran kırık');
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'WorkOrderDetail',
      params: { id },
    });
  });

  it('finds an item by a scanned barcode, whichever scope was chosen', async () => {
    const phone = await createOfflinePhone();
    await createStockItem(phone, { barcode: '012345678905' });
    await renderApp(phone, 'Search');
    await pressControl('Müşteriler', 'radio');
    await pressControl('Barkod okut');

    await enterText('Scanned code', '0012345678905');

    expect(await screen.findByText('iPhone 13 ekran')).toBeOnTheScreen();
  });
});
