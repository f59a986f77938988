import {
  CASH_DIRECTIONS,
  CASH_ENTRY_KINDS,
  CASH_MOVE_KINDS,
  CASH_REF_TYPES,
  PAYMENT_KINDS,
  PAYMENT_METHODS,
} from '@tezgah/domain';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, safeInteger } from '../../database/columns.js';
import { customers } from './customer.tables.js';
import {
  authoredColumns,
  createEntryKeys,
  createRecordKeys,
  createReference,
  entryColumns,
  recordColumns,
} from './recordColumns.js';
import { sales } from './sale.tables.js';
import { workOrders } from './workOrder.tables.js';

export const payments = pgTable(
  'payments',
  {
    ...authoredColumns,
    kind: text({ enum: PAYMENT_KINDS }).notNull(),
    amount: safeInteger().notNull(),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    customerId: uuid(),
    workOrderId: uuid(),
    saleId: uuid(),
    note: text(),
    voidedAt: instant(),
  },
  (table) => [
    ...createRecordKeys(table),
    ...createReference(table, table.customerId, customers),
    ...createReference(table, table.workOrderId, workOrders),
    ...createReference(table, table.saleId, sales),
  ],
);

export const cashBoxes = pgTable(
  'cash_boxes',
  {
    ...recordColumns,
    cash: safeInteger().notNull(),
    card: safeInteger().notNull(),
    transfer: safeInteger().notNull(),
    countAdjustment: safeInteger().notNull(),
    countedAt: instant(),
  },
  createRecordKeys,
);

export const cashCategories = pgTable(
  'cash_categories',
  {
    ...recordColumns,
    name: text().notNull(),
    kind: text({ enum: CASH_ENTRY_KINDS }).notNull(),
    deleted: boolean().notNull(),
  },
  createRecordKeys,
);

export const cashMoves = pgTable(
  'cash_moves',
  {
    ...entryColumns,
    amount: safeInteger().notNull(),
    direction: text({ enum: CASH_DIRECTIONS }).notNull(),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    kind: text({ enum: CASH_MOVE_KINDS }).notNull(),
    category: text().notNull(),
    refType: text({ enum: CASH_REF_TYPES }),
    refId: uuid(),
  },
  (table) => [
    ...createEntryKeys(table),
    index().on(table.businessId, table.refId),
    index().on(table.businessId, table.at),
  ],
);

export const dayCloses = pgTable(
  'day_closes',
  {
    ...authoredColumns,
    expectedCash: safeInteger().notNull(),
    countedCash: safeInteger().notNull(),
    note: text(),
  },
  (table) => [...createRecordKeys(table), index().on(table.businessId, table.at)],
);
