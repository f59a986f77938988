import {
  addShopDays,
  countDaysBetween,
  toInstantRange,
  toShopDateTime,
  toShopDay,
} from './shopDay.ts';

it.each([
  ['2026-03-09T20:59:59.999Z', '2026-03-09'],
  ['2026-03-09T21:00:00.000Z', '2026-03-10'],
  ['2026-03-09T21:30:00.000Z', '2026-03-10'],
  ['2026-12-31T21:00:00.000Z', '2027-01-01'],
])('puts %s on the Istanbul day %s', (instant, expected) => {
  expect(toShopDay(instant)).toBe(expected);
});

it('keeps UTC+3 in summer', () => {
  expect(toShopDateTime('2026-07-01T06:05:00.000Z')).toBe('2026-07-01T09:05:00');
});

it('adds days across a leap day', () => {
  expect(addShopDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('counts whole days across a European clock change', () => {
  expect(countDaysBetween('2026-03-28', '2026-03-30')).toBe(2);
});

it('includes the whole last day in a range', () => {
  expect(toInstantRange({ startDate: '2026-03-01', endDate: '2026-03-31' })).toEqual({
    start: '2026-02-28T21:00:00.000Z',
    end: '2026-03-31T21:00:00.000Z',
  });
});
