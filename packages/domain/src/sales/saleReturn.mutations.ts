import { DomainError } from '../errors.ts';
import { raiseFlag } from '../flags/raiseFlag.ts';
import { postLedgerEntry } from '../ledger/ledgerPosting.ts';
import { listDocumentLines, moveLineStock } from '../lines/documentLines.ts';
import type { Line } from '../lines/line.records.ts';
import { negateValue, sumBy } from '../money/arithmetic.ts';
import { sumLineAmounts } from '../money/lineAmounts.ts';
import type { MutationContext } from '../mutations/mutationContext.ts';
import type { PaymentInput } from '../payments/payment.records.ts';
import { postPayment } from '../payments/paymentPosting.ts';
import { insertRecord, requireRecord, type RecordReader } from '../store/recordStore.ts';
import { calculateReturnAmounts, getReturnedQuantity } from './returnAmounts.ts';

export interface SaleReturnInput {
  id: string;
  saleId: string;
  lines: { saleLineId: string; qty: number }[];
  /** The money handed back. Without it the return is credited to the customer's account. */
  refund?: PaymentInput | null;
}

async function listReturnLines(store: RecordReader, saleId: string): Promise<Line[]> {
  const returnLines: Line[] = [];
  for (const saleReturn of await store.list('saleReturns', 'saleId', saleId)) {
    returnLines.push(...(await listDocumentLines(store, saleReturn.id)));
  }
  return returnLines;
}

async function requireSaleLine(
  store: RecordReader,
  { saleId, lines }: SaleReturnInput,
  saleLineId: string,
): Promise<Line> {
  const saleLine = await requireRecord(store, 'lines', saleLineId);
  if (saleLine.refId !== saleId) {
    throw new DomainError('invalid_input', `saleLineId ${saleLineId} is not in sale ${saleId}`);
  }
  const qty = sumBy(lines, (line) => (line.saleLineId === saleLineId ? line.qty : 0));
  if (qty > saleLine.qty) {
    throw new DomainError('return_exceeds_sale', `qty ${qty} exceeds the ${saleLine.qty} sold`);
  }
  return saleLine;
}

/** What another phone has already returned is neither restocked nor credited again. */
async function postReturnLines(context: MutationContext, input: SaleReturnInput): Promise<Line[]> {
  const { store, occurredAt, createId } = context;
  const earlierLines = await listReturnLines(store, input.saleId);
  const lines: Line[] = [];

  for (const requestedLine of input.lines) {
    const saleLine = await requireSaleLine(store, input, requestedLine.saleLineId);
    const returnedQty = getReturnedQuantity(saleLine.id, [...earlierLines, ...lines]);
    const qty = Math.min(requestedLine.qty, saleLine.qty - returnedQty);
    if (qty < requestedLine.qty) await raiseFlag(context, 'excess_return', input.saleId);
    if (qty === 0) continue;

    const amounts = calculateReturnAmounts(saleLine, returnedQty, qty);
    const line: Line = {
      ...saleLine,
      id: createId(),
      refType: 'sale_return',
      refId: input.id,
      position: lines.length,
      returnedLineId: saleLine.id,
      qty: -qty,
      discount: negateValue(amounts.discount),
      net: negateValue(amounts.net),
      vat: negateValue(amounts.vat),
      gross: negateValue(amounts.gross),
      cost: negateValue(amounts.cost),
      postedAt: occurredAt,
      updatedAt: occurredAt,
    };
    store.put('lines', line);
    await moveLineStock(context, line, { delta: qty, reason: 'return', refId: input.saleId });
    lines.push(line);
  }
  return lines;
}

async function createSaleReturn(context: MutationContext, input: SaleReturnInput): Promise<void> {
  const { store, actor, occurredAt } = context;
  const { id, saleId, refund } = input;
  const sale = await requireRecord(store, 'sales', saleId);
  const { customerId } = sale;
  const total = negateValue(sumLineAmounts(await postReturnLines(context, input)).gross);
  if (!customerId && !refund && total > 0) {
    throw new DomainError(
      'customer_required',
      `refund is required: sale ${saleId} has no customer`,
    );
  }

  await insertRecord(store, 'saleReturns', {
    id,
    saleId,
    total,
    refundId: refund?.id ?? null,
    at: occurredAt,
    memberId: actor.id,
  });
  store.put('sales', { ...sale, returnedTotal: sale.returnedTotal + total });
  if (customerId) {
    await postLedgerEntry(context, { customerId, amount: -total, refType: 'sale', refId: saleId });
  }
  if (refund) {
    await postPayment(context, { ...refund, kind: 'refund', customerId, saleId });
    if (refund.amount > total) await raiseFlag(context, 'excess_return', saleId);
  }
}

export const saleReturnMutations = {
  createSaleReturn: { permission: 'editRecords', handle: createSaleReturn },
} as const;
