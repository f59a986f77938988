import { countDaysBetween, toShopDay, type Instant, type ShopDay } from '../calendar/shopDay.ts';
import type { Customer } from '../customers/customer.records.ts';
import { listDocumentLines } from '../lines/documentLines.ts';
import type { Line } from '../lines/line.records.ts';
import type { RecordReader } from '../store/recordStore.ts';
import type { InvoiceLine, InvoiceRef } from './invoice.records.ts';

/** An invoice is due within this many days of the sale or the delivery. */
export const INVOICE_DUE_DAY_COUNT = 7;

/** The part of a sale or work order that its invoice is made from. */
export interface InvoiceSource {
  number: number | null;
  customer: Customer | null;
  lines: InvoiceLine[];
  /** The time of the sale or the delivery; null for an order that is not delivered. */
  postedAt: Instant | null;
  /** The gross total of a sale's returns, which its invoice does not deduct. */
  returnedTotal: number;
  /** False for a cancelled order, a fully returned sale and a total of 0. */
  isInvoiceable: boolean;
}

function toInvoiceLine(line: Line): InvoiceLine {
  return {
    id: line.id,
    kind: line.kind,
    description: line.description,
    qty: line.qty,
    unitPrice: line.unitPrice,
    vatRate: line.vatRate,
    priceIncludesVat: line.priceIncludesVat,
    discount: line.discount,
    net: line.net,
    vat: line.vat,
    gross: line.gross,
  };
}

export async function findInvoiceSource(
  store: RecordReader,
  { refType, refId }: InvoiceRef,
): Promise<InvoiceSource | null> {
  const document = await store.get(refType === 'sale' ? 'sales' : 'workOrders', refId);
  if (!document) return null;

  const customer = document.customerId ? await store.get('customers', document.customerId) : null;
  const lines = await listDocumentLines(store, refId);
  const returnedTotal = 'returnedTotal' in document ? document.returnedTotal : 0;
  const isCancelled = 'status' in document && document.status === 'cancelled';
  return {
    number: document.number,
    customer: customer ?? null,
    lines: lines.map(toInvoiceLine),
    postedAt: lines[0]?.postedAt ?? null,
    returnedTotal,
    isInvoiceable: !isCancelled && document.total > returnedTotal,
  };
}

/** Returns 0 on the last day for the invoice, and a negative count after it. */
export function countDaysUntilInvoiceDue(postedAt: Instant, today: ShopDay): number {
  return INVOICE_DUE_DAY_COUNT - countDaysBetween(toShopDay(postedAt), today);
}
