import {
  OPEN_STATUSES,
  type AccountBalance,
  type Instant,
  type LedgerEntry,
  type Payment,
} from '@tezgah/domain';
import {
  and,
  desc,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNotNull,
  isNull,
  max,
  ne,
  sql,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Executor } from '../database';
import type { Page } from '../page';
import { addRunningBalances } from '../runningBalance';
import { payments } from '../tables/cash.tables';
import { customers, ledgerEntries } from '../tables/customer.tables';
import { sales } from '../tables/sale.tables';
import { workOrders } from '../tables/workOrder.tables';
import { findCustomer } from './customer.queries';
import { documentFields, type DocumentFields } from './payment.queries';

export interface LedgerRow extends LedgerEntry, DocumentFields {
  /** The payment or refund that the entry posts or reverses. */
  payment: Payment | null;
  isVoided: boolean;
  /** The customer's balance after the entry. */
  balance: number;
}

export interface AccountSummary extends AccountBalance {
  lastPaymentAt: Instant | null;
}

/**
 * A delivery is saved after its payments, at the same instant. Its debit counts as the oldest entry
 * of that instant, so that the running balance shows no advance that never existed.
 */
const NEWEST_FIRST = [
  desc(ledgerEntries.at),
  desc(ne(ledgerEntries.refType, 'work_order')),
  desc(ledgerEntries.id),
];
const reversals = alias(ledgerEntries, 'reversals');

/** Returns the customer's balance before their newest `entryCount` entries. */
async function getEarlierBalance(
  executor: Executor,
  customerId: string,
  entryCount: number,
): Promise<number> {
  const newestEntries = executor
    .select({ amount: ledgerEntries.amount })
    .from(ledgerEntries)
    .where(eq(ledgerEntries.customerId, customerId))
    .orderBy(...NEWEST_FIRST)
    .limit(entryCount)
    .as('newest_entries');
  const [row] = await executor
    .select({ change: sql<number | null>`sum(${newestEntries.amount})` })
    .from(newestEntries);
  const customer = await findCustomer(executor, customerId);
  return (customer?.balance ?? 0) - (row?.change ?? 0);
}

/** Lists a customer's ledger entries, newest first. */
export async function listLedgerEntries(
  executor: Executor,
  customerId: string,
  page: Page,
): Promise<LedgerRow[]> {
  const documentId = sql`coalesce(${payments.saleId}, ${payments.workOrderId}, ${ledgerEntries.refId})`;
  const entries = await executor
    .select({
      ...getTableColumns(ledgerEntries),
      ...documentFields,
      payment: payments,
      isVoided: isNotNull(reversals.id).mapWith(Boolean),
    })
    .from(ledgerEntries)
    .leftJoin(payments, eq(payments.id, ledgerEntries.refId))
    .leftJoin(sales, eq(sales.id, documentId))
    .leftJoin(workOrders, eq(workOrders.id, documentId))
    .leftJoin(reversals, eq(reversals.reversalOfId, ledgerEntries.id))
    .where(eq(ledgerEntries.customerId, customerId))
    .orderBy(...NEWEST_FIRST)
    .limit(page.limit)
    .offset(page.offset);
  const latestBalance = await getEarlierBalance(executor, customerId, page.offset);
  return addRunningBalances(entries, latestBalance, (entry) => entry.amount);
}

const hasOpenDeposit = and(inArray(workOrders.status, OPEN_STATUSES), gt(workOrders.paid, 0));

/** An aggregate over `workOrders`: the deposits of the open ones, or null when there are none. */
export const openDepositSum: SQL<number | null> =
  sql`sum(${workOrders.paid}) filter (where ${hasOpenDeposit})`;

export async function getAccountSummary(
  executor: Executor,
  customerId: string,
): Promise<AccountSummary> {
  const [lastPayment] = await executor
    .select({ at: max(payments.at) })
    .from(payments)
    .where(
      and(
        eq(payments.customerId, customerId),
        eq(payments.kind, 'payment'),
        isNull(payments.voidedAt),
      ),
    );
  const customer = await findCustomer(executor, customerId);
  const [openDeposits] = await executor
    .select({ total: openDepositSum })
    .from(workOrders)
    .where(eq(workOrders.customerId, customerId));
  return {
    balance: customer?.balance ?? 0,
    openDepositTotal: openDeposits?.total ?? 0,
    lastPaymentAt: lastPayment?.at ?? null,
  };
}

/** Returns the accounts that hold an open order's deposit, by customer id. */
export async function getDepositAccounts(
  executor: Executor,
): Promise<Record<string, AccountBalance>> {
  const rows = await executor
    .select({
      id: customers.id,
      balance: customers.balance,
      openDepositTotal: sql<number>`sum(${workOrders.paid})`,
    })
    .from(workOrders)
    .innerJoin(customers, eq(customers.id, workOrders.customerId))
    .where(hasOpenDeposit)
    .groupBy(workOrders.customerId);
  return Object.fromEntries(rows.map(({ id, ...account }) => [id, account]));
}
