export const OPEN_STATUSES = [
  'received',
  'diagnosing',
  'waiting_parts',
  'repairing',
  'ready',
] as const;
export type OpenStatus = (typeof OPEN_STATUSES)[number];

export const WORK_ORDER_STATUSES = [...OPEN_STATUSES, 'delivered', 'cancelled'] as const;
export type WorkOrderStatus = (typeof WORK_ORDER_STATUSES)[number];

export function isOpenStatus(status: WorkOrderStatus): status is OpenStatus {
  return status !== 'delivered' && status !== 'cancelled';
}

/** An open order may skip forward, or go back from ready to repairing. A closed one is final. */
export function canChangeStatus(from: WorkOrderStatus, to: WorkOrderStatus): boolean {
  if (!isOpenStatus(from)) return false;
  if (from === 'ready' && to === 'repairing') return true;
  return WORK_ORDER_STATUSES.indexOf(to) > WORK_ORDER_STATUSES.indexOf(from);
}
