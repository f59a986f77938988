import { sumBy } from '../money/arithmetic.ts';
import type { MutationContext } from '../mutations/mutationContext.ts';
import { insertRecord, requireRecord } from '../store/recordStore.ts';
import type { DayClose } from './cash.records.ts';
import { getSignedAmount, postCashMove, toCountDifferenceDraft } from './cashPosting.ts';

export interface DayCloseInput {
  id: string;
  countedCash: number;
  note?: string | null;
}

/** Positive when the drawer holds more than expected. */
export function getCountDifference(count: Pick<DayClose, 'expectedCash' | 'countedCash'>): number {
  return count.countedCash - count.expectedCash;
}

/** Makes the cash balance at `occurredAt` equal the count, whatever later moves arrived first. */
async function closeDay(context: MutationContext, input: DayCloseInput): Promise<void> {
  const { store, business, actor, occurredAt } = context;
  const cashBox = await requireRecord(store, 'cashBoxes', business.id);
  const laterMoves = await store.listAfter('cashMoves', occurredAt);
  const laterCashMoves = laterMoves.filter(({ method }) => method === 'cash');
  const dayClose: DayClose = {
    id: input.id,
    expectedCash: cashBox.cash - sumBy(laterCashMoves, getSignedAmount),
    countedCash: input.countedCash,
    note: input.note ?? null,
    at: occurredAt,
    memberId: actor.id,
  };
  await insertRecord(store, 'dayCloses', dayClose);
  if (cashBox.countedAt === null || cashBox.countedAt < occurredAt) {
    store.put('cashBoxes', { ...cashBox, countedAt: occurredAt });
  }

  const difference = getCountDifference(dayClose);
  if (difference === 0) return;
  await postCashMove(context, {
    ...toCountDifferenceDraft(dayClose, difference),
    note: dayClose.note,
  });
}

export const dayCloseMutations = {
  closeDay: { permission: 'editRecords', handle: closeDay },
} as const;
