import { getPeriodRange } from './period.ts';

it.each(['2026-03-09', '2026-03-15'])('puts %s in the week from Monday to Sunday', (day) => {
  expect(getPeriodRange('week', day)).toEqual({ startDate: '2026-03-09', endDate: '2026-03-15' });
});

it.each([
  ['day', '2026-03-01', '2026-02-28', '2026-02-28'],
  ['week', '2026-01-07', '2025-12-29', '2026-01-04'],
  ['month', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['month', '2026-01-15', '2025-12-01', '2025-12-31'],
  ['year', '2026-06-15', '2025-01-01', '2025-12-31'],
])('gives the %s before %s as %s to %s', (unit, day, startDate, endDate) => {
  expect(getPeriodRange(unit, day, -1)).toEqual({ startDate, endDate });
});
