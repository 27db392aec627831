import { QueryObserver, type QueryClient } from '@tanstack/react-query';
import type { Portal, Resource } from '@toeboard/contracts';
import type { ReadCache } from '../api/read-cache';
import { portalList } from '../api/reads';
import type { LiveSocket } from '../device/transport';

/** A burst of events, such as from someone's queue draining, becomes one fetch. */
const COALESCE_MS = 150;

interface LiveOptions {
  socket: LiveSocket;
  client: QueryClient;
  cache: ReadCache;
  /** Hears each portal list that comes from the server. */
  onPortals(portals: Portal[]): void;
  /** The portal list itself is refused, as it is for someone removed from the organization. */
  onShutOut(): void;
  /** Events flow again. Anything before this moment may have been missed. */
  onJoined(): void;
  onAccessChanged(): void;
  onSessionEnded(): void;
}

/** Keeps a socket in the room of each portal, and the cache in step with its events. */
export function keepLive(options: LiveOptions): () => void {
  const { socket, client, cache } = options;
  const portals = new QueryObserver(client, cache.query(portalList));
  const changed = new Set<Resource>();
  const rooms = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function joinRooms(isNewConnection: boolean): Promise<void> {
    const ids = (portals.getCurrentResult().data?.value ?? []).map(({ id }) => id);
    for (const id of rooms) if (!ids.includes(id)) rooms.delete(id);
    const missing = ids.filter((id) => !rooms.has(id));
    if (!socket.isConnected() || (missing.length === 0 && !isNewConnection)) return;
    missing.forEach((id) => rooms.add(id));
    try {
      await Promise.all(missing.map((portalId) => socket.send('portal:join', { portalId })));
      if (!isStopped) options.onJoined();
    } catch {
      // The next portal list or connection asks again.
      missing.forEach((id) => rooms.delete(id));
    }
  }

  function rejoin(): void {
    rooms.clear();
    void joinRooms(true);
  }

  function flush(): void {
    void cache.invalidate([...changed]);
    changed.clear();
  }

  const stops = [
    portals.subscribe(({ data, error, isFetching }) => {
      if (isFetching) return;
      if (error && !data) options.onShutOut();
      if (error || !data) return;
      void joinRooms(false);
      options.onPortals(data.value);
    }),
    socket.onConnect(rejoin),
    socket.on('changed', ({ resource }) => {
      if (changed.size === 0) timer = setTimeout(flush, COALESCE_MS);
      changed.add(resource);
    }),
    socket.on('access:changed', () => {
      options.onAccessChanged();
      rejoin();
    }),
    socket.on('session:ended', options.onSessionEnded),
  ];

  return () => {
    isStopped = true;
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
