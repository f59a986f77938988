import { ensureActiveCustomer } from '../customers/customerDeletion.ts';
import { addToBalance } from '../money/balance.ts';
import type { MutationContext } from '../mutations/mutationContext.ts';
import { createEntryFields, type EntryDraft } from '../mutations/entries.ts';
import type { LedgerEntry } from './ledger.records.ts';

type LedgerEntryDraft = Omit<EntryDraft<LedgerEntry>, 'isOpeningBalance'> & {
  isOpeningBalance?: boolean;
};

/** The only writer of `Customer.balance`. An amount of 0 posts nothing. */
export async function postLedgerEntry(
  context: MutationContext,
  draft: LedgerEntryDraft,
): Promise<void> {
  const customer = await ensureActiveCustomer(context, draft.customerId);
  if (draft.amount === 0) return;

  context.store.put('ledgerEntries', {
    ...draft,
    ...createEntryFields(context, draft),
    isOpeningBalance: draft.isOpeningBalance ?? false,
  });
  context.store.put('customers', {
    ...customer,
    balance: addToBalance(customer.balance, draft.amount),
  });
}

export async function reverseLedgerEntry(
  context: MutationContext,
  { id, ...entry }: LedgerEntry,
): Promise<void> {
  await postLedgerEntry(context, { ...entry, amount: -entry.amount, reversalOfId: id });
}
