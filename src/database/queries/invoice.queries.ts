import {
  findInvoiceSource,
  findLiveInvoice,
  type Invoice,
  type InvoiceRef,
  type InvoiceSource,
  type InvoiceStatus,
} from '@tezgah/domain';
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { Executor } from '../database';
import type { Page } from '../page';
import { SqliteRecordReader } from '../recordReader';
import { createPageCondition } from '../pageCondition';
import { planSearch } from '../search/searchPlan';
import { selectScalars } from '../scalars';
import { invoices } from '../tables/invoice.tables';

/** `pending` stands for queued and sent. */
export type InvoiceFilter = Exclude<InvoiceStatus, 'queued' | 'sent'> | 'pending' | 'all';

export interface InvoiceListParams {
  filter: InvoiceFilter;
  search?: string;
  customerId?: string;
}

export type OpenInvoiceCounts = Record<'draft' | 'pending' | 'rejected', number>;

const isActive = eq(invoices.deleted, false);

function matchesFilter(filter: InvoiceFilter): SQL | undefined {
  if (filter === 'all') return isActive;
  const statuses: InvoiceStatus[] = filter === 'pending' ? ['queued', 'sent'] : [filter];
  return and(isActive, inArray(invoices.status, statuses));
}

/** Lists invoices, newest first. */
export async function listInvoices(
  executor: Executor,
  { filter, search = '', customerId }: InvoiceListParams,
  page: Page,
): Promise<Invoice[]> {
  const list = {
    table: invoices,
    filter: and(
      matchesFilter(filter),
      customerId ? eq(invoices.customerId, customerId) : undefined,
    ),
    order: [desc(invoices.createdAt), desc(invoices.id)],
    search: await planSearch(executor, search, {
      invoices: invoices.id,
      customers: invoices.customerId,
    }),
  };
  return executor
    .select()
    .from(invoices)
    .where(await createPageCondition(executor, list, page))
    .orderBy(...list.order);
}

export function countOpenInvoices(executor: Executor): Promise<OpenInvoiceCounts> {
  return selectScalars(executor, {
    draft: executor.$count(invoices, matchesFilter('draft')),
    pending: executor.$count(invoices, matchesFilter('pending')),
    rejected: executor.$count(invoices, matchesFilter('rejected')),
  });
}

export async function findInvoice(executor: Executor, id: string): Promise<Invoice | null> {
  const [invoice] = await executor
    .select()
    .from(invoices)
    .where(and(eq(invoices.id, id), isActive));
  return invoice ?? null;
}

export function findDocumentInvoice(executor: Executor, refId: string): Promise<Invoice | null> {
  return findLiveInvoice(new SqliteRecordReader(executor), refId);
}

export function findSourceDocument(
  executor: Executor,
  ref: InvoiceRef,
): Promise<InvoiceSource | null> {
  return findInvoiceSource(new SqliteRecordReader(executor), ref);
}
