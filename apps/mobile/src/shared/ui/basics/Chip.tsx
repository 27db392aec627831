import { formatNumber } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles, useIsWide } from '../../theme';
import { Icon, type IconName } from './Icon';
import { selectedState } from './selected-state';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface ChipProps extends Omit<TappableProps, 'children' | 'role'> {
  label: string;
  selected?: boolean;
  count?: number;
  icon?: IconName;
  endIcon?: IconName;
  /** Left out, the chip is a toggle button. */
  role?: 'radio' | 'checkbox';
}

export function Chip({
  label,
  selected,
  count,
  icon,
  endIcon,
  style,
  ...rest
}: ChipProps): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'accent' : 'text';
  return (
    <Tappable
      haptic
      {...(rest.role ? { 'aria-checked': Boolean(selected) } : selectedState(selected))}
      {...rest}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={15} color={ink} />}
      <Text variant="label" color={ink} style={styles.label}>
        {count === undefined ? label : `${label} ${formatNumber(count)}`}
      </Text>
      {endIcon && <Icon name={endIcon} size={15} color={ink} />}
    </Tappable>
  );
}

/**
 * On a phone, one line of chips that scrolls horizontally to the screen's edges. In a wide window
 * the chips wrap, because a mouse cannot drag a scroll view.
 */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  if (isWide) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  chip: {
    minHeight: size.tap,
    minWidth: size.tap,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: size.cardPadding,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, maxWidth: '100%' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  line: { gap: space.sm, paddingHorizontal: space.lg },
}));
