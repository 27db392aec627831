import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Button } from '../basics/Button';
import { GroupSlice } from '../layout/Row';
import { SectionHeading } from '../layout/Section';
import { Stack } from '../layout/Stack';
import { useRefreshControl } from '../layout/useRefreshControl';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import type { QueryLike } from './query';
import { isGone, QueryFallback } from './QueryFallback';
import { shownData } from './QueryView';
import { Spinner } from './Spinner';
import { VirtualList } from './VirtualList';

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
  /** Arranges `cards` in a grid. Not supported together with `getSectionTitle`. */
  columnCount?: number;
  /** A heading above the items, hidden while there are none. */
  title?: string;
  /** Scrolls with the list, and stays in every state. */
  header?: ReactNode;
  footer?: ReactNode;
}

export function QueryList<Item>({
  query,
  items = [],
  keyExtractor,
  renderItem,
  empty,
  getSectionTitle,
  layout = 'rows',
  columnCount = 1,
  title,
  header,
  footer,
}: QueryListProps<Item>): ReactNode {
  const styles = useStyles();
  const refreshControl = useRefreshControl(() => query.refetch());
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
      <View
        style={[
          styles.inset,
          (isLast || layout === 'cards') && styles.spaced,
          columnCount > 1 && styles.gridCell,
        ]}
      >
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

  const data = isGone(query.error) ? [] : items;
  return (
    <VirtualList
      data={data}
      numColumns={columnCount}
      keyExtractor={keyExtractor}
      renderItem={renderCell}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      isFilterable
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.inset}>
          {header ? <Stack style={styles.spaced}>{header}</Stack> : null}
          {title && data.length > 0 ? <SectionHeading title={title} /> : null}
        </View>
      }
      ListEmptyComponent={
        <View style={styles.inset}>
          {shownData(query) === undefined ? (
            <QueryFallback query={query} />
          ) : (
            <EmptyState {...empty} />
          )}
        </View>
      }
      ListFooterComponent={
        <Stack style={[styles.inset, styles.footer]}>
          {/* Unsent rows alone would look like the whole list. */}
          {data.length > 0 && Boolean(query.error) && <QueryFallback inline query={query} />}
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
  // The side margin is split between the list and its cells, so grid columns get an even gap.
  content: { paddingHorizontal: space.lg - space.md / 2 },
  inset: { paddingHorizontal: space.md / 2 },
  gridCell: { flexGrow: 1 },
  spaced: { paddingBottom: space.md },
  // Lets the last row scroll above the floating add button.
  footer: { paddingBottom: size.addButton + space.xl },
}));
