import { LEDGER_REF_TYPES } from '@tezgah/domain';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, safeInteger } from '../../database/columns.js';
import {
  createEntryKeys,
  createRecordKeys,
  createReference,
  entryColumns,
  recordColumns,
} from './recordColumns.js';

export const customers = pgTable(
  'customers',
  {
    ...recordColumns,
    name: text().notNull(),
    phone: text().notNull(),
    taxIdOrNationalId: text(),
    taxOffice: text(),
    email: text(),
    address: text(),
    district: text(),
    city: text(),
    note: text(),
    balance: safeInteger().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    deleted: boolean().notNull(),
  },
  createRecordKeys,
);

export const devices = pgTable(
  'devices',
  {
    ...recordColumns,
    customerId: uuid().notNull(),
    type: text().notNull(),
    brand: text().notNull(),
    model: text().notNull(),
    serial: text(),
    note: text(),
    updatedAt: instant().notNull(),
    deleted: boolean().notNull(),
  },
  (table) => [...createRecordKeys(table), ...createReference(table, table.customerId, customers)],
);

export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    ...entryColumns,
    customerId: uuid().notNull(),
    amount: safeInteger().notNull(),
    refType: text({ enum: LEDGER_REF_TYPES }).notNull(),
    refId: uuid(),
    isOpeningBalance: boolean().notNull(),
  },
  (table) => [
    ...createEntryKeys(table),
    ...createReference(table, table.customerId, customers),
    index().on(table.businessId, table.refId),
  ],
);
