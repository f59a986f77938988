import {
  addShopDays,
  getDayStart,
  INVOICE_DUE_DAY_COUNT,
  type Instant,
  type InvoiceRef,
  type ShopDay,
} from '@tezgah/domain';
import { and, desc, eq, gt, gte, ne, notExists, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Executor } from '../database';
import { customers } from '../tables/customer.tables';
import { invoices } from '../tables/invoice.tables';
import { sales } from '../tables/sale.tables';
import { workOrders } from '../tables/workOrder.tables';

const MAX_CANDIDATE_COUNT = 20;

/** A sale or a delivered order that has no live invoice. */
export interface InvoiceCandidate extends InvoiceRef {
  number: number | null;
  customerName: string | null;
  total: number;
  postedAt: Instant;
}

interface CandidateSource {
  refType: InvoiceRef['refType'];
  table: typeof sales | typeof workOrders;
  postedAt: typeof sales.at | typeof workOrders.statusChangedAt;
  isInvoiceable: SQL | undefined;
}

const CANDIDATE_SOURCES: CandidateSource[] = [
  {
    refType: 'sale',
    table: sales,
    postedAt: sales.at,
    isInvoiceable: gt(sales.total, sales.returnedTotal),
  },
  {
    refType: 'work_order',
    table: workOrders,
    postedAt: workOrders.statusChangedAt,
    isInvoiceable: and(eq(workOrders.status, 'delivered'), gt(workOrders.total, 0)),
  },
];

function hasNoLiveInvoice(executor: Executor, refId: SQLiteColumn): SQL {
  const isLive = and(eq(invoices.deleted, false), ne(invoices.status, 'cancelled'));
  return notExists(
    executor
      .select({ id: invoices.id })
      .from(invoices)
      .where(and(eq(invoices.refId, refId), isLive)),
  );
}

/** Lists the newest documents whose invoice is not yet overdue. */
export async function listInvoiceCandidates(
  executor: Executor,
  { today, customerId }: { today: ShopDay; customerId?: string },
): Promise<InvoiceCandidate[]> {
  const start = getDayStart(addShopDays(today, -INVOICE_DUE_DAY_COUNT));
  const candidates: InvoiceCandidate[] = [];
  for (const { refType, table, postedAt, isInvoiceable } of CANDIDATE_SOURCES) {
    const { id, number, total } = table;
    const isOfCustomer = customerId ? eq(table.customerId, customerId) : undefined;
    const rows = await executor
      .select({ refId: id, number, total, postedAt, customerName: customers.name })
      .from(table)
      .leftJoin(customers, eq(customers.id, table.customerId))
      .where(and(gte(postedAt, start), isOfCustomer, isInvoiceable, hasNoLiveInvoice(executor, id)))
      .orderBy(desc(postedAt))
      .limit(MAX_CANDIDATE_COUNT);
    candidates.push(...rows.map((row) => ({ ...row, refType })));
  }
  return candidates
    .sort((left, right) => Date.parse(right.postedAt) - Date.parse(left.postedAt))
    .slice(0, MAX_CANDIDATE_COUNT);
}
