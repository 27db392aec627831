import type { ReactNode } from 'react';
import type { SceneViewProps } from '../../shared/device';

/** The native navigators detach inactive screens and manage focus. */
export function SceneView({ children }: SceneViewProps): ReactNode {
  return children;
}
