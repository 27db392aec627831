import type { SceneViewProps } from '@toeboard/mobile';
import { useEffect, useRef, type ReactElement } from 'react';
import './scene-view.css';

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
      className="scene-view"
      onFocus={({ target, currentTarget }) => {
        // React also bubbles events from a sheet's portal.
        if (currentTarget.contains(target)) lastFocused.current = target;
      }}
    >
      {children}
    </div>
  );
}
