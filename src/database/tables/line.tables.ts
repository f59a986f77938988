import { LINE_KINDS, LINE_REF_TYPES, type VatRate } from '@tezgah/domain';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { deletedColumn, idColumn } from './columns';

export const lines = sqliteTable(
  'lines',
  {
    ...idColumn,
    refType: text({ enum: LINE_REF_TYPES }).notNull(),
    refId: text().notNull(),
    position: integer().notNull(),
    kind: text({ enum: LINE_KINDS }).notNull(),
    stockItemId: text(),
    description: text().notNull(),
    qty: integer().notNull(),
    unitPrice: integer().notNull(),
    unitCost: integer().notNull(),
    vatRate: integer().$type<VatRate>().notNull(),
    priceIncludesVat: integer({ mode: 'boolean' }).notNull(),
    discount: integer().notNull(),
    net: integer().notNull(),
    vat: integer().notNull(),
    gross: integer().notNull(),
    cost: integer().notNull(),
    returnedLineId: text(),
    postedAt: text(),
    updatedAt: text().notNull(),
    ...deletedColumn,
  },
  (table) => [index('lines_by_ref').on(table.refId), index('lines_by_posting').on(table.postedAt)],
);
