import type { Business, Member } from '../business/business.records.ts';
import type { CashBox, CashCategory, CashMove, DayClose } from '../cash/cash.records.ts';
import type { Customer, Device } from '../customers/customer.records.ts';
import type { Flag } from '../flags/flag.records.ts';
import type { Invoice } from '../invoices/invoice.records.ts';
import type { LedgerEntry } from '../ledger/ledger.records.ts';
import type { Line } from '../lines/line.records.ts';
import type { Payment } from '../payments/payment.records.ts';
import type { Sale, SaleReturn } from '../sales/sale.records.ts';
import type { StockItem, StockMove } from '../stock/stock.records.ts';
import type { Attachment } from '../workOrders/attachment.records.ts';
import type { ScreenLock } from '../workOrders/screenLock.records.ts';
import type { WorkOrder, WorkOrderEvent, WorkOrderNote } from '../workOrders/workOrder.records.ts';

/** The record type of each synced table. */
export interface RecordByTable {
  businesses: Business;
  members: Member;
  customers: Customer;
  devices: Device;
  workOrders: WorkOrder;
  workOrderEvents: WorkOrderEvent;
  workOrderNotes: WorkOrderNote;
  attachments: Attachment;
  screenLocks: ScreenLock;
  stockItems: StockItem;
  stockMoves: StockMove;
  sales: Sale;
  saleReturns: SaleReturn;
  lines: Line;
  payments: Payment;
  ledgerEntries: LedgerEntry;
  cashBoxes: CashBox;
  cashCategories: CashCategory;
  cashMoves: CashMove;
  dayCloses: DayClose;
  flags: Flag;
  invoices: Invoice;
}

export type TableName = keyof RecordByTable;

export type RecordChanges = { [Table in TableName]?: RecordByTable[Table][] };

/** The tables that handlers list by the time `at`. */
export type TimedTableName = 'cashMoves' | 'dayCloses';

/** The fields that handlers list records by. Both databases index each of them. */
interface LookupKeyByTable {
  workOrders: 'customerId' | 'deviceId';
  workOrderEvents: 'workOrderId';
  attachments: 'workOrderId';
  stockItems: 'barcodeKey';
  stockMoves: 'reversalOfId';
  saleReturns: 'saleId';
  lines: 'refId';
  payments: 'saleId';
  ledgerEntries: 'refId' | 'reversalOfId';
  cashMoves: 'refId' | 'reversalOfId';
  flags: 'refId';
  invoices: 'refId' | 'customerId' | 'status';
}

export type LookupKey<Table extends TableName> = keyof RecordByTable[Table] &
  string &
  (Table extends keyof LookupKeyByTable ? LookupKeyByTable[Table] : never);
