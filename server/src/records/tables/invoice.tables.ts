import {
  INVOICE_ERROR_CODES,
  INVOICE_KINDS,
  INVOICE_REF_TYPES,
  INVOICE_STATUSES,
  type InvoiceLine,
  type InvoiceParty,
} from '@tezgah/domain';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, safeInteger } from '../../database/columns.js';
import { customers } from './customer.tables.js';
import { createRecordKeys, createReference, recordColumns } from './recordColumns.js';

export const invoices = pgTable(
  'invoices',
  {
    ...recordColumns,
    kind: text({ enum: INVOICE_KINDS }),
    number: text(),
    uuid: uuid(),
    issuedAt: instant(),
    totalInWords: text(),
    refType: text({ enum: INVOICE_REF_TYPES }).notNull(),
    refId: uuid().notNull(),
    customerId: uuid(),
    customerSnapshot: jsonb().$type<InvoiceParty>().notNull(),
    sellerSnapshot: jsonb().$type<InvoiceParty>().notNull(),
    lines: jsonb().$type<InvoiceLine[]>().notNull(),
    subtotal: safeInteger().notNull(),
    vatTotal: safeInteger().notNull(),
    total: safeInteger().notNull(),
    status: text({ enum: INVOICE_STATUSES }).notNull(),
    errorCode: text({ enum: INVOICE_ERROR_CODES }),
    error: text(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    deleted: boolean().notNull(),
  },
  (table) => [
    ...createRecordKeys(table),
    ...createReference(table, table.customerId, customers),
    index().on(table.businessId, table.refId),
    index().on(table.businessId, table.status),
    uniqueIndex().on(table.businessId, table.number),
  ],
);
