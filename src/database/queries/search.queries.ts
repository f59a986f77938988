import type { Customer, ShopDay, StockItem } from '@tezgah/domain';
import type { Executor } from '../database';
import type { Page } from '../page';
import { getQueryTerms } from '../search/searchTerms';
import { listCustomers } from './customer.queries';
import { listStockItems } from './stock.queries';
import { listWorkOrders, type WorkOrderSummary } from './workOrderList.queries';

export const SEARCH_SCOPES = ['customers', 'workOrders', 'stockItems'] as const;
export type SearchScope = (typeof SEARCH_SCOPES)[number];

export interface SearchParams {
  search: string;
  scope: SearchScope | 'all';
  today: ShopDay;
}

/** A `more` row follows the last shown match of a scope that has further ones. */
export type SearchRow = { id: string; scope: SearchScope } & (
  | { kind: 'customer'; record: Customer }
  | { kind: 'workOrder'; record: WorkOrderSummary }
  | { kind: 'stockItem'; record: StockItem }
  | { kind: 'more' }
);

const PREVIEW_ROW_COUNT = 3;

async function listScopeRows(
  executor: Executor,
  { search, today }: SearchParams,
  scope: SearchScope,
  page: Page,
): Promise<SearchRow[]> {
  const params = { search, today, filter: 'all' } as const;
  switch (scope) {
    case 'customers': {
      const records = await listCustomers(executor, params, page);
      return records.map((record) => ({ id: record.id, scope, kind: 'customer', record }));
    }
    case 'workOrders': {
      const records = await listWorkOrders(executor, params, page);
      return records.map((record) => ({ id: record.id, scope, kind: 'workOrder', record }));
    }
    case 'stockItems': {
      const records = await listStockItems(executor, params, page);
      return records.map((record) => ({ id: record.id, scope, kind: 'stockItem', record }));
    }
  }
}

/** Pages through the matches of one scope, or lists the first few of every scope. */
export async function listSearchRows(
  executor: Executor,
  params: SearchParams,
  page: Page,
): Promise<SearchRow[]> {
  if (getQueryTerms(params.search).length === 0) return [];
  if (params.scope !== 'all') return listScopeRows(executor, params, params.scope, page);

  const previewPage = { limit: PREVIEW_ROW_COUNT + 1, offset: 0 };
  const rows: SearchRow[] = [];
  for (const scope of SEARCH_SCOPES) {
    const scopeRows = await listScopeRows(executor, params, scope, previewPage);
    rows.push(...scopeRows.slice(0, PREVIEW_ROW_COUNT));
    if (scopeRows.length > PREVIEW_ROW_COUNT) rows.push({ id: scope, scope, kind: 'more' });
  }
  return rows;
}
