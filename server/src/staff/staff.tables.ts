import { index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';
import { recordColumns } from '../records/tables/recordColumns.js';

export const invitations = pgTable(
  'invitations',
  {
    businessId: recordColumns.businessId,
    id: uuid().notNull(),
    email: text().notNull(),
    /** The name that the member starts with. */
    name: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.businessId, table.id] }),
    uniqueIndex().on(table.businessId, table.email),
    index().on(table.email),
  ],
);
