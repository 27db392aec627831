import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Page, Portal } from '@toeboard/contracts';
import { useMemo } from 'react';
import type { ApiError } from './api-error';
import { useCache } from './context';
import { fetchedAtOf, type Copy, type Held } from './copy';
import { pagedList, portalList, read, type PagedList, type Read } from './reads';

export interface ReadResult<Data> {
  data: Data | undefined;
  /** Null while there is a copy to show. */
  error: ApiError | null;
  /** There is nothing to show yet. */
  isPending: boolean;
  isFetching: boolean;
  /** When the data was asked for, in the device's milliseconds, or 0. */
  fetchedAt: number;
  refetch(): Promise<unknown>;
}

/** `data` is the first page, for lists that answer with more than their items. */
export interface PagedResult<Item, Body = Page<Item>> extends ReadResult<Partial<Body>> {
  items: Item[];
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): Promise<unknown>;
}

const NO_READ = read<never>('portal', '');
const NO_LIST = pagedList<never, never>('portal', '');

function resultOf<Data>(
  query: Pick<UseQueryResult<Held, ApiError>, 'data' | 'error' | 'isFetching' | 'refetch'>,
  data: Data | undefined,
): ReadResult<Data> {
  return {
    data,
    error: query.data ? null : query.error,
    isPending: !query.data && !query.error,
    isFetching: query.isFetching,
    fetchedAt: fetchedAtOf(query.data),
    refetch: query.refetch,
  };
}

/** Shows the device's copy at once, and keeps it current. Null reads nothing. */
export function useRead<Data>(
  source: Read<Data> | null,
  { pollMs }: { pollMs?: number | false } = {},
): ReadResult<Data> {
  const query = useQuery<Copy<Data>, ApiError>({
    ...useCache().query<Data>(source ?? NO_READ),
    enabled: source !== null,
    refetchInterval: pollMs,
  });
  return resultOf(query, query.data?.value);
}

export function usePagedList<Item, Body extends Page<Item> = Page<Item>>(
  list: PagedList<Item, Body> | null,
  /** `keepPrevious` leaves the old rows in view while a new search or filter loads. */
  { keepPrevious = false }: { keepPrevious?: boolean } = {},
): PagedResult<Item, Body> {
  const options = useCache().pagedQuery<Item, Body>(list ?? NO_LIST);
  const query = useInfiniteQuery({
    ...options,
    enabled: list !== null,
    placeholderData: (previous, from) =>
      keepPrevious && from?.queryKey[1].scope === options.queryKey[1].scope ? previous : undefined,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.value.items) ?? [], [pages]);
  const { isRefetching } = query;

  return {
    ...resultOf(query, pages?.[0]?.value),
    items,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    async fetchNextPage() {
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
  const portal = read<Portal>('portal', `/portals/${portalId}`, {
    fallback: async (kept) => (await kept.get(portalList))?.find(({ id }) => id === portalId),
  });
  return useRead(portalId ? portal : null);
}
