import {
  addShopDays,
  getDayStart,
  OPEN_STATUSES,
  UNCOLLECTED_DAY_THRESHOLD,
  type Device,
  type ShopDay,
  type WorkOrder,
  type WorkOrderStatus,
  type OpenStatus,
} from '@tezgah/domain';
import { and, count, desc, eq, getTableColumns, inArray, lt, ne, type SQL } from 'drizzle-orm';
import type { WorkOrderFilter } from '../../routes';
import type { Executor } from '../database';
import type { Page } from '../page';
import { matchesSearch } from '../search/searchIndex';
import { customers, devices } from '../tables/customer.tables';
import { workOrders } from '../tables/workOrder.tables';

export interface WorkOrderSummary extends WorkOrder {
  customerName: string;
  device: Pick<Device, 'type' | 'brand' | 'model'>;
}

export interface WorkOrderListParams {
  filter: WorkOrderFilter;
  /** The day against which due dates are overdue. */
  today: ShopDay;
  search?: string;
  customerId?: string;
  deviceId?: string;
}

export type OpenWorkOrderCounts = Record<OpenStatus | 'open' | 'overdue' | 'uncollected', number>;

const isOpen = inArray(workOrders.status, OPEN_STATUSES);

function matchesFilter(filter: WorkOrderFilter, today: ShopDay): SQL | undefined {
  if (filter === 'all') return undefined;
  if (filter === 'open') return isOpen;
  if (filter === 'overdue')
    return and(isOpen, ne(workOrders.status, 'ready'), lt(workOrders.dueDate, today));
  if (filter === 'uncollected') {
    const readyBefore = getDayStart(addShopDays(today, 1 - UNCOLLECTED_DAY_THRESHOLD));
    return and(eq(workOrders.status, 'ready'), lt(workOrders.statusChangedAt, readyBefore));
  }
  return eq(workOrders.status, filter);
}

function matchesParams({
  filter,
  today,
  search = '',
  customerId,
  deviceId,
}: WorkOrderListParams): SQL | undefined {
  return and(
    matchesFilter(filter, today),
    customerId ? eq(workOrders.customerId, customerId) : undefined,
    deviceId ? eq(workOrders.deviceId, deviceId) : undefined,
    matchesSearch(search, {
      workOrders: workOrders.id,
      customers: workOrders.customerId,
      devices: workOrders.deviceId,
    }),
  );
}

/** Returns the field that a list is ordered and grouped by: closed orders go by their closing. */
export function getListTimeField(filter: WorkOrderFilter): 'statusChangedAt' | 'createdAt' {
  return filter === 'delivered' || filter === 'cancelled' ? 'statusChangedAt' : 'createdAt';
}

/** Lists work orders, newest first. */
export function listWorkOrders(
  executor: Executor,
  params: WorkOrderListParams,
  page: Page,
): Promise<WorkOrderSummary[]> {
  return executor
    .select({
      ...getTableColumns(workOrders),
      customerName: customers.name,
      device: { type: devices.type, brand: devices.brand, model: devices.model },
    })
    .from(workOrders)
    .innerJoin(customers, eq(customers.id, workOrders.customerId))
    .innerJoin(devices, eq(devices.id, workOrders.deviceId))
    .where(matchesParams(params))
    .orderBy(desc(workOrders[getListTimeField(params.filter)]), desc(workOrders.id))
    .limit(page.limit)
    .offset(page.offset);
}

export async function countWorkOrders(
  executor: Executor,
  params: WorkOrderListParams,
): Promise<number> {
  return executor.$count(workOrders, matchesParams(params));
}

export async function countOpenWorkOrders(
  executor: Executor,
  today: ShopDay,
): Promise<OpenWorkOrderCounts> {
  const rows = await executor
    .select({ status: workOrders.status, orderCount: count() })
    .from(workOrders)
    .where(isOpen)
    .groupBy(workOrders.status);
  const getCount = (status: WorkOrderStatus): number =>
    rows.find((row) => row.status === status)?.orderCount ?? 0;
  return {
    received: getCount('received'),
    diagnosing: getCount('diagnosing'),
    waiting_parts: getCount('waiting_parts'),
    repairing: getCount('repairing'),
    ready: getCount('ready'),
    open: rows.reduce((sum, row) => sum + row.orderCount, 0),
    overdue: await countWorkOrders(executor, { filter: 'overdue', today }),
    uncollected: await countWorkOrders(executor, { filter: 'uncollected', today }),
  };
}
