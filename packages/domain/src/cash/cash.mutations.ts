import { assertCanVoidEntry, assertWithinExpenseLimit } from '../business/technicianLimits.ts';
import { DomainError } from '../errors.ts';
import { isEntryVoided } from '../mutations/entries.ts';
import type { IdInput, MutationContext } from '../mutations/mutationContext.ts';
import type { PaymentMethod } from '../payments/payment.records.ts';
import { assertUnusedId, insertRecord, requireRecord } from '../store/recordStore.ts';
import { DIRECTION_BY_CASH_ENTRY_KIND, type CashEntryKind } from './cash.records.ts';
import { postCashMove, reverseCashMove } from './cashPosting.ts';

export interface CashEntryInput {
  id: string;
  kind: CashEntryKind;
  category: string;
  amount: number;
  method: PaymentMethod;
  note?: string | null;
}

async function addCashEntry(context: MutationContext, input: CashEntryInput): Promise<void> {
  const direction = DIRECTION_BY_CASH_ENTRY_KIND[input.kind];
  if (direction === 'out') assertWithinExpenseLimit(context, input.amount);
  await assertUnusedId(context.store, 'cashMoves', input.id);
  await postCashMove(context, { ...input, direction, refType: null, refId: null });
}

async function voidCashEntry(context: MutationContext, { id }: IdInput): Promise<void> {
  const move = await requireRecord(context.store, 'cashMoves', id);
  if (move.refType !== null || move.reversalOfId !== null) {
    throw new DomainError('not_voidable', `cash move ${id} is not a manual entry`);
  }
  if (await isEntryVoided(context, 'cashMoves', id)) return;

  assertCanVoidEntry(context, move);
  await reverseCashMove(context, move);
}

async function createCashCategory(
  { store }: MutationContext,
  input: { id: string; name: string; kind: CashEntryKind },
): Promise<void> {
  await insertRecord(store, 'cashCategories', { ...input, deleted: false });
}

async function deleteCashCategory({ store }: MutationContext, { id }: IdInput): Promise<void> {
  const category = await requireRecord(store, 'cashCategories', id);
  store.put('cashCategories', { ...category, deleted: true });
}

export const cashMutations = {
  addCashEntry: { permission: 'editRecords', handle: addCashEntry },
  voidCashEntry: { permission: 'editRecords', handle: voidCashEntry },
  createCashCategory: { permission: 'manageBusiness', handle: createCashCategory },
  deleteCashCategory: { permission: 'manageBusiness', handle: deleteCashCategory },
} as const;
