import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../../device/storage';
import { listKeySuffixes } from '../../device/store-helpers';
import { parseJson } from '../../parse-json';
import type { Lane, QueueEntry } from './entry';

export interface QueueState {
  /** Oldest first. */
  entries: readonly QueueEntry[];
  /** The upload in flight. `progress` is from 0 to 1. */
  upload?: { entryId: string; progress: number };
  /** Per lane, the last entry that failed with a retryable error. */
  retryingEntryIds: Partial<Record<Lane, string>>;
}

export interface EntryStore {
  state: StoreApi<QueueState>;
  /** Persists `entry` before publishing it, so a crash loses nothing shown. Throws if storage is full. */
  save(entry: QueueEntry): void;
  remove(id: string): void;
  /** Re-reads entry `id` from storage, where another tab may have changed or removed it. */
  reload(id: string): QueueEntry | undefined;
  reloadAll(): readonly QueueEntry[];
  subscribeToOtherTabs(): () => void;
}

function compareEntries(a: QueueEntry, b: QueueEntry): number {
  return a.queuedAt - b.queuedAt || (a.id < b.id ? -1 : 1);
}

/** Stores each entry under its own key, so that two tabs never overwrite each other's entries. */
export function createEntryStore(storage: KeyValueStore, queueDirectory: string): EntryStore {
  const keyPrefix = `${queueDirectory}/`;
  const state = createStore<QueueState>(() => ({ entries: [], retryingEntryIds: {} }));
  // An entry whose JSON is unchanged keeps its object identity, and causes no re-render.
  const loadedById = new Map<string, { json: string; entry: QueueEntry }>();

  function reloadEntries(ids: Iterable<string>): void {
    let hasChanged = false;
    for (const id of ids) {
      const json = storage.get(keyPrefix + id);
      if (json === loadedById.get(id)?.json) continue;
      const entry = parseJson<QueueEntry>(json);
      if (json && entry) loadedById.set(id, { json, entry });
      else loadedById.delete(id);
      hasChanged = true;
    }
    if (!hasChanged) return;
    const entries = Array.from(loadedById.values(), ({ entry }) => entry).sort(compareEntries);
    state.setState({ entries });
  }

  function reloadAll(): readonly QueueEntry[] {
    const storedIds = listKeySuffixes(storage, keyPrefix);
    reloadEntries(new Set([...loadedById.keys(), ...storedIds]));
    return state.getState().entries;
  }

  reloadAll();
  return {
    state,
    reloadAll,
    reload(id) {
      reloadEntries([id]);
      return loadedById.get(id)?.entry;
    },
    save(entry) {
      storage.set(keyPrefix + entry.id, JSON.stringify(entry));
      reloadEntries([entry.id]);
    },
    remove(id) {
      storage.remove(keyPrefix + id);
      reloadEntries([id]);
    },
    subscribeToOtherTabs: () =>
      storage.onExternalChange((key) => {
        if (key.startsWith(keyPrefix)) reloadEntries([key.slice(keyPrefix.length)]);
      }),
  };
}
