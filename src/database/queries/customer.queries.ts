import { findCustomerDeletionBlocker, type Customer, type ErrorCode } from '@tezgah/domain';
import { and, asc, count, desc, eq, gt, sql } from 'drizzle-orm';
import type { CustomerFilter } from '../../routes';
import type { Executor } from '../database';
import type { Page } from '../page';
import { SqliteRecordReader } from '../recordReader';
import { createPageCondition } from '../pageCondition';
import { planSearch } from '../search/searchPlan';
import { countActiveRows, selectScalars } from '../scalars';
import { customers } from '../tables/customer.tables';

export interface CustomerListParams {
  search: string;
  filter: CustomerFilter;
}

export interface Receivables {
  debtorCount: number;
  /** The sum of the positive balances; advances do not offset it. */
  totalOwed: number;
}

const isActive = eq(customers.deleted, false);
const isDebtor = gt(customers.balance, 0);

/** Lists customers by name, or debtors by their debt. */
export async function listCustomers(
  executor: Executor,
  { search, filter }: CustomerListParams,
  page: Page,
): Promise<Customer[]> {
  const isDebtorList = filter === 'debtors';
  const order = isDebtorList
    ? [desc(customers.balance), desc(customers.id)]
    : [asc(customers.sortKey), asc(customers.id)];
  const list = {
    table: customers,
    filter: and(isActive, isDebtor.if(isDebtorList)),
    order,
    search: await planSearch(executor, search, { customers: customers.id }),
  };
  return executor
    .select()
    .from(customers)
    .where(await createPageCondition(executor, list, page))
    .orderBy(...order);
}

export async function countCustomers(executor: Executor): Promise<number> {
  const { customerCount } = await selectScalars(executor, {
    customerCount: countActiveRows(customers),
  });
  return customerCount;
}

export async function getReceivables(executor: Executor): Promise<Receivables> {
  const [row] = await executor
    .select({ debtorCount: count(), totalOwed: sql<number | null>`sum(${customers.balance})` })
    .from(customers)
    .where(isDebtor);
  return { debtorCount: row?.debtorCount ?? 0, totalOwed: row?.totalOwed ?? 0 };
}

export async function findCustomer(executor: Executor, id: string): Promise<Customer | null> {
  const [customer] = await executor.select().from(customers).where(eq(customers.id, id));
  return customer ?? null;
}

export function findDeletionBlocker(executor: Executor, id: string): Promise<ErrorCode | null> {
  return findCustomerDeletionBlocker(new SqliteRecordReader(executor), id);
}
