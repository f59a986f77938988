import type { AccountBalance, Customer } from '@tezgah/domain';
import { useDepositAccountsQuery } from '../../store/endpoints/ledger.endpoints';

/** Adds the customer's open deposits to their balance. All rows of a list share one query. */
export function useAccountBalance({
  id,
  balance,
}: Pick<Customer, 'id' | 'balance'>): AccountBalance {
  const { data: accountByCustomerId } = useDepositAccountsQuery();
  return { balance, openDepositTotal: accountByCustomerId?.[id]?.openDepositTotal ?? 0 };
}
