import { getPeriodRange } from '../calendar/period.ts';
import { getComparisonRange } from './comparisonRange.ts';

describe('getComparisonRange', () => {
  it.each([
    ['day', '2027-01-08', '2027-01-07', '2027-01-07'],
    ['week', '2027-01-08', '2026-12-28', '2027-01-01'],
    ['month', '2027-01-08', '2026-12-01', '2026-12-08'],
    ['month', '2027-03-30', '2027-02-01', '2027-02-28'],
    ['year', '2027-01-08', '2026-01-01', '2026-01-08'],
    ['year', '2028-02-29', '2027-01-01', '2027-02-28'],
    ['year', '2028-03-05', '2027-01-01', '2027-03-05'],
  ])('compares the %s so far on %s with %s to %s', (unit, today, startDate, endDate) => {
    expect(getComparisonRange(getPeriodRange(unit, today), today)).toEqual({ startDate, endDate });
  });

  it('compares a finished month with the whole month before it', () => {
    const february = { startDate: '2027-02-01', endDate: '2027-02-28' };

    expect(getComparisonRange(february, '2027-03-01')).toEqual({
      startDate: '2027-01-01',
      endDate: '2027-01-31',
    });
  });

  it('compares any other range with as many days before it', () => {
    const range = { startDate: '2026-03-11', endDate: '2026-03-20' };

    expect(getComparisonRange(range, '2027-01-08')).toEqual({
      startDate: '2026-03-01',
      endDate: '2026-03-10',
    });
  });

  it('has no comparison for a range that has not started', () => {
    const range = { startDate: '2027-01-09', endDate: '2027-01-10' };

    expect(getComparisonRange(range, '2027-01-08')).toBeNull();
  });
});
