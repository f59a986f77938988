import { screen } from '@testing-library/react-native';
import {
  addCashEntry,
  closeDay,
  createCustomer,
  createSale,
  createTestId,
  recordPayment,
} from '../../../packages/domain/test/builders';
import { createOfflinePhone, renderApp } from '../../../test/support/testPhone';
import { enterText, pressControl } from '../../../test/support/userActions';
import { countOutbox } from '../../database/queries/outbox.queries';

describe('the cash box', () => {
  it('shows cash sales of 300 and 200, then a refund of 50, with a total of 450', async () => {
    const phone = await createOfflinePhone();
    const line = { unitPrice: 5000, priceIncludesVat: true };
    const saleLineId = createTestId();
    await createSale(phone, { lines: [{ ...line, qty: 6000 }], payments: [{ amount: 30_000 }] });
    const sale = await createSale(phone, {
      lines: [{ ...line, id: saleLineId, qty: 4000 }],
      payments: [{ amount: 20_000 }],
    });
    await phone.saveMutation('createSaleReturn', {
      id: createTestId(),
      saleId: sale.id,
      lines: [{ saleLineId, qty: 1000 }],
      refund: { id: createTestId(), amount: 5000, method: 'cash' },
    });

    await renderApp(phone, 'CashBox');

    const rows = await screen.findAllByRole('button', { name: /· Nakit/ });
    expect(rows[0]).toHaveTextContent(/^İade.*−₺50,00₺450,00$/);
    expect(rows[1]).toHaveTextContent(/^Satış.*\+₺200,00₺500,00$/);
    expect(rows[2]).toHaveTextContent(/^Satış.*\+₺300,00₺300,00$/);
    expect(await screen.findByLabelText('Kasa bakiyesi: ₺450,00')).toBeOnTheScreen();
  });

  it('opens the customer of a collection', async () => {
    const phone = await createOfflinePhone();
    await recordPayment(phone, { customerId: (await createCustomer(phone)).id, amount: 30_000 });
    await renderApp(phone, 'CashBox');

    await pressControl(/Ayla Kaya/);

    expect(await screen.findByLabelText('Avansı: ₺300,00')).toBeOnTheScreen();
  });

  it('voids an expense from the sheet that names who added it', async () => {
    const phone = await createOfflinePhone();
    await addCashEntry(phone);
    await renderApp(phone, 'CashBox');
    await pressControl(/^Yemek/);
    await screen.findByLabelText('Kaydeden: Hakan Usta');
    await pressControl('Kaydı iptal et');

    await pressControl('Kaydı iptal et');

    expect(await screen.findByText('İptal: Yemek')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Kasa bakiyesi: ₺0,00')).toBeOnTheScreen();
  });

  it('disables its actions after the trial', async () => {
    await renderApp(await createOfflinePhone({ trialAgeDays: 91 }), 'CashBox');

    await screen.findByText('Henüz kasa hareketi yok');
    expect(screen.getByRole('button', { name: 'Gider ekle' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Gün sonu' })).toBeDisabled();
  });
});

describe('the cash entry form', () => {
  it('saves an expense with its category and method', async () => {
    const phone = await createOfflinePhone();
    await renderApp(phone, 'CashEntryForm', { direction: 'out' });
    await enterText('Tutar', '12.500');
    await pressControl('Kira', 'radio');
    await pressControl('Havale', 'radio');

    await pressControl('Kaydet');

    await screen.findByText('Gider kaydedildi');
    expect(await phone.listRecords('cashMoves')).toMatchObject([
      { amount: 1_250_000, direction: 'out', category: 'rent', method: 'transfer' },
    ]);
  });

  it('saves an income after the direction is switched', async () => {
    const phone = await createOfflinePhone();
    await renderApp(phone, 'CashEntryForm', { direction: 'out' });
    await enterText('Tutar', '500');
    await pressControl('Gelir', 'radio');
    await pressControl('Kasaya konan', 'radio');

    await pressControl('Kaydet');

    await screen.findByText('Gelir kaydedildi');
    expect(await phone.listRecords('cashMoves')).toMatchObject([
      { direction: 'in', kind: 'capital' },
    ]);
  });

  it('refuses a technician an expense above the limit that it names', async () => {
    const phone = await createOfflinePhone({ role: 'technician' });
    await renderApp(phone, 'CashEntryForm', { direction: 'out' });
    await enterText('Tutar', '1.000,01');

    await pressControl('Kaydet');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Tek seferde en fazla ₺1.000,00 gider girebilirsiniz.',
    );
    expect(await phone.listRecords('cashMoves')).toEqual([]);
  });

  it('clears the error of the expense limit when the entry becomes an income', async () => {
    const phone = await createOfflinePhone({ role: 'technician' });
    await renderApp(phone, 'CashEntryForm', { direction: 'out' });
    await enterText('Tutar', '2.000');
    await pressControl('Kaydet');
    await screen.findByRole('alert');

    await pressControl('Gelir', 'radio');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('the cash entry form on a full phone', () => {
  /** Longer than a page of the database, so that saving it needs a new one. */
  const LONG_NOTE = 'ş'.repeat(4000);
  const STORAGE_FULL_MESSAGE = 'Telefonun hafızası dolu, kaydedilemedi. Yer açıp tekrar deneyin.';

  async function fillFormOnFullPhone() {
    const phone = await createOfflinePhone();
    await renderApp(phone, 'CashEntryForm', { direction: 'out' });
    await enterText('Tutar', '250');
    await enterText(/^Not/, LONG_NOTE);
    const [database] = phone.platform.sqlite.databases.values();
    database.pragma(`max_page_count = ${database.pragma('page_count', { simple: true })}`);
    return { phone, freeStorage: () => database.pragma('max_page_count = 1000000') };
  }

  it('says so, keeps its input and saves nothing', async () => {
    const { phone } = await fillFormOnFullPhone();

    await pressControl('Kaydet');

    expect(await screen.findByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Tutar')).toHaveDisplayValue('250');
    expect(screen.getByLabelText(/^Not/)).toHaveDisplayValue(LONG_NOTE);
    expect(await phone.listRecords('cashBoxes')).toMatchObject([{ cash: 0 }]);
    expect(await phone.runQuery(countOutbox)).toMatchObject({ pendingCount: 0 });
  });

  it('saves the entry once after space is freed', async () => {
    const { phone, freeStorage } = await fillFormOnFullPhone();
    await pressControl('Kaydet');
    await screen.findByText(STORAGE_FULL_MESSAGE);
    freeStorage();

    await pressControl('Kaydet');

    await screen.findByText('Gider kaydedildi');
    expect(await phone.listRecords('cashMoves')).toMatchObject([
      { amount: 25_000, note: LONG_NOTE },
    ]);
  });
});

describe('the day close', () => {
  it('posts the shortage that it showed', async () => {
    const phone = await createOfflinePhone();
    await createSale(phone);
    await renderApp(phone, 'CashBox');
    await pressControl('Gün sonu');
    await enterText('Sayılan nakit', '1.180');
    await screen.findByText('₺20,00 eksik');

    await pressControl('Günü kapat');

    expect(await screen.findByLabelText('Nakit: ₺1.180,00')).toBeOnTheScreen();
  });

  it('lists an earlier close with its result', async () => {
    const phone = await createOfflinePhone();
    await closeDay(phone, 500);
    await renderApp(phone, 'CashBox');

    await pressControl('Gün sonları', 'radio');

    expect(await screen.findByText('₺5,00 fazla')).toBeOnTheScreen();
  });
});

describe('the cash categories', () => {
  it('gain one that the owner adds', async () => {
    await renderApp(await createOfflinePhone(), 'CashCategories');
    await pressControl('Yeni');
    await enterText('Kategori adı', 'Reklam');

    await pressControl('Kaydet');

    expect(await screen.findByText('Reklam')).toBeOnTheScreen();
  });

  it('lose one that the owner deletes', async () => {
    const phone = await createOfflinePhone();
    await renderApp(phone, 'CashCategories');
    await pressControl('Maaş kategorisini sil');

    await pressControl('Kategoriyi sil');

    await screen.findByText('Kategori silindi');
    const categories = await phone.listRecords('cashCategories');
    expect(categories.filter(({ deleted }) => deleted)).toMatchObject([{ name: 'wages' }]);
  });

  it('are closed to a technician', async () => {
    await renderApp(await createOfflinePhone({ role: 'technician' }), 'CashCategories');

    expect(await screen.findByText('Bu bölüm dükkan sahibine özel')).toBeOnTheScreen();
  });
});
