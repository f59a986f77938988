import type { RecordByTable, TableName } from '@tezgah/domain';
import { getTableColumns } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { businesses, members } from './tables/business.tables.js';
import { cashBoxes, cashCategories, cashMoves, dayCloses, payments } from './tables/cash.tables.js';
import { customers, devices, ledgerEntries } from './tables/customer.tables.js';
import { flags } from './tables/flag.tables.js';
import { invoices } from './tables/invoice.tables.js';
import { lines, saleReturns, sales } from './tables/sale.tables.js';
import { stockItems, stockMoves } from './tables/stock.tables.js';
import {
  attachments,
  screenLocks,
  workOrderEvents,
  workOrderNotes,
  workOrders,
} from './tables/workOrder.tables.js';

/** The synced tables, each after those that it refers to. Their rows must be domain records. */
export const RECORD_TABLES = {
  businesses,
  members,
  customers,
  devices,
  workOrders,
  workOrderEvents,
  workOrderNotes,
  attachments,
  screenLocks,
  stockItems,
  stockMoves,
  sales,
  saleReturns,
  lines,
  payments,
  ledgerEntries,
  cashBoxes,
  cashCategories,
  cashMoves,
  dayCloses,
  flags,
  invoices,
} satisfies { [Table in TableName]: { $inferSelect: RecordByTable[Table] } };

export const TABLE_NAMES = Object.keys(RECORD_TABLES) as TableName[];

/** Returns the columns that hold the fields of the table's domain record. */
export function getRecordFields(tableName: TableName): PgColumn[] {
  const columns: PgColumn[] = Object.values(getTableColumns(RECORD_TABLES[tableName]));
  return columns.filter(({ name }) => name !== 'businessId' && name !== 'version');
}
