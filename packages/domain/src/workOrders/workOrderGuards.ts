import { DomainError } from '../errors.ts';
import { findLiveInvoice } from '../invoices/invoiceStatus.ts';
import { requireRecord, type RecordReader } from '../store/recordStore.ts';
import type { WorkOrder } from './workOrder.records.ts';
import { isOpenStatus } from './workOrderStatus.ts';

export function assertOpenWorkOrder({ id, status }: WorkOrder): void {
  if (!isOpenStatus(status)) throw new DomainError('order_closed', `work order ${id} is ${status}`);
}

export async function assertNotInvoiced(store: RecordReader, id: string): Promise<void> {
  const invoice = await findLiveInvoice(store, id);
  if (invoice) {
    throw new DomainError('order_invoiced', `work order ${id} has the live invoice ${invoice.id}`);
  }
}

/** Returns the work order `id` if its lines and discount may still change. */
export async function requireUnlockedWorkOrder(
  store: RecordReader,
  id: string,
): Promise<WorkOrder> {
  const workOrder = await requireRecord(store, 'workOrders', id);
  assertOpenWorkOrder(workOrder);
  await assertNotInvoiced(store, id);
  return workOrder;
}
