import {
  addShopDays,
  getDayStart,
  OPEN_STATUSES,
  UNCOLLECTED_DAY_THRESHOLD,
  type Device,
  type ShopDay,
  type WorkOrder,
  type OpenStatus,
} from '@tezgah/domain';
import { and, desc, eq, getTableColumns, inArray, lt, ne, type SQL } from 'drizzle-orm';
import type { WorkOrderFilter } from '../../routes';
import type { Executor } from '../database';
import type { Page } from '../page';
import { createPageCondition } from '../pageCondition';
import { planSearch } from '../search/searchPlan';
import { selectScalars } from '../scalars';
import { customers, devices } from '../tables/customer.tables';
import { workOrders } from '../tables/workOrder.tables';

export interface WorkOrderSummary extends WorkOrder {
  customerName: string;
  device: Pick<Device, 'type' | 'brand' | 'model'>;
}

export interface WorkOrderFilterParams {
  filter: WorkOrderFilter;
  /** The day against which due dates are overdue. */
  today: ShopDay;
  customerId?: string;
  deviceId?: string;
}

export interface WorkOrderListParams extends WorkOrderFilterParams {
  search?: string;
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
  customerId,
  deviceId,
}: WorkOrderFilterParams): SQL | undefined {
  return and(
    matchesFilter(filter, today),
    customerId ? eq(workOrders.customerId, customerId) : undefined,
    deviceId ? eq(workOrders.deviceId, deviceId) : undefined,
  );
}

/** Returns the field that a list is ordered and grouped by: closed orders go by their closing. */
export function getListTimeField(filter: WorkOrderFilter): 'statusChangedAt' | 'createdAt' {
  return filter === 'delivered' || filter === 'cancelled' ? 'statusChangedAt' : 'createdAt';
}

export function listWorkOrderSummaries(
  executor: Executor,
  condition: SQL,
  order: SQL[],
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
    .where(condition)
    .orderBy(...order);
}

/** Lists work orders, newest first. */
export async function listWorkOrders(
  executor: Executor,
  params: WorkOrderListParams,
  page: Page,
): Promise<WorkOrderSummary[]> {
  const list = {
    table: workOrders,
    filter: matchesParams(params),
    order: [desc(workOrders[getListTimeField(params.filter)]), desc(workOrders.id)],
    search: await planSearch(executor, params.search ?? '', {
      workOrders: workOrders.id,
      customers: workOrders.customerId,
      devices: workOrders.deviceId,
    }),
  };
  return listWorkOrderSummaries(
    executor,
    await createPageCondition(executor, list, page),
    list.order,
  );
}

export async function countWorkOrders(
  executor: Executor,
  params: WorkOrderFilterParams,
): Promise<number> {
  return executor.$count(workOrders, matchesParams(params));
}

export function countOpenWorkOrders(
  executor: Executor,
  today: ShopDay,
): Promise<OpenWorkOrderCounts> {
  const countOrders = (filter: WorkOrderFilter): SQL<number> =>
    executor.$count(workOrders, matchesFilter(filter, today));
  return selectScalars(executor, {
    received: countOrders('received'),
    diagnosing: countOrders('diagnosing'),
    waiting_parts: countOrders('waiting_parts'),
    repairing: countOrders('repairing'),
    ready: countOrders('ready'),
    open: countOrders('open'),
    overdue: countOrders('overdue'),
    uncollected: countOrders('uncollected'),
  });
}
