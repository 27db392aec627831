import type { SceneViewProps } from '@toeboard/mobile';
import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';

const VISIBLE: CSSProperties = { display: 'contents' };
const HIDDEN: CSSProperties = { display: 'none' };

/** Keeps an inactive screen out of the Tab order, and restores its focus when it is active again. */
export function SceneView({ isActive, children }: SceneViewProps): ReactElement {
  const lastFocused = useRef<HTMLElement>(null);

  useEffect(() => {
    // Focus is on `body` when the element that held it has unmounted, as a Back button does.
    if (isActive && document.activeElement === document.body) {
      lastFocused.current?.focus({ preventScroll: true });
    }
  }, [isActive]);

  return (
    <div
      style={isActive ? VISIBLE : HIDDEN}
      onFocus={({ target, currentTarget }) => {
        // React also bubbles events from a sheet's portal.
        if (currentTarget.contains(target)) lastFocused.current = target;
      }}
    >
      {children}
    </div>
  );
}
