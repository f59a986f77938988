import { createCsvFile, createXlsxFile, planFile } from '../../../test/support/importFiles';

/** Plans one customer whose other cells are `cellsByHeader`. */
async function planRow(cellsByHeader) {
  const row = { Ad: 'Ayla', Telefon: '0532 111 22 33', ...cellsByHeader };
  return planFile('customers', await createXlsxFile([Object.keys(row), Object.values(row)]));
}

describe('a customer row', () => {
  it.each([5321112233, 905321112233, '(0532) 111-22-33', '5321112233.0', '="05321112233"'])(
    'reads the phone %p',
    async (cell) => {
      const { records } = await planRow({ Telefon: cell });

      expect(records[0].input.phone).toBe('+905321112233');
    },
  );

  it.each([
    [{ Bakiye: '1.250,5 TL' }, 125_050],
    [{ Bakiye: '₺99,9' }, 9990],
    [{ Bakiye: '2.500' }, 250_000],
    [{ Bakiye: '(250,00)' }, -25_000],
    [{ Bakiye: '250-' }, -25_000],
    [{ Bakiye: '-' }, 0],
    [{ Bakiye: 0.1 + 0.2 }, 30],
    [{ Borç: 1000 }, 100_000],
    [{ Borç: 1000, Alacak: 400 }, 60_000],
    [{ Borç: 1000, Alacak: 400, Bakiye: 600 }, 60_000],
  ])('reads %j as an opening balance of %d kuruş', async (cells, expectedBalance) => {
    expect((await planRow(cells)).records[0].openingBalance).toBe(expectedBalance);
  });

  it('joins a surname column to the name', async () => {
    expect((await planRow({ Soyad: 'Kaya' })).records[0].input.name).toBe('Ayla Kaya');
  });

  it('restores the leading zero of a tax number in a number cell', async () => {
    expect((await planRow({ VKN: 123456789 })).records[0].input.taxIdOrNationalId).toBe(
      '0123456789',
    );
  });

  it.each([
    [{ Telefon: null }, 'boş'],
    [{ Telefon: '111 22 33' }, 'alan koduyla'],
    [{ Telefon: '0532 111 22 33, 0216 330 42 42' }, 'tek numara'],
    [{ Telefon: '9,05321E+11' }, 'son haneleri kayıp'],
    [{ VKN: '1234567891' }, 'geçerli değil'],
    [{ Email: 'ayla@' }, 'ad@ornek.com'],
    [{ Bakiye: '2,500' }, 'binlik mi ondalık mı'],
    [{ Bakiye: '$20' }, 'rakamla'],
    [{ Bakiye: 100_000_001 }, 'En fazla'],
    [{ Alacak: 400 }, 'Kimin alacağı'],
    [{ Borç: 1000, Alacak: 400, Bakiye: 500 }, 'eşit değil'],
    [{ Ad: 'A'.repeat(201) }, 'En fazla 200'],
  ])('is held back for %j', async (cells, expectedText) => {
    expect(await planRow(cells)).toMatchObject({
      records: [],
      problems: [{ rowNumber: 2, message: expect.stringContaining(expectedText) }],
    });
  });

  it('reports all of its problems at once', async () => {
    const { problems } = await planFile(
      'customers',
      createCsvFile(['Ad;Tel;Bakiye', 'Ayla;123;çok']),
    );

    expect(problems.map(({ value }) => value)).toEqual(['123', 'çok']);
  });
});
