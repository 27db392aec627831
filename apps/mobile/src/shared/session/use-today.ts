import type { CalendarDate } from '@toeboard/contracts';
import { dateIn } from '@toeboard/shared';
import { useSyncExternalStore } from 'react';
import { useOrganization } from './use-session';

const MINUTE_MS = 60_000;
const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;
let last = { timeZone: '', minute: 0, today: '' };

// One long timer to midnight would be late after the device slept or its clock was set.
function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) timer = setInterval(() => listeners.forEach((tell) => tell()), 1000);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

// Every row of a list asks on every render, and working out a zone's date is slow.
function todayIn(timeZone: string): CalendarDate {
  const minute = Math.floor(Date.now() / MINUTE_MS);
  if (last.timeZone !== timeZone || last.minute !== minute) {
    last = { timeZone, minute, today: dateIn(timeZone, new Date(minute * MINUTE_MS)) };
  }
  return last.today;
}

/** Today in the organization's zone. It moves on at midnight, with or without a network. */
export function useToday(): CalendarDate {
  const { timeZone } = useOrganization();
  return useSyncExternalStore(subscribe, () => todayIn(timeZone));
}
