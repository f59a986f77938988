import type { Flag } from '@tezgah/domain';
import { and, desc, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import type { Executor } from '../database';
import { flags } from '../tables/business.tables';
import { customers } from '../tables/customer.tables';
import { sales } from '../tables/sale.tables';
import { stockItems } from '../tables/stock.tables';
import { workOrders } from '../tables/workOrder.tables';

export interface OpenFlag extends Flag {
  /** The name of the flagged item or customer, or of the flagged document's customer. */
  name: string | null;
  documentNumber: number | null;
}

const MAX_FLAG_COUNT = 50;

/** A stock flag lapses once its cause is corrected. Any other flag stays until it is resolved. */
const isFlagApplicable = sql`case ${flags.kind}
  when 'negative_stock' then not ${stockItems.deleted} and ${stockItems.qty} < 0
  when 'duplicate_barcode' then not ${stockItems.deleted} and exists (
    select 1 from ${stockItems} as others
    where others.barcode_key = ${stockItems.barcodeKey}
      and others.id != ${stockItems.id} and not others.deleted)
  else true end`;

/** Lists the newest unresolved flags of one record, or of all. */
export function listOpenFlags(executor: Executor, refId: string | void): Promise<OpenFlag[]> {
  return executor
    .select({
      ...getTableColumns(flags),
      name: sql<string | null>`coalesce(${stockItems.name}, ${customers.name})`,
      documentNumber: sql<number | null>`coalesce(${workOrders.number}, ${sales.number})`,
    })
    .from(flags)
    .leftJoin(workOrders, eq(workOrders.id, flags.refId))
    .leftJoin(sales, eq(sales.id, flags.refId))
    .leftJoin(stockItems, eq(stockItems.id, flags.refId))
    .leftJoin(
      customers,
      eq(
        customers.id,
        sql`coalesce(${workOrders.customerId}, ${sales.customerId}, ${flags.refId})`,
      ),
    )
    .where(
      and(isNull(flags.resolvedAt), isFlagApplicable, refId ? eq(flags.refId, refId) : undefined),
    )
    .orderBy(desc(flags.at))
    .limit(MAX_FLAG_COUNT);
}
