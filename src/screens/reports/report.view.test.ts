import { toComparisonView, toStatusSlice } from './report.view';

function compareTurnover(
  turnover,
  previousTurnover,
  startDate = '2026-12-01',
  endDate = '2026-12-08',
) {
  const comparison = { range: { startDate, endDate }, turnover: previousTurnover };
  return toComparisonView({ turnover, comparison }, 'turnover');
}

describe('toComparisonView', () => {
  it.each([
    [11_200, { label: '+%12', tone: 'success' }],
    [7500, { label: '−%25', tone: 'danger' }],
    [10_000, { label: '%0', tone: 'neutral' }],
  ])('marks %i against 10000 as %o', (turnover, expected) => {
    expect(compareTurnover(turnover, 10_000).badge).toMatchObject(expected);
  });

  it('has no badge after a period with no turnover', () => {
    expect(compareTurnover(10_000, 0).badge).toBeNull();
  });

  it.each([
    ['2026-12-08', '2026-12-08', '8 Ara 2026'],
    ['2026-12-01', '2026-12-08', '1–8 Ara 2026'],
    ['2026-11-30', '2026-12-04', '30 Kas – 4 Ara 2026'],
    ['2026-12-28', '2027-01-01', '28 Ara 2026 – 1 Oca 2027'],
  ])('names the compared days %s to %s as %s', (startDate, endDate, expected) => {
    expect(compareTurnover(0, 10_000, startDate, endDate).caption).toContain(expected);
  });
});

describe('toStatusSlice', () => {
  it('separates the thousands of a count', () => {
    expect(toStatusSlice({ status: 'delivered', orderCount: 4600 }).valueText).toBe('4.600');
  });
});
