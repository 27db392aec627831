import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { makeStyles, useTheme, type Theme } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof Theme['space'] | 'none';
  /** Side by side and centred, instead of top to bottom. */
  row?: boolean;
  wrap?: boolean;
  /** Takes the room that is left. */
  fill?: boolean;
  /** Adds the screen's side margins, for what sits outside a list or a scrolling body. */
  gutter?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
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
  const { space } = useTheme();
  return (
    <View
      {...rest}
      style={[
        row && styles.row,
        wrap && styles.wrap,
        fill && styles.fill,
        gutter && styles.gutter,
        { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify },
        style,
      ]}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  gutter: { paddingHorizontal: space.lg },
}));
