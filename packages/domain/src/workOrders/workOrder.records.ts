import type { Instant, ShopDay } from '../calendar/shopDay.ts';
import type { Discount } from '../money/discount.ts';
import type { WorkOrderStatus } from './workOrderStatus.ts';

export interface WorkOrderDetails {
  fault: string;
  accessories: string;
  /** Gross; it posts nothing. */
  estimate: number | null;
  dueDate: ShopDay | null;
}

export interface WorkOrder extends WorkOrderDetails {
  id: string;
  /** Null until the server assigns it. */
  number: number | null;
  customerId: string;
  deviceId: string;
  status: WorkOrderStatus;
  /** For a delivered order, the time of delivery. */
  statusChangedAt: Instant;
  assignedMemberId: string | null;
  /** Allocated to the lines again whenever they change. */
  discount: Discount | null;
  /** The gross sum of the lines. */
  total: number;
  /** Payments less refunds. */
  paid: number;
  /** The secret part of the link to the order's tracking page. */
  trackingToken: string | null;
  /** The earlier order under whose warranty this one was opened. */
  warrantyOfId: string | null;
  /** The business's warranty period at the time of delivery; null until then. */
  warrantyMonths: number | null;
  createdBy: string;
  createdAt: Instant;
  /** The time of the last edit of the `WorkOrderDetails`. */
  updatedAt: Instant;
}

export const WORK_ORDER_EVENT_KINDS = ['created', 'edited', 'assigned', 'status_changed'] as const;

export interface WorkOrderEvent {
  id: string;
  workOrderId: string;
  kind: (typeof WORK_ORDER_EVENT_KINDS)[number];
  /** The order's status after the event. */
  status: WorkOrderStatus;
  /** The order's assignee after the event. */
  assignedMemberId: string | null;
  at: Instant;
  memberId: string;
}

/** An internal note, which no customer document shows. */
export interface WorkOrderNote {
  id: string;
  workOrderId: string;
  text: string;
  at: Instant;
  memberId: string;
}
