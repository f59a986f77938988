import {
  ATTACHMENT_KINDS,
  WORK_ORDER_EVENT_KINDS,
  WORK_ORDER_STATUSES,
  type Discount,
  type ScreenLockCredential,
} from '@tezgah/domain';
import {
  boolean,
  date,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, safeInteger } from '../../database/columns.js';
import { customers, devices } from './customer.tables.js';
import {
  authoredColumns,
  createRecordKeys,
  createReference,
  recordColumns,
} from './recordColumns.js';

export const workOrders = pgTable(
  'work_orders',
  {
    ...recordColumns,
    number: integer().notNull(),
    customerId: uuid().notNull(),
    deviceId: uuid().notNull(),
    fault: text().notNull(),
    accessories: text().notNull(),
    estimate: safeInteger(),
    dueDate: date(),
    status: text({ enum: WORK_ORDER_STATUSES }).notNull(),
    statusChangedAt: instant().notNull(),
    assignedMemberId: uuid(),
    discount: jsonb().$type<Discount>(),
    total: safeInteger().notNull(),
    paid: safeInteger().notNull(),
    trackingToken: text(),
    warrantyOfId: uuid(),
    warrantyMonths: integer(),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    ...createRecordKeys(table),
    ...createReference(table, table.customerId, customers),
    ...createReference(table, table.deviceId, devices),
    uniqueIndex().on(table.businessId, table.number),
  ],
);

export const workOrderEvents = pgTable(
  'work_order_events',
  {
    ...authoredColumns,
    workOrderId: uuid().notNull(),
    kind: text({ enum: WORK_ORDER_EVENT_KINDS }).notNull(),
    status: text({ enum: WORK_ORDER_STATUSES }).notNull(),
    assignedMemberId: uuid(),
  },
  (table) => [...createRecordKeys(table), ...createReference(table, table.workOrderId, workOrders)],
);

export const workOrderNotes = pgTable(
  'work_order_notes',
  { ...authoredColumns, workOrderId: uuid().notNull(), text: text().notNull() },
  (table) => [...createRecordKeys(table), ...createReference(table, table.workOrderId, workOrders)],
);

export const attachments = pgTable(
  'attachments',
  {
    ...authoredColumns,
    workOrderId: uuid().notNull(),
    kind: text({ enum: ATTACHMENT_KINDS }).notNull(),
    deleted: boolean().notNull(),
  },
  (table) => [...createRecordKeys(table), ...createReference(table, table.workOrderId, workOrders)],
);

export const screenLocks = pgTable(
  'screen_locks',
  {
    ...recordColumns,
    credential: jsonb().$type<ScreenLockCredential>(),
    updatedAt: instant().notNull(),
  },
  createRecordKeys,
);
