import type { ReactNode } from 'react';
import { QueryFallback, type QueryResult } from '../feedback';
import { Screen, type ScreenFrameProps } from './Screen';
import { ScreenContent } from './ScreenContent';

interface QueryScreenProps<Data> extends Pick<ScreenFrameProps, 'title' | 'variant'> {
  query: QueryResult<Data>;
  /** Renders the whole screen once its record has loaded. */
  children: (data: NonNullable<Data>) => ReactNode;
}

/** Stands in for a screen while its record is loading, missing or unreadable. */
export function QueryScreen<Data>({
  query,
  children,
  ...frameProps
}: QueryScreenProps<Data>): ReactNode {
  if (query.data) return children(query.data);
  return (
    <Screen {...frameProps}>
      <ScreenContent>
        <QueryFallback query={query} />
      </ScreenContent>
    </Screen>
  );
}
