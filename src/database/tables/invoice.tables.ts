import {
  INVOICE_ERROR_CODES,
  INVOICE_KINDS,
  INVOICE_REF_TYPES,
  INVOICE_STATUSES,
  type InvoiceLine,
  type InvoiceParty,
} from '@tezgah/domain';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { deletedColumn, idColumn } from './columns';

export const invoices = sqliteTable(
  'invoices',
  {
    ...idColumn,
    kind: text({ enum: INVOICE_KINDS }),
    number: text(),
    uuid: text(),
    issuedAt: text(),
    totalInWords: text(),
    refType: text({ enum: INVOICE_REF_TYPES }).notNull(),
    refId: text().notNull(),
    customerId: text(),
    customerSnapshot: text({ mode: 'json' }).$type<InvoiceParty>().notNull(),
    sellerSnapshot: text({ mode: 'json' }).$type<InvoiceParty>().notNull(),
    lines: text({ mode: 'json' }).$type<InvoiceLine[]>().notNull(),
    subtotal: integer().notNull(),
    vatTotal: integer().notNull(),
    total: integer().notNull(),
    status: text({ enum: INVOICE_STATUSES }).notNull(),
    errorCode: text({ enum: INVOICE_ERROR_CODES }),
    error: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    ...deletedColumn,
  },
  (table) => [
    // With `deleted`, a search scans the list without reading its rows.
    index('invoices_by_creation').on(table.createdAt, table.id, table.deleted),
    // Covers the sort of a search's matches, because an invoice's row is wide.
    index('invoices_by_id').on(table.id, table.deleted, table.createdAt),
    index('invoices_by_status').on(table.status, table.createdAt),
    index('invoices_by_customer').on(table.customerId),
    index('invoices_by_ref').on(table.refId),
  ],
);
