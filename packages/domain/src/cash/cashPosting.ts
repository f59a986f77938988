import { addToBalance } from '../money/balance.ts';
import type { MutationContext } from '../mutations/mutationContext.ts';
import { createEntryFields, type EntryDraft } from '../mutations/entries.ts';
import type { PaymentMethod } from '../payments/payment.records.ts';
import { requireRecord } from '../store/recordStore.ts';
import type { CashBox, CashMove, DayClose } from './cash.records.ts';

export function getSignedAmount(move: Pick<CashMove, 'amount' | 'direction'>): number {
  return move.direction === 'in' ? move.amount : -move.amount;
}

export function getCashBalance(cashBox: Pick<CashBox, PaymentMethod>): number {
  return cashBox.cash + cashBox.card + cashBox.transfer;
}

/** The only writer of the `CashBox` balances. */
async function putCashMove({ store, business }: MutationContext, move: CashMove): Promise<void> {
  const cashBox = await requireRecord(store, 'cashBoxes', business.id);
  const change = getSignedAmount(move);
  store.put('cashMoves', move);
  store.put('cashBoxes', {
    ...cashBox,
    [move.method]: addToBalance(cashBox[move.method], change),
    countAdjustment: addToBalance(
      cashBox.countAdjustment,
      move.refType === 'day_close' ? change : 0,
    ),
  });
}

/** Returns the move that posts the signed, non-zero `difference` for `dayClose`. */
export function toCountDifferenceDraft(
  dayClose: DayClose,
  difference: number,
): EntryDraft<CashMove> {
  return {
    amount: Math.abs(difference),
    direction: difference > 0 ? 'in' : 'out',
    method: 'cash',
    kind: 'count_difference',
    category: 'count_difference',
    refType: 'day_close',
    refId: dayClose.id,
  };
}

async function findNextDayClose({
  store,
  business,
  occurredAt,
}: MutationContext): Promise<DayClose | undefined> {
  const { countedAt } = await requireRecord(store, 'cashBoxes', business.id);
  if (countedAt === null || countedAt <= occurredAt) return undefined;
  const laterCloses = await store.listAfter('dayCloses', occurredAt);
  return laterCloses.sort((left, right) => Date.parse(left.at) - Date.parse(right.at))[0];
}

/**
 * A move can arrive after a count of the drawer that already included its cash. The count's
 * difference is then corrected by an entry of its own, dated like the count.
 */
async function correctNextDayClose(context: MutationContext, cashChange: number): Promise<void> {
  const dayClose = await findNextDayClose(context);
  if (!dayClose) return;
  const expectedCash = addToBalance(dayClose.expectedCash, cashChange);
  context.store.put('dayCloses', { ...dayClose, expectedCash });
  const draft = toCountDifferenceDraft(dayClose, -cashChange);
  const { at, memberId } = dayClose;
  await putCashMove(context, { ...draft, ...createEntryFields(context, draft), at, memberId });
}

export async function postCashMove(
  context: MutationContext,
  draft: EntryDraft<CashMove>,
): Promise<void> {
  await putCashMove(context, { ...draft, ...createEntryFields(context, draft) });
  if (draft.method === 'cash') await correctNextDayClose(context, getSignedAmount(draft));
}

export async function reverseCashMove(
  context: MutationContext,
  { id, ...move }: CashMove,
): Promise<void> {
  const direction = move.direction === 'in' ? 'out' : 'in';
  await postCashMove(context, { ...move, direction, reversalOfId: id });
}

/** Reverses the moves of one payment or purchase. Phones choose ids, so two tables can share one. */
export async function reverseSourceMoves(
  context: MutationContext,
  refType: 'payment' | 'purchase',
  refId: string,
): Promise<void> {
  for (const move of await context.store.list('cashMoves', 'refId', refId)) {
    if (move.refType === refType) await reverseCashMove(context, move);
  }
}
