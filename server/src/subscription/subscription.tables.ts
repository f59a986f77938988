import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant, safeInteger } from '../database/columns.js';
import { recordColumns } from '../records/tables/recordColumns.js';

export const subscriptionOrders = pgTable(
  'subscription_orders',
  {
    businessId: recordColumns.businessId,
    reference: text().notNull().unique(),
    monthCount: integer().notNull(),
    price: safeInteger().notNull(),
    orderedAt: instant().notNull(),
    /** Null until the operator has seen the bank transfer. */
    confirmedAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.businessId, table.reference] })],
);
