import { addToBalance } from '../money/balance.ts';
import type { MutationContext } from '../mutations/mutationContext.ts';
import { createEntryFields, type EntryDraft } from '../mutations/entries.ts';
import type { PaymentMethod } from '../payments/payment.records.ts';
import { requireRecord } from '../store/recordStore.ts';
import type { CashBox, CashMove } from './cash.records.ts';

export function getSignedAmount(move: Pick<CashMove, 'amount' | 'direction'>): number {
  return move.direction === 'in' ? move.amount : -move.amount;
}

export function getCashBalance(cashBox: Pick<CashBox, PaymentMethod>): number {
  return cashBox.cash + cashBox.card + cashBox.transfer;
}

/** The only writer of the `CashBox` balances. */
export async function postCashMove(
  context: MutationContext,
  draft: EntryDraft<CashMove>,
): Promise<void> {
  const cashBox = await requireRecord(context.store, 'cashBoxes', context.business.id);
  context.store.put('cashMoves', { ...draft, ...createEntryFields(context, draft) });
  context.store.put('cashBoxes', {
    ...cashBox,
    [draft.method]: addToBalance(cashBox[draft.method], getSignedAmount(draft)),
  });
}

export async function reverseCashMove(
  context: MutationContext,
  { id, ...move }: CashMove,
): Promise<void> {
  const direction = move.direction === 'in' ? 'out' : 'in';
  await postCashMove(context, { ...move, direction, reversalOfId: id });
}
