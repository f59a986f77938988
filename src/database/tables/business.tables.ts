import { FLAG_KINDS, FLAG_REF_TYPES, ROLES } from '@tezgah/domain';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { idColumn } from './columns';

export const businesses = sqliteTable('businesses', {
  ...idColumn,
  name: text().notNull(),
  taxId: text().notNull(),
  taxOffice: text().notNull(),
  address: text().notNull(),
  district: text().notNull(),
  city: text().notNull(),
  phone: text(),
  invoicePrefix: text().notNull(),
  eInvoicePrefix: text().notNull(),
  expenseLimit: integer(),
  pricesIncludeVat: integer({ mode: 'boolean' }).notNull(),
  receiptTerms: text(),
  warrantyMonths: integer().notNull(),
  trialStart: text().notNull(),
  subscriptionEnd: text(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

export const members = sqliteTable('members', {
  ...idColumn,
  userId: text(),
  role: text({ enum: ROLES }).notNull(),
  name: text().notNull(),
  active: integer({ mode: 'boolean' }).notNull(),
  updatedAt: text().notNull(),
});

export const flags = sqliteTable(
  'flags',
  {
    ...idColumn,
    kind: text({ enum: FLAG_KINDS }).notNull(),
    refType: text({ enum: FLAG_REF_TYPES }).notNull(),
    refId: text().notNull(),
    at: text().notNull(),
    resolvedAt: text(),
  },
  (table) => [
    index('flags_by_ref').on(table.refId),
    index('flags_by_resolution').on(table.resolvedAt, table.at),
  ],
);
