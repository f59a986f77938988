import { getCashBalance, getPeriodRange, type ShopDay } from '@tezgah/domain';
import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { StockFilter, WorkOrderFilter } from '../../routes';
import type { Executor } from '../database';
import { selectScalars } from '../scalars';
import { customers } from '../tables/customer.tables';
import { sales } from '../tables/sale.tables';
import { stockItems } from '../tables/stock.tables';
import { workOrders } from '../tables/workOrder.tables';
import { getCashBox, getCashChange } from './cash.queries';
import { getReceivables, type Receivables } from './customer.queries';
import { countDocuments, type DocumentCounts } from './reportDocuments.queries';
import { sumPostedLines } from './reportTurnover.queries';
import { countStockItems } from './stock.queries';
import {
  countOpenWorkOrders,
  listWorkOrders,
  type OpenWorkOrderCounts,
  type WorkOrderSummary,
} from './workOrderList.queries';

export type FirstStep = 'workOrder' | 'stockItem' | 'customer' | 'sale';

export interface Dashboard extends Receivables, DocumentCounts {
  cashBalance: number;
  cashChange: number;
  turnover: number;
  stockCounts: Record<StockFilter, number>;
  orderCounts: OpenWorkOrderCounts;
  /** The first few of `orderCounts.overdue`. */
  overdueOrders: WorkOrderSummary[];
  /** The first few of `orderCounts.uncollected`. */
  uncollectedOrders: WorkOrderSummary[];
  /** Whether the shop has ever saved a record of each kind. */
  isStepDone: Record<FirstStep, boolean>;
}

const ATTENTION_PAGE = { limit: 3, offset: 0 };

function hasRows(table: SQLiteTable): SQL<boolean> {
  return sql`exists (select 1 from ${table})`.mapWith(Boolean);
}

/** Reads every figure in one task, so that no change falls between two of them. */
export async function getDashboard(executor: Executor, today: ShopDay): Promise<Dashboard> {
  const range = getPeriodRange('day', today);
  const listOrders = (filter: WorkOrderFilter): Promise<WorkOrderSummary[]> =>
    listWorkOrders(executor, { filter, today }, ATTENTION_PAGE);
  return {
    ...(await getReceivables(executor)),
    ...(await countDocuments(executor, range)),
    cashBalance: getCashBalance(await getCashBox(executor)),
    cashChange: await getCashChange(executor, today),
    turnover: (await sumPostedLines(executor, range)).turnover,
    stockCounts: await countStockItems(executor),
    orderCounts: await countOpenWorkOrders(executor, today),
    overdueOrders: await listOrders('overdue'),
    uncollectedOrders: await listOrders('uncollected'),
    isStepDone: await selectScalars(executor, {
      workOrder: hasRows(workOrders),
      stockItem: hasRows(stockItems),
      customer: hasRows(customers),
      sale: hasRows(sales),
    }),
  };
}
