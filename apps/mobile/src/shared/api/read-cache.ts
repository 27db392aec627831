import {
  QueryClient,
  hashKey,
  type Query,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import type { Page, Resource } from '@toeboard/contracts';
import { ApiError } from './api-error';
import type { Api } from './client';
import { addDerivedResources } from './derived-resources';
import { computeFallback } from './fallback';
import { findListItem } from './list-item';
import {
  getCacheKey,
  getQueryKey,
  portalList,
  type PagedList,
  type QueryKey,
  type Read,
  type ReadDefinition,
} from './reads';
import {
  getFetchedAt,
  type DiskCache,
  type PageSnapshots,
  type QueryData,
  type Snapshot,
} from './snapshot';

/** A query that has no data after this delay shows its fallback while the request continues. */
const FALLBACK_DELAY_MS = 200;
const REFETCH_RETRY_MS = 10_000;
const PREFETCH_STALE_TIME_MS = 10 * 60_000;

type CachedQuery = Query<unknown, Error, QueryData, QueryKey>;

interface QueryOptions<Data> {
  queryKey: QueryKey;
  queryFn(): Promise<Snapshot<Data>>;
  initialData(): Snapshot<Data> | undefined;
  initialDataUpdatedAt: number;
}

type PagedQueryOptions<Body> = UseInfiniteQueryOptions<
  Snapshot<Body>,
  ApiError,
  PageSnapshots<Body>,
  QueryKey,
  string | null
>;

interface ReadCacheOptions {
  client: QueryClient;
  api: Api;
  scopeId: string;
  diskCache?: DiskCache;
  /** Called on each invalidation, with a predicate for the affected resources. */
  onInvalidate?(isStale: (resource: Resource) => boolean): Promise<void>;
  /** Called with the resources of a read that had cached data and got a 403 or 404. */
  onInaccessible?(resources: readonly Resource[]): void;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Socket events invalidate changed data, and a reconnect refetches failed queries.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 60_000,
        // A request can fail while the socket stays connected. Cached data hides that error.
        refetchInterval: ({ state: { data, error } }) =>
          data && error instanceof ApiError && error.isRetryable ? REFETCH_RETRY_MS : false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** One user's server data in one organization: TanStack Query in memory, backed by a disk cache. */
export class ReadCache {
  private readonly options: ReadCacheOptions;
  /** Cache keys whose last response was 403 or 404. They get no cached or fallback data. */
  private readonly inaccessibleKeys = new Set<string>();
  private readonly unsubscribe: () => void;
  private purgedAt = 0;

  constructor(options: ReadCacheOptions) {
    this.options = options;
    this.unsubscribe = options.client.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      const query = event.query as CachedQuery;
      if (this.isInScope(query)) this.persistQuery(query);
    });
  }

  getQueryOptions<Data>(read: Read<Data>): QueryOptions<Data> {
    const { api, scopeId } = this.options;
    return {
      queryKey: getQueryKey(scopeId, read),
      queryFn: () => this.fetchSnapshot(read, () => read.load(api, () => this.peek(read))),
      initialData: () => this.findInFreshLists(read),
      // Marks that data stale, so the record is still requested.
      initialDataUpdatedAt: 0,
    };
  }

  getPagedQueryOptions<Item, Body extends Page<Item>>(
    list: PagedList<Item, Body>,
  ): PagedQueryOptions<Body> {
    const { api, scopeId } = this.options;
    return {
      queryKey: getQueryKey(scopeId, list),
      queryFn: ({ pageParam }) =>
        this.fetchSnapshot(list, () => list.loadPage(api, pageParam), pageParam !== null),
      initialPageParam: null,
      getNextPageParam: (lastPage) => lastPage.value.nextCursor,
    };
  }

  /** Fetches `read` unless its data is fresh, and exempts it from garbage collection. */
  async prefetch<Data>(read: Read<Data>): Promise<Data> {
    const snapshot = await this.options.client.query({
      ...this.getQueryOptions(read),
      staleTime: PREFETCH_STALE_TIME_MS,
      gcTime: Infinity,
    });
    return snapshot.value;
  }

  /** Fetches `read` whatever its age, with a request that starts after this call. */
  async refetch<Data>(read: Read<Data>): Promise<Data> {
    const query = this.findQuery(read);
    if (query?.state.fetchStatus === 'fetching') await query.fetch().catch(() => undefined);
    const snapshot = await this.options.client.query({
      ...this.getQueryOptions(read),
      staleTime: 0,
    });
    return snapshot.value;
  }

  /** Whether a mounted component observes `read`. */
  isActive(read: ReadDefinition): boolean {
    return this.findQuery(read)?.isActive() ?? false;
  }

  /** Returns the cached data of `read` without sending a request. */
  async peek<Data>(read: Read<Data>): Promise<Data | undefined> {
    return (await this.loadSnapshot(read))?.value;
  }

  /** Applies `updater` to data that is in memory, for socket events that carry the new data. */
  update<Data>(read: Read<Data>, updater: (data: Data) => Data): void {
    const query = this.findQuery(read);
    const snapshot = query?.state.data as Snapshot<Data> | undefined;
    if (!query || !snapshot) return;
    query.setState({ data: { ...snapshot, value: updater(snapshot.value) } });
    this.persistQuery(query);
  }

  /** Refetches the active queries of `resources` (default: all) and marks the others stale. */
  async invalidate(resources?: readonly Resource[]): Promise<void> {
    const staleResources = resources && addDerivedResources(resources);
    const isStale = (resource: Resource): boolean => staleResources?.has(resource) ?? true;
    for (const query of this.listQueries()) {
      if (query.queryKey[1].resources.some(isStale)) void this.invalidateQuery(query);
    }
    await this.options.onInvalidate?.(isStale);
  }

  /** Evicts `route` and its sub-routes from memory and disk. */
  evictRoute(route: string): Promise<void> {
    const prefixes = [`${route}/`, `${route}?`, `${route}#`];
    return this.evictMatching((cacheKey) => prefixes.some((prefix) => cacheKey.startsWith(prefix)));
  }

  /** Evicts everything except the portal list. Active queries refetch, and clear on 403 or 404. */
  purge(): Promise<void> {
    this.purgedAt = Date.now();
    return this.evictMatching((cacheKey) => cacheKey !== getCacheKey(portalList));
  }

  close(): void {
    this.unsubscribe();
    this.options.diskCache?.close();
    this.listQueries().forEach((query) => this.options.client.getQueryCache().remove(query));
  }

  /** Runs `load`. While it is pending, or if it fails, the query shows cached or fallback data. */
  private async fetchSnapshot<Value>(
    read: ReadDefinition,
    load: () => Promise<Value>,
    isNextPage: boolean = false,
  ): Promise<Snapshot<Value>> {
    const fetchedAt = Date.now();
    const hydration = this.hydrateQuery(read);
    const fallbackTimer = setTimeout(async () => {
      if (!(await hydration)) await this.applyFallback(read, () => false);
    }, FALLBACK_DELAY_MS);

    try {
      const value = await load();
      this.inaccessibleKeys.delete(getCacheKey(read));
      return { value, fetchedAt };
    } catch (error) {
      await hydration;
      if (error instanceof ApiError && error.isInaccessible) {
        await this.markInaccessible(read);
      } else {
        // When a further page fails, the fallback replaces the partial list with a complete one.
        await this.applyFallback(
          read,
          (current, fallback) => isNextPage || getFetchedAt(fallback) > getFetchedAt(current),
        );
      }
      throw error;
    } finally {
      clearTimeout(fallbackTimer);
    }
  }

  private findInFreshLists<Data>(read: Read<Data>): Snapshot<Data> | undefined {
    const { route, listRoute } = read;
    if (!listRoute || this.inaccessibleKeys.has(getCacheKey(read))) return undefined;
    const lists = this.listQueries()
      .filter((query) => listRoute.test(query.queryKey[1].route))
      .filter((query) => !query.isStaleByTime(PREFETCH_STALE_TIME_MS))
      .flatMap((query) => query.state.data ?? []);
    const recordId = route.slice(route.lastIndexOf('/') + 1);
    return findListItem(lists, recordId) as Snapshot<Data> | undefined;
  }

  private async applyFallback(
    read: ReadDefinition,
    shouldReplace: (current: QueryData, fallback: QueryData) => boolean,
  ): Promise<void> {
    const fallback = await computeFallback(read, (source) => this.loadSnapshot(source));
    const query = this.findQuery(read);
    if (!fallback || !query || this.inaccessibleKeys.has(getCacheKey(read))) return;
    if (query.state.data && !shouldReplace(query.state.data, fallback)) return;
    query.setState({ data: fallback, status: 'success' });
  }

  private async markInaccessible(read: ReadDefinition): Promise<void> {
    this.inaccessibleKeys.add(getCacheKey(read));
    const query = this.findQuery(read);
    if (!query?.state.data) return;
    query.setState({ data: undefined });
    await this.evictRoute(read.route);
    this.options.onInaccessible?.(query.queryKey[1].resources);
  }

  private async loadSnapshot<Data>(
    read: ReadDefinition<Data>,
  ): Promise<Snapshot<Data> | undefined> {
    return (await this.hydrateQuery(read)) as Snapshot<Data> | undefined;
  }

  /** Returns the query's data, loading it from disk if memory has none. Disk data is stale. */
  private async hydrateQuery(read: ReadDefinition): Promise<QueryData | undefined> {
    const { client, diskCache, scopeId } = this.options;
    const cacheKey = getCacheKey(read);
    const query = client
      .getQueryCache()
      .build<unknown, Error, QueryData, QueryKey>(client, { queryKey: getQueryKey(scopeId, read) });
    if (query.state.data || this.inaccessibleKeys.has(cacheKey)) return query.state.data;
    const data = await diskCache?.load(cacheKey);
    if (data && !query.state.data && !this.inaccessibleKeys.has(cacheKey)) {
      query.setState({ data, status: 'success' });
    }
    return query.state.data;
  }

  private persistQuery(query: CachedQuery): void {
    const { cacheKey } = query.queryKey[1];
    const { data } = query.state;
    if (!data) return;
    // A request that was in flight during a purge was authorized under the previous access.
    // The portal list is exempt: its response is what triggers the purge.
    if (getFetchedAt(data) < this.purgedAt && cacheKey !== getCacheKey(portalList)) return;
    void this.options.diskCache?.save(cacheKey, data);
  }

  private async evictMatching(matches: (cacheKey: string) => boolean): Promise<void> {
    const diskRemoval = this.options.diskCache?.remove(matches);
    for (const query of this.listQueries()) {
      const { cacheKey } = query.queryKey[1];
      if (!matches(cacheKey) || this.inaccessibleKeys.has(cacheKey)) continue;
      if (query.isActive()) void this.invalidateQuery(query);
      else this.options.client.getQueryCache().remove(query);
    }
    await diskRemoval;
  }

  private async invalidateQuery(query: CachedQuery): Promise<void> {
    // An in-flight request may predate the change. Cancelling it would starve a busy list.
    if (query.state.fetchStatus === 'fetching') await query.fetch().catch(() => undefined);
    query.invalidate();
    if (query.isActive()) await query.fetch().catch(() => undefined);
  }

  private findQuery(read: ReadDefinition): CachedQuery | undefined {
    const { client, scopeId } = this.options;
    return client.getQueryCache().get(hashKey(getQueryKey(scopeId, read)));
  }

  private listQueries(): CachedQuery[] {
    const queries = this.options.client.getQueryCache().getAll() as unknown as CachedQuery[];
    return queries.filter((query) => this.isInScope(query));
  }

  /** The QueryClient also holds queries of other scopes, and queries with other key formats. */
  private isInScope(query: CachedQuery): boolean {
    return query.queryKey[1]?.scopeId === this.options.scopeId;
  }
}
