import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { makeStyles, useIsSmallPhone, useIsWide } from '../../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** How much of the preceding tabs stays visible when the selected tab is scrolled into view. */
const SCROLL_MARGIN = 160;
/** With more tabs than this, a phone narrows the gaps so that the last one starts on screen. */
const MAX_SPACED_TAB_COUNTS = { smallPhone: 3, phone: 4 };
const OVERFLOW_INDICATOR_WIDTH = 16;
const SCROLL_EVENT_INTERVAL_MS = 50;

interface UnderlineTabsProps<Value extends string> {
  /** The accessible name of the tab list. */
  label?: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** Must be inside a gutter: overflowing tabs scroll to the screen's edges. */
export function UnderlineTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: UnderlineTabsProps<Value>): ReactNode {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<Partial<Record<Value, number>>>({});
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const windowWidth = useWindowDimensions().width;
  const hiddenWidth = contentWidth - scrollOffset - windowWidth;
  const maxSpacedTabCount = MAX_SPACED_TAB_COUNTS[useIsSmallPhone() ? 'smallPhone' : 'phone'];
  const isCompact = !useIsWide() && options.length > maxSpacedTabCount;
  const selectedOffset = value === undefined ? 0 : (tabOffsets[value] ?? 0);
  // Rotating to a wider window resets the scroll offset, so `windowWidth` is a dependency.
  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset, windowWidth]);

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <View
          role="tablist"
          aria-label={label}
          style={[styles.list, isCompact && styles.compactList]}
        >
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Tappable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setTabOffsets((offsets) => ({ ...offsets, [option.value]: layout.x }))
                }
                style={styles.tab}
              >
                <Text variant="label" color={isSelected ? 'text' : 'muted'}>
                  {option.label}
                </Text>
                {isSelected && <View style={styles.underline} />}
              </Tappable>
            );
          })}
        </View>
      </ScrollView>
      {hiddenWidth > OVERFLOW_INDICATOR_WIDTH && (
        <View style={styles.overflowIndicator}>
          <Icon name="chevron-right" size={OVERFLOW_INDICATOR_WIDTH} color="accent" />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  container: { marginHorizontal: -space.lg },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, paddingHorizontal: space.lg },
  list: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  compactList: { gap: space.sm },
  overflowIndicator: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 1,
    justifyContent: 'center',
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
  tab: {
    minHeight: size.tap,
    minWidth: size.tap,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 2,
    backgroundColor: colors.accent,
  },
}));
