import { raiseFlag } from '../flags/raiseFlag.ts';
import type { VatRate } from '../money/lineAmounts.ts';
import type { IdInput, MutationContext } from '../mutations/mutationContext.ts';
import { mergeEdit } from '../mutations/mergeEdit.ts';
import { insertRecord, requireRecord } from '../store/recordStore.ts';
import { toBarcodeKey } from '../text/identifiers.ts';
import type { StockItem } from './stock.records.ts';
import { postStockMove } from './stockPosting.ts';

export interface StockItemInput {
  id: string;
  name: string;
  barcode?: string | null;
  buyPrice: number;
  sellPrice: number;
  priceIncludesVat?: boolean;
  vatRate: VatRate;
  minQty: number;
}

function addBarcodeKey(item: Omit<StockItem, 'barcodeKey'>): StockItem {
  return { ...item, barcodeKey: item.barcode ? toBarcodeKey(item.barcode) : null };
}

/** The item form refuses a known duplicate, so one that arrives here came from two phones. */
async function flagDuplicateBarcode(context: MutationContext, item: StockItem): Promise<void> {
  if (!item.barcodeKey) return;
  const items = await context.store.list('stockItems', 'barcodeKey', item.barcodeKey);
  if (items.some(({ id, deleted }) => id !== item.id && !deleted)) {
    await raiseFlag(context, 'duplicate_barcode', item.id);
  }
}

async function createStockItem(
  context: MutationContext,
  { qty, ...input }: StockItemInput & { qty: number },
): Promise<void> {
  const item = addBarcodeKey({
    ...input,
    barcode: input.barcode ?? null,
    priceIncludesVat: input.priceIncludesVat ?? false,
    qty: 0,
    updatedAt: context.occurredAt,
    deleted: false,
  });
  await insertRecord(context.store, 'stockItems', item);
  await flagDuplicateBarcode(context, item);
  await postStockMove(context, {
    stockItemId: item.id,
    delta: qty,
    reason: 'adjust',
    refId: item.id,
  });
}

async function updateStockItem(context: MutationContext, input: StockItemInput): Promise<void> {
  const storedItem = await requireRecord(context.store, 'stockItems', input.id);
  const item = addBarcodeKey(mergeEdit(storedItem, input, context.occurredAt));
  context.store.put('stockItems', item);
  if (item.barcodeKey !== storedItem.barcodeKey) await flagDuplicateBarcode(context, item);
}

async function deleteStockItem({ store }: MutationContext, { id }: IdInput): Promise<void> {
  store.put('stockItems', { ...(await requireRecord(store, 'stockItems', id)), deleted: true });
}

export const stockItemMutations = {
  createStockItem: { permission: 'editRecords', handle: createStockItem },
  updateStockItem: { permission: 'editRecords', handle: updateStockItem },
  deleteStockItem: { permission: 'editRecords', handle: deleteStockItem },
} as const;
