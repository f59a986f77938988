/** Returns what is still unpaid on a sale or work order; 0 when it is overpaid. */
export function getAmountDue(document: { total: number; paid: number }): number {
  return Math.max(document.total - document.paid, 0);
}

/** Returns what was paid above the total of a sale or work order. */
export function getOverpaidAmount(document: { total: number; paid: number }): number {
  return Math.max(document.paid - document.total, 0);
}

/** Returns a customer's `balance` after `total` is debited and `paid` is credited to it. */
export function getResultingBalance(
  balance: number,
  posting: { total: number; paid: number },
): number {
  return balance + posting.total - posting.paid;
}

/** Adds back the deposits of open orders, which `balance` credits before their debit is posted. */
export function getBalanceWithoutDeposits(balance: number, openDepositTotal: number): number {
  return balance + openDepositTotal;
}
