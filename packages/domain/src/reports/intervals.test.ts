import { getIntervalUnit, splitRange } from './intervals.ts';

describe('getIntervalUnit', () => {
  it.each([
    ['2026-07-01', 'hour'],
    ['2026-07-02', 'day'],
    ['2026-08-31', 'day'],
    ['2026-09-01', 'month'],
    ['2029-06-30', 'month'],
    ['2030-06-30', 'year'],
  ])('splits 1 July 2026 to %s by %s', (endDate, expected) => {
    expect(getIntervalUnit({ startDate: '2026-07-01', endDate })).toBe(expected);
  });
});

describe('splitRange', () => {
  it('splits a day into 24 hours from midnight in Istanbul', () => {
    const hours = splitRange({ startDate: '2026-03-10', endDate: '2026-03-10' }, 'hour');

    expect(hours).toHaveLength(24);
    expect(hours[0]).toEqual({
      start: '2026-03-09T21:00:00.000Z',
      end: '2026-03-09T22:00:00.000Z',
    });
  });

  it('clips the first and last month to the range', () => {
    expect(splitRange({ startDate: '2026-01-20', endDate: '2026-03-05' }, 'month')).toEqual([
      { start: '2026-01-19T21:00:00.000Z', end: '2026-01-31T21:00:00.000Z' },
      { start: '2026-01-31T21:00:00.000Z', end: '2026-02-28T21:00:00.000Z' },
      { start: '2026-02-28T21:00:00.000Z', end: '2026-03-05T21:00:00.000Z' },
    ]);
  });
});
