import { getAmountDue, getOverpaidAmount, getResultingBalance } from './amountDue.ts';

it.each([
  [400, 600, 0],
  [1000, 0, 0],
  [1300, 0, 300],
])('with %d of 1000 paid, has %d due and %d overpaid', (paid, amountDue, overpaidAmount) => {
  expect(getAmountDue({ total: 1000, paid })).toBe(amountDue);
  expect(getOverpaidAmount({ total: 1000, paid })).toBe(overpaidAmount);
});

it('sets an advance against the unpaid part of a total', () => {
  expect(getResultingBalance(-200, { total: 1000, paid: 300 })).toBe(500);
});
