import { createContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Provided at the root: the setting is read asynchronously, and a sheet needs it on mount. */
export const ReducedMotionContext = createContext(false);

export function useSystemReducedMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}
