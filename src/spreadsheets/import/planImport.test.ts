import { createCustomer, createStockItem } from '../../../packages/domain/test/builders';
import { createCsvFile, importFile, planFile } from '../../../test/support/importFiles';
import { openOfflineClient } from '../../../test/support/testClient';
import { saveRecords } from './saveRecords';

const createCustomerFile = (...lines) => createCsvFile(['Ad;Telefon;Bakiye', ...lines]);
const createStockFile = (...lines) => createCsvFile(['Ürün;Barkod;Fiyat;Adet', ...lines]);

describe('planImport', () => {
  it('skips a row of totals, and says so', async () => {
    const plan = await planFile('stock', createStockFile('Kablo;;10;1', 'GENEL TOPLAM;;10;1'));

    expect(plan.skippedRows).toMatchObject([{ rowNumber: 3, message: 'Toplam satırı.' }]);
  });

  it('imports a repeated row once', async () => {
    const file = createCustomerFile('Ayla;5321112233;100', 'Ayla;05321112233;100');

    expect(await planFile('customers', file)).toMatchObject({
      records: [{ openingBalance: 10_000 }],
      skippedRows: [{ rowNumber: 3, message: '2. satırın aynısı.' }],
    });
  });

  it('holds back all rows of one customer when they disagree', async () => {
    const file = createCustomerFile('Ayla;5321112233;100', 'AYLA;5321112233;250');

    expect(await planFile('customers', file)).toMatchObject({
      records: [],
      problems: [{ rowNumber: 2 }, { rowNumber: 3 }],
    });
  });

  it('lets customers share a phone number', async () => {
    const file = createCustomerFile('Ayla Kaya;5321112233', 'Can Kaya;5321112233');

    expect((await planFile('customers', file)).records).toHaveLength(2);
  });
});

describe('an import', () => {
  it('posts one opening balance, however often the file is imported', async () => {
    const client = await openOfflineClient();
    const file = createCustomerFile('Ayla Kaya;5321112233;1.250,50');

    await importFile(client, 'customers', file);
    await importFile(client, 'customers', file);

    expect(await client.listRecords('ledgerEntries')).toMatchObject([
      { amount: 125_050, isOpeningBalance: true },
    ]);
  });

  it('adds each quantity once, however often the file is imported', async () => {
    const client = await openOfflineClient();
    const file = createStockFile('Kablo;8690123456789;10;5', 'Kılıf;;20;3');

    await importFile(client, 'stock', file);
    await importFile(client, 'stock', file);

    expect(await client.listRecords('stockItems')).toMatchObject([{ qty: 5000 }, { qty: 3000 }]);
  });

  it('leaves an existing customer as they are', async () => {
    const client = await openOfflineClient();
    await createCustomer(client, { name: 'İsmail Işık' });

    await importFile(client, 'customers', createCustomerFile('ISMAIL ISIK;5321112233;100'));

    expect(await client.listRecords('customers')).toMatchObject([
      { name: 'İsmail Işık', balance: 0 },
    ]);
  });

  it.each([
    ['skips another spelling of its barcode', '012345678905', 'USB;0012345678905;10', 0],
    ['skips its name with a new barcode', null, 'Kablo;8690123456789;10', 0],
    ['adds its name with a different barcode', '012345678905', 'Kablo;8690123456789;10', 1],
  ])('beside an existing item, %s', async (_behaviour, barcode, line, expectedCount) => {
    const client = await openOfflineClient();
    await createStockItem(client, { name: 'Kablo', barcode });

    expect((await importFile(client, 'stock', createStockFile(line))).records).toHaveLength(
      expectedCount,
    );
  });

  it('adds only the remaining rows after it was stopped', async () => {
    const client = await openOfflineClient();
    const file = createStockFile(
      ...Array.from({ length: 80 }, (_row, index) => `Parça ${index};;10`),
    );
    const abortController = new AbortController();
    await saveRecords((await planFile('stock', file)).records, {
      saveMutations: (drafts) => client.workspace.saveMutations(drafts),
      onProgress: () => abortController.abort(),
      signal: abortController.signal,
    });

    expect((await importFile(client, 'stock', file)).records).toHaveLength(30);
  });
});
