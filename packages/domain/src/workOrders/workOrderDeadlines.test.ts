import { countOverdueDays, countUncollectedDays } from './workOrderDeadlines.ts';

const TODAY = '2026-03-10';

it.each([
  ['repairing', '2026-03-07', 3],
  ['repairing', '2026-03-10', 0],
  ['repairing', '2026-03-12', 0],
  ['repairing', null, 0],
  ['ready', '2026-03-07', 0],
  ['cancelled', '2026-03-07', 0],
])('counts a %s order due on %s as %d days overdue', (status, dueDate, expected) => {
  expect(countOverdueDays({ status, dueDate }, TODAY)).toBe(expected);
});

it.each([
  ['ready', 7],
  ['delivered', 0],
])('counts an order that has been %s for a week as uncollected for %d days', (status, expected) => {
  expect(countUncollectedDays({ status, statusChangedAt: '2026-03-02T21:30:00.000Z' }, TODAY)).toBe(
    expected,
  );
});
