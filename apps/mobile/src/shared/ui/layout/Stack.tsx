import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { makeStyles, type Theme } from '../../theme';
import { createVariants } from '../../theme/variants';

interface StackProps extends ViewProps {
  gap?: keyof Theme['space'] | 'none';
  /** Side by side and centred, instead of top to bottom. */
  row?: boolean;
  wrap?: boolean;
  /** Takes the room that is left. */
  fill?: boolean;
  /** Adds the screen's side margins, for what sits outside a list or a scrolling body. */
  gutter?: boolean;
  align?: keyof typeof alignments;
  justify?: keyof typeof justifications;
}

export function Stack({
  gap = 'md',
  row,
  wrap,
  fill,
  gutter,
  align = row ? 'center' : undefined,
  justify,
  style,
  ...rest
}: StackProps): ReactNode {
  const styles = useStyles();
  const gaps = useGaps();
  return (
    <View
      {...rest}
      style={[
        row && styles.row,
        wrap && styles.wrap,
        fill && styles.fill,
        gutter && styles.gutter,
        gap !== 'none' && gaps[gap],
        align && alignments[align],
        justify && justifications[justify],
        style,
      ]}
    />
  );
}

const alignments = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const justifications = StyleSheet.create({
  'flex-start': { justifyContent: 'flex-start' },
  'flex-end': { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
  'space-between': { justifyContent: 'space-between' },
});

const useGaps = makeStyles(({ space }) => createVariants(space, (gap) => ({ gap })));

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  gutter: { paddingHorizontal: space.lg },
}));
