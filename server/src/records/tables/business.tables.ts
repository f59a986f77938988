import { ROLES } from '@tezgah/domain';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../auth/auth.tables.js';
import { instant, safeInteger } from '../../database/columns.js';
import { createRecordKeys, recordColumns } from './recordColumns.js';

export const businesses = pgTable(
  'businesses',
  {
    ...recordColumns,
    name: text().notNull(),
    taxId: text().notNull(),
    taxOffice: text().notNull(),
    address: text().notNull(),
    district: text().notNull(),
    city: text().notNull(),
    phone: text(),
    invoicePrefix: text().notNull(),
    eInvoicePrefix: text().notNull(),
    expenseLimit: safeInteger(),
    pricesIncludeVat: boolean().notNull(),
    receiptTerms: text(),
    warrantyMonths: integer().notNull(),
    trialStart: instant().notNull(),
    subscriptionEnd: instant(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  createRecordKeys,
);

export const members = pgTable(
  'members',
  {
    ...recordColumns,
    userId: uuid().references(() => users.id),
    role: text({ enum: ROLES }).notNull(),
    name: text().notNull(),
    active: boolean().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    ...createRecordKeys(table),
    index().on(table.userId),
    uniqueIndex('members_one_active_per_user')
      .on(table.userId)
      .where(sql`active`),
  ],
);
