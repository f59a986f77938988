import { readSheet } from 'read-excel-file/universal';
import { addCashEntry, createSale } from '../../packages/domain/test/builders';
import { openOfflineClient } from '../../test/support/testClient';
import { getReport } from '../database/queries/report.queries';
import { writeReportWorkbook } from './reportWorkbook';

async function readReportSheet(sheetName) {
  const client = await openOfflineClient();
  client.setTime('2026-03-10T09:00:00.000Z');
  await createSale(client, { lines: [{ unitCost: 60_000 }] });
  await addCashEntry(client, { amount: 10_050 });
  const range = { startDate: '2026-03-01', endDate: '2026-03-31' };
  const { bytes } = await writeReportWorkbook(
    await client.runQuery(getReport, { range, today: '2026-04-01' }),
  );
  return readSheet(bytes.slice().buffer, sheetName);
}

describe('writeReportWorkbook', () => {
  it("writes the figures as numbers, beside the previous period's", async () => {
    expect(await readReportSheet('Kâr ve zarar')).toEqual([
      ['Kalem', '1–31 Mar 2026', '1–28 Şub 2026'],
      ['Ciro', 1000, 0],
      ['Maliyet', 600, 0],
      ['Brüt kâr', 400, 0],
      ['Giderler', 100.5, 0],
      ['Net kâr', 299.5, 0],
      ['Diğer gelirler', 0, null],
      ['Toplam tahsilat', 1200, null],
      ['Toplam KDV', 200, null],
    ]);
  });

  it('writes VAT by rate on a sheet of its own', async () => {
    expect(await readReportSheet('Hesaplanan KDV')).toEqual([
      ['KDV oranı', 'Matrah', 'KDV'],
      ['%20', 1000, 200],
    ]);
  });
});
