import {
  QueryClient,
  hashKey,
  type Query,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import type { Page, Resource } from '@toeboard/contracts';
import { ApiError } from './api-error';
import type { Api } from './client';
import { fetchedAtOf, type Copy, type CopyStore, type Held, type Pages } from './copy';
import { withFollowers } from './followers';
import {
  addressOf,
  portalList,
  queryKeyOf,
  type Kept,
  type PagedList,
  type QueryKey,
  type Read,
  type Source,
} from './reads';

/** Past this, a screen with nothing to show takes its fallback while it goes on waiting. */
const PATIENCE_MS = 200;

type HeldQuery = Query<unknown, Error, Held, QueryKey>;

interface ReadQuery<Data> {
  queryKey: QueryKey;
  queryFn(): Promise<Copy<Data>>;
}

type PagedQuery<Body> = UseInfiniteQueryOptions<
  Copy<Body>,
  ApiError,
  Pages<Body>,
  QueryKey,
  string | null
>;

interface ReadCacheOptions {
  client: QueryClient;
  api: Api;
  scope: string;
  copies?: CopyStore;
  /** Hears which kinds of record went out of date. */
  onStale?(isStale: (resource: Resource) => boolean): Promise<void>;
  /** Hears that something the device held is now refused. */
  onGone?(): void;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Socket events say when data changes, and a reconnect fetches what failed.
      queries: { networkMode: 'always', retry: false, staleTime: 60_000 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** One person's server data in one organization: TanStack Query in memory, copies on disk. */
export class ReadCache {
  private readonly options: ReadCacheOptions;
  private readonly refused = new Set<string>();
  private readonly stopSaving: () => void;
  private purgedAt = 0;

  constructor(options: ReadCacheOptions) {
    this.options = options;
    this.stopSaving = options.client.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      this.save(event.query as HeldQuery);
    });
  }

  query<Data>(read: Read<Data>): ReadQuery<Data> {
    return {
      queryKey: queryKeyOf(this.options.scope, read),
      queryFn: () => this.ask(read, () => read.load(this.options.api, () => this.peek(read))),
    };
  }

  pagedQuery<Item, Body extends Page<Item>>(list: PagedList<Item, Body>): PagedQuery<Body> {
    return {
      queryKey: queryKeyOf(this.options.scope, list),
      queryFn: ({ pageParam }) =>
        this.ask(list, () => list.loadPage(this.options.api, pageParam), pageParam !== null),
      initialPageParam: null,
      getNextPageParam: (last) => last.value.nextCursor,
    };
  }

  /** Asks the server unless the copy is current, and holds the answer in memory from then on. */
  async keep<Data>(read: Read<Data>): Promise<Data> {
    const options = { ...this.query(read), staleTime: 10 * 60_000, gcTime: Infinity };
    return (await this.options.client.query(options)).value;
  }

  /** The device's copy, without calling the server. */
  async peek<Data>(read: Read<Data>): Promise<Data | undefined> {
    return ((await this.held(read)) as Copy<Data> | undefined)?.value;
  }

  /** Changes a copy that is in memory, such as from a socket event that carries the new data. */
  update<Data>(read: Read<Data>, change: (data: Data) => Data): void {
    const query = this.find(read);
    const copy = query?.state.data as Copy<Data> | undefined;
    if (!query || !copy) return;
    query.setState({ data: { ...copy, value: change(copy.value) } });
    this.save(query);
  }

  /** Fetches again what is on screen, and marks the rest. With no resources, that is everything. */
  async invalidate(resources?: readonly Resource[]): Promise<void> {
    const stale = resources && withFollowers(resources);
    const isStale = (resource: Resource): boolean => stale?.has(resource) ?? true;
    for (const query of this.queries()) {
      if (query.queryKey[1].resources.some(isStale)) void this.refresh(query);
    }
    await this.options.onStale?.(isStale);
  }

  /** Drops the copies of a route and of all routes below it, from memory and disk. */
  forget(route: string): Promise<void> {
    return this.drop((address) => ['/', '?', '#'].some((end) => address.startsWith(route + end)));
  }

  /** Drops every copy but the portal list. Open screens ask again, and empty if refused. */
  purge(): Promise<void> {
    this.purgedAt = Date.now();
    return this.drop((address) => address !== addressOf(portalList));
  }

  close(): void {
    this.stopSaving();
    this.queries().forEach((query) => this.options.client.getQueryCache().remove(query));
  }

  /** Calls the server, and meanwhile shows whatever the device has. */
  private async ask<Value>(
    source: Source,
    load: () => Promise<Value>,
    isLaterPage: boolean = false,
  ): Promise<Copy<Value>> {
    const fetchedAt = Date.now();
    const query = this.find(source);
    const show = (data: Held | undefined, mayReplace: boolean = false): void => {
      if (!data || this.refused.has(addressOf(source))) return;
      if (mayReplace || !query?.state.data) query?.setState({ data, status: 'success' });
    };
    const restoring = this.held(source).then(show);
    const patience = setTimeout(async () => {
      await restoring;
      if (!query?.state.data) show(await this.fallbackOf(source));
    }, PATIENCE_MS);

    try {
      const value = await load();
      this.refused.delete(addressOf(source));
      return { value, fetchedAt };
    } catch (error) {
      await restoring;
      if (error instanceof ApiError && error.isGone) {
        await this.refuse(source);
      } else {
        const fallback = await this.fallbackOf(source);
        show(fallback, isLaterPage || fetchedAtOf(fallback) > fetchedAtOf(query?.state.data));
      }
      throw error;
    } finally {
      clearTimeout(patience);
    }
  }

  private async refuse(source: Source): Promise<void> {
    this.refused.add(addressOf(source));
    const query = this.find(source);
    if (!query?.state.data) return;
    query.setState({ data: undefined });
    await this.forget(source.route);
    this.options.onGone?.();
  }

  private async fallbackOf(source: Source): Promise<Held | undefined> {
    const times: number[] = [];
    const kept: Kept = {
      get: async <Data>(read: Read<Data>) => {
        const copy = (await this.held(read)) as Copy<Data> | undefined;
        if (copy) times.push(copy.fetchedAt);
        return copy?.value;
      },
      inPortals: async (listOf) => {
        const portals = (await this.peek(portalList)) ?? [];
        const lists = await Promise.all(portals.map(({ id }) => kept.get(listOf(id))));
        return lists.flatMap((list) => list ?? []);
      },
    };
    const value = await source.fallback?.(kept);
    // An answer made from no copy would pass "nothing is known" off as "there are none".
    if (value === undefined || times.length === 0) return undefined;
    const fetchedAt = Math.min(...times);
    if (!('loadPage' in source)) return { value, fetchedAt };
    const page = { items: value, nextCursor: null };
    return { pages: [{ value: page, fetchedAt }], pageParams: [null] };
  }

  /** From memory, or else from disk into memory, where it counts as out of date. */
  private async held(source: Source): Promise<Held | undefined> {
    const { client, copies, scope } = this.options;
    const queryKey = queryKeyOf(scope, source);
    const query = client
      .getQueryCache()
      .build<unknown, Error, Held, QueryKey>(client, { queryKey });
    if (query.state.data || this.refused.has(addressOf(source))) return query.state.data;
    const data = await copies?.load(addressOf(source));
    if (data && !query.state.data) query.setState({ data, status: 'success' });
    return query.state.data;
  }

  private save({ queryKey: [, { scope, address }], state: { data } }: HeldQuery): void {
    // An answer that was on its way during a purge was given under the old access.
    if (scope !== this.options.scope || !data || fetchedAtOf(data) < this.purgedAt) return;
    this.options.copies?.save(address, data);
  }

  private async drop(matches: (address: string) => boolean): Promise<void> {
    const removing = this.options.copies?.remove(matches);
    for (const query of this.queries()) {
      const { address } = query.queryKey[1];
      if (!matches(address) || this.refused.has(address)) continue;
      if (query.isActive()) void this.refresh(query);
      else this.options.client.getQueryCache().remove(query);
    }
    await removing;
  }

  private async refresh(query: HeldQuery): Promise<void> {
    // A call under way may have missed the change. Cancelling it would starve a busy list.
    if (query.state.fetchStatus === 'fetching') await query.fetch().catch(() => undefined);
    query.invalidate();
    if (query.isActive()) await query.fetch().catch(() => undefined);
  }

  private find(source: Source): HeldQuery | undefined {
    const { client, scope } = this.options;
    return client.getQueryCache().get(hashKey(queryKeyOf(scope, source)));
  }

  private queries(): HeldQuery[] {
    const all = this.options.client.getQueryCache().getAll() as unknown as HeldQuery[];
    return all.filter(({ queryKey }) => queryKey[1].scope === this.options.scope);
  }
}
