import type { ServerEvents } from '@toeboard/contracts';
import { createContext, useEffect, useEffectEvent } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import { useProvided } from '../api/context';
import type { LiveSocket } from '../device';

/** Counters rather than events, so that a listener that mounts late still hears of the last one. */
export interface Moments {
  connects: number;
  accessChecks: number;
}

export interface Live {
  socket: LiveSocket | undefined;
  moments: StoreApi<Moments>;
}

export const LiveContext = createContext<Live | null>(null);

export function useSocketEvent<Name extends keyof ServerEvents>(
  name: Name,
  listener: (event: ServerEvents[Name]) => void,
): void {
  const { socket } = useProvided(LiveContext);
  const hear = useEffectEvent(listener);
  useEffect(() => socket?.on(name, (event) => hear(event)), [socket, name]);
}

function useMoment(name: keyof Moments, listener: () => void): void {
  const { moments } = useProvided(LiveContext);
  const hear = useEffectEvent(listener);
  useEffect(() => {
    if (moments.getState()[name] > 0) hear();
    return moments.subscribe((now, before) => {
      if (now[name] !== before[name]) hear();
    });
  }, [moments, name]);
}

/** Runs each time the socket has connected and joined its rooms: the time to catch up. */
export function useOnConnect(listener: () => void): void {
  useMoment('connects', listener);
}

/**
 * Runs whenever the person may have lost access to something, every reconnect included. A feature
 * that keeps files asks the server about them here, and removes those that are refused.
 */
export function useOnAccessCheck(listener: () => void): void {
  useMoment('accessChecks', listener);
}
