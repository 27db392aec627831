import type { ServerEvents } from '@toeboard/contracts';
import { createContext, useEffect, useEffectEvent } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import { useRequiredContext } from '../api/context';
import type { LiveSocket } from '../device';

/** Counters instead of events, so that a listener that mounts late still runs once. */
export interface EventCounts {
  connect: number;
  accessCheck: number;
}

export interface Realtime {
  socket: LiveSocket | undefined;
  eventCounts: StoreApi<EventCounts>;
}

export const RealtimeContext = createContext<Realtime | null>(null);

/** Undefined unless the session has an organization. */
export function useSocket(): LiveSocket | undefined {
  return useRequiredContext(RealtimeContext).socket;
}

export function useSocketEvent<Name extends keyof ServerEvents>(
  name: Name,
  listener: (event: ServerEvents[Name]) => void,
): void {
  const socket = useSocket();
  const onEvent = useEffectEvent(listener);
  useEffect(() => socket?.on(name, (event) => onEvent(event)), [socket, name]);
}

function useCountedEvent(name: keyof EventCounts, listener: () => void): void {
  const { eventCounts } = useRequiredContext(RealtimeContext);
  const onEvent = useEffectEvent(listener);
  useEffect(() => {
    if (eventCounts.getState()[name] > 0) onEvent();
    return eventCounts.subscribe((current, previous) => {
      if (current[name] !== previous[name]) onEvent();
    });
  }, [eventCounts, name]);
}

/** Runs `listener` each time the socket has connected and joined its rooms. */
export function useOnConnect(listener: () => void): void {
  useCountedEvent('connect', listener);
}

/**
 * Runs `listener` whenever the user may have lost access, including on every reconnect. A feature
 * that stores files revalidates them here, and deletes those that get a 403 or 404.
 */
export function useOnAccessCheck(listener: () => void): void {
  useCountedEvent('accessCheck', listener);
}
