import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseJson } from '../../api/api-error';
import type { KeyValueStore } from '../../device/storage';
import type { QueueEntry } from './entry';

export interface QueueState {
  /** Oldest first. */
  entries: readonly QueueEntry[];
  /** How far the upload under way is, from 0 to 1, by entry id. */
  progress: Readonly<Record<string, number>>;
  /** The last try got no answer, or the server was too busy. */
  isStalled: boolean;
}

export interface EntryStore {
  state: StoreApi<QueueState>;
  /** Saves first, so that nothing is shown which a crash would lose. Throws when it cannot save. */
  put(entry: QueueEntry): void;
  remove(id: string): void;
  /** Takes in what other tabs did, and returns the entries. */
  reload(): readonly QueueEntry[];
  followOtherTabs(): () => void;
}

/** Each entry has a key of its own, so that two tabs never write over each other's work. */
export function createEntryStore(store: KeyValueStore, place: string): EntryStore {
  const state = createStore<QueueState>(() => ({ entries: [], progress: {}, isStalled: false }));
  const isOurs = (key: string): boolean => key.startsWith(`${place}/`);
  // By their stored text, so that an unchanged entry keeps its identity and redraws nothing.
  let known = new Map<string, QueueEntry>();

  function reload(): readonly QueueEntry[] {
    const before = known;
    known = new Map();
    for (const key of store.keys().filter(isOurs)) {
      const text = store.get(key) ?? '';
      const entry = before.get(text) ?? parseJson<QueueEntry>(text);
      if (entry) known.set(text, entry);
    }
    if (known.size !== before.size || [...known.keys()].some((text) => !before.has(text))) {
      const entries = [...known.values()];
      entries.sort((a, b) => a.queuedAt - b.queuedAt || (a.id < b.id ? -1 : 1));
      state.setState({ entries });
    }
    return state.getState().entries;
  }

  reload();
  return {
    state,
    reload,
    put(entry) {
      store.set(`${place}/${entry.id}`, JSON.stringify(entry));
      reload();
    },
    remove(id) {
      store.remove(`${place}/${id}`);
      reload();
    },
    followOtherTabs: () =>
      store.onOutsideChange((key) => {
        if (isOurs(key)) reload();
      }),
  };
}
