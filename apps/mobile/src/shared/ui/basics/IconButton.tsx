import type { ReactNode } from 'react';
import { makeStyles, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: 'raised' | 'primary' | 'plain';
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'raised',
  color = variant === 'primary' ? 'onAccent' : 'text',
  style,
  ...rest
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable {...rest} aria-label={label} style={[styles.plain, styles[variant], style]}>
      <Icon name={icon} size={19} color={color} />
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  plain: {
    width: size.tap,
    height: size.tap,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.hairline },
  primary: { backgroundColor: colors.accentFill },
}));
