import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { PROPERTY_SEED } from '../../../packages/domain/test/arbitraries';
import {
  createCsvFile,
  createXlsxFile,
  planFile,
  toPickedFile,
} from '../../../test/support/importFiles';
import { ImportFileError } from './importFileError';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

const ROWS_BY_KIND = {
  customers: [
    ['Ad', 'Telefon', 'Bakiye', 'E-posta', 'Vergi No', 'Adres'],
    ['Ayla Kaya', '5321112233', '100', 'ayla@example.test', '1234567890', 'Moda'],
  ],
  stock: [
    ['Ürün', 'Fiyat', 'KDV', 'Adet', 'Barkod', 'Alış fiyatı'],
    ['Kablo', '99', '20', '3', '8690000000012', '50'],
  ],
};

const FRAGMENTS = [
  '0',
  '9',
  '.',
  ',',
  ';',
  '"',
  '-',
  '(',
  ')',
  '%',
  'E+',
  ' ',
  '\n',
  '\0',
  'İ',
  '#N/A',
];

const cellArbitrary = fc.oneof(
  fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 5 }),
  fc.string({ unit: 'binary' }),
);

function generateValues(arbitrary, count) {
  return fc.sample(arbitrary, { seed: PROPERTY_SEED, numRuns: count, unbiased: true });
}

/** Lists the errors other than a refusal that the Import screen can explain. */
async function listUnexpectedErrors(kind, files) {
  const results = await Promise.allSettled(files.map((file) => planFile(kind, file)));
  return results.flatMap(({ reason }) =>
    !reason || reason instanceof ImportFileError ? [] : reason,
  );
}

function createFileWithCell(kind, columnIndex, text) {
  const [headers, cells] = ROWS_BY_KIND[kind];
  return createCsvFile([headers.join(';'), cells.with(columnIndex, text).join(';')]);
}

async function createEditedWorkbook(editXml, rows = ROWS_BY_KIND.stock) {
  const entries = unzipSync(await (await createXlsxFile(rows)).readBytes());
  entries[SHEET_PATH] = strToU8(editXml(strFromU8(entries[SHEET_PATH])));
  return toPickedFile({ name: 'liste.xlsx', bytes: zipSync(entries, { level: 0 }) });
}

function createWorkbookWithRow(rowXml) {
  return createEditedWorkbook((xml) => xml.replace('</sheetData>', `${rowXml}</sheetData>`));
}

describe.each(['customers', 'stock'])('a CSV file of %s', (kind) => {
  it('is planned or refused whatever one of its cells holds', async () => {
    const edits = generateValues(fc.tuple(fc.nat(5), cellArbitrary), 300);
    const files = edits.map(([columnIndex, text]) => createFileWithCell(kind, columnIndex, text));

    expect(await listUnexpectedErrors(kind, files)).toEqual([]);
  });

  it.each([
    ['digits', `${'9'.repeat(500_000)}x`],
    ['spaces', `1${' '.repeat(500_000)}x`],
  ])('reports a run of 500,000 %s in each column', async (_description, text) => {
    for (const [columnIndex, columnTitle] of ROWS_BY_KIND[kind][0].entries()) {
      const { problems } = await planFile(kind, createFileWithCell(kind, columnIndex, text));

      expect(problems.map((problem) => problem.columnTitle)).toEqual([columnTitle]);
    }
  });
});

describe('a CSV file of 2 MB', () => {
  it.each([
    ['delimiters', ';', 'too_many_cells'],
    ['line ends', '\n', 'too_many_rows'],
  ])('is refused when it consists of %s', async (_description, character, code) => {
    const file = createCsvFile(['Ürün;Fiyat', character.repeat(2_000_000)]);

    await expect(planFile('stock', file)).rejects.toMatchObject({ code });
  });
});

describe('an XLSX file', () => {
  it('is planned or refused whichever of its bytes is damaged', async () => {
    const bytes = await (await createXlsxFile(ROWS_BY_KIND.stock)).readBytes();
    const edits = generateValues(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), 100);
    const files = edits.map(([index, byte]) =>
      toPickedFile({ name: 'liste.xlsx', bytes: bytes.with(index, byte) }),
    );

    expect(await listUnexpectedErrors('stock', files)).toEqual([]);
  });

  it('is planned or refused wherever text is inserted into its XML', async () => {
    const files = await Promise.all(
      generateValues(fc.tuple(fc.nat(), cellArbitrary), 60).map(([offset, text]) =>
        createEditedWorkbook(
          (xml) => xml.slice(0, offset % xml.length) + text + xml.slice(offset % xml.length),
        ),
      ),
    );

    expect(await listUnexpectedErrors('stock', files)).toEqual([]);
  });

  it.each([
    [
      'a value in the last cell',
      '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
      'too_many_cells',
    ],
    ['a row number of 12 digits', '<row r="999999999999"/>', 'too_many_rows'],
  ])('is refused for %s', async (_description, rowXml, code) => {
    const file = await createWorkbookWithRow(rowXml);

    await expect(planFile('stock', file)).rejects.toMatchObject({ code });
  });

  it('is read although a cell in its last column is formatted', async () => {
    const file = await createWorkbookWithRow('<row r="9000"><c r="XFD9000" s="0"/></row>');

    expect((await planFile('stock', file)).records).toHaveLength(1);
  });

  it('reports a barcode that is formatted as a date', async () => {
    const [headers, cells] = ROWS_BY_KIND.stock;
    const dateCell = { value: new Date('2027-01-08'), format: 'dd.mm.yyyy' };
    const file = await createEditedWorkbook(
      (xml) => xml.replace('<v>46395</v>', '<v>8690000000012</v>'),
      [headers, cells.with(4, dateCell)],
    );

    expect((await planFile('stock', file)).problems).toMatchObject([
      { columnTitle: 'Barkod', value: '###' },
    ]);
  });
});
