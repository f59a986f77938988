import { createXlsxFile, planFile } from '../../../test/support/importFiles';

/** Plans one item whose other cells are `cellsByHeader`. */
async function planRow(cellsByHeader, options = {}) {
  const row = { Ürün: 'Kablo', Fiyat: 120, ...cellsByHeader };
  return planFile('stock', await createXlsxFile([Object.keys(row), Object.values(row)]), options);
}

describe('a stock row', () => {
  it('needs only a name and a price', async () => {
    expect((await planRow({})).records[0].input).toEqual({
      name: 'Kablo',
      barcode: null,
      buyPrice: 0,
      sellPrice: 12_000,
      priceIncludesVat: false,
      vatRate: 20,
      qty: 0,
      minQty: 0,
    });
  });

  it.each([
    [{ KDV: '%10' }, { vatRate: 10 }],
    [{ KDV: '10,00%' }, { vatRate: 10 }],
    [{ KDV: '0,2' }, { vatRate: 20 }],
    [{ KDV: 0.01 }, { vatRate: 1 }],
    [{ KDV: 1 }, { vatRate: 1 }],
    [{ KDV: 0 }, { vatRate: 0 }],
    [{ Barkod: 8690123456789 }, { barcode: '8690123456789' }],
    [{ Barkod: 12345678905 }, { barcode: '012345678905' }],
    [{ Barkod: '8.690.123.456.789' }, { barcode: '8690123456789' }],
    [{ Barkod: '5E12' }, { barcode: '5E12' }],
    [{ Miktar: '5 adet' }, { qty: 5000 }],
    [{ Miktar: -3 }, { qty: -3000 }],
    [{ Miktar: '1.500', Fiyat: '12,50' }, { qty: 1_500_000 }],
    [{ Miktar: '1.500', Fiyat: '12.50' }, { qty: 1500 }],
    [{ Fiyat: '99,90000000000001' }, { sellPrice: 9990 }],
    [{ Fiyat: 10.05 * 1.1 }, { sellPrice: 1106 }],
    [{ 'KDV dahil': 'EVET' }, { priceIncludesVat: true }],
    [{ 'Satış fiyatı (KDV dahil)': 240 }, { sellPrice: 24_000, priceIncludesVat: true }],
    [{ 'Alış fiyatı (KDV dahil)': 60 }, { buyPrice: 5000 }],
  ])('reads %j as %j', async (cells, expectedFields) => {
    expect((await planRow(cells)).records[0].input).toMatchObject(expectedFields);
  });

  it("takes the shop's VAT default where the file does not say", async () => {
    const { records } = await planRow({}, { pricesIncludeVat: true });

    expect(records[0].input.priceIncludesVat).toBe(true);
  });

  it("lets a header override the shop's VAT default", async () => {
    const { records } = await planRow({ 'Satış (KDV hariç)': 100 }, { pricesIncludeVat: true });

    expect(records[0].input.priceIncludesVat).toBe(false);
  });

  it.each([
    [{ Barkod: '8,69E+12' }, 'son haneleri kayıp'],
    [{ Barkod: 8.69e12 }, 'son haneleri kayıp'],
    [{ KDV: 18 }, '0, 1, 10 veya 20'],
    [{ KDV: '%0,2' }, '0, 1, 10 veya 20'],
    [{ Miktar: '1.500' }, 'binlik mi ondalık mı'],
    [{ Fiyat: '2.500', Maliyet: '1.25' }, 'binlik mi ondalık mı'],
    [{ Fiyat: -5 }, 'Eksi'],
    [{ Fiyat: { value: new Date('2027-05-12'), format: 'dd.mm.yyyy' } }, 'tarihe çevirmiş'],
    [{ 'KDV dahil': 144 }, 'Evet veya Hayır'],
  ])('is held back for %j', async (cells, expectedText) => {
    const { problems } = await planRow(cells);

    expect(problems.map(({ message }) => message)).toEqual([expect.stringContaining(expectedText)]);
  });
});
