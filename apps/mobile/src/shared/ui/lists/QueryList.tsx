import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { makeStyles } from '../../theme';
import { Button } from '../basics/Button';
import { GroupSlice } from '../layout/Row';
import { SectionHeading } from '../layout/Section';
import { Stack } from '../layout/Stack';
import { usePullToRefresh } from '../layout/usePullToRefresh';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import type { QueryLike } from './query';
import { isGone, QueryFallback } from './QueryFallback';
import { shownData } from './QueryView';
import { Spinner } from './Spinner';

interface QueryListProps<Item> {
  query: QueryLike;
  /** The rows to draw: the query's, with any pending changes laid over them. */
  items: readonly Item[] | undefined;
  keyExtractor(item: Item): string;
  renderItem(item: Item, index: number): ReactNode;
  empty: EmptyStateProps;
  /** Neighbours with the same title share a heading and a card. */
  getSectionTitle?(item: Item): string;
  /** `rows` are joined into one card; `cards` draw their own and stand apart. */
  layout?: 'rows' | 'cards';
  /** Scrolls with the list, and stays in every state. */
  header?: ReactNode;
  footer?: ReactNode;
}

// FlashList would hold on to the old first row, and so hide one that is added above it.
const FOLLOW_THE_TOP = { disabled: true };

export function QueryList<Item>({
  query,
  items = [],
  keyExtractor,
  renderItem,
  empty,
  getSectionTitle,
  layout = 'rows',
  header,
  footer,
}: QueryListProps<Item>): ReactNode {
  const styles = useStyles();
  const refreshControl = usePullToRefresh(() => query.refetch());
  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage?.();
  };

  const renderCell = ({ item, index }: ListRenderItemInfo<Item>): ReactElement => {
    const section = getSectionTitle?.(item);
    const isEdge = (neighbour: Item | undefined): boolean =>
      neighbour === undefined || getSectionTitle?.(neighbour) !== section;
    const isFirst = isEdge(items[index - 1]);
    const isLast = isEdge(items[index + 1]);
    return (
      <View style={(isLast || layout === 'cards') && styles.spaced}>
        {isFirst && section ? <SectionHeading title={section} /> : null}
        {layout === 'cards' ? (
          renderItem(item, index)
        ) : (
          <GroupSlice isFirst={isFirst} isLast={isLast}>
            {renderItem(item, index)}
          </GroupSlice>
        )}
      </View>
    );
  };

  return (
    <FlashList
      data={isGone(query.error) ? [] : items}
      keyExtractor={keyExtractor}
      renderItem={renderCell}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      // A browser would take any scroll for a drag, and leave the search box while it is typed in.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header ? <Stack style={styles.spaced}>{header}</Stack> : null}
      ListEmptyComponent={
        shownData(query) === undefined ? <QueryFallback query={query} /> : <EmptyState {...empty} />
      }
      ListFooterComponent={
        <Stack style={styles.clearOfAddButton}>
          {query.isFetchingNextPage && <Spinner label="Loading more" />}
          {/* For when scrolling did not bring it, as after a failure. */}
          {query.hasNextPage && !query.isFetchingNextPage && (
            <Button variant="link" label="Show more" onPress={loadMore} />
          )}
          {footer}
        </Stack>
      }
    />
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  content: { paddingHorizontal: space.lg },
  spaced: { paddingBottom: space.md },
  clearOfAddButton: { paddingBottom: size.addButton + space.xl },
}));
