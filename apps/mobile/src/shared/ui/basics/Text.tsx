import { memo, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles, type ColorName, type TextVariant } from '../../theme';
import { useTextColors } from '../../theme/variants';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...rest
}: TextProps): ReactNode {
  const textColors = useTextColors();
  const variants = useVariants();
  return (
    <NativeText
      {...rest}
      style={[styles.text, variants[variant], textColors[color], align && styles[align], style]}
    />
  );
});

const useVariants = makeStyles(({ type }) => type);

const styles = StyleSheet.create({
  // In a browser, a flex item otherwise cannot shrink below its longest word.
  text: { minWidth: 0 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
