import { matchHeaders } from './headers';
import { assignField, chooseTable, detectMapping } from './mapping';
import { formatIgnoredData, formatMappingError } from './notices';

const createTable = (...rows) => ({ name: 'Sayfa1', rows });

describe('matchHeaders', () => {
  it.each([
    ['SATIŞ FİYATI', 'sellPrice'],
    ['satis_fiyati', 'sellPrice'],
    ['Satış Fiyatı (KDV dahil, TL)', 'sellPrice'],
    ['Unit Price ₺', 'sellPrice'],
    ['KDV %', 'vatRate'],
    ['KDV Dahil', 'priceIncludesVat'],
    ['Adet', 'qty'],
    ['Fiyat ($)', null],
    ['Fiyat (EUR)', null],
  ])('matches %s to %s', (header, field) => {
    expect(matchHeaders('stock', [header])).toEqual([field]);
  });

  it('prefers the mobile number to another phone column', () => {
    expect(matchHeaders('customers', ['Telefon', 'GSM'])).toEqual([null, 'phone']);
  });
});

describe('detectMapping', () => {
  it('keeps the first row of a table with no headers as data', () => {
    const mapping = detectMapping('stock', createTable(['Kablo', '5', 'adet']));

    expect(mapping.rows).toEqual([{ rowNumber: 1, cells: ['Kablo', '5', 'adet'] }]);
  });

  it('names the required fields that have no column', () => {
    const mapping = detectMapping('customers', createTable(['Ad', 'Bakiye'], ['Ayla', '5']));

    expect(formatMappingError(mapping)).toContain('bulunamadı: Telefon.');
  });

  it('names the filled columns that are not imported', () => {
    const table = createTable(['Ürün', 'Fiyat', 'Raf', 'Renk', ''], ['Kablo', '5', 'A3', '', 'x']);

    expect(formatIgnoredData(detectMapping('stock', table), [table])).toBe(
      'Alınmayacak sütun var: Raf, E sütunu.',
    );
  });
});

describe('assignField', () => {
  it('takes the field from the column that had it', () => {
    const mapping = detectMapping('stock', createTable(['Ürün', 'Fiyat', 'Etiket']));

    const { columns } = assignField(mapping, 2, 'sellPrice');

    expect(columns.map(({ field }) => field)).toEqual(['itemName', null, 'sellPrice']);
  });
});

describe('chooseTable', () => {
  it('chooses the sheet whose headers fit', () => {
    const stockTable = createTable(['Ürün', 'Fiyat']);

    expect(chooseTable('stock', [createTable(['Ad', 'Telefon']), stockTable])).toBe(stockTable);
  });
});
