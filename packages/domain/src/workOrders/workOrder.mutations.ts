import { ensureActiveCustomer } from '../customers/customerDeletion.ts';
import { DomainError } from '../errors.ts';
import type { MutationContext } from '../mutations/mutationContext.ts';
import { mergeEdit } from '../mutations/mergeEdit.ts';
import { assertUnusedId, insertRecord, requireRecord } from '../store/recordStore.ts';
import type { WorkOrder, WorkOrderDetails } from './workOrder.records.ts';
import { putWorkOrderWithEvent } from './workOrderEvents.ts';

export interface WorkOrderInput extends Partial<WorkOrderDetails> {
  id: string;
  customerId: string;
  deviceId: string;
  fault: string;
  assignedMemberId?: string | null;
  trackingToken?: string | null;
  warrantyOfId?: string | null;
}

/** Restores a device that another phone has deleted. */
async function ensureCustomerDevice(
  { store }: MutationContext,
  { customerId, deviceId }: WorkOrderInput,
): Promise<void> {
  const device = await requireRecord(store, 'devices', deviceId);
  if (device.customerId !== customerId) {
    throw new DomainError(
      'invalid_input',
      `deviceId ${deviceId} does not belong to customerId ${customerId}`,
    );
  }
  if (device.deleted) store.put('devices', { ...device, deleted: false });
}

async function assertWarrantyDevice(
  { store }: MutationContext,
  { deviceId, warrantyOfId }: WorkOrderInput,
): Promise<void> {
  if (!warrantyOfId) return;
  const originalOrder = await requireRecord(store, 'workOrders', warrantyOfId);
  if (originalOrder.deviceId !== deviceId) {
    throw new DomainError(
      'invalid_input',
      `warrantyOfId ${warrantyOfId} is not an order of deviceId ${deviceId}`,
    );
  }
}

async function createWorkOrder(context: MutationContext, input: WorkOrderInput): Promise<void> {
  const { store, actor, occurredAt } = context;
  await assertUnusedId(store, 'workOrders', input.id);
  await ensureActiveCustomer(context, input.customerId);
  await ensureCustomerDevice(context, input);
  await assertWarrantyDevice(context, input);
  if (input.assignedMemberId) await requireRecord(store, 'members', input.assignedMemberId);

  const workOrder: WorkOrder = {
    id: input.id,
    number: null,
    customerId: input.customerId,
    deviceId: input.deviceId,
    fault: input.fault,
    accessories: input.accessories ?? '',
    estimate: input.estimate ?? null,
    dueDate: input.dueDate ?? null,
    status: 'received',
    statusChangedAt: occurredAt,
    assignedMemberId: input.assignedMemberId ?? null,
    discount: null,
    total: 0,
    paid: 0,
    trackingToken: input.trackingToken ?? null,
    warrantyOfId: input.warrantyOfId ?? null,
    warrantyMonths: null,
    createdBy: actor.id,
    createdAt: occurredAt,
    updatedAt: occurredAt,
  };
  putWorkOrderWithEvent(context, workOrder, 'created');
}

async function updateWorkOrder(
  context: MutationContext,
  input: { id: string } & Partial<WorkOrderDetails>,
): Promise<void> {
  const workOrder = await requireRecord(context.store, 'workOrders', input.id);
  putWorkOrderWithEvent(context, mergeEdit(workOrder, input, context.occurredAt), 'edited');
}

/** Assignments are ordered among themselves, so that one never overrides an edit of the details. */
async function assignWorkOrder(
  context: MutationContext,
  { id, assignedMemberId }: { id: string; assignedMemberId: string | null },
): Promise<void> {
  const { store, occurredAt } = context;
  const workOrder = await requireRecord(store, 'workOrders', id);
  if (assignedMemberId) await requireRecord(store, 'members', assignedMemberId);

  const events = await store.list('workOrderEvents', 'workOrderId', id);
  if (events.some((event) => event.kind === 'assigned' && event.at > occurredAt)) return;
  putWorkOrderWithEvent(context, { ...workOrder, assignedMemberId }, 'assigned');
}

async function addWorkOrderNote(
  { store, actor, occurredAt }: MutationContext,
  input: { id: string; workOrderId: string; text: string },
): Promise<void> {
  await requireRecord(store, 'workOrders', input.workOrderId);
  await insertRecord(store, 'workOrderNotes', { ...input, at: occurredAt, memberId: actor.id });
}

export const workOrderMutations = {
  createWorkOrder: { permission: 'editRecords', handle: createWorkOrder },
  updateWorkOrder: { permission: 'editRecords', handle: updateWorkOrder },
  assignWorkOrder: { permission: 'editRecords', handle: assignWorkOrder },
  addWorkOrderNote: { permission: 'editRecords', handle: addWorkOrderNote },
} as const;
