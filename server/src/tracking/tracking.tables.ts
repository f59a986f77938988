import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { businessCounters } from '../records/tables/counter.tables.js';

/**
 * The order that first reached the server with each token. Phones choose tokens, so a later order
 * can repeat one. A row outlives its business, so that nobody can claim a link that is in print.
 */
export const trackingLinks = pgTable(
  'tracking_links',
  {
    tokenHash: text().primaryKey(),
    businessId: uuid().references(() => businessCounters.businessId, { onDelete: 'set null' }),
    workOrderId: uuid().notNull(),
  },
  (table) => [index().on(table.businessId)],
);
