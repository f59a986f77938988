import {
  getWarrantyEndDate,
  type Customer,
  type Device,
  type ShopDay,
  type WorkOrder,
} from '@tezgah/domain';
import { asc, desc, eq } from 'drizzle-orm';
import type { Executor } from '../database';
import { devices } from '../tables/customer.tables';
import { workOrders } from '../tables/workOrder.tables';
import { findCustomer, listCustomers } from './customer.queries';
import { countWorkOrders, listWorkOrders, type WorkOrderSummary } from './workOrderList.queries';

const MATCH_PAGE = { limit: 5, offset: 0 };
const RECENT_ORDER_PAGE = { limit: 5, offset: 0 };
const FAULT_SAMPLE_SIZE = 300;

export interface ReturningCustomer extends Customer {
  /** Deleted devices too, because a new order restores its device. */
  devices: Device[];
  orderCount: number;
  /** Newest first. */
  recentOrders: WorkOrderSummary[];
}

export interface CustomerLookupParams {
  /** A phone number or name; an empty one matches nobody. */
  search: string;
  /** A customer to include although `search` does not find them. */
  customerId?: string | null;
  today: ShopDay;
}

export interface RecentFault {
  fault: string;
  deviceType: string;
}

export interface WarrantedOrder extends WorkOrder {
  warrantyEndDate: ShopDay;
}

async function addHistory(
  executor: Executor,
  customer: Customer,
  today: ShopDay,
): Promise<ReturningCustomer> {
  const orderParams = { customerId: customer.id, filter: 'all', today } as const;
  return {
    ...customer,
    devices: await executor
      .select()
      .from(devices)
      .where(eq(devices.customerId, customer.id))
      .orderBy(asc(devices.id)),
    orderCount: await countWorkOrders(executor, orderParams),
    recentOrders: await listWorkOrders(executor, orderParams, RECENT_ORDER_PAGE),
  };
}

export async function listReturningCustomers(
  executor: Executor,
  { search, customerId, today }: CustomerLookupParams,
): Promise<ReturningCustomer[]> {
  const matches =
    search === '' ? [] : await listCustomers(executor, { search, filter: 'all' }, MATCH_PAGE);
  if (customerId && !matches.some(({ id }) => id === customerId)) {
    const customer = await findCustomer(executor, customerId);
    if (customer) matches.unshift(customer);
  }
  return Promise.all(matches.map((customer) => addHistory(executor, customer, today)));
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
