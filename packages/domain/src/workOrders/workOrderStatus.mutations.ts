import { DomainError } from '../errors.ts';
import { raiseFlag } from '../flags/raiseFlag.ts';
import { postLedgerEntry } from '../ledger/ledgerPosting.ts';
import { listDocumentLines, moveLineStock } from '../lines/documentLines.ts';
import type { IdInput, MutationContext } from '../mutations/mutationContext.ts';
import { requireRecord } from '../store/recordStore.ts';
import { eraseScreenLock } from './screenLock.mutations.ts';
import type { WorkOrder } from './workOrder.records.ts';
import { putWorkOrderWithEvent } from './workOrderEvents.ts';
import { assertNotInvoiced, assertOpenWorkOrder } from './workOrderGuards.ts';
import { canChangeStatus, type OpenStatus, type WorkOrderStatus } from './workOrderStatus.ts';

export interface DeliveryInput {
  id: string;
  /** The total that the person saw when handing the device over. */
  expectedTotal: number;
  /** The paid amount that the person saw, with the payments taken at the handover. */
  expectedPaid?: number;
  /** Whether the person agreed to leave the unpaid amount on the customer's account. */
  shouldPostRemainder: boolean;
}

function changeStatus(
  context: MutationContext,
  workOrder: WorkOrder,
  status: WorkOrderStatus,
): void {
  assertOpenWorkOrder(workOrder);
  if (!canChangeStatus(workOrder.status, status)) {
    throw new DomainError(
      'invalid_status_change',
      `status cannot change from ${workOrder.status} to ${status}`,
    );
  }
  const changedWorkOrder = { ...workOrder, status, statusChangedAt: context.occurredAt };
  putWorkOrderWithEvent(context, changedWorkOrder, 'status_changed');
}

/** An offline phone's change that a later one has overtaken succeeds and changes nothing. */
async function setWorkOrderStatus(
  context: MutationContext,
  { id, status }: { id: string; status: OpenStatus },
): Promise<void> {
  const workOrder = await requireRecord(context.store, 'workOrders', id);
  if (workOrder.status === status || context.occurredAt < workOrder.statusChangedAt) return;
  changeStatus(context, workOrder, status);
}

/** The device has left the shop, so figures that another phone changed raise a flag and reject nothing. */
async function deliverWorkOrder(context: MutationContext, input: DeliveryInput): Promise<void> {
  const { store, business, occurredAt } = context;
  const workOrder = await requireRecord(store, 'workOrders', input.id);
  const { id, customerId, total, paid } = workOrder;
  if (workOrder.status === 'delivered') return;

  changeStatus(context, { ...workOrder, warrantyMonths: business.warrantyMonths }, 'delivered');
  await eraseScreenLock(context, id);
  const { expectedTotal, expectedPaid = paid } = input;
  const isPaid = Math.max(expectedPaid, paid) >= Math.min(expectedTotal, total);
  if (!isPaid && !input.shouldPostRemainder) {
    throw new DomainError('payment_required', `paid ${paid} is less than the total ${total}`);
  }
  for (const line of await listDocumentLines(store, id)) {
    store.put('lines', { ...line, postedAt: occurredAt });
  }
  await postLedgerEntry(context, { customerId, amount: total, refType: 'work_order', refId: id });
  if (total !== expectedTotal) await raiseFlag(context, 'total_changed', id);
  if (paid !== expectedPaid) await raiseFlag(context, 'paid_changed', id);
}

/** A deposit stays on the account as an advance, unless a `recordRefund` accompanies this. */
async function cancelWorkOrder(context: MutationContext, { id }: IdInput): Promise<void> {
  const workOrder = await requireRecord(context.store, 'workOrders', id);
  if (workOrder.status === 'cancelled') return;

  changeStatus(context, workOrder, 'cancelled');
  await eraseScreenLock(context, id);
  await assertNotInvoiced(context.store, id);
  for (const line of await listDocumentLines(context.store, id)) {
    await moveLineStock(context, line, { delta: line.qty, reason: 'work_order', refId: id });
  }
}

export const workOrderStatusMutations = {
  setWorkOrderStatus: { permission: 'editRecords', handle: setWorkOrderStatus },
  deliverWorkOrder: { permission: 'editRecords', handle: deliverWorkOrder },
  cancelWorkOrder: { permission: 'editRecords', handle: cancelWorkOrder },
} as const;
