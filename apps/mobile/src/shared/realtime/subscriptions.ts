import { QueryObserver, type QueryClient } from '@tanstack/react-query';
import type { Portal, Resource } from '@toeboard/contracts';
import { ApiError } from '../api/api-error';
import type { ReadCache } from '../api/read-cache';
import { portalList } from '../api/reads';
import type { LiveSocket } from '../device/transport';

/** `changed` events within this window cause one refetch. */
const COALESCE_MS = 150;
const JOIN_RETRY_MS = 5_000;

interface SubscriptionOptions {
  socket: LiveSocket;
  client: QueryClient;
  cache: ReadCache;
  onPortalsFetched(portals: Portal[]): void;
  /** The portal list got a 403 or 404, as it does after removal from the organization. */
  onPortalsInaccessible(): void;
  /** The socket has joined its rooms. Earlier events may have been missed. */
  onJoined(): void;
  onAccessChanged(): void;
  onSessionEnded(): void;
}

/** Joins each portal's room and invalidates the cache on events. Returns the unsubscribe function. */
export function subscribeToServerEvents(options: SubscriptionOptions): () => void {
  const { socket, client, cache } = options;
  const portalsObserver = new QueryObserver(client, cache.getQueryOptions(portalList));
  const changedResources = new Set<Resource>();
  const joinedIds = new Set<string>();
  let coalesceTimer: ReturnType<typeof setTimeout> | undefined;
  let joinRetryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function joinRoom(portalId: string): Promise<void> {
    joinedIds.add(portalId);
    const reply = await socket.send('portal:join', { portalId });
    if (reply.ok) return;
    // After a 403 or 404 the portal list is stale, and `onJoined` refetches it.
    const error = new ApiError(reply.error);
    if (error.isRetryable) throw error;
  }

  async function joinRooms(isNewConnection: boolean): Promise<void> {
    const portalIds = (portalsObserver.getCurrentResult().data?.value ?? []).map(({ id }) => id);
    for (const id of joinedIds) if (!portalIds.includes(id)) joinedIds.delete(id);
    const missingIds = portalIds.filter((id) => !joinedIds.has(id));
    if (!socket.isConnected() || (missingIds.length === 0 && !isNewConnection)) return;
    try {
      await Promise.all(missingIds.map(joinRoom));
      if (!isStopped) options.onJoined();
    } catch {
      clearTimeout(joinRetryTimer);
      if (!isStopped) joinRetryTimer = setTimeout(rejoinRooms, JOIN_RETRY_MS);
    }
  }

  function rejoinRooms(): void {
    clearTimeout(joinRetryTimer);
    joinedIds.clear();
    void joinRooms(true);
  }

  function flushChanges(): void {
    void cache.invalidate([...changedResources]);
    changedResources.clear();
  }

  const unsubscribers = [
    portalsObserver.subscribe(({ data, error, isFetching }) => {
      if (isFetching) return;
      if (error instanceof ApiError && error.isInaccessible) options.onPortalsInaccessible();
      if (error || !data) return;
      void joinRooms(false);
      options.onPortalsFetched(data.value);
    }),
    socket.onConnect(rejoinRooms),
    socket.on('changed', ({ resource }) => {
      if (changedResources.size === 0) coalesceTimer = setTimeout(flushChanges, COALESCE_MS);
      changedResources.add(resource);
    }),
    socket.on('access:changed', () => {
      options.onAccessChanged();
      rejoinRooms();
    }),
    socket.on('session:ended', options.onSessionEnded),
  ];

  return () => {
    isStopped = true;
    clearTimeout(coalesceTimer);
    clearTimeout(joinRetryTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
