import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { GUTTER, SPACING } from '../../theme';
import { Column, SectionTitle, type SectionTitleProps } from '../common';
import {
  EmptyState,
  QueryFallback,
  Skeleton,
  type EmptyStateProps,
  type QueryResult,
} from '../feedback';
import { useBottomInset } from '../layout/useBottomInset';
import { CardSegment } from './CardSegment';
import { getListState, toListItems, type ListItem } from './pagedList.view';
import { useRefreshControl } from './useRefreshControl';

/** The part of an RTK Query infinite query's result that lists read. */
export interface PagedQueryResult<Row> extends QueryResult<{ pages: Row[][] }> {
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Row> {
  query: PagedQueryResult<Row>;
  renderRow: (row: Row) => ReactNode;
  /** Groups consecutive rows, such as those of one day. */
  getSection?: (row: Row) => SectionTitleProps;
  emptyState: EmptyStateProps;
  /** Give it while a search or filter narrows the list; no rows then mean "no results". */
  onClearFilter?: () => void;
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** Joins the rows of each section, which are `ListRow`s, into one card. */
  isJoined?: boolean;
  /** The `CardHeader` of joined rows. */
  cardHeader?: ReactNode;
  onRefresh?: () => Promise<void>;
}

/** New rows arrive at the top, and must come into view rather than above it. */
const SCROLL_ANCHORING = { disabled: true };

/** A virtualised list with its loading, error, empty and no-results states. */
export function PagedList<Row extends { id: string }>({
  query,
  renderRow,
  getSection,
  emptyState,
  onClearFilter,
  header,
  isJoined,
  cardHeader,
  onRefresh,
}: PagedListProps<Row>): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = useBottomInset();
  const rows = query.data?.pages.flat();
  const state = getListState({
    rowCount: rows?.length,
    hasError: Boolean(query.error),
    isFiltered: Boolean(onClearFilter),
  });
  const items = state === 'rows' ? toListItems(rows ?? [], getSection) : [];

  function renderItem({ item, index }: { item: ListItem<Row>; index: number }): ReactElement {
    const content = item.type === 'row' ? renderRow(item.row) : <SectionTitle {...item.section} />;
    if (!isJoined || item.type !== 'row') return <View style={styles[item.type]}>{content}</View>;
    return (
      <CardSegment
        isFirst={items[index - 1]?.type !== 'row'}
        isLast={items[index + 1]?.type !== 'row'}
        header={cardHeader}
      >
        {content}
      </CardSegment>
    );
  }

  function renderPlaceholder(): ReactElement {
    if (state === 'loading') return <Skeleton />;
    if (state === 'error') return <QueryFallback query={query} />;
    if (state === 'empty') return <EmptyState {...emptyState} />;
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('common.noResults.title')}
        message={t('common.noResults.message')}
        action={
          onClearFilter && {
            label: t('common.noResults.clear'),
            variant: 'secondary',
            onPress: onClearFilter,
          }
        }
      />
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.header}>
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={state === 'rows' ? null : renderPlaceholder()}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottomInset + SPACING.sm }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  section: { paddingTop: SPACING.xs, paddingBottom: 10 },
  row: { paddingBottom: SPACING.sm },
});
