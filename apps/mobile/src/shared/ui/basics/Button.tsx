import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { makeStyles, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const INK = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  link: 'accent',
  plain: 'text',
} as const satisfies Record<string, ColorName>;

interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: keyof typeof INK;
  icon?: IconName;
  endIcon?: IconName;
  /** 44 high instead of 52, for cards and toolbars. */
  compact?: boolean;
  busy?: boolean;
  /** Shares the width of a row with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  endIcon,
  compact = variant === 'link' || variant === 'plain',
  busy = false,
  grow,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = INK[variant];
  const iconSize = compact ? 16 : 18;

  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      haptic={variant === 'primary'}
      {...rest}
      disabled={disabled || busy}
      style={[styles.base, compact && styles.compact, styles[variant], grow && styles.grow, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} size={iconSize} color={ink} />}
      <Text variant={compact ? 'action' : 'button'} color={ink} align="center" style={styles.label}>
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} size={iconSize} color={ink} />}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  base: {
    minHeight: size.button,
    minWidth: size.tap,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  compact: { minHeight: size.tap },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accentFill },
  secondary: { borderWidth: 1, borderColor: colors.outline },
  danger: { borderWidth: 1, borderColor: colors.danger, backgroundColor: colors.dangerTint },
  link: { paddingHorizontal: 0 },
  plain: { paddingHorizontal: 0 },
}));
