import {
  listDocumentLines,
  type Customer,
  type Device,
  type Line,
  type Payment,
  type WorkOrder,
  type WorkOrderEvent,
  type WorkOrderNote,
} from '@tezgah/domain';
import { and, asc, eq, getTableColumns, isNotNull } from 'drizzle-orm';
import type { Executor } from '../database';
import { SqliteRecordReader } from '../recordReader';
import { cashMoves, payments } from '../tables/cash.tables';
import { customers, devices } from '../tables/customer.tables';
import { workOrderEvents, workOrderNotes, workOrders } from '../tables/workOrder.tables';
import { findTrackingUrl } from './workOrderTracking.queries';

export interface WorkOrderPayment extends Payment {
  /** The member who voided the payment. */
  voidedBy: string | null;
}

/** A work order with every record that belongs to it. */
export interface WorkOrderAggregate extends WorkOrder {
  customer: Customer;
  device: Device;
  lines: Line[];
  /** Oldest first, with refunds and voided payments. */
  payments: WorkOrderPayment[];
  events: WorkOrderEvent[];
  notes: WorkOrderNote[];
  trackingUrl: string | null;
  /** The order that `warrantyOfId` names. */
  originalOrder: WorkOrder | undefined;
}

function listPayments(executor: Executor, workOrderId: string): Promise<WorkOrderPayment[]> {
  return executor
    .select({ ...getTableColumns(payments), voidedBy: cashMoves.memberId })
    .from(payments)
    .leftJoin(cashMoves, and(eq(cashMoves.refId, payments.id), isNotNull(cashMoves.reversalOfId)))
    .where(eq(payments.workOrderId, workOrderId))
    .orderBy(asc(payments.at), asc(payments.id));
}

export async function findWorkOrderAggregate(
  executor: Executor,
  id: string,
): Promise<WorkOrderAggregate | null> {
  const [row] = await executor
    .select({ ...getTableColumns(workOrders), customer: customers, device: devices })
    .from(workOrders)
    .innerJoin(customers, eq(customers.id, workOrders.customerId))
    .innerJoin(devices, eq(devices.id, workOrders.deviceId))
    .where(eq(workOrders.id, id));
  if (!row) return null;

  const reader = new SqliteRecordReader(executor);
  return {
    ...row,
    trackingUrl: await findTrackingUrl(executor, row),
    originalOrder: row.warrantyOfId ? await reader.get('workOrders', row.warrantyOfId) : undefined,
    lines: await listDocumentLines(reader, id),
    payments: await listPayments(executor, id),
    events: await executor
      .select()
      .from(workOrderEvents)
      .where(eq(workOrderEvents.workOrderId, id)),
    notes: await executor.select().from(workOrderNotes).where(eq(workOrderNotes.workOrderId, id)),
  };
}
