import { LEDGER_REF_TYPES } from '@tezgah/domain';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { deletedColumn, entryColumns, idColumn, sortKeyColumn } from './columns';

export const customers = sqliteTable(
  'customers',
  {
    ...idColumn,
    name: text().notNull(),
    phone: text().notNull(),
    taxIdOrNationalId: text(),
    taxOffice: text(),
    email: text(),
    address: text(),
    district: text(),
    city: text(),
    note: text(),
    balance: integer().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    ...deletedColumn,
    ...sortKeyColumn,
  },
  (table) => [
    // With `deleted`, a search scans the list without reading its rows.
    index('customers_by_name').on(table.sortKey, table.id, table.deleted),
    index('customers_by_balance').on(table.balance, table.id),
    index('customers_deleted')
      .on(table.deleted)
      .where(sql`deleted`),
  ],
);

export const devices = sqliteTable(
  'devices',
  {
    ...idColumn,
    customerId: text().notNull(),
    type: text().notNull(),
    brand: text().notNull(),
    model: text().notNull(),
    serial: text(),
    note: text(),
    updatedAt: text().notNull(),
    ...deletedColumn,
  },
  (table) => [index('devices_by_customer').on(table.customerId)],
);

export const ledgerEntries = sqliteTable(
  'ledger_entries',
  {
    ...entryColumns,
    customerId: text().notNull(),
    amount: integer().notNull(),
    refType: text({ enum: LEDGER_REF_TYPES }).notNull(),
    refId: text(),
    isOpeningBalance: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('ledger_entries_by_customer').on(table.customerId, table.at),
    index('ledger_entries_by_ref').on(table.refId),
    index('ledger_entries_by_reversal')
      .on(table.reversalOfId)
      .where(sql`reversal_of_id is not null`),
  ],
);
