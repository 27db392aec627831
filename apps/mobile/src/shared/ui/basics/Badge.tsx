import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, type Tone } from '../../theme';
import { createVariants, useBackgroundColors } from '../../theme/variants';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  outlined?: boolean;
  /** For dates and numbers. */
  mono?: boolean;
}

export const Badge = memo(function Badge({
  label,
  tone = 'neutral',
  icon,
  outlined,
  mono,
}: BadgeProps): ReactNode {
  const styles = useStyles();
  const borderColors = useBorderColors();
  const backgroundColors = useBackgroundColors();
  const tint = `${tone}Tint` as const;
  const fill = outlined ? borderColors[tone] : [borderColors[tint], backgroundColors[tint]];
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, fill]}>
        {icon && <Icon name={icon} size={13} color={tone} />}
        <Text variant="small" color={tone} style={[styles.label, mono && styles.mono]}>
          {label}
        </Text>
      </View>
    </View>
  );
});

/** An unread count. It draws nothing for 0. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={styles.count}>
      <Text variant="small" color="onAccent" align="center" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useBorderColors = makeStyles(({ colors }) =>
  createVariants(colors, (borderColor) => ({ borderColor })),
);

const useStyles = makeStyles(({ colors, fonts, radius, space }) => ({
  // Keeps the pill as wide as its words in a column, without deciding its alignment in a row.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  mono: { fontFamily: fonts.mono },
  count: {
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.full,
    backgroundColor: colors.accentFill,
  },
}));
