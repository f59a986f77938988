import { DomainError } from '../errors.ts';
import { postLedgerEntry } from '../ledger/ledgerPosting.ts';
import {
  createUnpricedLine,
  moveLineStock,
  priceDocumentLines,
  type UnpricedLine,
} from '../lines/documentLines.ts';
import type { Line, LineInput } from '../lines/line.records.ts';
import { sumBy } from '../money/arithmetic.ts';
import type { Discount } from '../money/discount.ts';
import { sumLineAmounts } from '../money/lineAmounts.ts';
import type { MutationContext } from '../mutations/mutationContext.ts';
import type { PaymentInput } from '../payments/payment.records.ts';
import { postPayment } from '../payments/paymentPosting.ts';
import { insertRecord } from '../store/recordStore.ts';
import { getPayMethod } from './payMethod.ts';

export interface SaleInput {
  id: string;
  customerId?: string | null;
  lines: LineInput[];
  discount?: Discount | null;
  /** What these leave unpaid goes on the customer's account. */
  payments: PaymentInput[];
}

async function postSaleLines(context: MutationContext, input: SaleInput): Promise<Line[]> {
  const document = { refType: 'sale', refId: input.id, postedAt: context.occurredAt } as const;
  const unpricedLines: UnpricedLine[] = [];
  for (const [position, lineInput] of input.lines.entries()) {
    unpricedLines.push(await createUnpricedLine(context, lineInput, { ...document, position }));
  }

  const lines = priceDocumentLines(unpricedLines, input.discount);
  for (const line of lines) {
    await insertRecord(context.store, 'lines', line);
    await moveLineStock(context, line, { delta: -line.qty, reason: 'sale', refId: input.id });
  }
  return lines;
}

async function createSale(context: MutationContext, input: SaleInput): Promise<void> {
  const { id, payments } = input;
  const customerId = input.customerId ?? null;
  const total = sumLineAmounts(await postSaleLines(context, input)).gross;
  const paid = sumBy(payments, (payment) => payment.amount);
  if (!customerId && paid !== total) {
    throw new DomainError(
      'customer_required',
      `customerId is required when payments (${paid}) differ from the total (${total})`,
    );
  }

  await insertRecord(context.store, 'sales', {
    id,
    number: null,
    customerId,
    total,
    payMethod: getPayMethod(total, payments),
    paid,
    returnedTotal: 0,
    at: context.occurredAt,
    memberId: context.actor.id,
  });
  if (customerId) {
    await postLedgerEntry(context, { customerId, amount: total, refType: 'sale', refId: id });
  }
  for (const payment of payments) {
    await postPayment(context, { ...payment, kind: 'payment', customerId, saleId: id });
  }
}

export const saleMutations = {
  createSale: { permission: 'editRecords', handle: createSale },
} as const;
