/** The part of a read or a paged list that the kit needs. */
export interface QueryLike<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch(): unknown;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?(): unknown;
}
