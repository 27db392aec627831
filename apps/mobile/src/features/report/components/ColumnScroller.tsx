import type { MatrixColumn } from '@toeboard/contracts';
import {
  createContext,
  useContext,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Animated, Platform, View, type NativeScrollEvent } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { makeStyles } from '../../../shared/theme';
import { getFirstRenderedColumn, type MatrixLayout } from '../services/matrix-layout';

const IS_NATIVE = Platform.OS !== 'web';
/** A browser has no native driver, so a transform there would trail the scroll by a frame. */
const STICKY_STYLE: object = { position: 'sticky', left: 0 };
/** Without its own layer, a browser repaints a line on every frame of a scroll. */
const LAYER_STYLE: object = { willChange: 'transform' };

/** What the header and every row share, so that their columns line up. */
interface ColumnScroll {
  columns: readonly MatrixColumn[];
  layout: MatrixLayout;
  /** A store, so that a scroll renders only the lines whose columns change. */
  offsetStore: StoreApi<number>;
  lineStyle: {
    width: number;
    transform: { translateX: Animated.AnimatedMultiplication<number> }[];
  };
}

const ColumnScrollContext = createContext<ColumnScroll | null>(null);

interface ColumnScrollerProps {
  columns: readonly MatrixColumn[];
  layout: MatrixLayout;
  viewportWidth: number;
  onViewportWidthChange(width: number): void;
  children: ReactNode;
}

/**
 * The ScrollView only supplies the gesture and its offset: `children` stay in the viewport, and each
 * `ScrollingColumns` in them translates itself, on the native driver.
 */
export function ColumnScroller({
  columns,
  layout,
  viewportWidth,
  onViewportWidthChange,
  children,
}: ColumnScrollerProps): ReactNode {
  const styles = useStyles();
  const [offsetStore] = useState(() => createStore(() => 0));
  const [scrollX] = useState(() => new Animated.Value(0));

  const columnScroll = useMemo(
    (): ColumnScroll => ({
      columns,
      layout,
      offsetStore,
      lineStyle: {
        width: layout.totalWidth,
        transform: [{ translateX: Animated.multiply<number>(scrollX, -1) }],
      },
    }),
    [columns, layout, offsetStore, scrollX],
  );
  const handleScroll = useMemo(
    () =>
      Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: IS_NATIVE,
        listener: ({ nativeEvent }) => offsetStore.setState(nativeEvent.contentOffset.x),
      }),
    [scrollX, offsetStore],
  );
  const pinStyle = IS_NATIVE ? { transform: [{ translateX: scrollX }] } : STICKY_STYLE;

  return (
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
        if (nativeEvent.layout.width > 0) onViewportWidthChange(nativeEvent.layout.width);
      }}
    >
      <View style={{ width: layout.totalWidth }}>
        <Animated.View style={[styles.fill, { width: viewportWidth }, pinStyle]}>
          <ColumnScrollContext value={columnScroll}>{children}</ColumnScrollContext>
        </Animated.View>
      </View>
    </Animated.ScrollView>
  );
}

interface LineProps extends ColumnScroll {
  children: ReactNode;
}

function NativeLine({ lineStyle, children }: LineProps): ReactNode {
  return <Animated.View style={lineStyle}>{children}</Animated.View>;
}

/** With no native driver, `Animated` would render every line again on every frame of a scroll. */
function BrowserLine({ layout, offsetStore, children }: LineProps): ReactNode {
  const line = useRef<View & HTMLElement>(null);
  useLayoutEffect(() => {
    function translateLine(offset: number): void {
      if (line.current) line.current.style.transform = `translateX(${-offset}px)`;
    }
    translateLine(offsetStore.getState());
    return offsetStore.subscribe(translateLine);
  }, [offsetStore]);
  return (
    <View ref={line} style={[LAYER_STYLE, { width: layout.totalWidth }]}>
      {children}
    </View>
  );
}

const Line = IS_NATIVE ? NativeLine : BrowserLine;

interface ScrollingColumnsProps {
  rowIndex?: number;
  renderColumn(column: MatrixColumn, index: number): ReactNode;
}

/** The part of one line that follows the enclosing `ColumnScroller`. */
export function ScrollingColumns({ rowIndex = 0, renderColumn }: ScrollingColumnsProps): ReactNode {
  const styles = useStyles();
  const columnScroll = useContext(ColumnScrollContext);
  if (!columnScroll) throw new Error('ScrollingColumns must be rendered inside ColumnScroller');
  const { columns, layout, offsetStore } = columnScroll;
  const firstIndex = useStore(offsetStore, (offset) =>
    getFirstRenderedColumn(layout, offset, rowIndex),
  );
  const renderedColumns = columns.slice(firstIndex, firstIndex + layout.renderedColumnCount);
  return (
    <View style={styles.clip}>
      <Line {...columnScroll}>
        {renderedColumns.map((column, index) => renderColumn(column, firstIndex + index))}
      </Line>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  clip: {
    flex: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderColor: colors.hairline,
  },
}));
