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

/** A customer's ledger balance, and the part of its credits that is held for open orders. */
export interface AccountBalance {
  balance: number;
  openDepositTotal: number;
}

/** Adds back the deposits of open orders, which `balance` credits before their debit is posted. */
export function getBalanceWithoutDeposits({ balance, openDepositTotal }: AccountBalance): number {
  return balance + openDepositTotal;
}

/**
 * Returns `account` after a document of `total` is closed with `paid`. Its earlier `deposit` is
 * already credited, and is no longer open.
 */
export function getResultingAccount(
  account: AccountBalance,
  closing: { total: number; paid: number; deposit: number },
): AccountBalance {
  return {
    balance: getResultingBalance(account.balance, closing),
    openDepositTotal: Math.max(account.openDepositTotal - closing.deposit, 0),
  };
}

/** Returns by how much the open deposits of `account` lower the shop's total owed. */
export function getDepositOffset(account: AccountBalance): number {
  return Math.max(getBalanceWithoutDeposits(account), 0) - Math.max(account.balance, 0);
}
