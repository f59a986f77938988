import { countRows, toControlTotals, toRecordRow } from './import.view';

const createRecord = (openingBalance) => ({
  kind: 'customers',
  input: { name: 'Ayla Kaya', phone: '+905321112233' },
  openingBalance,
});

describe('the import preview', () => {
  it('totals debts and advances apart', () => {
    expect(toControlTotals([10_000, 5050, -2000].map(createRecord))).toEqual([
      { label: 'Toplam borç', value: '₺150,50' },
      { label: 'Toplam avans', value: '₺20,00' },
    ]);
  });

  it('calls a negative balance an advance', () => {
    expect(toRecordRow(createRecord(-2000))).toMatchObject({
      value: '₺20,00',
      valueCaption: 'Avans',
    });
  });

  it('counts a row with two problems once', () => {
    expect(countRows([{ rowNumber: 2 }, { rowNumber: 2 }, { rowNumber: 5 }])).toBe(2);
  });
});
