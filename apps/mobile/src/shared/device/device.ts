import { createContext, use } from 'react';
import type { DeviceFiles, Pickers, Sharing } from './files';
import type { NotificationTray } from './push';
import type { CacheStore, KeyValueStore, SecretStore } from './storage';
import type { HttpTransport, NetworkState, SocketTransport } from './transport';
import type { DeviceViews } from './views';

/** Everything that differs between a phone, a browser and a test. An entry point hands it in. */
export interface Device {
  kind: 'phone' | 'browser';
  /** How the person knows this device in their list of sessions. */
  name: string;
  defaultServerUrl: string;
  secrets: SecretStore;
  store: KeyValueStore;
  cache: CacheStore;
  files: DeviceFiles;
  pickers: Pickers;
  sharing: Sharing;
  network: NetworkState;
  http: HttpTransport;
  openSocket: SocketTransport;
  tray: NotificationTray;
  views: DeviceViews;
  newId(): string;
  /** Asks before a reload or close, until the result is called. A phone has no such prompt. */
  preventUnload?(): () => void;
  /** Runs `work` while no other running copy of the app holds the lock of this name. */
  runExclusive<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice needs the app made by createApp');
  return device;
}
