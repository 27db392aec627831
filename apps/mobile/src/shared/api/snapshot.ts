import type { InfiniteData } from '@tanstack/react-query';

/** A response body. It reflects every write acknowledged before `fetchedAt`, the request's start. */
export interface Snapshot<Value = unknown> {
  value: Value;
  fetchedAt: number;
}

export type PageSnapshots<Body = unknown> = InfiniteData<Snapshot<Body>, string | null>;

export type QueryData = Snapshot | PageSnapshots;

/** Persists query data by cache key. No method rejects, because the data can be refetched. */
export interface DiskCache {
  load(cacheKey: string): Promise<QueryData | undefined>;
  save(cacheKey: string, data: QueryData): Promise<void>;
  remove(matches: (cacheKey: string) => boolean): Promise<void>;
  /** Cancels pending saves, so that none lands after a wipe. */
  close(): void;
}

export function getFetchedAt(data: QueryData | undefined): number {
  const snapshot = data && 'pages' in data ? data.pages[0] : data;
  return snapshot?.fetchedAt ?? 0;
}
