import { onlineManager } from '@tanstack/react-query';

/** The part of a TanStack query, plain or infinite, that the kit reads. */
export interface QueryLike<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch(): unknown;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?(): unknown;
}

/** Offline, a refetch waits for the network, and a pull must not spin for that long. */
export async function refresh(query: QueryLike): Promise<void> {
  const refetched = query.refetch();
  if (onlineManager.isOnline()) await refetched;
}
