import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles, useTheme, type ColorName, type TextVariant } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...rest
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const variants = useVariants();
  return (
    <NativeText
      {...rest}
      style={[variants[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}

const useVariants = makeStyles(({ type }) => type);
