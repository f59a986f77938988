import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import type { AppErrorCode } from '../../errors';
import { t } from '../../i18n';
import { formatError } from '../../i18n/format';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** The part of an RTK Query result that components read. */
export interface QueryResult<Data> {
  data?: Data;
  error?: AppErrorCode | object;
  refetch: () => unknown;
}

/** Shows why `query` has no record to show: it failed, it is loading, or it found none. */
export function QueryFallback({ query }: { query: QueryResult<unknown> }): ReactNode {
  const { data, error, refetch } = query;
  if (error) {
    return (
      <ErrorState
        message={formatError(typeof error === 'string' ? error : 'unexpected')}
        onRetry={refetch}
      />
    );
  }
  if (data === undefined) return <Skeleton rowCount={3} />;
  return (
    <EmptyState
      icon={FileX}
      tone="neutral"
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
    />
  );
}

interface QueryContentProps<Data> {
  query: QueryResult<Data>;
  children: (data: NonNullable<Data>) => ReactNode;
}

export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.error || query.data === undefined || query.data === null)
    return <QueryFallback query={query} />;
  return children(query.data);
}
