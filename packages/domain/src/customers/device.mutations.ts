import { DomainError } from '../errors.ts';
import type { IdInput, MutationContext } from '../mutations/mutationContext.ts';
import { mergeEdit } from '../mutations/mergeEdit.ts';
import { insertRecord, requireRecord } from '../store/recordStore.ts';
import { isOpenStatus } from '../workOrders/workOrderStatus.ts';

export interface DeviceInput {
  id: string;
  type: string;
  brand: string;
  model: string;
  serial?: string | null;
  note?: string | null;
}

async function createDevice(
  { store, occurredAt }: MutationContext,
  input: DeviceInput & { customerId: string },
): Promise<void> {
  await requireRecord(store, 'customers', input.customerId);
  await insertRecord(store, 'devices', {
    ...input,
    serial: input.serial ?? null,
    note: input.note ?? null,
    updatedAt: occurredAt,
    deleted: false,
  });
}

async function updateDevice(
  { store, occurredAt }: MutationContext,
  input: DeviceInput,
): Promise<void> {
  const device = await requireRecord(store, 'devices', input.id);
  store.put('devices', mergeEdit(device, input, occurredAt));
}

async function deleteDevice({ store }: MutationContext, { id }: IdInput): Promise<void> {
  const device = await requireRecord(store, 'devices', id);
  const workOrders = await store.list('workOrders', 'deviceId', id);
  if (workOrders.some(({ status }) => isOpenStatus(status))) {
    throw new DomainError('device_has_open_order', `device ${id} has an open work order`);
  }
  store.put('devices', { ...device, deleted: true });
}

export const deviceMutations = {
  createDevice: { permission: 'editRecords', handle: createDevice },
  updateDevice: { permission: 'editRecords', handle: updateDevice },
  deleteDevice: { permission: 'editRecords', handle: deleteDevice },
} as const;
