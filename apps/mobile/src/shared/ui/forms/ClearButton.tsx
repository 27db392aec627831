import type { ReactNode } from 'react';
import { useTheme } from '../../theme';
import { IconButton } from '../basics/IconButton';

/** Sits at the far end of an input's frame. */
export function ClearButton({ onPress }: { onPress(): void }): ReactNode {
  const { space } = useTheme();
  return (
    <IconButton
      variant="plain"
      icon="x"
      color="muted"
      label="Clear"
      onPress={onPress}
      style={{ marginRight: -space.md }}
    />
  );
}
