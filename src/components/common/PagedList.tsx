import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { isNotFoundError } from '../../api/ApiError';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Banner } from './Banner';
import { QueryState } from './QueryState';
import { RowsSkeleton } from './Skeleton';
import { Spinner } from './Spinner';
import { showErrorToast } from './toast';

/** The part of a paged query that a list reads. */
export type PagedListQuery<Item> = Pick<
  UseInfiniteQueryResult<Item[]>,
  | 'data'
  | 'error'
  | 'fetchStatus'
  | 'isFetching'
  | 'refetch'
  | 'hasNextPage'
  | 'fetchNextPage'
  | 'isFetchingNextPage'
  | 'isFetchNextPageError'
>;

export interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'extraData' | 'onScroll'
> {
  ref?: Ref<FlashListRef<Item>>;
  /** The result of `usePagedQuery`. */
  query: PagedListQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  getKey: (item: Item) => string;
  emptyState: ReactNode;
  /** Scrolls with the items and stays visible in every state. */
  header?: ReactNode;
  skeleton?: ReactNode;
  /** Shown beneath `header` instead of the items, for a tab that is not a list. */
  replacement?: ReactElement;
  columnCount?: number;
  /** The space between rows and between columns. */
  gap?: number;
  /** Refreshes whatever `header` shows, along with the list. */
  onRefresh?: () => Promise<unknown>;
}

export function PagedList<Item>({
  query,
  renderItem,
  getKey,
  emptyState,
  header,
  skeleton = <RowsSkeleton />,
  replacement,
  columnCount = 1,
  gap = 0,
  onRefresh,
  ...listProps
}: PagedListProps<Item>) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  // Each cell carries half the gap on both sides, and the list's padding makes up the rest.
  const inset = { paddingHorizontal: gap / 2 };

  async function refreshList() {
    setIsRefreshing(true);
    const [{ error }] = await Promise.all([query.refetch(), onRefresh?.()]);
    setIsRefreshing(false);
    if (error) {
      showErrorToast(error);
    }
  }

  function loadNextPage() {
    if (
      query.hasNextPage &&
      !query.isFetchingNextPage &&
      !query.isFetchNextPageError
    ) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <FlashList
      {...listProps}
      data={
        replacement || isNotFoundError(query.error) ? undefined : query.data
      }
      keyExtractor={getKey}
      numColumns={columnCount}
      renderItem={({ item, index }) => (
        <View style={[inset, { paddingBottom: gap }]}>
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={<View style={inset}>{header}</View>}
      ListEmptyComponent={
        <View style={inset}>
          {replacement ?? (
            <QueryState query={query} skeleton={skeleton}>
              {() => emptyState}
            </QueryState>
          )}
        </View>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={replacement ? undefined : loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing && isOnline}
          onRefresh={() => void refreshList()}
          tintColor={colors.textMuted}
          colors={[colors.action]}
          progressBackgroundColor={colors.elevated}
        />
      }
      // New items arrive at the top, where holding the scroll position would hide them.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.screen - gap / 2 }}
    />
  );
}

function NextPageStatus<Item>({ query }: { query: PagedListQuery<Item> }) {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage && <Spinner />}
      {query.isFetchNextPageError && !query.isFetching && (
        <Banner
          tone="danger"
          title={t('common.loadError.nextPage')}
          action={{
            label: t('common.retry'),
            onPress: () => void query.fetchNextPage(),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.md },
});
