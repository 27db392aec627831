import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page, Portal } from '@toeboard/contracts';
import { useMemo } from 'react';
import type { ApiError } from './api-error';
import { useCache } from './context';
import { getFetchedAt, type QueryData, type Snapshot } from './snapshot';
import { definePagedList, defineRead, portalList, type PagedList, type Read } from './reads';

export interface ReadResult<Data> {
  data: Data | undefined;
  /** Null while cached data is available. */
  error: ApiError | null;
  /** True until there is data or an error. */
  isPending: boolean;
  /** True while the first data is requested and, with `tracksRefetch`, during any later request. */
  isFetching: boolean;
  /** Start of the request that produced `data` (device epoch milliseconds), or 0. */
  fetchedAt: number;
  refetch(): Promise<unknown>;
}

/** `data` is the first page, for responses that have fields besides `items`. */
export interface PagedResult<Item, Body = Page<Item>> extends ReadResult<Partial<Body>> {
  items: Item[];
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): Promise<unknown>;
}

interface ObserverOptions {
  /** Renders the caller at the start of each refetch too, and not only when the data arrives. */
  tracksRefetch?: boolean;
}

const DISABLED_READ = defineRead<never>('portal', '');
const DISABLED_LIST = definePagedList<never, never>('portal', '');

function toReadResult<Data>(
  query: Pick<
    UseQueryResult<QueryData, ApiError>,
    'data' | 'error' | 'isFetching' | 'isLoading' | 'refetch'
  >,
  data: Data | undefined,
  { tracksRefetch }: ObserverOptions,
): ReadResult<Data> {
  return {
    data,
    error: query.data ? null : query.error,
    isPending: !query.data && !query.error,
    // TanStack Query subscribes to each property that is read.
    isFetching: tracksRefetch ? query.isFetching : query.isLoading,
    fetchedAt: getFetchedAt(query.data),
    refetch: query.refetch,
  };
}

/** Returns cached data at once and revalidates it. A null `read` disables the query. */
export function useRead<Data>(
  read: Read<Data> | null,
  { pollMs, ...observerOptions }: ObserverOptions & { pollMs?: number | false } = {},
): ReadResult<Data> {
  const query = useQuery<Snapshot<Data>, ApiError>({
    ...useCache().getQueryOptions<Data>(read ?? DISABLED_READ),
    enabled: read !== null,
    ...(pollMs ? { refetchInterval: pollMs } : {}),
  });
  return toReadResult(query, query.data?.value, observerOptions);
}

export function usePagedList<Item, Body extends Page<Item> = Page<Item>>(
  list: PagedList<Item, Body> | null,
  /** `keepPrevious` leaves the old rows in view while a new search or filter loads. */
  { keepPrevious = false, ...observerOptions }: ObserverOptions & { keepPrevious?: boolean } = {},
): PagedResult<Item, Body> {
  const client = useQueryClient();
  const options = useCache().getPagedQueryOptions<Item, Body>(list ?? DISABLED_LIST);
  const query = useInfiniteQuery({
    ...options,
    enabled: list !== null,
    placeholderData: (previous, previousQuery) =>
      keepPrevious && previousQuery?.queryKey[1].scopeId === options.queryKey[1].scopeId
        ? previous
        : undefined,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.value.items) ?? [], [pages]);

  return {
    ...toReadResult(query, pages?.[0]?.value, observerOptions),
    items,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    async fetchNextPage() {
      const state = client.getQueryState(options.queryKey);
      const isRefetching = state?.fetchStatus === 'fetching' && !state.fetchMeta?.fetchMore;
      // Cancelling a refetch for the next page would leave the earlier pages out of date.
      if (isRefetching) await query.refetch({ cancelRefetch: false });
      return query.fetchNextPage({ cancelRefetch: false });
    },
  };
}

export function usePortals(): ReadResult<Portal[]> {
  return useRead(portalList);
}

export function usePortal(portalId: string | undefined): ReadResult<Portal> {
  const portal = defineRead<Portal>('portal', `/portals/${portalId}`, {
    listRoute: /^\/portals$/,
    fallback: async (cache) => (await cache.get(portalList))?.find(({ id }) => id === portalId),
  });
  return useRead(portalId ? portal : null);
}
