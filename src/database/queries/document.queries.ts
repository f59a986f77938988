import {
  listDocumentLines,
  requireRecord,
  type Customer,
  type Device,
  type Line,
  type Payment,
  type Sale,
  type WorkOrder,
} from '@tezgah/domain';
import { and, asc, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';
import type { Executor } from '../database';
import { SqliteRecordReader } from '../recordReader';
import { payments } from '../tables/cash.tables';
import { lines } from '../tables/line.tables';
import { saleReturns } from '../tables/sale.tables';
import { listLedgerEntries, type LedgerRow } from './ledger.queries';

/** About fifteen pages. A statement brings older entries forward as one balance. */
const MAX_STATEMENT_ENTRY_COUNT = 500;

export interface ServiceReportRecords {
  order: WorkOrder;
  customer: Customer;
  device: Device;
  lines: Line[];
  payments: Payment[];
}

export interface SaleReceiptRecords {
  sale: Sale;
  customer: Customer | null;
  lines: Line[];
  returnLines: Line[];
  payments: Payment[];
}

export interface StatementRecords {
  customer: Customer;
  /** The newest entries, oldest first. */
  entries: LedgerRow[];
}

function listUnvoidedPayments(executor: Executor, condition: SQL): Promise<Payment[]> {
  return executor
    .select()
    .from(payments)
    .where(and(condition, isNull(payments.voidedAt)))
    .orderBy(asc(payments.at), asc(payments.id));
}

export async function getServiceReportRecords(
  executor: Executor,
  workOrderId: string,
): Promise<ServiceReportRecords> {
  const reader = new SqliteRecordReader(executor);
  const order = await requireRecord(reader, 'workOrders', workOrderId);
  return {
    order,
    customer: await requireRecord(reader, 'customers', order.customerId),
    device: await requireRecord(reader, 'devices', order.deviceId),
    lines: await listDocumentLines(reader, workOrderId),
    payments: await listUnvoidedPayments(executor, eq(payments.workOrderId, workOrderId)),
  };
}

export async function getSaleReceiptRecords(
  executor: Executor,
  saleId: string,
): Promise<SaleReceiptRecords> {
  const reader = new SqliteRecordReader(executor);
  const sale = await requireRecord(reader, 'sales', saleId);
  return {
    sale,
    customer: sale.customerId ? await requireRecord(reader, 'customers', sale.customerId) : null,
    lines: await listDocumentLines(reader, saleId),
    returnLines: await executor
      .select(getTableColumns(lines))
      .from(saleReturns)
      .innerJoin(lines, eq(lines.refId, saleReturns.id))
      .where(eq(saleReturns.saleId, saleId))
      .orderBy(asc(saleReturns.at), asc(lines.position)),
    payments: await listUnvoidedPayments(executor, eq(payments.saleId, saleId)),
  };
}

export async function getStatementRecords(
  executor: Executor,
  customerId: string,
): Promise<StatementRecords> {
  const customer = await requireRecord(new SqliteRecordReader(executor), 'customers', customerId);
  const page = { limit: MAX_STATEMENT_ENTRY_COUNT, offset: 0 };
  const entries = await listLedgerEntries(executor, customerId, page);
  return { customer, entries: entries.reverse() };
}
