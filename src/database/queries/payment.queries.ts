import { sql } from 'drizzle-orm';
import { payments } from '../tables/cash.tables';
import { sales } from '../tables/sale.tables';
import { workOrders } from '../tables/workOrder.tables';

export interface DocumentFields {
  /** The number of the sale or work order that the row belongs to, once the server assigns it. */
  documentNumber: number | null;
  /** Whether the row is a payment that was taken for a work order before its delivery. */
  isDeposit: boolean;
}

/** Selects `DocumentFields` in a query that joins `payments`, `sales` and `workOrders`. */
export const documentFields = {
  documentNumber: sql<number | null>`coalesce(${sales.number}, ${workOrders.number})`,
  isDeposit: sql`coalesce(
    ${payments.kind} = 'payment'
      and (${workOrders.status} <> 'delivered' or ${payments.at} < ${workOrders.statusChangedAt}),
    false
  )`.mapWith(Boolean),
};
