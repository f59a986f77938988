import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Executor } from '../database/database';
import type { Page } from '../database/page';
import { TABLE_NAMES } from '../database/recordTables';
import { toErrorCode, type AppErrorCode } from '../errors';
import type { ChangedTable } from '../sync/syncContext';
import { requireWorkspace, type Services } from './services';

const PAGE_SIZE = 40;

type Loader = (services: Services) => Promise<unknown>;

const runLoader: BaseQueryFn<Loader, unknown, AppErrorCode> = async (load, { extra }) => {
  try {
    return { data: await load(extra as Services) };
  } catch (error) {
    return { error: toErrorCode(error) };
  }
};

const tagTypes: ChangedTable[] = [...TABLE_NAMES, 'outbox'];

/** The cache that screens read through. Each feature injects its endpoints. */
export const dataApi = createApi({ baseQuery: runLoader, tagTypes, endpoints: () => ({}) });

interface QueryParts<Params, Result> {
  query: (params: Params) => Loader;
  transformResponse: (result: Result) => Result;
}

/** Defines a query on any of the services, such as the server's API. */
export function defineServiceQuery<Result, Params = void>(
  load: (services: Services, params: Params) => Promise<Result>,
): QueryParts<NoInfer<Params>, Result> {
  // `transformResponse` only carries `Result` to RTK Query's type inference.
  return {
    query: (params) => (services) => load(services, params),
    transformResponse: (result) => result,
  };
}

/** Defines a database query that runs again whenever one of `tables` changes. */
export function defineQuery<Result, const Tag extends string, Params = void>(
  runQuery: (executor: Executor, params: Params) => Promise<Result>,
  tables: Tag[],
): QueryParts<NoInfer<Params>, Result> & { providesTags: Tag[] } {
  return {
    ...defineServiceQuery((services, params: Params) =>
      requireWorkspace(services).database.read((executor) => runQuery(executor, params)),
    ),
    providesTags: tables,
  };
}

const PAGING_OPTIONS = {
  initialPageParam: 0,
  getNextPageParam: (
    lastPage: unknown[],
    _pages: unknown,
    lastOffset: number,
  ): number | undefined => (lastPage.length < PAGE_SIZE ? undefined : lastOffset + PAGE_SIZE),
};

/** Defines a database query that a list reads page by page. */
export function definePagedQuery<Row, Params, const Tag extends string>(
  listRows: (executor: Executor, params: Params, page: Page) => Promise<Row[]>,
  tables: Tag[],
): QueryParts<{ queryArg: Params; pageParam: number }, Row[]> & {
  providesTags: Tag[];
  infiniteQueryOptions: typeof PAGING_OPTIONS;
} {
  return {
    ...defineQuery(
      (executor, { queryArg, pageParam }: { queryArg: Params; pageParam: number }) =>
        listRows(executor, queryArg, { limit: PAGE_SIZE, offset: pageParam }),
      tables,
    ),
    infiniteQueryOptions: PAGING_OPTIONS,
  };
}
