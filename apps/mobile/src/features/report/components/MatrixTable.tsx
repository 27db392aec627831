import { FlashList } from '@shopify/flash-list';
import type { Matrix, MatrixRow } from '@toeboard/contracts';
import { SHEET_HEADERS } from '@toeboard/shared';
import { useMemo, useState, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
} from 'react-native';
import { makeStyles, useIsWide } from '../../../shared/theme';
import { Card, EmptyState, usePullToRefresh, type EmptyStateProps } from '../../../shared/ui';
import type { CellSelection } from '../services/cell-record';
import { computeMatrixLayout, getFirstRenderedColumn } from '../services/matrix-layout';
import { MatrixHeader, MatrixRowView, type ColumnWindow } from './MatrixLines';

const IS_NATIVE = Platform.OS !== 'web';
/** A browser has no native driver, so a transform there would trail the scroll by a frame. */
const STICKY_STYLE: object = { position: 'sticky', left: 0 };
const SCROLL_ANCHORING_DISABLED = { disabled: true };

interface MatrixTableProps {
  matrix: Matrix;
  /** The rows of `matrix` that pass the filters. */
  rows: readonly MatrixRow[];
  /** A new value scrolls back to the first row. */
  filterKey: string;
  /** Set when the rows span portals. */
  portalNamesById?: ReadonlyMap<string, string>;
  empty: EmptyStateProps;
  onOpenHolder(row: MatrixRow): void;
  onSelectCell(selection: CellSelection): void;
  onRefresh(): unknown;
}

/**
 * A grid that is virtualized in both directions, with a fixed header and first column. The horizontal
 * ScrollView only supplies the gesture and its offset: the table stays in the viewport, and each line
 * translates its own columns, on the native driver.
 */
export function MatrixTable({
  matrix,
  rows,
  filterKey,
  portalNamesById,
  empty,
  onRefresh,
  ...rowHandlers
}: MatrixTableProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const refreshControl = usePullToRefresh(onRefresh);
  const [viewportWidth, setViewportWidth] = useState(windowWidth);
  const [firstColumnIndex, setFirstColumnIndex] = useState(0);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [translateX] = useState(() => Animated.multiply<number>(scrollX, -1));

  const columnCount = matrix.columns.length;
  const layout = useMemo(
    () => computeMatrixLayout({ viewportWidth, columnCount, fontScale, isWide }),
    [viewportWidth, columnCount, fontScale, isWide],
  );
  const columnWindow = useMemo((): ColumnWindow => {
    const columns = matrix.columns
      .map((column, index) => ({ column, index }))
      .slice(firstColumnIndex, firstColumnIndex + layout.renderedColumnCount);
    return { layout, columns, translateX };
  }, [matrix.columns, firstColumnIndex, layout, translateX]);

  const handleScroll = useMemo(
    () =>
      Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: IS_NATIVE,
        listener: ({ nativeEvent }) =>
          setFirstColumnIndex(getFirstRenderedColumn(layout, nativeEvent.contentOffset.x)),
      }),
    [scrollX, layout],
  );
  const pinStyle = IS_NATIVE ? { transform: [{ translateX: scrollX }] } : STICKY_STYLE;

  return (
    <Card flush style={styles.fill}>
      <Animated.ScrollView
        horizontal
        testID="matrix-columns"
        bounces={false}
        overScrollMode="never"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={1}
        onScroll={handleScroll}
        onLayout={({ nativeEvent }) => {
          // A browser reports a width of 0 while another screen covers this one.
          if (nativeEvent.layout.width > 0) setViewportWidth(nativeEvent.layout.width);
        }}
      >
        <View style={{ width: layout.totalWidth }}>
          <Animated.View style={[styles.fill, { width: viewportWidth }, pinStyle]}>
            <MatrixHeader
              columnWindow={columnWindow}
              nameHeader={SHEET_HEADERS[`${matrix.holder}Name`]}
            />
            <FlashList
              key={filterKey}
              testID="matrix-rows"
              data={rows}
              keyExtractor={(row) => `${row.subcontractorId}/${row.workerId}`}
              renderItem={({ item }) => (
                <MatrixRowView
                  {...rowHandlers}
                  row={item}
                  portalName={portalNamesById?.get(item.portalId)}
                  columnWindow={columnWindow}
                />
              )}
              refreshControl={refreshControl}
              maintainVisibleContentPosition={SCROLL_ANCHORING_DISABLED}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode={IS_NATIVE ? 'on-drag' : 'none'}
              ListEmptyComponent={<EmptyState {...empty} />}
            />
          </Animated.View>
        </View>
      </Animated.ScrollView>
    </Card>
  );
}

const useStyles = makeStyles(() => ({
  fill: { flex: 1 },
}));
