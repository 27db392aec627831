import { portalList, type CacheReader, type ReadDefinition } from './reads';
import type { QueryData, Snapshot } from './snapshot';

type LoadSnapshot = <Data>(read: ReadDefinition<Data>) => Promise<Snapshot<Data> | undefined>;

/** Runs `read.fallback`. The result takes the `fetchedAt` of the oldest snapshot that it used. */
export async function computeFallback(
  read: ReadDefinition,
  loadSnapshot: LoadSnapshot,
): Promise<QueryData | undefined> {
  const fetchTimes: number[] = [];
  const reader: CacheReader = {
    async get(source) {
      const snapshot = await loadSnapshot(source);
      if (snapshot) fetchTimes.push(snapshot.fetchedAt);
      return snapshot?.value;
    },
    async getAcrossPortals(defineList) {
      const portals = (await loadSnapshot(portalList))?.value ?? [];
      const lists = await Promise.all(portals.map(({ id }) => reader.get(defineList(id))));
      return lists.flatMap((list) => list ?? []);
    },
  };

  const value = await read.fallback?.(reader);
  // With no snapshot behind it, an empty result would misreport "unknown" as "none".
  if (value === undefined || fetchTimes.length === 0) return undefined;
  const fetchedAt = Math.min(...fetchTimes);
  if (!('loadPage' in read)) return { value, fetchedAt };
  const page = { items: value, nextCursor: null };
  return { pages: [{ value: page, fetchedAt }], pageParams: [null] };
}
