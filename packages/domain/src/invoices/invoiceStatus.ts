import type { RecordReader } from '../store/recordStore.ts';
import type { Invoice, IssuedInvoice } from './invoice.records.ts';

/** A sale or work order has at most one live invoice. */
export async function findLiveInvoice(store: RecordReader, refId: string): Promise<Invoice | null> {
  const invoices = await store.list('invoices', 'refId', refId);
  return invoices.find(({ status, deleted }) => !deleted && status !== 'cancelled') ?? null;
}

/** The fields of the identity are assigned together. A corrected draft still has them. */
export function isIssuedInvoice(invoice: Invoice): invoice is IssuedInvoice {
  return invoice.number !== null;
}

export function canEditInvoiceBuyer({ status, deleted }: Invoice): boolean {
  return !deleted && (status === 'draft' || status === 'rejected');
}

/** While the integrator is processing an invoice, its result decides how it can be cancelled. */
export function canCancelInvoice(invoice: Invoice): invoice is IssuedInvoice {
  return isIssuedInvoice(invoice) && ['draft', 'accepted', 'rejected'].includes(invoice.status);
}

/** Whether the invoice is on its way to the integrator, or awaits its result. */
export function isPendingInvoice({ status }: Invoice): boolean {
  return status === 'queued' || status === 'sent';
}
