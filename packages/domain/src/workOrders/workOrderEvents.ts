import type { MutationContext } from '../mutations/mutationContext.ts';
import type { WorkOrder, WorkOrderEvent } from './workOrder.records.ts';

/** Puts the changed `workOrder` and adds the change to its timeline. */
export function putWorkOrderWithEvent(
  { store, actor, occurredAt, createId }: MutationContext,
  workOrder: WorkOrder,
  kind: WorkOrderEvent['kind'],
): void {
  store.put('workOrders', workOrder);
  store.put('workOrderEvents', {
    id: createId(),
    workOrderId: workOrder.id,
    kind,
    status: workOrder.status,
    assignedMemberId: workOrder.assignedMemberId,
    at: occurredAt,
    memberId: actor.id,
  });
}
