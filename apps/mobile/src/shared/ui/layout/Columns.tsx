import type { ReactNode } from 'react';
import { useIsWide } from '../../theme';
import { Deferred } from './Deferred';
import { Stack } from './Stack';

/** Lays out its Column children side by side in a wide window, and top to bottom on a phone. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const isWide = useIsWide();
  return (
    <Stack row={isWide} align="stretch" gap={isWide ? 'xl' : 'lg'}>
      {children}
    </Stack>
  );
}

interface ColumnProps {
  /** The column's share of the width, relative to its siblings. */
  weight?: number;
  /** For a column that starts below a phone's viewport: it renders after the rest of the screen. */
  isDeferred?: boolean;
  children: ReactNode;
}

export function Column({ weight = 1, isDeferred, children }: ColumnProps): ReactNode {
  return (
    <Stack gap="lg" style={useIsWide() && { flex: weight }}>
      {isDeferred ? <Deferred>{children}</Deferred> : children}
    </Stack>
  );
}
