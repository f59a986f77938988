import { STOCK_MOVE_REASONS, type VatRate } from '@tezgah/domain';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { deletedColumn, entryColumns, idColumn, sortKeyColumn } from './columns';

export const stockItems = sqliteTable(
  'stock_items',
  {
    ...idColumn,
    name: text().notNull(),
    barcode: text(),
    barcodeKey: text(),
    buyPrice: integer().notNull(),
    sellPrice: integer().notNull(),
    priceIncludesVat: integer({ mode: 'boolean' }).notNull(),
    vatRate: integer().$type<VatRate>().notNull(),
    qty: integer().notNull(),
    minQty: integer().notNull(),
    updatedAt: text().notNull(),
    ...deletedColumn,
    ...sortKeyColumn,
  },
  (table) => [
    // With `deleted`, a search scans the list without reading its rows.
    index('stock_items_by_name').on(table.sortKey, table.id, table.deleted),
    index('stock_items_by_barcode').on(table.barcodeKey),
    index('stock_items_low')
      .on(table.sortKey, table.id)
      .where(sql`not deleted and qty <= min_qty`),
    index('stock_items_out')
      .on(table.sortKey, table.id)
      .where(sql`not deleted and qty <= 0`),
    index('stock_items_deleted')
      .on(table.deleted)
      .where(sql`deleted`),
  ],
);

export const stockMoves = sqliteTable(
  'stock_moves',
  {
    ...entryColumns,
    stockItemId: text().notNull(),
    delta: integer().notNull(),
    reason: text({ enum: STOCK_MOVE_REASONS }).notNull(),
    refId: text(),
  },
  (table) => [
    // The trailing columns cover the search for the sales of an item.
    index('stock_moves_by_item').on(table.stockItemId, table.at, table.refId, table.reason),
    index('stock_moves_by_reversal')
      .on(table.reversalOfId)
      .where(sql`reversal_of_id is not null`),
  ],
);
