import { screen, waitFor } from '@testing-library/react-native';
import { createCsvFile, toPickedFile } from '../../../test/support/importFiles';
import { createOfflinePhone, renderApp } from '../../../test/support/testPhone';
import { pressControl, setSwitch } from '../../../test/support/userActions';

async function openPreview(kind, file) {
  const phone = await createOfflinePhone();
  phone.platform.files.pickFile.mockResolvedValue(file);
  await renderApp(phone, 'Import', { kind });
  await pressControl('Dosya seç');
  return phone;
}

async function waitForSharedFileName({ platform }) {
  return waitFor(() => platform.files.shareFile.mock.lastCall[0].name);
}

describe('the import screen', () => {
  it('adds the valid rows once the user confirms', async () => {
    const phone = await openPreview(
      'customers',
      createCsvFile(['Ad;Tel;Bakiye', 'Ayla;5321112233;100', 'Can;123;5']),
    );

    await pressControl('1 müşteriyi ekle');

    await screen.findByText('1 müşteri eklendi');
    expect(await phone.listRecords('customers')).toMatchObject([{ name: 'Ayla', balance: 10_000 }]);
  });

  it('names the row, the value and the fix of a problem', async () => {
    await openPreview('customers', createCsvFile(['Ad;Tel', 'Can;123']));

    expect(await screen.findByText('Satır 2 · Tel · “123”')).toBeOnTheScreen();
    expect(screen.getByText(/alan koduyla yazın/)).toBeOnTheScreen();
  });

  it('reads a column as the field that the user chooses', async () => {
    await openPreview('stock', createCsvFile(['Ürün;Adet;Etiket', 'Kablo;3;99,90']));

    await pressControl(/Etiket/);
    await pressControl('Satış fiyatı', 'radio');

    expect(await screen.findByText('₺99,90')).toBeOnTheScreen();
  });

  it('takes the sell prices as gross when the user says so', async () => {
    await openPreview('stock', createCsvFile(['Ürün;Fiyat', 'Kablo;120']));

    await setSwitch('Satış fiyatlarına KDV dahil', true);

    expect(await screen.findByText('%20 KDV dahil')).toBeOnTheScreen();
  });

  it('says how to convert an .xls file', async () => {
    await openPreview('stock', toPickedFile({ name: 'stok.xls', bytes: new Uint8Array(8) }));

    expect(await screen.findByText(/Eski Excel biçimi/)).toBeOnTheScreen();
  });

  it('says what remains when the storage fills up', async () => {
    const phone = await openPreview('stock', createCsvFile(['Ürün;Fiyat', 'Kablo;10', 'Kılıf;20']));
    const [database] = phone.platform.sqlite.databases.values();
    jest.spyOn(database, 'exec').mockImplementation(() => {
      throw new Error('database or disk is full');
    });

    await pressControl('2 ürünü ekle');

    expect(await screen.findByText(/Kalan 2 kayıt/)).toBeOnTheScreen();
  });

  it('shares the template of the chosen kind', async () => {
    const phone = await createOfflinePhone();
    await renderApp(phone, 'Import');

    await pressControl('Stok', 'radio');
    await pressControl(/Boş şablonu al/);

    expect(await waitForSharedFileName(phone)).toBe('Stok şablonu.xlsx');
  });
});

describe('access to import and export', () => {
  it('disables the import after the trial', async () => {
    await renderApp(await createOfflinePhone({ trialAgeDays: 91 }), 'Import');

    expect(await screen.findByRole('button', { name: 'Dosya seç' })).toBeDisabled();
  });

  it('exports after the trial', async () => {
    const phone = await createOfflinePhone({ trialAgeDays: 91 });
    await renderApp(phone, 'Export');

    await pressControl('Excel dosyasını paylaş');

    expect(await waitForSharedFileName(phone)).toMatch(/^Tezgah kayıtları [\d-]+\.xlsx$/);
  });

  it.each(['Import', 'Export'])('refuses a technician the %s screen', async (routeName) => {
    await renderApp(await createOfflinePhone({ role: 'technician' }), routeName);

    expect(await screen.findByText('Bu bölüm dükkan sahibine özel')).toBeOnTheScreen();
  });
});
