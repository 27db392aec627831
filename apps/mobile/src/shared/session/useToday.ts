import type { CalendarDate } from '@toeboard/contracts';
import { getToday } from '@toeboard/shared';
import { useSyncExternalStore } from 'react';
import { useOrganization } from './useSession';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

// One long timer to midnight would be late after the device slept or its clock was set.
function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) timer = setInterval(() => listeners.forEach((tell) => tell()), 1000);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** Today in the organization's zone. It moves on at midnight, with or without a network. */
export function useToday(): CalendarDate {
  const { timeZone } = useOrganization();
  return useSyncExternalStore(subscribe, () => getToday(timeZone, new Date()));
}
