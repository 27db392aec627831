import { createContext, use, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { ScrollIntoViewContext } from './useScrollIntoView';

/** The height of the enclosing ScrollBody's content, updated only while the screen first loads. */
export const InitialHeightContext = createContext(0);

/**
 * Returns a ref for a View inside a ScrollBody. The view is scrolled into view when `isActive`
 * becomes true, and again when `triggerKey` changes or the screen's first load shifts the content.
 */
export function useScrollTarget(isActive: boolean, triggerKey?: unknown): RefObject<View | null> {
  const target = useRef<View>(null);
  const scrollIntoView = use(ScrollIntoViewContext);
  const initialHeight = use(InitialHeightContext);
  useEffect(() => {
    if (isActive && target.current) scrollIntoView?.(target.current);
  }, [isActive, triggerKey, initialHeight, scrollIntoView]);
  return target;
}
