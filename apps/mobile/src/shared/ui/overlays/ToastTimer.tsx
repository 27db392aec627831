import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useOverlayStore, type Toast } from './overlay-store';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

/** Announces and dismisses `toast`. ToastView cannot: it remounts whenever a sheet opens or closes. */
export function ToastTimer({ toast }: { toast: Toast }): null {
  const store = useOverlayStore();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      toast.action || toast.tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => store.setState({ toast: null }), durationMs);
    return () => clearTimeout(timer);
  }, [store, toast]);
  return null;
}
