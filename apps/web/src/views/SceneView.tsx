import type { SceneViewProps } from '@toeboard/mobile';
import { useEffect, useRef, type FocusEvent, type ReactElement } from 'react';
import { captureFocus, recoverFocus, type FocusSnapshot } from './focus-recovery';
import './scene-view.css';

/** Text fields are excluded, because they match `:focus-visible` after a tap too. */
const KEYBOARD_FOCUS_SELECTOR = ':focus-visible:not(input, textarea)';

/**
 * Keeps an inactive screen out of the Tab order, and restores its focus when it is active again.
 * Moves keyboard focus to a neighbor when the focused control is removed.
 */
export function SceneView({ isActive, children }: SceneViewProps): ReactElement {
  const lastFocused = useRef<HTMLElement>(null);
  const keyboardFocus = useRef<FocusSnapshot>(null);

  useEffect(() => {
    // Focus is on `body` when the element that held it has unmounted, as a Back button does.
    if (isActive && document.activeElement === document.body) {
      lastFocused.current?.focus({ preventScroll: true });
    }
  }, [isActive]);

  useEffect(() => {
    if (!isActive) return;
    const observer = new MutationObserver(() => {
      if (keyboardFocus.current) recoverFocus(keyboardFocus.current);
    });
    // Observes `body`, because a sheet can close after its opener was removed.
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributeFilter: ['data-cell-index'],
    });
    return () => observer.disconnect();
  }, [isActive]);

  function handleFocus({ target, currentTarget }: FocusEvent<HTMLElement>): void {
    // React also bubbles events from a sheet's portal.
    if (!currentTarget.contains(target)) return;
    lastFocused.current = target;
    keyboardFocus.current = target.matches(KEYBOARD_FOCUS_SELECTOR)
      ? captureFocus(target, currentTarget)
      : null;
  }

  return (
    <div className="scene-view" onFocus={handleFocus}>
      {children}
    </div>
  );
}
