import { assertCanVoidEntry, assertWithinExpenseLimit } from '../business/technicianLimits.ts';
import { postCashMove, reverseSourceMoves } from '../cash/cashPosting.ts';
import { DomainError } from '../errors.ts';
import { isEntryVoided } from '../mutations/entries.ts';
import type { IdInput, MutationContext } from '../mutations/mutationContext.ts';
import { mergeEdit } from '../mutations/mergeEdit.ts';
import type { PaymentMethod } from '../payments/payment.records.ts';
import { assertUnusedId, requireRecord } from '../store/recordStore.ts';
import { postStockMove } from './stockPosting.ts';

export interface StockAdjustmentInput {
  stockItemId: string;
  /** For a count, the difference from the quantity that the person saw. */
  delta: number;
  /** The reason for the adjustment. */
  note: string;
}

export interface PurchaseInput {
  /** The id of the purchase's stock move. */
  id: string;
  stockItemId: string;
  qty: number;
  /** The item's new net buy price, if the purchase changes it. */
  buyPrice?: number;
  /** What the cash box paid, VAT included. */
  payment?: { amount: number; method: PaymentMethod };
  note?: string | null;
}

async function adjustStock(context: MutationContext, input: StockAdjustmentInput): Promise<void> {
  await postStockMove(context, { ...input, reason: 'adjust', refId: null });
}

async function recordPurchase(
  context: MutationContext,
  { qty, buyPrice, payment, ...move }: PurchaseInput,
): Promise<void> {
  await assertUnusedId(context.store, 'stockMoves', move.id);
  await postStockMove(context, { ...move, delta: qty, reason: 'purchase', refId: null });
  if (buyPrice !== undefined) {
    const item = await requireRecord(context.store, 'stockItems', move.stockItemId);
    context.store.put('stockItems', mergeEdit(item, { buyPrice }, context.occurredAt));
  }
  if (payment) {
    assertWithinExpenseLimit(context, payment.amount);
    await postCashMove(context, {
      ...payment,
      direction: 'out',
      kind: 'purchase',
      category: 'stock_purchase',
      refType: 'purchase',
      refId: move.id,
      note: move.note,
    });
  }
}

async function voidPurchase(context: MutationContext, { id }: IdInput): Promise<void> {
  const move = await requireRecord(context.store, 'stockMoves', id);
  if (move.reason !== 'purchase' || move.reversalOfId !== null) {
    throw new DomainError('not_voidable', `stock move ${id} is not a purchase`);
  }
  if (await isEntryVoided(context, 'stockMoves', id)) return;

  assertCanVoidEntry(context, move);
  await postStockMove(context, { ...move, id: undefined, delta: -move.delta, reversalOfId: id });
  await reverseSourceMoves(context, 'purchase', id);
}

export const stockMoveMutations = {
  adjustStock: { permission: 'editRecords', handle: adjustStock },
  recordPurchase: { permission: 'editRecords', handle: recordPurchase },
  voidPurchase: { permission: 'editRecords', handle: voidPurchase },
} as const;
