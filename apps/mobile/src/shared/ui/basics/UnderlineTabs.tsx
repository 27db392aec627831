import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '../../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** How much of the preceding tabs stays visible when the selected tab is scrolled into view. */
const SCROLL_MARGIN = 160;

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
  const selectedOffset = value === undefined ? 0 : (tabOffsets[value] ?? 0);
  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" aria-label={label} style={styles.list}>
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
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  content: { flexGrow: 1, paddingHorizontal: space.lg },
  list: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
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
