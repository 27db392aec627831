import {
  openMmkvStore,
  type CacheStore,
  type KeyValueStore,
  type SecretStore,
} from '@toeboard/mobile';
import { createStore, del, get, keys, set } from 'idb-keyval';

const STORE_ID = 'toeboard';
/** How MMKV names its entries in localStorage. */
const STORE_PREFIX = `${STORE_ID}\\`;

export const store: KeyValueStore = {
  ...openMmkvStore({ id: STORE_ID }),
  onExternalChange(listener) {
    const onStorage = ({ key }: StorageEvent): void => {
      if (key?.startsWith(STORE_PREFIX)) listener(key.slice(STORE_PREFIX.length));
    };
    addEventListener('storage', onStorage);
    return () => removeEventListener('storage', onStorage);
  },
};

const secretStore = openMmkvStore({ id: 'toeboard-secrets' });

/** A browser has no keychain. The page's content security policy keeps other scripts out. */
export const secrets: SecretStore = {
  get: async (key) => secretStore.get(key) ?? null,
  set: async (key, value) => secretStore.set(key, value),
  remove: async (key) => secretStore.remove(key),
};

const cacheTable = createStore('toeboard-cache', 'entries');

export const cache: CacheStore = {
  get: (key) => get<string>(key, cacheTable),
  set: (key, value) => set(key, value, cacheTable),
  remove: (key) => del(key, cacheTable),
  keys: () => keys<string>(cacheTable),
};
