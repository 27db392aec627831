import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { Api } from '../api/client';
import { ReadCache } from '../api/read-cache';
import type { Device } from '../device';
import { openDiskCache } from '../offline/disk-cache';
import { createPrefetchScheduler, type Prefetcher } from '../offline/prefetch';
import { updateGrants } from '../realtime/grants';
import { subscribeToServerEvents } from '../realtime/subscriptions';
import type { EventCounts, Realtime } from '../realtime/useRealtime';
import type { Session } from '../session/session';

interface WorkspaceOptions {
  device: Device;
  session: Session;
  client: QueryClient;
  prefetchers: readonly Prefetcher[];
  dataDirectory: string;
  onConnect(): void;
}

/** The API client, cache and socket of one session in one organization. */
export interface Workspace extends Realtime {
  api: Api;
  cache: ReadCache;
  /** Refetches everything, after a period in which events may have been missed. */
  refetchAll(): void;
  close(): void;
}

export function openWorkspace(options: WorkspaceOptions): Workspace {
  const { device, session, client, prefetchers, dataDirectory } = options;
  const { serverUrl, token, me } = session.state.getState();
  // A download that outlived the workspace would write its file into a wiped directory.
  const downloadController = new AbortController();
  const api = session.getApi().withOptions({ downloadSignal: downloadController.signal });
  const scopeId = device.newId();
  const eventCounts = createStore<EventCounts>(() => ({ connect: 0, accessCheck: 0 }));
  const emitEvent = (name: keyof EventCounts): void =>
    eventCounts.setState((counts) => ({ [name]: counts[name] + 1 }));

  if (!token || !me?.orgId) {
    const cache = new ReadCache({ client, api, scopeId, onInvalidate: session.actions.refresh });
    const refetchAll = (): void => void cache.invalidate();
    return { api, cache, socket: undefined, eventCounts, refetchAll, close: () => cache.close() };
  }

  const cache: ReadCache = new ReadCache({
    client,
    api,
    scopeId,
    diskCache: openDiskCache(device.cache, dataDirectory),
    async onInvalidate(isStale) {
      prefetchScheduler.requestRun();
      if (isStale('user') || isStale('organization')) await session.actions.refresh();
    },
    onInaccessible(resources) {
      // Cached lists may still contain the record, and the whole portal may be lost.
      void cache.invalidate([...resources, 'portal']);
      emitEvent('accessCheck');
    },
  });
  const prefetchScheduler = createPrefetchScheduler(
    cache,
    device.store,
    prefetchers,
    () => session.state.getState().me,
  );
  const socket = device.openSocket(serverUrl, { token, organizationId: me.orgId });

  function refetchAll(): void {
    void cache.invalidate();
    prefetchScheduler.requestRun({ isUrgent: true });
  }

  // The app cannot tell which cached responses the lost access covered, so it evicts them all.
  function purgeCache(): void {
    void cache.purge();
    void device.files.remove(`${dataDirectory}/cache`);
    prefetchScheduler.requestRun({ isUrgent: true });
    emitEvent('accessCheck');
  }

  const unsubscribe = subscribeToServerEvents({
    socket,
    client,
    cache,
    onPortalsFetched(portals) {
      if (updateGrants(device.store, dataDirectory, portals).hasLostAccess) purgeCache();
    },
    onPortalsInaccessible: () => void session.actions.refresh(),
    onJoined() {
      options.onConnect();
      refetchAll();
      emitEvent('connect');
      emitEvent('accessCheck');
    },
    onAccessChanged() {
      purgeCache();
      refetchAll();
    },
    onSessionEnded: () => session.expire(token),
  });
  prefetchScheduler.requestRun();

  return {
    api,
    cache,
    socket,
    eventCounts,
    refetchAll,
    close() {
      unsubscribe();
      socket.close();
      downloadController.abort();
      prefetchScheduler.stop();
      cache.close();
    },
  };
}
