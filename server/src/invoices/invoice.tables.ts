import { INVOICE_KINDS } from '@tezgah/domain';
import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';
import { recordColumns } from '../records/tables/recordColumns.js';

/** Not a synced table: the key never leaves the server. */
export const integratorKeys = pgTable(
  'integrator_keys',
  { businessId: recordColumns.businessId, encryptedKey: text().notNull() },
  (table) => [primaryKey({ columns: [table.businessId] })],
);

export const invoiceSeries = pgTable(
  'invoice_series',
  {
    businessId: recordColumns.businessId,
    prefix: text().notNull(),
    year: integer().notNull(),
    kind: text({ enum: INVOICE_KINDS }).notNull(),
    lastSequenceNumber: integer().notNull(),
    lastIssuedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.businessId, table.prefix, table.year] })],
);
