import { raiseFlag } from '../flags/raiseFlag.ts';
import { addToBalance } from '../money/balance.ts';
import type { MutationContext } from '../mutations/mutationContext.ts';
import { createEntryFields, type EntryDraft } from '../mutations/entries.ts';
import { requireRecord } from '../store/recordStore.ts';
import type { StockMove } from './stock.records.ts';

/** The only writer of `StockItem.qty`. A delta of 0 posts nothing. */
export async function postStockMove(
  context: MutationContext,
  draft: EntryDraft<StockMove>,
): Promise<void> {
  const item = await requireRecord(context.store, 'stockItems', draft.stockItemId);
  if (draft.delta === 0) return;

  context.store.put('stockMoves', { ...draft, ...createEntryFields(context, draft) });
  const qty = addToBalance(item.qty, draft.delta);
  context.store.put('stockItems', { ...item, qty });
  if (qty < 0 && item.qty >= 0) await raiseFlag(context, 'negative_stock', item.id);
}
