import { useEffect } from 'react';
import { useDevice } from '../../device';

/** Asks before a browser reloads or closes the tab while `isDirty`. */
export function useUnloadGuard(isDirty: boolean): void {
  const device = useDevice();
  useEffect(() => (isDirty ? device.preventUnload?.() : undefined), [device, isDirty]);
}
