import { act, fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS } from '@tezgah/domain';
import {
  createCustomer,
  createSale,
  createWorkOrder,
  payWorkOrder,
  recordPayment,
} from '../../../../packages/domain/test/builders';
import { createOfflinePhone, renderApp } from '../../../../test/support/testPhone';
import { enterText, pressControl } from '../../../../test/support/userActions';

/** Opens the collection sheet of a customer who owes 1,200 lira. */
async function openCollection() {
  const phone = await createOfflinePhone();
  const { id } = await createCustomer(phone);
  await createSale(phone, { customerId: id, payments: [] });
  await renderApp(phone, 'CustomerDetail', { id });
  await pressControl('Tahsilat yap');
  return phone;
}

/** Returns the id of a customer who has paid an advance of 300 lira. */
async function createAdvance(phone) {
  const { id } = await createCustomer(phone);
  await recordPayment(phone, { customerId: id, amount: 30_000 });
  return id;
}

it("offers a reminder for a debt that is smaller than an open order's deposit", async () => {
  const phone = await createOfflinePhone();
  const order = await createWorkOrder(phone);
  await createSale(phone, { customerId: order.customerId, payments: [] });
  await payWorkOrder(phone, order, 200_000);

  await renderApp(phone, 'CustomerDetail', { id: order.customerId });

  expect(await screen.findByText('Hatırlat')).toBeOnTheScreen();
});

describe('a collection', () => {
  it('lowers the debt on the card and in the ledger', async () => {
    await openCollection();
    await enterText('Alınan tutar', '300');

    await pressControl('Tahsilatı kaydet');

    expect(await screen.findByLabelText('Borcu: ₺900,00')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /^Nakit ödeme/ })).toHaveTextContent(
      /−₺300,00₺900,00 borç$/,
    );
  });

  it('is recorded once when save is tapped twice', async () => {
    const phone = await openCollection();
    await enterText('Alınan tutar', '300');
    const saveButton = screen.getByRole('button', { name: 'Tahsilatı kaydet' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await screen.findByText('₺300,00 tahsil edildi');
    expect(await phone.listRecords('cashMoves')).toMatchObject([{ amount: 30_000 }]);
    expect(await phone.listRecords('ledgerEntries')).toMatchObject([
      { amount: 120_000 },
      { amount: -30_000 },
    ]);
  });

  it('records only the debt when cash above it goes back as change', async () => {
    const phone = await openCollection();
    await enterText('Alınan tutar', '1.400');
    await screen.findByLabelText('Para üstü: ₺200,00');

    await pressControl('Tahsilatı kaydet');

    await screen.findByLabelText('Borcu yok: ₺0,00');
    expect(await phone.listRecords('cashMoves')).toMatchObject([{ amount: 120_000 }]);
  });

  it("takes a whole debt that an open order's deposit partly offsets", async () => {
    const phone = await createOfflinePhone();
    const order = await createWorkOrder(phone);
    await createSale(phone, { customerId: order.customerId, payments: [] });
    await payWorkOrder(phone, order, 50_000);
    await renderApp(phone, 'CustomerDetail', { id: order.customerId });
    await pressControl('Tahsilat yap');

    await pressControl('Tahsilatı kaydet');

    expect(await screen.findByLabelText('Avansı: ₺500,00')).toBeOnTheScreen();
  });

  it('keeps the change as an advance on request', async () => {
    await openCollection();
    await enterText('Alınan tutar', '1.400');
    await pressControl('Para üstü avans olarak kalsın', 'checkbox');

    await pressControl('Tahsilatı kaydet');

    expect(await screen.findByLabelText('Avansı: ₺200,00')).toBeOnTheScreen();
  });
});

describe('the account', () => {
  it('refunds an advance from the cash box', async () => {
    const phone = await createOfflinePhone();
    await renderApp(phone, 'CustomerDetail', { id: await createAdvance(phone) });
    await pressControl('Avansı iade et');

    await pressControl('İadeyi kaydet');

    await screen.findByLabelText('Borcu yok: ₺0,00');
    expect(await phone.listRecords('cashBoxes')).toMatchObject([{ cash: 0 }]);
  });

  it('offers an opening balance while it has no entries', async () => {
    const phone = await createOfflinePhone();
    await renderApp(phone, 'CustomerDetail', { id: (await createCustomer(phone)).id });
    await pressControl('Açılış bakiyesi ekle');
    await enterText('Tutar', '750');

    await pressControl('Kaydet');

    await screen.findByLabelText('Borcu: ₺750,00');
    expect(await phone.listRecords('ledgerEntries')).toMatchObject([{ isOpeningBalance: true }]);
  });

  it('opens the sale of a ledger entry', async () => {
    const phone = await createOfflinePhone();
    const { id } = await createCustomer(phone);
    await createSale(phone, { customerId: id, payments: [] });
    await renderApp(phone, 'CustomerDetail', { id });

    await pressControl(/\+₺1\.200,00/);

    expect(await screen.findByText('Şarj adaptörü')).toBeOnTheScreen();
  });

  it('voids a payment after one question', async () => {
    const phone = await createOfflinePhone();
    await renderApp(phone, 'CustomerDetail', { id: await createAdvance(phone) });
    await pressControl('Ödemeler 1', 'radio');
    await pressControl(/^Nakit ödeme/);
    await pressControl('Ödemeyi iptal et');

    await pressControl('Ödemeyi iptal et');

    expect(await screen.findByLabelText('Borcu yok: ₺0,00')).toBeOnTheScreen();
  });

  it('tells a technician why an earlier payment cannot be voided', async () => {
    const phone = await createOfflinePhone({ role: 'technician' });
    const id = await createAdvance(phone);
    phone.setTime(new Date(Date.now() + DAY_MS).toISOString());
    await renderApp(phone, 'CustomerDetail', { id });

    await pressControl(/^Nakit ödeme/);

    await screen.findByText('Yalnızca bugün kendi girdiğiniz kayıtları iptal edebilirsiniz.');
    expect(screen.queryByRole('button', { name: 'Ödemeyi iptal et' })).toBeNull();
  });
});

describe('the empty invoices tab', () => {
  it("offers to invoice only this customer's sales", async () => {
    const phone = await createOfflinePhone();
    const { id } = await createCustomer(phone);
    await createSale(phone, { customerId: id });
    await createSale(phone);
    await renderApp(phone, 'CustomerDetail', { id });
    await pressControl('Faturalar', 'radio');

    await pressControl('Fatura kes');

    expect(await screen.findByRole('button', { name: /7 gün kaldı/ })).toHaveTextContent(
      /Ayla Kaya/,
    );
  });
});

describe('the profile tab', () => {
  it('shows the invoice details', async () => {
    const phone = await createOfflinePhone();
    const { id } = await createCustomer(phone, { taxOffice: 'Kadıköy' });
    await renderApp(phone, 'CustomerDetail', { id });

    await pressControl('Bilgiler', 'radio');

    expect(await screen.findByLabelText('Vergi dairesi: Kadıköy')).toBeOnTheScreen();
  });
});
