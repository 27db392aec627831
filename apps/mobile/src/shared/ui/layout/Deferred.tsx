import { useDeferredValue, type ReactNode } from 'react';

/** Mounts and updates `children` in a background render, so that the rest of the screen shows first. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
