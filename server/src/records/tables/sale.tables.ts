import { LINE_KINDS, LINE_REF_TYPES, PAY_METHODS, type VatRate } from '@tezgah/domain';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, safeInteger } from '../../database/columns.js';
import { customers } from './customer.tables.js';
import {
  authoredColumns,
  createRecordKeys,
  createReference,
  recordColumns,
} from './recordColumns.js';
import { stockItems } from './stock.tables.js';

export const sales = pgTable(
  'sales',
  {
    ...authoredColumns,
    number: integer().notNull(),
    customerId: uuid(),
    total: safeInteger().notNull(),
    payMethod: text({ enum: PAY_METHODS }).notNull(),
    paid: safeInteger().notNull(),
    returnedTotal: safeInteger().notNull(),
  },
  (table) => [
    ...createRecordKeys(table),
    ...createReference(table, table.customerId, customers),
    uniqueIndex().on(table.businessId, table.number),
  ],
);

export const saleReturns = pgTable(
  'sale_returns',
  {
    ...authoredColumns,
    saleId: uuid().notNull(),
    total: safeInteger().notNull(),
    refundId: uuid(),
  },
  (table) => [...createRecordKeys(table), ...createReference(table, table.saleId, sales)],
);

export const lines = pgTable(
  'lines',
  {
    ...recordColumns,
    refType: text({ enum: LINE_REF_TYPES }).notNull(),
    refId: uuid().notNull(),
    position: integer().notNull(),
    kind: text({ enum: LINE_KINDS }).notNull(),
    stockItemId: uuid(),
    description: text().notNull(),
    qty: safeInteger().notNull(),
    unitPrice: safeInteger().notNull(),
    unitCost: safeInteger().notNull(),
    vatRate: integer().$type<VatRate>().notNull(),
    priceIncludesVat: boolean().notNull(),
    discount: safeInteger().notNull(),
    net: safeInteger().notNull(),
    vat: safeInteger().notNull(),
    gross: safeInteger().notNull(),
    cost: safeInteger().notNull(),
    returnedLineId: uuid(),
    postedAt: instant(),
    updatedAt: instant().notNull(),
    deleted: boolean().notNull(),
  },
  (table) => [
    ...createRecordKeys(table),
    ...createReference(table, table.stockItemId, stockItems),
    index().on(table.businessId, table.refId),
  ],
);
