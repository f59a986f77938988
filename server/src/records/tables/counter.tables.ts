import { integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { safeInteger } from '../../database/columns.js';

/**
 * The root row of a business. Every writer locks it, and every row of the business refers to it, so
 * deleting it erases the business.
 */
export const businessCounters = pgTable('business_counters', {
  businessId: uuid().primaryKey(),
  /** Identifies the history that the versions belong to. It is renewed after a restore. */
  epoch: uuid().notNull().defaultRandom(),
  lastVersion: safeInteger().notNull().default(0),
  lastWorkOrderNumber: integer().notNull().default(0),
  lastSaleNumber: integer().notNull().default(0),
});
