import type { DiskCache, QueryData } from '../api/snapshot';
import type { CacheStore } from '../device/storage';
import { decodeQueryData, encodeQueryData } from './cache-codec';

/** Increment it when a response changes so that previously cached data would break a screen. */
const CACHE_VERSION = 1;

/** Per user and organization. Past either limit, the least recently saved records are evicted. */
const DEFAULT_LIMITS = { maxCharacters: 40_000_000, maxRecords: 2000 };

const SEARCH_PARAMETER = /[?&]q=/;

/** Parsed from a storage key, so the key list is an index that cannot drift from the data. */
interface RecordMetadata {
  storageKey: string;
  version: number;
  savedAt: number;
  characterCount: number;
  cacheKey: string;
}

/** Stores one record per query and loads it on demand, so a cold start reads little. */
export function openDiskCache(
  storage: CacheStore,
  dataDirectory: string,
  { maxCharacters, maxRecords }: typeof DEFAULT_LIMITS = DEFAULT_LIMITS,
): DiskCache {
  const keyPrefix = `${dataDirectory}/reads/`;
  const pendingSaves = new Map<string, QueryData>();
  let isClosed = false;
  let lastSavedAt = 0;
  let lastOperation: Promise<void> = Promise.resolve();
  let lastRemoval = lastOperation;

  function parseStorageKey(storageKey: string): RecordMetadata {
    const [version, savedAt, length, ...rest] = storageKey.slice(keyPrefix.length).split(' ');
    return {
      storageKey,
      version: Number(version),
      savedAt: Number(savedAt),
      characterCount: Number(length),
      cacheKey: rest.join(' '),
    };
  }

  /** Newest first. */
  async function listRecords(): Promise<RecordMetadata[]> {
    return (await storage.keys())
      .filter((storageKey) => storageKey.startsWith(keyPrefix))
      .map(parseStorageKey)
      .sort((a, b) => b.savedAt - a.savedAt);
  }

  function runSerially(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation).catch(() => undefined);
    return lastOperation;
  }

  async function writeRecord(cacheKey: string, data: QueryData): Promise<void> {
    const text = await encodeQueryData(data);
    if (isClosed || !pendingSaves.has(cacheKey) || text.length > maxCharacters) return;
    lastSavedAt = Math.max(Date.now(), lastSavedAt + 1);
    await storage.set(
      keyPrefix + [CACHE_VERSION, lastSavedAt, text.length, cacheKey].join(' '),
      text,
    );
  }

  /** Removes superseded records, records of another version, and records past the limits. */
  async function evictRecords(): Promise<void> {
    const seenKeys = new Set<string>();
    let totalCharacters = 0;
    for (const { storageKey, version, cacheKey, characterCount } of await listRecords()) {
      const isCurrent = version === CACHE_VERSION && !seenKeys.has(cacheKey);
      const isWithinLimits =
        seenKeys.size < maxRecords && totalCharacters + characterCount <= maxCharacters;
      if (isCurrent) seenKeys.add(cacheKey);
      if (isCurrent && isWithinLimits) totalCharacters += characterCount;
      else await storage.remove(storageKey);
    }
  }

  async function flushPendingSaves(): Promise<void> {
    if (pendingSaves.size === 0) return;
    // A new record must sort after the one it supersedes, even if the clock was set back.
    lastSavedAt ||= (await listRecords())[0]?.savedAt ?? 0;
    for (const [cacheKey, data] of [...pendingSaves]) {
      await writeRecord(cacheKey, data).catch(() => undefined);
      if (pendingSaves.get(cacheKey) === data) pendingSaves.delete(cacheKey);
    }
    await evictRecords();
  }

  return {
    async load(cacheKey) {
      try {
        await lastRemoval;
        if (pendingSaves.has(cacheKey)) return pendingSaves.get(cacheKey);
        const record = (await listRecords()).find(
          (candidate) => candidate.version === CACHE_VERSION && candidate.cacheKey === cacheKey,
        );
        const text = record && (await storage.get(record.storageKey));
        return text ? await decodeQueryData(text) : undefined;
      } catch {
        return undefined;
      }
    },
    async save(cacheKey, data) {
      // Each keystroke of a search is a query, and would evict records that matter.
      if (SEARCH_PARAMETER.test(cacheKey)) return;
      pendingSaves.set(cacheKey, data);
      await runSerially(flushPendingSaves);
    },
    remove(matches) {
      for (const cacheKey of [...pendingSaves.keys()].filter(matches))
        pendingSaves.delete(cacheKey);
      lastRemoval = runSerially(async () => {
        const records = (await listRecords()).filter(({ cacheKey }) => matches(cacheKey));
        await Promise.all(records.map(({ storageKey }) => storage.remove(storageKey)));
      });
      return lastRemoval;
    },
    close() {
      isClosed = true;
    },
  };
}
