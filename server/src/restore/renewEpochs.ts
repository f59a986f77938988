import { randomUUID } from 'node:crypto';
import { DomainError, getSeriesPrefix, INVOICE_KINDS, toShopDay } from '@tezgah/domain';
import { eq, lte, sql } from 'drizzle-orm';
import { requireBusiness } from '../business/business.repository.js';
import type { Executor } from '../database/database.js';
import { invoiceSeries } from '../invoices/invoice.tables.js';
import { lockAllCounters, updateCounters, type Counters } from '../records/counter.repository.js';
import type { EpochRenewal, LastNumbers } from './restore.dto.js';

function createRegressionError(businessId: string, number: number | string): DomainError {
  const message = `business ${businessId} already has a later number than ${number}`;
  return new DomainError('invalid_input', message);
}

function renewCounters(counters: Counters, skipCount: number, stated?: LastNumbers): Counters {
  const getLastNumber = (restoredNumber: number, statedNumber?: number): number => {
    if (statedNumber === undefined) return restoredNumber + skipCount;
    if (statedNumber < restoredNumber)
      throw createRegressionError(counters.businessId, statedNumber);
    return statedNumber;
  };
  return {
    ...counters,
    epoch: randomUUID(),
    lastWorkOrderNumber: getLastNumber(counters.lastWorkOrderNumber, stated?.workOrder),
    lastSaleNumber: getLastNumber(counters.lastSaleNumber, stated?.sale),
  };
}

/** This year's series are created first, because their first invoice may be newer than the backup. */
async function skipInvoiceNumbers(
  transaction: Executor,
  businessId: string,
  skipCount: number,
): Promise<void> {
  const business = await requireBusiness(transaction, businessId);
  const now = new Date().toISOString();
  const currentSeries = INVOICE_KINDS.map((kind) => ({
    businessId,
    kind,
    prefix: getSeriesPrefix(business, kind),
    year: Number(toShopDay(now).slice(0, 4)),
    lastSequenceNumber: 0,
    lastIssuedAt: now,
  }));
  await transaction.insert(invoiceSeries).values(currentSeries).onConflictDoNothing();
  await transaction
    .update(invoiceSeries)
    .set({ lastSequenceNumber: sql`${invoiceSeries.lastSequenceNumber} + ${skipCount}` })
    .where(eq(invoiceSeries.businessId, businessId));
}

async function setInvoiceNumbers(
  transaction: Executor,
  businessId: string,
  lastInvoices: NonNullable<LastNumbers['invoices']>,
): Promise<void> {
  for (const { kind, number } of lastInvoices) {
    const key = { businessId, prefix: number.slice(0, 3), year: Number(number.slice(3, 7)) };
    const lastSequenceNumber = Number(number.slice(7));
    const { rowCount } = await transaction
      .insert(invoiceSeries)
      .values({ ...key, kind, lastSequenceNumber, lastIssuedAt: new Date().toISOString() })
      .onConflictDoUpdate({
        target: [invoiceSeries.businessId, invoiceSeries.prefix, invoiceSeries.year],
        set: { lastSequenceNumber },
        setWhere: lte(invoiceSeries.lastSequenceNumber, lastSequenceNumber),
      });
    if (rowCount === 0) throw createRegressionError(businessId, number);
  }
}

/**
 * Makes a database that was restored to an older state safe to serve, and returns its business
 * count. Every business gets a new epoch. Its numbers continue after the stated `lastNumbers`, or
 * else skip `skipCount`, because the database cannot know which were used after its backup.
 */
export function renewEpochs(
  executor: Executor,
  { skipCount, lastNumbers }: EpochRenewal,
): Promise<number> {
  return executor.transaction(async (transaction) => {
    const allCounters = await lockAllCounters(transaction);
    const businessIds = new Set(allCounters.map(({ businessId }) => businessId));
    const unknownId = lastNumbers.find(
      ({ businessId }) => !businessIds.has(businessId),
    )?.businessId;
    if (unknownId) throw new DomainError('not_found', `business ${unknownId} does not exist`);

    for (const counters of allCounters) {
      const { businessId } = counters;
      const stated = lastNumbers.find((numbers) => numbers.businessId === businessId);
      await updateCounters(transaction, renewCounters(counters, skipCount, stated));
      if (stated?.invoices) await setInvoiceNumbers(transaction, businessId, stated.invoices);
      else await skipInvoiceNumbers(transaction, businessId, skipCount);
    }
    return allCounters.length;
  });
}
