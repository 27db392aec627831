import type { KeyValueStore } from './storage';

/** Stores a value that the app can run without, and ignores a full store. */
export function trySetValue(store: KeyValueStore, key: string, value: string): void {
  try {
    store.set(key, value);
  } catch {
    // The next queued write reports the full store to the user.
  }
}

/** Returns the keys of `store` that start with `prefix`, with the prefix removed. */
export function listKeySuffixes(store: KeyValueStore, prefix: string): string[] {
  return store
    .keys()
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
}
