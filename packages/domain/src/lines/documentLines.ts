import { DomainError } from '../errors.ts';
import { MAX_AMOUNT, MAX_LINE_COUNT } from '../limits.ts';
import { sumBy } from '../money/arithmetic.ts';
import { priceLines, sumGrossBeforeDiscount, type Discount } from '../money/discount.ts';
import { multiplyByQuantity, type LineAmounts } from '../money/lineAmounts.ts';
import type { MutationContext } from '../mutations/mutationContext.ts';
import type { StockItem, StockMove } from '../stock/stock.records.ts';
import { postStockMove } from '../stock/stockPosting.ts';
import type { RecordReader } from '../store/recordStore.ts';
import type { Line, LineInput } from './line.records.ts';

export type UnpricedLine = Omit<Line, keyof LineAmounts | 'cost'>;

/** Returns a line that sells `qty` of `item` at its current prices. */
export function toPartLine(item: StockItem, qty: number): Omit<LineInput, 'id'> {
  return {
    kind: 'part',
    stockItemId: item.id,
    description: item.name,
    qty,
    unitPrice: item.sellPrice,
    unitCost: item.buyPrice,
    vatRate: item.vatRate,
    priceIncludesVat: item.priceIncludesVat,
  };
}

/** Returns the limit that a document with these `lines` would exceed, or null. */
export function findExceededLineLimit(
  lines: readonly Omit<LineInput, 'id'>[],
): 'too_many_lines' | 'amount_too_large' | null {
  if (lines.length > MAX_LINE_COUNT) return 'too_many_lines';
  const cost = sumBy(lines, (line) => multiplyByQuantity(line.unitCost, line.qty));
  return Math.max(sumGrossBeforeDiscount(lines), cost) > MAX_AMOUNT ? 'amount_too_large' : null;
}

/** Returns the lines of the document `refId` in order, without the removed ones. */
export async function listDocumentLines(store: RecordReader, refId: string): Promise<Line[]> {
  const lines = await store.list('lines', 'refId', refId);
  return lines
    .filter((line) => !line.deleted)
    .sort((left, right) => left.position - right.position);
}

/** A line whose stock item is missing stands as a part bought for the job. */
export async function createUnpricedLine(
  { store, occurredAt }: MutationContext,
  input: LineInput,
  document: Pick<Line, 'refType' | 'refId' | 'position' | 'postedAt'>,
): Promise<UnpricedLine> {
  const stockItem = input.stockItemId
    ? await store.get('stockItems', input.stockItemId)
    : undefined;
  return {
    ...input,
    ...document,
    stockItemId: stockItem?.id ?? null,
    priceIncludesVat: input.priceIncludesVat ?? false,
    returnedLineId: null,
    updatedAt: occurredAt,
    deleted: false,
  };
}

export function priceDocumentLines(
  lines: readonly UnpricedLine[],
  discount: Discount | null | undefined,
): Line[] {
  const exceededLimit = findExceededLineLimit(lines);
  if (exceededLimit) {
    throw new DomainError(
      exceededLimit,
      `a document holds at most ${MAX_LINE_COUNT} lines and ${MAX_AMOUNT} kuruş`,
    );
  }
  return priceLines(lines, discount).map((line) => ({
    ...line,
    cost: multiplyByQuantity(line.unitCost, line.qty),
  }));
}

/** Moves the stock of the line's item, if it has one. */
export async function moveLineStock(
  context: MutationContext,
  { stockItemId }: Pick<Line, 'stockItemId'>,
  move: Pick<StockMove, 'delta' | 'reason' | 'refId'>,
): Promise<void> {
  if (stockItemId) await postStockMove(context, { ...move, stockItemId });
}
