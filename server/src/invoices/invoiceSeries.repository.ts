import {
  formatInvoiceNumber,
  getSeriesPrefix,
  toShopDay,
  type Business,
  type InvoiceIdentity,
  type InvoiceKind,
} from '@tezgah/domain';
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { invoiceSeries } from './invoice.tables.js';
import { InvoiceError } from './invoiceError.js';

/**
 * Takes the next number of this year's series for `kind`. A rollback returns the number, so the
 * series has no gap. Its dates never go backwards, even if the servers' clocks differ.
 */
export async function allocateInvoiceNumber(
  transaction: Executor,
  business: Business,
  kind: InvoiceKind,
): Promise<Pick<InvoiceIdentity, 'number' | 'issuedAt'>> {
  const now = new Date().toISOString();
  const year = Number(toShopDay(now).slice(0, 4));
  const prefix = getSeriesPrefix(business, kind);
  const [series] = await transaction
    .insert(invoiceSeries)
    .values({
      businessId: business.id,
      prefix,
      year,
      kind,
      lastSequenceNumber: 1,
      lastIssuedAt: now,
    })
    .onConflictDoUpdate({
      target: [invoiceSeries.businessId, invoiceSeries.prefix, invoiceSeries.year],
      set: {
        lastSequenceNumber: sql`${invoiceSeries.lastSequenceNumber} + 1`,
        lastIssuedAt: sql`greatest(${invoiceSeries.lastIssuedAt}, ${now})`,
      },
      setWhere: eq(invoiceSeries.kind, kind),
    })
    .returning();
  if (!series) {
    throw new InvoiceError('invoice_prefix_in_use', `series ${prefix}${year} is not for ${kind}`);
  }
  return {
    number: formatInvoiceNumber(prefix, year, series.lastSequenceNumber),
    issuedAt: series.lastIssuedAt,
  };
}
