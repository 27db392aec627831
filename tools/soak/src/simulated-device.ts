import { environmentManager, QueryObserver } from '@tanstack/react-query';
import { waitUntil } from '@toeboard/api/testing';
import type { Message } from '@toeboard/contracts';
import { isDeepStrictEqual } from 'node:util';
import {
  createQueryClient,
  defineMessageLog,
  defineRead,
  isUnsent,
  mergeEvent,
  startRuntime,
  truncateLog,
  type QueueEntry,
  type Read,
  type Scope,
} from './app-modules';
import { createNodeDevice, type DeviceStorage } from './node-device';
import type { Scenario } from './scenario';

/** Above the page size, so that the cached log covers a fresh first page. */
const MAX_LOG_LENGTH = 60;

// TanStack Query starts no timers in what it detects as a server.
environmentManager.setIsServer(() => false);

function defineLists({ portalId, task }: Scenario): Read<unknown>[] {
  return [
    defineRead('task', '/tasks', { params: { portalId, filter: 'mine' } }),
    defineRead('comment', `/tasks/${task.id}/comments`, { params: { order: 'desc' } }),
    defineRead('document', `/portals/${portalId}/documents`),
    defineRead('notification', '/notifications'),
  ];
}

/** The app's session, queue, cache and socket. Observers of a few reads replace its screens. */
export class SimulatedDevice {
  /** `startRuntime` sets it synchronously. */
  scope!: Scope;
  private readonly client = createQueryClient();
  private readonly cleanups: (() => void)[] = [];

  constructor(
    private readonly serverUrl: string,
    readonly scenario: Scenario,
    readonly storage: DeviceStorage = { secrets: {}, store: {}, cache: {}, files: {} },
  ) {}

  /** Starts the app. Without `token`, it restores the session in `storage`. */
  async start(token?: string): Promise<void> {
    const runtime = startRuntime({
      device: createNodeDevice(this.serverUrl, this.storage),
      client: this.client,
      prefetchers: [],
      onScopeChange: (scope) => (this.scope = scope),
    });
    this.cleanups.push(runtime.stop);
    await waitUntil('the session to load', () => this.scope.session.status !== 'loading');
    if (token) await this.scope.session.signIn(token);
    this.observeReads();
  }

  /** Aborts the writes in flight, and keeps only `storage`. */
  stop(): void {
    for (const cleanup of this.cleanups.splice(0).reverse()) cleanup();
    this.client.clear();
  }

  /** Throws if the server has rejected an entry. */
  listUnsentEntries(): QueueEntry[] {
    const entries = this.scope.offline.queue.state.getState().entries.filter(isUnsent);
    const rejected = entries.find(({ state }) => state === 'rejected');
    if (rejected) throw new Error(`Write ${rejected.kind} was rejected: ${rejected.reason}`);
    return entries;
  }

  /** Returns the routes whose cached data differs from a fresh fetch. It does not update the cache. */
  async findStaleRoutes(): Promise<string[]> {
    const { api, cache } = this.scope.workspace;
    const staleRoutes: string[] = [];
    for (const list of defineLists(this.scenario)) {
      const fresh = await list.load(api, async () => undefined);
      if (!isDeepStrictEqual(await cache.peek(list), fresh)) staleRoutes.push(list.route);
    }

    const logRead = defineMessageLog(this.scenario.channelId);
    const { messages } = await logRead.load(api, async () => undefined);
    const cachedMessages = (await cache.peek(logRead))?.messages.slice(-messages.length);
    if (!isDeepStrictEqual(cachedMessages, messages)) staleRoutes.push(logRead.route);
    return staleRoutes;
  }

  private observeReads(): void {
    const { cache, socket } = this.scope.workspace;
    if (!socket) throw new Error('The device has no session');
    const logRead = defineMessageLog(this.scenario.channelId);
    for (const read of [...defineLists(this.scenario), logRead]) {
      const observer = new QueryObserver(this.client, cache.getQueryOptions<unknown>(read));
      this.cleanups.push(observer.subscribe(() => undefined));
    }

    // In the app, React components subscribe to these events.
    async function handleMessageEvent(message: Message): Promise<void> {
      await cache.peek(logRead);
      cache.update(logRead, (log) => truncateLog(mergeEvent(log, message), MAX_LOG_LENGTH));
      const log = await cache.peek(logRead);
      if (!log || log.revision < message.revision) await cache.invalidate(['message']);
    }
    socket.on('message:new', handleMessageEvent);
    socket.on('message:deleted', handleMessageEvent);
    socket.on('notification:new', () => cache.invalidate(['notification']));
  }
}
