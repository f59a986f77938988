import { screen } from '@testing-library/react-native';
import {
  createCustomer,
  createDevice,
  createWorkOrder,
} from '../../../packages/domain/test/builders';
import { createOfflinePhone, renderApp } from '../../../test/support/testPhone';
import { enterText, pressControl } from '../../../test/support/userActions';
import { navigationRef } from '../../navigation/AppNavigation';

describe('the customer list', () => {
  it('offers to add the first customer', async () => {
    await renderApp(await createOfflinePhone(), 'Tabs', { screen: 'Customers' });

    expect(await screen.findByRole('button', { name: 'Müşteri ekle' })).toBeEnabled();
  });

  it('leads the owner from the empty list to the customer import', async () => {
    await renderApp(await createOfflinePhone(), 'Tabs', { screen: 'Customers' });

    await pressControl('Excel’den aktar');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Import',
      params: { kind: 'customers' },
    });
  });

  it('finds a name whatever its case and diacritics', async () => {
    const phone = await createOfflinePhone();
    await createCustomer(phone, { name: 'İsmail Işık' });
    await renderApp(phone, 'Tabs', { screen: 'Customers' });

    await enterText('Ad veya telefon', 'ISIK');

    expect(await screen.findByText('İsmail Işık')).toBeOnTheScreen();
  });

  it('clears a search that has no results', async () => {
    const phone = await createOfflinePhone();
    await createCustomer(phone);
    await renderApp(phone, 'Tabs', { screen: 'Customers' });
    await enterText('Ad veya telefon', 'zeynep');

    await pressControl('Filtreyi temizle');

    expect(await screen.findByText('Ayla Kaya')).toBeOnTheScreen();
  });
});

describe('the customer form', () => {
  it('stores the phone number as E.164', async () => {
    const phone = await createOfflinePhone();
    await renderApp(phone, 'CustomerForm');
    await enterText('Ad soyad veya firma', 'Ayla Kaya');
    await enterText('Telefon', '0532 111 2233');

    await pressControl('Kaydet');

    await screen.findByText('Müşteri kaydedildi');
    expect(await phone.listRecords('customers')).toMatchObject([{ phone: '+905321112233' }]);
  });

  it('says how to correct a short phone number', async () => {
    await renderApp(await createOfflinePhone(), 'CustomerForm');
    await enterText('Telefon', '111 22');

    await pressControl('Kaydet');

    expect(
      await screen.findByText('Numarayı alan koduyla yazın: 0532 111 22 33.'),
    ).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await renderApp(await createOfflinePhone(), 'CustomerForm');
    await enterText('Ad soyad veya firma', 'Ayla');

    await pressControl('Kapat');

    expect(await screen.findByText('Değişiklikler kaydedilmedi')).toBeOnTheScreen();
  });
});

describe('the customer detail', () => {
  it('deletes the customer after one question', async () => {
    const phone = await createOfflinePhone();
    const { id } = await createCustomer(phone);
    await renderApp(phone, 'CustomerDetail', { id });
    await pressControl('Diğer işlemler');
    await pressControl('Müşteriyi sil');

    await pressControl('Müşteriyi sil');

    await screen.findByText('Müşteri silindi');
    expect((await phone.getRecord('customers', id)).deleted).toBe(true);
  });

  it('gives the reason why a customer with an open order cannot be deleted', async () => {
    const phone = await createOfflinePhone();
    const { customerId } = await createWorkOrder(phone);
    await renderApp(phone, 'CustomerDetail', { id: customerId });

    await pressControl('Diğer işlemler');

    expect(await screen.findByText('Açık iş emri olan müşteri silinemez.')).toBeOnTheScreen();
  });

  it('adds a device', async () => {
    const phone = await createOfflinePhone();
    const { id } = await createCustomer(phone);
    await renderApp(phone, 'CustomerDetail', { id });
    await pressControl(/^Cihazlar/, 'radio');
    await pressControl('Cihaz ekle');
    await pressControl('Buzdolabı', 'radio');
    await enterText('Marka', 'Arçelik');

    await pressControl('Kaydet');

    expect(await screen.findByText('Arçelik Buzdolabı')).toBeOnTheScreen();
  });
});

describe('the device detail', () => {
  it('has one button for the first order', async () => {
    const phone = await createOfflinePhone();
    await renderApp(phone, 'DeviceDetail', { id: (await createDevice(phone)).id });

    await screen.findByText('Henüz iş emri yok');

    expect(screen.getAllByRole('button', { name: 'İş emri aç' })).toHaveLength(1);
  });

  it('lists only the orders of that device', async () => {
    const phone = await createOfflinePhone();
    const { id, customerId } = await createDevice(phone);
    await createWorkOrder(phone, { deviceId: id, fault: 'Şarj almıyor' });
    await createWorkOrder(phone, { customerId, fault: 'Açılmıyor' });

    await renderApp(phone, 'DeviceDetail', { id });

    expect(await screen.findByText('iPhone 13 · Şarj almıyor')).toBeOnTheScreen();
    expect(screen.queryByText('iPhone 13 · Açılmıyor')).toBeNull();
  });
});
