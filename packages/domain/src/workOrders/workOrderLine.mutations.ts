import { DomainError } from '../errors.ts';
import {
  createUnpricedLine,
  listDocumentLines,
  moveLineStock,
  priceDocumentLines,
  type UnpricedLine,
} from '../lines/documentLines.ts';
import type { LineInput } from '../lines/line.records.ts';
import { resolveTotalDiscount, type Discount } from '../money/discount.ts';
import { sumLineAmounts } from '../money/lineAmounts.ts';
import type { IdInput, MutationContext } from '../mutations/mutationContext.ts';
import { mergeEdit } from '../mutations/mergeEdit.ts';
import { assertUnusedId, requireRecord, type RecordStore } from '../store/recordStore.ts';
import type { WorkOrder } from './workOrder.records.ts';
import { requireUnlockedWorkOrder } from './workOrderGuards.ts';

export type LineEditInput = IdInput & Partial<Omit<LineInput, 'id' | 'kind' | 'stockItemId'>>;

/** The only writer of `WorkOrder.total`. */
function putPricedLines(store: RecordStore, workOrder: WorkOrder, lines: UnpricedLine[]): void {
  const pricedLines = priceDocumentLines(lines, workOrder.discount);
  for (const [position, line] of pricedLines.entries()) store.put('lines', { ...line, position });
  store.put('workOrders', { ...workOrder, total: sumLineAmounts(pricedLines).gross });
}

function moveOrderStock(
  context: MutationContext,
  line: UnpricedLine,
  delta: number,
): Promise<void> {
  return moveLineStock(context, line, { delta, reason: 'work_order', refId: line.refId });
}

async function addWorkOrderLine(
  context: MutationContext,
  { workOrderId, ...input }: LineInput & { workOrderId: string },
): Promise<void> {
  const { store } = context;
  const workOrder = await requireUnlockedWorkOrder(store, workOrderId);
  await assertUnusedId(store, 'lines', input.id);

  const lines = await listDocumentLines(store, workOrderId);
  const line = await createUnpricedLine(context, input, {
    refType: 'work_order',
    refId: workOrderId,
    position: lines.length,
    postedAt: null,
  });
  putPricedLines(store, workOrder, [...lines, line]);
  await moveOrderStock(context, line, -line.qty);
}

async function updateWorkOrderLine(context: MutationContext, input: LineEditInput): Promise<void> {
  const { store, occurredAt } = context;
  const storedLine = await requireRecord(store, 'lines', input.id);
  if (storedLine.deleted) throw new DomainError('not_found', `line ${input.id} was removed`);
  const workOrder = await requireUnlockedWorkOrder(store, storedLine.refId);

  const line = mergeEdit(storedLine, input, occurredAt);
  store.put('lines', line);
  putPricedLines(store, workOrder, await listDocumentLines(store, workOrder.id));
  await moveOrderStock(context, line, storedLine.qty - line.qty);
}

async function removeWorkOrderLine(context: MutationContext, { id }: IdInput): Promise<void> {
  const { store } = context;
  const line = await requireRecord(store, 'lines', id);
  if (line.deleted) return;
  const workOrder = await requireUnlockedWorkOrder(store, line.refId);

  store.put('lines', { ...line, deleted: true });
  putPricedLines(store, workOrder, await listDocumentLines(store, workOrder.id));
  await moveOrderStock(context, line, line.qty);
}

async function setWorkOrderDiscount(
  { store }: MutationContext,
  input: { id: string; discount: Discount | null },
): Promise<void> {
  const workOrder = await requireUnlockedWorkOrder(store, input.id);
  const lines = await listDocumentLines(store, input.id);
  const discount = resolveTotalDiscount(input.discount, lines);
  putPricedLines(store, { ...workOrder, discount }, lines);
}

export const workOrderLineMutations = {
  addWorkOrderLine: { permission: 'editRecords', handle: addWorkOrderLine },
  updateWorkOrderLine: { permission: 'editRecords', handle: updateWorkOrderLine },
  removeWorkOrderLine: { permission: 'editRecords', handle: removeWorkOrderLine },
  setWorkOrderDiscount: { permission: 'editRecords', handle: setWorkOrderDiscount },
} as const;
