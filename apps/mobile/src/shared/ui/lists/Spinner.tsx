import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme';

export function Spinner({ label = 'Loading' }: { label?: string }): ReactNode {
  const { colors, space } = useTheme();
  return <ActivityIndicator aria-label={label} color={colors.muted} style={{ margin: space.lg }} />;
}
