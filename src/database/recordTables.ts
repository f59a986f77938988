import type { RecordByTable, TableName } from '@tezgah/domain';
import { businesses, flags, members } from './tables/business.tables';
import { cashBoxes, cashCategories, cashMoves, dayCloses, payments } from './tables/cash.tables';
import { customers, devices, ledgerEntries } from './tables/customer.tables';
import { invoices } from './tables/invoice.tables';
import { lines } from './tables/line.tables';
import { saleReturns, sales } from './tables/sale.tables';
import { stockItems, stockMoves } from './tables/stock.tables';
import {
  attachments,
  screenLocks,
  workOrderEvents,
  workOrderNotes,
  workOrders,
} from './tables/workOrder.tables';

/** The synced tables. The type check fails unless their rows are domain records. */
export const RECORD_TABLES = {
  attachments,
  businesses,
  cashBoxes,
  cashCategories,
  cashMoves,
  customers,
  dayCloses,
  devices,
  flags,
  invoices,
  ledgerEntries,
  lines,
  members,
  payments,
  saleReturns,
  sales,
  screenLocks,
  stockItems,
  stockMoves,
  workOrderEvents,
  workOrderNotes,
  workOrders,
} satisfies { [Table in TableName]: { $inferSelect: RecordByTable[Table] } };

export const TABLE_NAMES = Object.keys(RECORD_TABLES) as TableName[];
