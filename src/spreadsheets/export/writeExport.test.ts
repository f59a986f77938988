import {
  addWorkOrderLine,
  createCustomer,
  createSale,
  createStockItem,
  createTestId,
  createWorkOrder,
} from '../../../packages/domain/test/builders';
import { importFile, planFile, toPickedFile } from '../../../test/support/importFiles';
import { openOfflineClient } from '../../../test/support/testClient';
import { setLanguage } from '../../i18n';
import { collectFile } from '../../platform/collectFile';
import { readTables } from '../import/readTables';
import { createExportFile } from './writeExport';

async function exportShop(client, options = {}) {
  return toPickedFile(
    await collectFile(createExportFile({ read: client.runQuery }, '2027-01-08', options)),
  );
}

/** Returns each row of the exported sheet `sheetName` as an object keyed by header. */
async function exportSheet(client, sheetName) {
  const tables = await readTables(await exportShop(client));
  const [headers, ...rows] = tables.find(({ name }) => name === sheetName).rows;
  return rows.map((cells) =>
    Object.fromEntries(headers.map((header, index) => [header, cells[index]])),
  );
}

afterEach(() => setLanguage('tr'));

describe('an export', () => {
  it('lists cash sales of 300 and 200 and a refund of 50 with a total of 450', async () => {
    const client = await openOfflineClient();
    const line = { id: createTestId(), qty: 4000, unitPrice: 5000, priceIncludesVat: true };
    await createSale(client, { lines: [{ unitPrice: 25_000 }], payments: [{ amount: 30_000 }] });
    const sale = await createSale(client, { lines: [line], payments: [{ amount: 20_000 }] });
    await client.saveMutation('createSaleReturn', {
      id: createTestId(),
      saleId: sale.id,
      lines: [{ saleLineId: line.id, qty: 1000 }],
      refund: { id: createTestId(), amount: 5000, method: 'cash' },
    });

    expect(await exportSheet(client, 'Kasa hareketleri')).toMatchObject([
      { Tutar: 300, Bakiye: 300 },
      { Tutar: 200, Bakiye: 500 },
      { Tutar: -50, Bakiye: 450 },
    ]);
    expect(await exportSheet(client, 'Kasa bakiyesi')).toMatchObject([{ Toplam: 450 }]);
  });

  it('continues the cash balance across the pages of a long sheet', async () => {
    const client = await openOfflineClient();
    const payments = Array.from({ length: 300 }, () => ({ amount: 400 }));
    await createSale(client, { payments });

    const rows = await exportSheet(client, 'Kasa hareketleri');

    expect(rows).toHaveLength(300);
    expect(rows.at(-1)).toMatchObject({ Tutar: 4, Bakiye: 1200 });
  });

  it("names the document of a cash move's payment", async () => {
    const client = await openOfflineClient();
    await createSale(client);

    expect(await exportSheet(client, 'Kasa hareketleri')).toMatchObject([{ Belge: 'Satış' }]);
  });

  it("names an order's customer, device and status", async () => {
    const client = await openOfflineClient();
    await addWorkOrderLine(client, await createWorkOrder(client, { dueDate: '2027-01-12' }));

    expect(await exportSheet(client, 'İş emirleri')).toMatchObject([
      {
        Müşteri: 'Ayla Kaya',
        Cihaz: 'Apple iPhone 13',
        Durum: 'Alındı',
        'Söz verilen tarih': new Date('2027-01-12'),
        Toplam: 1200,
      },
    ]);
  });

  it('keeps a removed line out of the document lines', async () => {
    const client = await openOfflineClient();
    const { id } = await addWorkOrderLine(client, await createWorkOrder(client));
    await client.saveMutation('removeWorkOrderLine', { id });

    expect(await exportSheet(client, 'Belge satırları')).toEqual([]);
  });

  it("lists an invoice's lines", async () => {
    const client = await openOfflineClient();
    const sale = await createSale(client);
    await client.saveMutation('createInvoice', {
      id: createTestId(),
      refType: 'sale',
      refId: sale.id,
    });

    expect(await exportSheet(client, 'Fatura satırları')).toMatchObject([
      { 'KDV hariç tutar': 1000, 'KDV tutarı': 200, Toplam: 1200 },
    ]);
  });

  it('stops at the page after its signal is aborted', async () => {
    const client = await openOfflineClient();
    const abortController = new AbortController();
    const onProgress = jest.fn(() => abortController.abort());
    const options = { onProgress, signal: abortController.signal };

    await expect(exportShop(client, options)).rejects.toThrow('aborted');

    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  it("hands over a sheet's bytes before the last table is read", async () => {
    const client = await openOfflineClient();
    let writtenText = '';
    const onProgress = jest.fn(() => writtenText);
    const file = createExportFile({ read: client.runQuery }, '2027-01-08', { onProgress });

    await file.writeContent((chunk) => {
      writtenText += Buffer.from(chunk).toString('latin1');
    });

    expect(onProgress).toHaveLastReturnedWith(expect.stringContaining('worksheets/sheet20.xml'));
  });

  it('sorts customers in Turkish order across pages', async () => {
    const client = await openOfflineClient();
    const names = ['Zeynep', 'Çetin', ...Array.from({ length: 249 }, () => 'Can'), 'Deniz'];
    await client.workspace.saveMutations(
      names.map((name) => ({
        name: 'createCustomer',
        input: { id: createTestId(), name, phone: '+905321112233' },
      })),
    );

    const rows = await exportSheet(client, 'Müşteriler');

    expect(rows.slice(248).map((row) => row['Ad soyad'])).toEqual([
      'Can',
      'Çetin',
      'Deniz',
      'Zeynep',
    ]);
  });

  it('does not bring a deleted customer back on import', async () => {
    const client = await openOfflineClient();
    await client.saveMutation('deleteCustomer', { id: (await createCustomer(client)).id });

    expect((await planFile('customers', await exportShop(client))).records).toEqual([]);
  });
});

describe.each(['tr', 'en'])('an export in %s', (language) => {
  beforeEach(() => setLanguage(language));

  it('imports its customers back unchanged', async () => {
    const [oldShop, newShop] = [await openOfflineClient(), await openOfflineClient()];
    const details = {
      name: '=1+1 <Ali & Veli>',
      phone: '+4915112345678',
      taxIdOrNationalId: '0123456789',
      taxOffice: 'Kadıköy',
      email: 'ali@example.test',
      address: 'Moda Cad. 12\nKat 3',
      district: 'Kadıköy',
      city: 'İstanbul',
      note: '007',
    };
    const { id: customerId } = await createCustomer(oldShop, details);
    await oldShop.saveMutation('addLedgerEntry', {
      id: createTestId(),
      customerId,
      amount: -123_456_789,
    });

    await importFile(newShop, 'customers', await exportShop(oldShop));

    expect(await newShop.listRecords('customers')).toMatchObject([
      { ...details, balance: -123_456_789 },
    ]);
  });

  it('imports its stock back unchanged', async () => {
    const [oldShop, newShop] = [await openOfflineClient(), await openOfflineClient()];
    const details = {
      name: '+5" ekran',
      barcode: '012345678905',
      buyPrice: 1005,
      sellPrice: 250_000,
      priceIncludesVat: true,
      vatRate: 1,
      qty: -1500,
      minQty: 1001,
    };
    await createStockItem(oldShop, details);

    await importFile(newShop, 'stock', await exportShop(oldShop));

    expect(await newShop.listRecords('stockItems')).toMatchObject([details]);
  });
});
