import {
  ATTACHMENT_KINDS,
  WORK_ORDER_EVENT_KINDS,
  WORK_ORDER_STATUSES,
  type Discount,
  type ScreenLockCredential,
} from '@tezgah/domain';
import { customType, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { AppErrorCode } from '../../errors';
import { authoredColumns, deletedColumn, idColumn } from './columns';

export const workOrders = sqliteTable(
  'work_orders',
  {
    ...idColumn,
    number: integer(),
    customerId: text().notNull(),
    deviceId: text().notNull(),
    fault: text().notNull(),
    accessories: text().notNull(),
    estimate: integer(),
    dueDate: text(),
    status: text({ enum: WORK_ORDER_STATUSES }).notNull(),
    statusChangedAt: text().notNull(),
    assignedMemberId: text(),
    discount: text({ mode: 'json' }).$type<Discount>(),
    total: integer().notNull(),
    paid: integer().notNull(),
    trackingToken: text(),
    warrantyOfId: text(),
    warrantyMonths: integer(),
    createdBy: text().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [
    index('work_orders_by_creation').on(table.createdAt),
    index('work_orders_by_status').on(table.status, table.statusChangedAt),
    // The trailing columns let a search sort its matches without reading their rows.
    index('work_orders_by_customer').on(table.customerId, table.createdAt, table.id),
    index('work_orders_by_device').on(table.deviceId, table.createdAt, table.id),
    index('work_orders_by_tracking_token').on(table.trackingToken),
  ],
);

export const workOrderEvents = sqliteTable(
  'work_order_events',
  {
    ...authoredColumns,
    workOrderId: text().notNull(),
    kind: text({ enum: WORK_ORDER_EVENT_KINDS }).notNull(),
    status: text({ enum: WORK_ORDER_STATUSES }).notNull(),
    assignedMemberId: text(),
  },
  (table) => [index('work_order_events_by_order').on(table.workOrderId)],
);

export const workOrderNotes = sqliteTable(
  'work_order_notes',
  { ...authoredColumns, workOrderId: text().notNull(), text: text().notNull() },
  (table) => [index('work_order_notes_by_order').on(table.workOrderId)],
);

export const screenLocks = sqliteTable('screen_locks', {
  ...idColumn,
  credential: text({ mode: 'json' }).$type<ScreenLockCredential>(),
  updatedAt: text().notNull(),
});

export const attachments = sqliteTable(
  'attachments',
  {
    ...authoredColumns,
    ...deletedColumn,
    workOrderId: text().notNull(),
    kind: text({ enum: ATTACHMENT_KINDS }).notNull(),
  },
  (table) => [index('attachments_by_order').on(table.workOrderId)],
);

/** Drizzle's own `blob` column needs Node's `Buffer`, which Hermes lacks. */
const byteArray = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

/** The files that this phone has yet to upload, and a cache of those that the server has. */
export const attachmentFiles = sqliteTable(
  'attachment_files',
  {
    sequence: integer().primaryKey(),
    /** The id of the attachment. */
    id: text().notNull().unique(),
    isUploaded: integer({ mode: 'boolean' }).notNull(),
    /** Why the last upload failed. */
    errorCode: text().$type<AppErrorCode>(),
    bytes: byteArray().notNull(),
  },
  (table) => [index('attachment_files_by_upload').on(table.isUploaded)],
);
