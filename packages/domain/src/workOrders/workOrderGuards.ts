import { DomainError } from '../errors.ts';
import { requireRecord, type RecordReader } from '../store/recordStore.ts';
import type { WorkOrder } from './workOrder.records.ts';
import { isOpenStatus } from './workOrderStatus.ts';

export function assertOpenWorkOrder({ id, status }: WorkOrder): void {
  if (!isOpenStatus(status)) throw new DomainError('order_closed', `work order ${id} is ${status}`);
}

/** Returns the work order `id` if its lines and discount may still change. */
export async function requireUnlockedWorkOrder(
  store: RecordReader,
  id: string,
): Promise<WorkOrder> {
  const workOrder = await requireRecord(store, 'workOrders', id);
  assertOpenWorkOrder(workOrder);
  return workOrder;
}
