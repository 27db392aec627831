import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { Api } from '../api/client';
import { ReadCache } from '../api/read-cache';
import type { Device } from '../device';
import { openCopyStore } from '../offline/copy-store';
import { createAheadRunner, type FetchAhead } from '../offline/fetch-ahead';
import { noteGrants } from '../realtime/grants';
import { keepLive } from '../realtime/live';
import type { Live, Moments } from '../realtime/use-live';
import type { Session } from '../session/session';

interface WorkspaceOptions {
  device: Device;
  session: Session;
  client: QueryClient;
  plans: readonly FetchAhead[];
  folder: string;
  onConnect(): void;
}

/** What one person has open in one organization. */
export interface Workspace extends Live {
  api: Api;
  cache: ReadCache;
  /** Fetches everything again, after a time in which events may have been missed. */
  catchUp(): void;
  close(): void;
}

export function openWorkspace(options: WorkspaceOptions): Workspace {
  const { device, session, client, plans, folder } = options;
  const { serverUrl, token, me } = session.state.getState();
  const api = session.api();
  const scope = device.newId();
  const moments = createStore<Moments>(() => ({ connects: 0, accessChecks: 0 }));
  const mark = (name: keyof Moments): void =>
    moments.setState((now) => ({ [name]: now[name] + 1 }));

  if (!token || !me?.orgId) {
    const cache = new ReadCache({ client, api, scope, onStale: session.actions.refresh });
    const catchUp = (): void => void cache.invalidate();
    return { api, cache, socket: undefined, moments, catchUp, close: () => cache.close() };
  }

  const copies = openCopyStore(device.cache, folder);
  const cache: ReadCache = new ReadCache({
    client,
    api,
    scope,
    copies,
    async onStale(isStale) {
      ahead.request();
      if (isStale('user') || isStale('organization')) await session.actions.refresh();
    },
    onGone() {
      void cache.invalidate(['portal']);
      mark('accessChecks');
    },
  });
  const ahead = createAheadRunner(cache, plans, () => session.state.getState().me);
  const socket = device.openSocket(serverUrl, { token, organizationId: me.orgId });

  function catchUp(): void {
    void cache.invalidate();
    ahead.request(true);
  }

  // The app cannot tell which copies the lost access covered, so all go and are fetched again.
  function purge(): void {
    void cache.purge();
    void device.files.remove(`${folder}/cache`);
    ahead.request(true);
    mark('accessChecks');
  }

  const stopLive = keepLive({
    socket,
    client,
    cache,
    onPortals(portals) {
      if (noteGrants(device.store, folder, portals)) purge();
    },
    onShutOut: () => void session.actions.refresh(),
    onJoined() {
      options.onConnect();
      catchUp();
      mark('connects');
      mark('accessChecks');
    },
    onAccessChanged() {
      purge();
      catchUp();
    },
    onSessionEnded: () => session.expire(token),
  });
  ahead.request();

  return {
    api,
    cache,
    socket,
    moments,
    catchUp,
    close() {
      stopLive();
      socket.close();
      ahead.stop();
      copies.close();
      cache.close();
    },
  };
}
