import { WORK_ORDER_EVENT_KINDS, WORK_ORDER_STATUSES, type Discount } from '@tezgah/domain';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { authoredColumns, idColumn } from './columns';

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
    createdBy: text().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [
    index('work_orders_by_creation').on(table.createdAt),
    index('work_orders_by_status').on(table.status, table.statusChangedAt),
    index('work_orders_by_customer').on(table.customerId),
    index('work_orders_by_device').on(table.deviceId),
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
