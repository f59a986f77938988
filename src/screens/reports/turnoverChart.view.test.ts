import { splitRange } from '@tezgah/domain';
import { formatAxisAmount, toTurnoverBars } from './turnoverChart.view';

function getAxisLabels(unit, startDate, endDate, turnoverByIndex = {}) {
  const points = splitRange({ startDate, endDate }, unit).map(({ start }, index) => ({
    start,
    turnover: turnoverByIndex[index] ?? 0,
  }));
  return toTurnoverBars({ unit, points }).map((bar) => bar.axisLabel);
}

describe('toTurnoverBars', () => {
  it.each([
    ['hour', '2027-01-04', '2027-01-04', '08:00'],
    ['day', '2027-01-04', '2027-01-10', 'Pzt'],
    ['day', '2027-01-01', '2027-01-31', '1'],
    ['day', '2027-01-20', '2027-02-10', '20 Oca'],
    ['month', '2027-01-01', '2027-12-31', 'Oca'],
    ['month', '2026-01-01', '2027-12-31', 'Oca 26'],
    ['year', '2020-01-01', '2027-12-31', '2020'],
  ])('labels the first %s of %s to %s as %s', (unit, startDate, endDate, expected) => {
    expect(getAxisLabels(unit, startDate, endDate)[0]).toBe(expected);
  });

  it('extends a day to an hour with turnover after closing time', () => {
    expect(getAxisLabels('hour', '2027-01-04', '2027-01-04', { 22: 5000 }).at(-1)).toBe('22:00');
  });
});

describe('formatAxisAmount', () => {
  it.each([
    [0, '0'],
    [50_000, '500'],
    [1_000_000, '10 bin'],
    [-150_000, '−1,5 bin'],
    [150_000_000, '1,5 mn'],
  ])('writes %i kuruş as %s', (kurus, expected) => {
    expect(formatAxisAmount(kurus)).toBe(expected);
  });
});
