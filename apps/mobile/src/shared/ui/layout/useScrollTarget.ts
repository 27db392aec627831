import { use, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { ScrollIntoViewContext } from './useScrollIntoView';

/**
 * Returns a ref for a View inside a ScrollBody. The view is scrolled into view when `isActive`
 * becomes true, and again whenever `triggerKey` changes while it is true.
 */
export function useScrollTarget(isActive: boolean, triggerKey?: unknown): RefObject<View | null> {
  const target = useRef<View>(null);
  const scrollIntoView = use(ScrollIntoViewContext);
  useEffect(() => {
    if (isActive && target.current) scrollIntoView?.(target.current);
  }, [isActive, triggerKey, scrollIntoView]);
  return target;
}
