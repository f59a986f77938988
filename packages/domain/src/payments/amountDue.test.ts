import {
  getAmountDue,
  getDepositOffset,
  getOverpaidAmount,
  getResultingAccount,
  getResultingBalance,
} from './amountDue.ts';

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

it("closes a delivered order's deposit and keeps that of another order open", () => {
  const account = { balance: -300, openDepositTotal: 600 };

  expect(getResultingAccount(account, { total: 1200, paid: 600, deposit: 100 })).toEqual({
    balance: 300,
    openDepositTotal: 500,
  });
});

it.each([
  [300, 500],
  [-200, 300],
  [-700, 0],
])('with a balance of %d, offsets %d of a deposit of 500', (balance, expectedOffset) => {
  expect(getDepositOffset({ balance, openDepositTotal: 500 })).toBe(expectedOffset);
});
