import { LINE_KINDS, LINE_REF_TYPES, type VatRate } from '@tezgah/domain';
import { sql } from 'drizzle-orm';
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
  (table) => [
    // The trailing columns of both indexes cover the report queries, which then read no row.
    index('lines_by_ref').on(table.refId, table.deleted, table.net),
    index('lines_by_posting')
      .on(
        table.postedAt,
        table.net,
        table.cost,
        table.vat,
        table.vatRate,
        table.kind,
        table.qty,
        table.stockItemId,
        table.description,
      )
      .where(sql`posted_at is not null`),
  ],
);
