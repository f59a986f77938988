import { WORK_ORDER_STATUSES, type DayRange, type WorkOrderStatus } from '@tezgah/domain';
import { and, count, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../database';
import { selectScalars } from '../scalars';
import { members } from '../tables/business.tables';
import { lines } from '../tables/line.tables';
import { sales } from '../tables/sale.tables';
import { workOrders } from '../tables/workOrder.tables';
import { isInRange, sumIntegers } from './reportSql';

export interface DocumentCounts {
  deliveryCount: number;
  saleCount: number;
}

export interface TechnicianTotal {
  /** Null for the orders that have no assignee. */
  name: string | null;
  orderCount: number;
  turnover: number;
}

export interface StatusCount {
  status: WorkOrderStatus;
  orderCount: number;
}

function isDeliveredInRange(range: DayRange): SQL | undefined {
  return and(eq(workOrders.status, 'delivered'), isInRange(workOrders.statusChangedAt, range));
}

export function countDocuments(executor: Executor, range: DayRange): Promise<DocumentCounts> {
  return selectScalars(executor, {
    deliveryCount: executor.$count(workOrders, isDeliveredInRange(range)),
    saleCount: executor.$count(sales, isInRange(sales.at, range)),
  });
}

/** Sums the orders that were delivered in `range` by assignee, most orders first. */
export function listTechnicianTotals(
  executor: Executor,
  range: DayRange,
): Promise<TechnicianTotal[]> {
  const orderTurnover = executor
    .select({ turnover: sumIntegers(lines.net) })
    .from(lines)
    .where(and(eq(lines.refId, workOrders.id), eq(lines.deleted, false)));
  return executor
    .select({
      name: members.name,
      orderCount: count(),
      turnover: sumIntegers(sql`${orderTurnover}`).as('turnover'),
    })
    .from(workOrders)
    .leftJoin(members, eq(members.id, workOrders.assignedMemberId))
    .where(isDeliveredInRange(range))
    .groupBy(workOrders.assignedMemberId)
    .orderBy(({ orderCount, turnover }) => [desc(orderCount), desc(turnover)]);
}

/** Counts the orders that were opened in `range` by their present status, in workflow order. */
export async function listStatusCounts(
  executor: Executor,
  range: DayRange,
): Promise<StatusCount[]> {
  const counts = await executor
    .select({ status: workOrders.status, orderCount: count() })
    .from(workOrders)
    .where(isInRange(workOrders.createdAt, range))
    .groupBy(workOrders.status);
  return WORK_ORDER_STATUSES.flatMap((status) => counts.filter((row) => row.status === status));
}
