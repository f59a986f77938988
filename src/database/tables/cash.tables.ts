import {
  CASH_DIRECTIONS,
  CASH_ENTRY_KINDS,
  CASH_MOVE_KINDS,
  CASH_REF_TYPES,
  PAYMENT_KINDS,
  PAYMENT_METHODS,
} from '@tezgah/domain';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { authoredColumns, deletedColumn, entryColumns, idColumn } from './columns';

export const payments = sqliteTable(
  'payments',
  {
    ...authoredColumns,
    kind: text({ enum: PAYMENT_KINDS }).notNull(),
    amount: integer().notNull(),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    customerId: text(),
    workOrderId: text(),
    saleId: text(),
    note: text(),
    voidedAt: text(),
  },
  (table) => [
    index('payments_by_customer').on(table.customerId, table.at),
    index('payments_by_order').on(table.workOrderId),
    index('payments_by_sale').on(table.saleId),
  ],
);

export const cashBoxes = sqliteTable('cash_boxes', {
  ...idColumn,
  cash: integer().notNull(),
  card: integer().notNull(),
  transfer: integer().notNull(),
  countAdjustment: integer().notNull(),
  countedAt: text(),
});

export const cashCategories = sqliteTable('cash_categories', {
  ...idColumn,
  name: text().notNull(),
  kind: text({ enum: CASH_ENTRY_KINDS }).notNull(),
  ...deletedColumn,
});

export const cashMoves = sqliteTable(
  'cash_moves',
  {
    ...entryColumns,
    amount: integer().notNull(),
    direction: text({ enum: CASH_DIRECTIONS }).notNull(),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    kind: text({ enum: CASH_MOVE_KINDS }).notNull(),
    category: text().notNull(),
    refType: text({ enum: CASH_REF_TYPES }),
    refId: text(),
  },
  (table) => [
    index('cash_moves_by_time').on(table.at),
    index('cash_moves_by_ref').on(table.refId),
    index('cash_moves_by_reversal')
      .on(table.reversalOfId)
      .where(sql`reversal_of_id is not null`),
  ],
);

export const dayCloses = sqliteTable(
  'day_closes',
  {
    ...authoredColumns,
    expectedCash: integer().notNull(),
    countedCash: integer().notNull(),
    note: text(),
  },
  (table) => [index('day_closes_by_time').on(table.at)],
);
