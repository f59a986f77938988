import type { Customer } from '../customers/customer.records.ts';
import { listDocumentLines } from '../lines/documentLines.ts';
import type { Line } from '../lines/line.records.ts';
import type { RecordReader } from '../store/recordStore.ts';
import type { InvoiceLine, InvoiceRef } from './invoice.records.ts';

/** The part of a sale or work order that its invoice is made from. */
export interface InvoiceSource {
  number: number | null;
  customer: Customer | null;
  lines: InvoiceLine[];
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
    returnedTotal,
    isInvoiceable: !isCancelled && document.total > returnedTotal,
  };
}
