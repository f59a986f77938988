import { readSheet } from 'read-excel-file/universal';
import { createSheet, defineColumn, writeWorkbook, type Column } from './workbook';

async function writeAndReadCell(column: Column<null>) {
  const { bytes } = await writeWorkbook('Test', [createSheet('Sayfa', [null], [column])]);
  const rows = await readSheet(bytes.slice().buffer);
  return rows[1]?.[0];
}

describe('writeWorkbook', () => {
  it('writes kuruş as a number of lira', async () => {
    expect(await writeAndReadCell(defineColumn('Tutar', 'money', () => -125_050))).toBe(-1250.5);
  });

  it('writes thousandths as a number of units', async () => {
    expect(await writeAndReadCell(defineColumn('Miktar', 'quantity', () => 1500))).toBe(1.5);
  });

  it('writes no cell for empty text', async () => {
    expect(await writeAndReadCell(defineColumn('Not', 'text', () => ''))).toBeUndefined();
  });

  it('writes a day as a date', async () => {
    const cell = await writeAndReadCell(defineColumn('Gün', 'day', () => '2026-03-10'));

    expect(cell).toEqual(new Date('2026-03-10T00:00:00Z'));
  });

  it('writes an instant as its time in Istanbul', async () => {
    const cell = await writeAndReadCell(
      defineColumn('Tarih', 'instant', () => '2026-03-09T22:30:00.000Z'),
    );

    expect(cell).toEqual(new Date('2026-03-10T01:30:00Z'));
  });

  it('keeps the last instant of a day on that day', async () => {
    const cell = await writeAndReadCell(
      defineColumn('Tarih', 'instant', () => '2026-03-09T20:59:59.999Z'),
    );

    expect(Math.round(Number(cell) / 1000) * 1000).toBe(Date.parse('2026-03-09T23:59:59Z'));
  });

  it.each(['=1+1', '012345678905', '<b>Ali & Veli</b>', 'A_x000D_B', 'Şarj 🔋'])(
    'keeps %s as text',
    async (text) => {
      expect(await writeAndReadCell(defineColumn('Ad', 'text', () => text))).toBe(text);
    },
  );
});

describe('createSheet', () => {
  it('makes a date column that has no value yet wide enough for a date and time', () => {
    const sheet = createSheet('Sayfa', [null], [defineColumn('İptal', 'instant', () => null)]);

    expect(sheet.columnWidths).toEqual([18]);
  });
});
