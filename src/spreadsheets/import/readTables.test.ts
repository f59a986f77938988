import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import {
  createCsvFile,
  createXlsxFile,
  planFile,
  toPickedFile,
} from '../../../test/support/importFiles';
import { readTables } from './readTables';

const CABLE = { input: { name: 'Şarj kablosu', sellPrice: 9990 } };

describe('a CSV file', () => {
  it.each([
    ['commas', ['Ürün,Fiyat', 'Şarj kablosu,99.9']],
    ['semicolons and decimal commas', ['Ürün;Fiyat', 'Şarj kablosu;99,9']],
    ['tabs', ['Ürün\tFiyat', 'Şarj kablosu\t99,9']],
    ['a byte order mark', ['\ufeff"Ürün";"Fiyat"', 'Şarj kablosu;99,9']],
    ['mixed line ends', ['Ürün;Fiyat\r', 'Şarj kablosu;99,9', '']],
    ['title rows', ['sep=;', 'Usta Teknik, Kadıköy, 2027', '', 'Ürün;Fiyat', 'Şarj kablosu;99,9']],
    ['empty rows', ['Ürün;Fiyat', ';', '---;---', 'Şarj kablosu;99,9', '  ']],
  ])('is read with %s', async (_feature, lines) => {
    expect(await planFile('stock', createCsvFile(lines))).toMatchObject({
      records: [CABLE],
      problems: [],
    });
  });

  it('is refused unless it is UTF-8', async () => {
    const file = toPickedFile({ name: 'liste.csv', bytes: Buffer.from('Ürün;Fiyat', 'latin1') });

    await expect(readTables(file)).rejects.toMatchObject({ code: 'not_utf8' });
  });

  it('is refused with the row of an unclosed quote', async () => {
    const file = createCsvFile(['Ürün;Fiyat', 'Kılıf;50', '"Kablo;99', 'Cam;20']);

    await expect(readTables(file)).rejects.toMatchObject({
      code: 'unbalanced_quote',
      rowNumber: 3,
    });
  });

  it('reports a row that an unquoted decimal comma has split', async () => {
    expect(await planFile('stock', createCsvFile(['Ürün,Fiyat', 'Kablo,99,90']))).toMatchObject({
      records: [],
      problems: [{ rowNumber: 2, message: expect.stringContaining('fazla hücre') }],
    });
  });
});

describe('an XLSX file', () => {
  it('numbers its rows as the spreadsheet does', async () => {
    const file = await createXlsxFile([
      [],
      ['Stok listesi'],
      ['Ürün', 'Fiyat'],
      [],
      ['Kablo', 'sor'],
    ]);

    expect((await planFile('stock', file)).problems).toMatchObject([
      { rowNumber: 5, columnTitle: 'Fiyat', value: 'sor' },
    ]);
  });

  it('reports a formula error instead of reading it as 0', async () => {
    const file = await createXlsxFile([
      ['Ürün', 'Fiyat', 'Adet'],
      ['Kablo', 99, 777],
    ]);
    const entries = unzipSync(await file.readBytes());
    const sheetXml = strFromU8(entries['xl/worksheets/sheet1.xml']);
    entries['xl/worksheets/sheet1.xml'] = strToU8(sheetXml.replace('><v>777', ' t="e"><v>#N/A'));

    const plan = await planFile(
      'stock',
      toPickedFile({ name: file.name, bytes: zipSync(entries) }),
    );

    expect(plan.problems).toMatchObject([
      { value: '#N/A', message: expect.stringContaining('formül') },
    ]);
  });
});

describe('a file that cannot be imported', () => {
  it.each([
    ['liste.XLS', 'xls'],
    ['liste.pdf', 'unsupported'],
    ['liste.xlsx', 'damaged'],
    ['liste.csv', 'empty'],
  ])('%s with no content is refused as %s', async (name, code) => {
    await expect(
      planFile('stock', toPickedFile({ name, bytes: new Uint8Array() })),
    ).rejects.toMatchObject({ code });
  });

  it('is refused unread when it exceeds 10 MB', async () => {
    await expect(readTables({ name: 'liste.csv', byteCount: 10_485_761 })).rejects.toMatchObject({
      code: 'too_large',
    });
  });

  it('is refused when it exceeds 50,000 rows', async () => {
    const file = createCsvFile(['Ürün;Fiyat', ...Array.from({ length: 50_001 }, () => 'Kablo;1')]);

    await expect(planFile('stock', file)).rejects.toMatchObject({ code: 'too_many_rows' });
  });
});
