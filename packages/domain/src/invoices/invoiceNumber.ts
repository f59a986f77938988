import type { Business } from '../business/business.records.ts';
import type { InvoiceKind } from './invoice.records.ts';

export function getSeriesPrefix(business: Business, kind: InvoiceKind): string {
  return kind === 'e_invoice' ? business.eInvoicePrefix : business.invoicePrefix;
}

/** Returns a prefix for e-invoices that differs from the e-archive `invoicePrefix`. */
export function getDefaultEInvoicePrefix(invoicePrefix: string): string {
  const prefix = `E${invoicePrefix.slice(0, 2)}`;
  return prefix === invoicePrefix ? 'EFT' : prefix;
}

export function formatInvoiceNumber(prefix: string, year: number, sequenceNumber: number): string {
  return `${prefix}${year}${String(sequenceNumber).padStart(9, '0')}`;
}
