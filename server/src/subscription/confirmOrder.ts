import { DomainError, getEntitlement, requireRecord, type Instant } from '@tezgah/domain';
import { addMonths, max as getLatestDate } from 'date-fns';
import type { Executor } from '../database/database.js';
import { writeRecords } from '../records/writeRecords.js';
import { markOrderConfirmed } from './subscriptionOrder.repository.js';

interface Confirmation {
  businessName: string;
  price: number;
  subscriptionEnd: Instant;
}

/** Adds the order's months to whatever time its business has left. No route calls this. */
export function confirmOrder(executor: Executor, typedReference: string): Promise<Confirmation> {
  const reference = typedReference.replace(/[\s-]/g, '').toUpperCase();
  const now = new Date().toISOString();

  return executor.transaction(async (transaction) => {
    const order = await markOrderConfirmed(transaction, reference, now);
    if (!order) throw new DomainError('not_found', `reference ${reference} has no pending order`);

    return writeRecords(transaction, order.businessId, async (store) => {
      const business = await requireRecord(store, 'businesses', order.businessId);
      const periodStart = getLatestDate([now, getEntitlement(business, now).endsAt]);
      const subscriptionEnd = addMonths(periodStart, order.monthCount).toISOString();
      store.put('businesses', { ...business, subscriptionEnd });
      return { businessName: business.name, price: order.price, subscriptionEnd };
    });
  });
}
