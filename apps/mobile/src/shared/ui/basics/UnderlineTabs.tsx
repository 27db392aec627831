import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '../../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface UnderlineTabsProps<Value extends string> {
  /** The accessible name of the tab list. */
  label?: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function UnderlineTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: UnderlineTabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role="tablist" aria-label={label} style={styles.list}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Tappable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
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
  scroller: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: colors.hairline },
  list: { flexDirection: 'row', gap: space.lg },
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
