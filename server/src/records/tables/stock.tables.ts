import { STOCK_MOVE_REASONS, type VatRate } from '@tezgah/domain';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, safeInteger } from '../../database/columns.js';
import {
  createEntryKeys,
  createRecordKeys,
  createReference,
  entryColumns,
  recordColumns,
} from './recordColumns.js';

export const stockItems = pgTable(
  'stock_items',
  {
    ...recordColumns,
    name: text().notNull(),
    barcode: text(),
    barcodeKey: text(),
    buyPrice: safeInteger().notNull(),
    sellPrice: safeInteger().notNull(),
    priceIncludesVat: boolean().notNull(),
    vatRate: integer().$type<VatRate>().notNull(),
    qty: safeInteger().notNull(),
    minQty: safeInteger().notNull(),
    updatedAt: instant().notNull(),
    deleted: boolean().notNull(),
  },
  (table) => [...createRecordKeys(table), index().on(table.businessId, table.barcodeKey)],
);

export const stockMoves = pgTable(
  'stock_moves',
  {
    ...entryColumns,
    stockItemId: uuid().notNull(),
    delta: safeInteger().notNull(),
    reason: text({ enum: STOCK_MOVE_REASONS }).notNull(),
    refId: uuid(),
  },
  (table) => [...createEntryKeys(table), ...createReference(table, table.stockItemId, stockItems)],
);
