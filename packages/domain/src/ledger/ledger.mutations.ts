import { assertCanVoidEntry } from '../business/technicianLimits.ts';
import { DomainError } from '../errors.ts';
import { isEntryVoided } from '../mutations/entries.ts';
import type { IdInput, MutationContext } from '../mutations/mutationContext.ts';
import { assertUnusedId, requireRecord } from '../store/recordStore.ts';
import { postLedgerEntry, reverseLedgerEntry } from './ledgerPosting.ts';

export interface LedgerEntryInput {
  id: string;
  customerId: string;
  /** Positive for debt, negative for credit. */
  amount: number;
  note?: string | null;
  isOpeningBalance?: boolean;
}

async function addLedgerEntry(context: MutationContext, input: LedgerEntryInput): Promise<void> {
  await assertUnusedId(context.store, 'ledgerEntries', input.id);
  await postLedgerEntry(context, { ...input, refType: 'manual', refId: null });
}

async function voidLedgerEntry(context: MutationContext, { id }: IdInput): Promise<void> {
  const entry = await requireRecord(context.store, 'ledgerEntries', id);
  if (entry.refType !== 'manual' || entry.reversalOfId !== null) {
    throw new DomainError('not_voidable', `ledger entry ${id} is not a manual entry`);
  }
  if (await isEntryVoided(context, 'ledgerEntries', id)) return;

  assertCanVoidEntry(context, entry);
  await reverseLedgerEntry(context, entry);
}

export const ledgerMutations = {
  addLedgerEntry: { permission: 'editRecords', handle: addLedgerEntry },
  voidLedgerEntry: { permission: 'editRecords', handle: voidLedgerEntry },
} as const;
