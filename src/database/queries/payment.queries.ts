import type { Payment } from '@tezgah/domain';
import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Executor } from '../database';
import type { Page } from '../page';
import { payments } from '../tables/cash.tables';
import { sales } from '../tables/sale.tables';
import { workOrders } from '../tables/workOrder.tables';

export interface DocumentFields {
  /** The number of the sale or work order that the row belongs to, once the server assigns it. */
  documentNumber: number | null;
  /** Whether the row is a payment that was taken for a work order before its delivery. */
  isDeposit: boolean;
}

export type PaymentRow = Payment & DocumentFields;

/** Selects `DocumentFields` in a query that joins `payments`, `sales` and `workOrders`. */
export const documentFields = {
  documentNumber: sql<number | null>`coalesce(${sales.number}, ${workOrders.number})`,
  isDeposit: sql`coalesce(
    ${payments.kind} = 'payment'
      and (${workOrders.status} <> 'delivered' or ${payments.at} < ${workOrders.statusChangedAt}),
    false
  )`.mapWith(Boolean),
};

/** Lists a customer's payments and refunds, voided ones too, newest first. */
export function listCustomerPayments(
  executor: Executor,
  customerId: string,
  page: Page,
): Promise<PaymentRow[]> {
  return executor
    .select({ ...getTableColumns(payments), ...documentFields })
    .from(payments)
    .leftJoin(sales, eq(sales.id, payments.saleId))
    .leftJoin(workOrders, eq(workOrders.id, payments.workOrderId))
    .where(eq(payments.customerId, customerId))
    .orderBy(desc(payments.at), desc(payments.id))
    .limit(page.limit)
    .offset(page.offset);
}

export async function countCustomerPayments(
  executor: Executor,
  customerId: string,
): Promise<number> {
  return executor.$count(payments, eq(payments.customerId, customerId));
}
