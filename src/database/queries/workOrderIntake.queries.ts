import {
  getWarrantyEndDate,
  type Customer,
  type Device,
  type ShopDay,
  type WorkOrder,
} from '@tezgah/domain';
import { asc, count, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Executor } from '../database';
import { devices } from '../tables/customer.tables';
import { workOrders } from '../tables/workOrder.tables';
import { findCustomer, listCustomers } from './customer.queries';
import { openDepositSum } from './ledger.queries';
import { listWorkOrderSummaries, type WorkOrderSummary } from './workOrderList.queries';

const MATCH_PAGE = { limit: 5, offset: 0 };
const RECENT_ORDER_COUNT = 5;
const FAULT_SAMPLE_SIZE = 300;

export interface ReturningCustomer extends Customer {
  /** Deleted devices too, because a new order restores its device. */
  devices: Device[];
  openDepositTotal: number;
  orderCount: number;
  /** Newest first. */
  recentOrders: WorkOrderSummary[];
}

export interface CustomerLookupParams {
  /** A phone number or name; an empty one matches nobody. */
  search: string;
  /** A customer to include although `search` does not find them. */
  customerId?: string | null;
}

export interface RecentFault {
  fault: string;
  deviceType: string;
}

export interface WarrantedOrder extends WorkOrder {
  warrantyEndDate: ShopDay;
}

async function addHistories(executor: Executor, matches: Customer[]): Promise<ReturningCustomer[]> {
  const customerIds = matches.map(({ id }) => id);
  const isMatchOrder = inArray(workOrders.customerId, customerIds);
  const matchDevices = await executor
    .select()
    .from(devices)
    .where(inArray(devices.customerId, customerIds))
    .orderBy(asc(devices.id));
  const orderTotals = await executor
    .select({
      customerId: workOrders.customerId,
      orderCount: count(),
      openDepositTotal: openDepositSum,
    })
    .from(workOrders)
    .where(isMatchOrder)
    .groupBy(workOrders.customerId);
  const isRecentOrder = sql`${workOrders.id} in (
    select id from (
      select id, row_number() over (partition by customer_id order by created_at desc, id desc) as position
      from ${workOrders} where ${isMatchOrder}
    ) where position <= ${RECENT_ORDER_COUNT})`;
  const recentOrders = await listWorkOrderSummaries(executor, isRecentOrder, [
    desc(workOrders.createdAt),
    desc(workOrders.id),
  ]);

  return matches.map((customer) => {
    const isOwnRow = (row: { customerId: string }): boolean => row.customerId === customer.id;
    return {
      ...customer,
      devices: matchDevices.filter(isOwnRow),
      openDepositTotal: orderTotals.find(isOwnRow)?.openDepositTotal ?? 0,
      orderCount: orderTotals.find(isOwnRow)?.orderCount ?? 0,
      recentOrders: recentOrders.filter(isOwnRow),
    };
  });
}

export async function listReturningCustomers(
  executor: Executor,
  { search, customerId }: CustomerLookupParams,
): Promise<ReturningCustomer[]> {
  const matches =
    search === '' ? [] : await listCustomers(executor, { search, filter: 'all' }, MATCH_PAGE);
  if (customerId && !matches.some(({ id }) => id === customerId)) {
    const customer = await findCustomer(executor, customerId);
    if (customer) matches.unshift(customer);
  }
  return matches.length === 0 ? [] : addHistories(executor, matches);
}

/** Lists the faults of the latest orders, newest first. */
export function listRecentFaults(executor: Executor): Promise<RecentFault[]> {
  return executor
    .select({ fault: workOrders.fault, deviceType: devices.type })
    .from(workOrders)
    .innerJoin(devices, eq(devices.id, workOrders.deviceId))
    .orderBy(desc(workOrders.createdAt))
    .limit(FAULT_SAMPLE_SIZE);
}

/** Lists the device's orders whose warranty covers `today`, newest first. */
export async function listWarrantedOrders(
  executor: Executor,
  { deviceId, today }: { deviceId: string; today: ShopDay },
): Promise<WarrantedOrder[]> {
  const orders = await executor
    .select()
    .from(workOrders)
    .where(eq(workOrders.deviceId, deviceId))
    .orderBy(desc(workOrders.statusChangedAt));
  return orders.flatMap((order) => {
    const warrantyEndDate = getWarrantyEndDate(order);
    return warrantyEndDate && warrantyEndDate >= today ? [{ ...order, warrantyEndDate }] : [];
  });
}
