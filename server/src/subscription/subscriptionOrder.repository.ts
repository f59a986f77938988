import type { Instant } from '@tezgah/domain';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { subscriptionOrders } from './subscription.tables.js';

type SubscriptionOrder = typeof subscriptionOrders.$inferSelect;

/** Lists a business's orders, newest first. */
export function listOrders(executor: Executor, businessId: string): Promise<SubscriptionOrder[]> {
  return executor
    .select()
    .from(subscriptionOrders)
    .where(eq(subscriptionOrders.businessId, businessId))
    .orderBy(desc(subscriptionOrders.orderedAt));
}

export async function upsertOrder(
  executor: Executor,
  order: Omit<SubscriptionOrder, 'confirmedAt'>,
): Promise<void> {
  await executor
    .insert(subscriptionOrders)
    .values(order)
    .onConflictDoUpdate({
      target: [subscriptionOrders.businessId, subscriptionOrders.reference],
      set: { orderedAt: order.orderedAt },
    });
}

/** Returns the order, unless it is unknown or was confirmed before. */
export async function markOrderConfirmed(
  executor: Executor,
  reference: string,
  confirmedAt: Instant,
): Promise<SubscriptionOrder | undefined> {
  const [order] = await executor
    .update(subscriptionOrders)
    .set({ confirmedAt })
    .where(and(eq(subscriptionOrders.reference, reference), isNull(subscriptionOrders.confirmedAt)))
    .returning();
  return order;
}
