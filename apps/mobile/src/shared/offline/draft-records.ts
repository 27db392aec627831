import type { KeyValueStore } from '../device/storage';
import { listKeySuffixes } from '../device/store-helpers';
import { parseJson } from '../parse-json';
import { createDeviceFullError } from './queue/queue';

/**
 * Work that exists only on this device until it is enqueued, such as an inspection in progress.
 * Unlike `useDraft`, every screen sees each change, a failed save throws, and signing out warns.
 */
export interface DraftRecordStore<Value> {
  getRecord(id: string): Value | undefined;
  listRecords(): Value[];
  /** Throws an ApiError if storage is full. */
  saveRecord(id: string, value: Value): void;
  removeRecord(id: string): void;
  subscribe(listener: () => void): () => void;
}

export function createDraftRecordStore(
  storage: KeyValueStore,
  directory: string,
): DraftRecordStore<unknown> {
  const keyPrefix = `${directory}/`;
  const listeners = new Set<() => void>();
  // A record whose JSON is unchanged keeps its object identity, and so do its unchanged parts.
  const parsedByKey = new Map<string, { json: string | undefined; value: unknown }>();

  function getRecord(id: string): unknown {
    const key = keyPrefix + id;
    const json = storage.get(key);
    if (parsedByKey.get(key)?.json !== json) parsedByKey.set(key, { json, value: parseJson(json) });
    return parsedByKey.get(key)?.value;
  }

  return {
    getRecord,
    listRecords: () =>
      listKeySuffixes(storage, keyPrefix)
        .map(getRecord)
        .filter((value) => value !== undefined),
    saveRecord(id, value) {
      const json = JSON.stringify(value);
      try {
        storage.set(keyPrefix + id, json);
      } catch {
        throw createDeviceFullError();
      }
      parsedByKey.set(keyPrefix + id, { json, value });
      listeners.forEach((listener) => listener());
    },
    removeRecord(id) {
      storage.remove(keyPrefix + id);
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribeFromTabs = storage.onExternalChange(listener);
      return () => {
        listeners.delete(listener);
        unsubscribeFromTabs();
      };
    },
  };
}
