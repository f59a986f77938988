import { DomainError } from '../errors.ts';
import { MAX_BALANCE } from '../limits.ts';

/** Returns `balance + change`, and refuses a sum so large that arithmetic on it could round. */
export function addToBalance(balance: number, change: number): number {
  const sum = balance + change;
  if (Math.abs(sum) > MAX_BALANCE) {
    throw new DomainError('amount_too_large', `balance ${sum} exceeds the limit ${MAX_BALANCE}`);
  }
  return sum;
}
