import Feather from '@expo/vector-icons/Feather';
import { memo, type ReactNode } from 'react';
import { useTheme, type ColorName } from '../../theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the adjacent text or the button's label is the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
});
