import { randomUUID } from 'node:crypto';
import {
  createLocalLocks,
  fetchTransport,
  socketTransport,
  type Device,
  type DeviceFiles,
} from './app-modules';

/** The app keys its storage by server URL. A constant one keeps a stored device valid on any port. */
const STORED_SERVER_URL = 'http://toeboard.invalid';

type Entries = Record<string, string>;

/** Everything that survives a restart of the app, as plain JSON. */
export interface DeviceStorage {
  secrets: Entries;
  store: Entries;
  cache: Entries;
  /** A `data:` URI for each path. */
  files: Entries;
}

function deleteEntry(entries: Entries, key: string): void {
  delete entries[key];
}

/** Implements the parts of `Device` that the data layer uses, over `storage` and the real network. */
export function createNodeDevice(serverUrl: string, storage: DeviceStorage): Device {
  const resolveUrl = (url: string): string => serverUrl + url.slice(STORED_SERVER_URL.length);

  const files: Omit<DeviceFiles, 'list' | 'download'> = {
    async save({ uri }, path) {
      storage.files[path] = uri;
    },
    getUri: async (path) => storage.files[path] ?? null,
    async remove(rootPath) {
      for (const path of Object.keys(storage.files)) {
        if (`${path}/`.startsWith(`${rootPath}/`)) deleteEntry(storage.files, path);
      }
    },
    async upload({ url, headers, signal, path, fields }) {
      const uri = storage.files[path];
      if (!uri) throw new Error(`No file at path ${path}`);
      const body = new FormData();
      for (const [name, value] of Object.entries(fields)) body.append(name, value);
      body.append('file', await (await fetch(uri)).blob());
      const response = await fetch(resolveUrl(url), { method: 'POST', headers, body, signal });
      return { status: response.status, body: await response.text() };
    },
  };

  const device: Partial<Device> = {
    defaultServerUrl: STORED_SERVER_URL,
    secrets: {
      get: async (key) => storage.secrets[key] ?? null,
      set: async (key, value) => void (storage.secrets[key] = value),
      remove: async (key) => deleteEntry(storage.secrets, key),
    },
    store: {
      get: (key) => storage.store[key],
      set: (key, value) => void (storage.store[key] = value),
      remove: (key) => deleteEntry(storage.store, key),
      keys: () => Object.keys(storage.store),
      onExternalChange: () => () => undefined,
    },
    cache: {
      get: async (key) => storage.cache[key],
      set: async (key, value) => void (storage.cache[key] = value),
      remove: async (key) => deleteEntry(storage.cache, key),
      keys: async () => Object.keys(storage.cache),
    },
    files: files as DeviceFiles,
    // It never reports a change, so the app has to recover without that hint.
    network: { watch: () => () => undefined },
    http: (request) => fetchTransport({ ...request, url: resolveUrl(request.url) }),
    openSocket: (_storedUrl, handshake) => socketTransport(serverUrl, handshake),
    newId: randomUUID,
    runExclusive: createLocalLocks(),
  };
  return device as Device;
}
