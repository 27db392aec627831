import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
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
      style={[styles.text, variants[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}

const useVariants = makeStyles(({ type }) => type);

// In a browser, a flex item otherwise cannot shrink below its longest word.
const styles = StyleSheet.create({ text: { minWidth: 0 } });
