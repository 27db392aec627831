import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme, type Tone } from '../../theme';
import { Tappable } from '../basics/Tappable';

interface CardProps {
  children: ReactNode;
  tone?: Tone;
  /** Drops the padding, for content that reaches the edges. */
  flush?: boolean;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, tone, flush, onPress, style }: CardProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const tint = tone && colors[`${tone}Tint`];
  const look = [
    styles.card,
    flush ? styles.flush : styles.padded,
    tone && { backgroundColor: tint, borderColor: tint },
    style,
  ];
  return onPress ? (
    <Tappable onPress={onPress} style={look}>
      {children}
    </Tappable>
  ) : (
    <View style={look}>{children}</View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  card: {
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  padded: { padding: size.cardPadding, gap: space.md },
  flush: { overflow: 'hidden' },
}));
