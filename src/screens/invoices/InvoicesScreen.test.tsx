import { screen } from '@testing-library/react-native';
import { createCustomer, createSale } from '../../../packages/domain/test/builders';
import { createInvoice } from '../../../packages/domain/test/invoiceBuilders';
import { storeIssuedInvoice } from '../../../test/support/invoices';
import { createOfflinePhone, renderApp } from '../../../test/support/testPhone';
import { enterText, pressControl } from '../../../test/support/userActions';

const REJECTION = { status: 'rejected', errorCode: 'invoice_rejected', error: 'Adres eksik.' };

async function openFormForSale(phone, saleOverrides?) {
  const { id } = await createSale(phone, saleOverrides);
  await renderApp(phone, 'InvoiceForm', { refType: 'sale', refId: id });
}

async function openIssuedInvoice(overrides = {}, shopOptions = {}) {
  const phone = await createOfflinePhone(shopOptions);
  const { id } = await storeIssuedInvoice(phone, overrides);
  await renderApp(phone, 'InvoiceDetail', { id });
  return phone;
}

describe('the invoice list', () => {
  it('leads from its empty state to the form for a recent sale', async () => {
    const phone = await createOfflinePhone();
    await createSale(phone);
    await renderApp(phone, 'Invoices');
    await pressControl('Fatura kes');

    await pressControl(/7 gün kaldı/);

    expect(await screen.findByText('Şarj adaptörü')).toBeOnTheScreen();
  });

  it('filters by status', async () => {
    const phone = await createOfflinePhone();
    await storeIssuedInvoice(phone);
    await renderApp(phone, 'Invoices');
    await screen.findByText('UST2026000000042');

    await pressControl(/^Reddedildi/, 'radio');

    expect(await screen.findByText('Sonuç bulunamadı')).toBeOnTheScreen();
  });
});

describe('the invoice form', () => {
  it('saves a draft that waits for the connection', async () => {
    await openFormForSale(await createOfflinePhone());

    await pressControl('Faturayı kes');

    expect(
      await screen.findByText('Bağlantı gelince kendiliğinden gönderilecek.'),
    ).toBeOnTheScreen();
  });

  it('does not ask for the name of a known customer', async () => {
    const phone = await createOfflinePhone();

    await openFormForSale(phone, { customerId: (await createCustomer(phone)).id });

    await screen.findByLabelText('Vergi no veya TC kimlik no');
    expect(screen.queryByLabelText('Ad soyad veya firma')).toBeNull();
  });

  it('keeps the typed details on the customer', async () => {
    const phone = await createOfflinePhone();
    const { id } = await createCustomer(phone, { district: 'Kadıköy' });
    await openFormForSale(phone, { customerId: id });
    await enterText('Vergi no veya TC kimlik no', '12345678950');
    await enterText('İl', 'İstanbul');

    await pressControl('Faturayı kes');

    await screen.findByText('Fatura kaydedildi');
    expect(await phone.getRecord('customers', id)).toMatchObject({
      taxIdOrNationalId: '12345678950',
      city: 'İstanbul',
    });
  });

  it('asks for the buyer of a sale above the limit', async () => {
    await openFormForSale(await createOfflinePhone(), {
      lines: [{ unitPrice: 1_200_001, priceIncludesVat: true }],
      payments: [{ amount: 1_200_001 }],
    });

    await pressControl('Faturayı kes');

    expect(await screen.findByText(/nihai tüketici sınırını aşıyor/)).toBeOnTheScreen();
  });
});

describe('the invoice detail', () => {
  it('shares the PDF under the invoice’s number', async () => {
    const phone = await openIssuedInvoice();

    await pressControl('PDF’i paylaş');

    expect(phone.platform.printer.sharePdf).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'e-Arşiv Fatura UST2026000000042.pdf' }),
    );
  });

  it('queues a rejected invoice again with its corrected buyer', async () => {
    const phone = await openIssuedInvoice(REJECTION);
    await pressControl('Alıcıyı düzelt');
    await enterText('Ad soyad veya firma', 'Ayla Kaya');

    await pressControl('Kaydet ve gönder');

    await screen.findByText('Kaydedildi');
    expect(await phone.listRecords('invoices')).toMatchObject([
      { status: 'draft', customerSnapshot: { name: 'Ayla Kaya' } },
    ]);
  });

  it('does not offer the cancellation to a technician', async () => {
    await openIssuedInvoice({}, { role: 'technician' });

    await pressControl('Diğer işlemler');

    await screen.findByText('XML’i paylaş');
    expect(screen.queryByText('Faturayı iptal et')).toBeNull();
  });

  it('discards a draft after one question', async () => {
    const phone = await createOfflinePhone();
    const { id } = await createInvoice(phone, await createSale(phone));
    await renderApp(phone, 'InvoiceDetail', { id });
    await pressControl('Diğer işlemler');
    await pressControl('Taslağı sil');

    await pressControl('Taslağı sil');

    await screen.findByText('Taslak silindi');
    expect((await phone.getRecord('invoices', id)).deleted).toBe(true);
  });
});

it('refuses one prefix for both series in the settings', async () => {
  await renderApp(await createOfflinePhone(), 'InvoiceSettings');
  await pressControl('Düzenle');
  await enterText('e-Fatura serisi', 'ust');

  await pressControl('Kaydet');

  expect(await screen.findByText(/aynı seriyi kullanamaz/)).toBeOnTheScreen();
});
