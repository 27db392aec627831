import type { Notification } from '@toeboard/contracts';
import { createElement } from 'react';
import type { Device, DeviceViews, KeyValueStore, PickedFile } from '../../src/shared/device';
import { createLocalLocks } from '../../src/shared/device/common/local-locks';
import { Emitter } from '../emitter';
import { buildPickedFile, generateId } from '../factories';
import { SERVER_URL, type MemoryServer } from '../server/memory-server';
import { createMemoryFiles } from './memory-files';
import { MemoryNetwork } from './memory-network';
import { openMemorySocket } from './memory-socket';

/** DateInput takes `YYYY-MM-DD` text. Drive the other views with `fireEvent`. */
const views: DeviceViews = {
  DateInput: ({ label, value, onChange }) =>
    createElement('TextInput', {
      accessibilityLabel: label,
      value: value ?? '',
      onChangeText: (text: string) => onChange(text || null),
    }),
  PdfView: (props) => createElement('View', { ...props, testID: 'pdf' }),
  ImageView: (props) => createElement('View', { ...props, testID: 'image' }),
  KeyboardAvoidingView: (props) => createElement('View', props),
  LongPressView: (props) => createElement('View', props),
  SceneView: ({ children }) => children,
  Scanner: (props) => createElement('View', { ...props, testID: 'scanner' }),
};

/** State that survives a restart, and that two tabs of one browser share. */
function createDisk() {
  return {
    secrets: new Map<string, string>(),
    store: new Map<string, string>(),
    cache: new Map<string, string>(),
    files: new Map<string, number>(),
    isFull: false,
    storeChanges: new Emitter<{ key: string; tabId: string }>(),
    runExclusive: createLocalLocks(),
  };
}

function createAsyncStore(values: Map<string, string>) {
  return {
    get: async (key: string) => values.get(key),
    set: async (key: string, value: string) => void values.set(key, value),
    remove: async (key: string) => void values.delete(key),
    keys: async () => [...values.keys()],
  };
}

function createKeyValueStore(disk: ReturnType<typeof createDisk>): KeyValueStore {
  const tabId = generateId();
  return {
    get: (key) => disk.store.get(key),
    set(key, value) {
      if (disk.isFull) throw new Error(`Disk is full: cannot set ${key}`);
      disk.store.set(key, value);
      disk.storeChanges.emit({ key, tabId });
    },
    remove(key) {
      disk.store.delete(key);
      disk.storeChanges.emit({ key, tabId });
    },
    keys: () => [...disk.store.keys()],
    onExternalChange: (listener) =>
      disk.storeChanges.subscribe((change) => {
        if (change.tabId !== tabId) void Promise.resolve(change.key).then(listener);
      }),
  };
}

/** Pass another device's `disk` to simulate a second browser tab. */
export function createMemoryDevice(server: MemoryServer, disk = createDisk()) {
  const network = new MemoryNetwork(server);
  const trayTaps = new Emitter<Notification>();
  /** Inputs from, and outputs to, the operating system. */
  const system = {
    pickResult: [buildPickedFile()] as PickedFile[] | 'denied',
    trayPermission: 'granted' as 'granted' | 'denied',
    trayNotifications: [] as Notification[],
    /** The notification whose tap launches the app. */
    coldStartTap: undefined as Notification | undefined,
    sharedFiles: [] as { fileName: string }[],
    unloadGuardCount: 0,
    tapNotification: trayTaps.emit,
  };

  const device: Device = {
    kind: 'phone',
    name: 'Test phone',
    defaultServerUrl: SERVER_URL,
    secrets: {
      ...createAsyncStore(disk.secrets),
      get: async (key) => disk.secrets.get(key) ?? null,
    },
    cache: createAsyncStore(disk.cache),
    store: createKeyValueStore(disk),
    files: createMemoryFiles(network, disk.files, () =>
      system.pickResult === 'denied' ? [] : system.pickResult,
    ),
    pickers: { pick: async () => system.pickResult, openSettings: async () => undefined },
    sharing: { share: async (file) => void system.sharedFiles.push(file) },
    network: {
      watch(_serverUrl, listener) {
        listener(network.isOnline);
        return network.onlineChanges.subscribe(listener);
      },
    },
    http: network.sendRequest,
    openSocket: (_serverUrl, handshake) => openMemorySocket(network, handshake),
    tray: {
      getPermission: async () => system.trayPermission,
      requestPermission: async () => system.trayPermission,
      show: async (notification) => void system.trayNotifications.push(notification),
      listShownIds: async () => system.trayNotifications.map(({ id }) => id),
      async dismiss(notificationId) {
        system.trayNotifications = system.trayNotifications.filter(
          ({ id }) => id !== notificationId,
        );
      },
      onTap(handler) {
        if (system.coldStartTap) handler(system.coldStartTap);
        system.coldStartTap = undefined;
        return trayTaps.subscribe(handler);
      },
    },
    views,
    newId: generateId,
    preventUnload() {
      system.unloadGuardCount++;
      return () => void system.unloadGuardCount--;
    },
    runExclusive: disk.runExclusive,
  };

  return Object.assign(device, { disk, system, setOnline: network.setOnline });
}

export type MemoryDevice = ReturnType<typeof createMemoryDevice>;
