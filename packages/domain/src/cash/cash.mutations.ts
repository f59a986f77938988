import { assertCanVoidEntry, assertWithinExpenseLimit } from '../business/technicianLimits.ts';
import { DomainError } from '../errors.ts';
import { addToBalance } from '../money/balance.ts';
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

export interface DayCloseInput {
  id: string;
  expectedCash: number;
  /** The cash box's `countAdjustment` that `expectedCash` includes. */
  expectedAdjustment?: number;
  countedCash: number;
  note?: string | null;
}

/** Positive when the drawer holds more than expected. */
export function getCountDifference(count: { expectedCash: number; countedCash: number }): number {
  return count.countedCash - count.expectedCash;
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

/**
 * The latest count wins. It deducts what closes on other phones have posted meanwhile, and an
 * earlier count that arrives after it posts nothing, so that no difference is posted twice.
 */
async function closeDay(
  context: MutationContext,
  { expectedAdjustment, ...input }: DayCloseInput,
): Promise<void> {
  const { store, business, actor, occurredAt } = context;
  const note = input.note ?? null;
  await insertRecord(store, 'dayCloses', { ...input, note, at: occurredAt, memberId: actor.id });

  const cashBox = await requireRecord(store, 'cashBoxes', business.id);
  const { countAdjustment, countedAt } = cashBox;
  if (countedAt !== null && occurredAt < countedAt) return;

  const unseenAdjustment = countAdjustment - (expectedAdjustment ?? countAdjustment);
  const difference = getCountDifference(input) - unseenAdjustment;
  store.put('cashBoxes', {
    ...cashBox,
    countAdjustment: addToBalance(countAdjustment, difference),
    countedAt: occurredAt,
  });
  if (difference === 0) return;
  await postCashMove(context, {
    amount: Math.abs(difference),
    direction: difference > 0 ? 'in' : 'out',
    method: 'cash',
    kind: 'count_difference',
    category: 'count_difference',
    refType: 'day_close',
    refId: input.id,
    note,
  });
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
  closeDay: { permission: 'editRecords', handle: closeDay },
  createCashCategory: { permission: 'manageBusiness', handle: createCashCategory },
  deleteCashCategory: { permission: 'manageBusiness', handle: deleteCashCategory },
} as const;
