import { createHash } from 'node:crypto';
import type { Business, Device, TableChanges, WorkOrder, WorkOrderEvent } from '@tezgah/domain';
import { and, asc, eq, inArray } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { listChangedRecords } from '../records/listChangedRecords.js';
import { businesses } from '../records/tables/business.tables.js';
import { devices } from '../records/tables/customer.tables.js';
import { workOrderEvents, workOrders } from '../records/tables/workOrder.tables.js';
import { trackingLinks } from './tracking.tables.js';

/** Everything that the public page may use. */
export interface TrackedOrder {
  order: Pick<WorkOrder, 'id' | 'status' | 'dueDate' | 'estimate' | 'total' | 'paid'>;
  business: Pick<Business, 'id' | 'name' | 'address' | 'district' | 'city' | 'phone'>;
  device: Pick<Device, 'type' | 'brand' | 'model'>;
  /** Oldest first. */
  statusEvents: Pick<WorkOrderEvent, 'status' | 'at'>[];
}

function hashTrackingToken(trackingToken: string): string {
  return createHash('sha256').update(trackingToken).digest('base64url');
}

/** Gives each new order in `changes` the link of its token, unless another order has that link. */
export async function claimTrackingLinks(
  executor: Executor,
  businessId: string,
  changes: TableChanges[],
): Promise<void> {
  const rows = listChangedRecords(changes, 'workOrders').flatMap(({ id, number, trackingToken }) =>
    number === null && trackingToken
      ? [{ tokenHash: hashTrackingToken(trackingToken), businessId, workOrderId: id }]
      : [],
  );
  if (rows.length > 0) await executor.insert(trackingLinks).values(rows).onConflictDoNothing();
}

function listStatusEvents(
  executor: Executor,
  businessId: string,
  workOrderId: string,
): Promise<TrackedOrder['statusEvents']> {
  return executor
    .select({ status: workOrderEvents.status, at: workOrderEvents.at })
    .from(workOrderEvents)
    .where(
      and(
        eq(workOrderEvents.businessId, businessId),
        eq(workOrderEvents.workOrderId, workOrderId),
        inArray(workOrderEvents.kind, ['created', 'status_changed']),
      ),
    )
    .orderBy(asc(workOrderEvents.version));
}

export async function findTrackedOrder(
  executor: Executor,
  trackingToken: string,
): Promise<TrackedOrder | undefined> {
  const { businessId, id, status, dueDate, estimate, total, paid } = workOrders;
  const { name, address, district, city, phone } = businesses;
  const [row] = await executor
    .select({
      order: { id, status, dueDate, estimate, total, paid },
      business: { id: businesses.id, name, address, district, city, phone },
      device: { type: devices.type, brand: devices.brand, model: devices.model },
    })
    .from(trackingLinks)
    .innerJoin(
      workOrders,
      and(eq(businessId, trackingLinks.businessId), eq(id, trackingLinks.workOrderId)),
    )
    .innerJoin(businesses, eq(businesses.businessId, businessId))
    .innerJoin(
      devices,
      and(eq(devices.businessId, businessId), eq(devices.id, workOrders.deviceId)),
    )
    .where(eq(trackingLinks.tokenHash, hashTrackingToken(trackingToken)));
  if (!row) return undefined;
  return { ...row, statusEvents: await listStatusEvents(executor, row.business.id, row.order.id) };
}
