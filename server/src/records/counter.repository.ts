import { DomainError } from '@tezgah/domain';
import { eq } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { businessCounters } from './tables/counter.tables.js';

export type Counters = typeof businessCounters.$inferSelect;

function requireCounters([counters]: Counters[], businessId: string): Counters {
  if (!counters) throw new DomainError('setup_required', `business ${businessId} does not exist`);
  return counters;
}

export async function insertCounters(executor: Executor, businessId: string): Promise<void> {
  await executor.insert(businessCounters).values({ businessId });
}

export async function readCounters(executor: Executor, businessId: string): Promise<Counters> {
  const rows = await executor
    .select()
    .from(businessCounters)
    .where(eq(businessCounters.businessId, businessId));
  return requireCounters(rows, businessId);
}

/** Makes every other writer of the business wait until `transaction` ends. */
export async function lockCounters(transaction: Executor, businessId: string): Promise<Counters> {
  const rows = await transaction
    .select()
    .from(businessCounters)
    .where(eq(businessCounters.businessId, businessId))
    .for('no key update');
  return requireCounters(rows, businessId);
}

export function lockAllCounters(transaction: Executor): Promise<Counters[]> {
  return transaction.select().from(businessCounters).for('no key update');
}

export async function updateCounters(transaction: Executor, counters: Counters): Promise<void> {
  await transaction
    .update(businessCounters)
    .set(counters)
    .where(eq(businessCounters.businessId, counters.businessId));
}
