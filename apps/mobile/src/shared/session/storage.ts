import type { Device } from '../device/device';
import type { KeyValueStore } from '../device/storage';
import { listKeySuffixes, trySetValue } from '../device/store-helpers';

/** Prefix of every key and file path. A release that increments it must migrate the queue. */
export const STORAGE_VERSION = 'v1';

const PENDING_WIPE_PREFIX = `${STORAGE_VERSION}/wipes/`;

type DeviceStorage = Pick<Device, 'store' | 'cache' | 'files'>;

function getUserKey(serverUrl: string, authId: string): string {
  return `${STORAGE_VERSION}/users/${JSON.stringify([serverUrl, authId])}`;
}

/**
 * Returns the key prefix and file directory of one user on one server, creating it if needed. The
 * name is random because URLs and e-mail addresses are not valid path segments.
 */
export function ensureUserDirectory(
  device: Pick<Device, 'store' | 'newId'>,
  serverUrl: string,
  authId: string,
): string {
  const key = getUserKey(serverUrl, authId);
  if (!device.store.get(key)) device.store.set(key, device.newId());
  return `${STORAGE_VERSION}/${device.store.get(key)}`;
}

/** Removes the index key, which contains the user's e-mail address. */
export function unlinkUserDirectory(store: KeyValueStore, serverUrl: string, authId: string): void {
  store.remove(getUserKey(serverUrl, authId));
}

/** The directory of server data. The queue and drafts are outside it, and outlive a session. */
export function getDataDirectory(userDirectory: string, orgId?: string): string {
  return orgId ? `${userDirectory}/data/${orgId}` : `${userDirectory}/data`;
}

/** Deletes every store key, cache key and file under `directory`. */
export async function wipeDirectory(
  { store, cache, files }: DeviceStorage,
  directory: string,
): Promise<void> {
  const isInDirectory = (key: string): boolean => key.startsWith(`${directory}/`);
  for (const key of store.keys().filter(isInDirectory)) store.remove(key);
  trySetValue(store, PENDING_WIPE_PREFIX + directory, 'pending');
  const cacheKeys = (await cache.keys()).filter(isInDirectory);
  await Promise.all([files.remove(directory), ...cacheKeys.map((key) => cache.remove(key))]);
  store.remove(PENDING_WIPE_PREFIX + directory);
}

/** Completes the wipes that failed or were interrupted by the process ending. */
export async function resumePendingWipes(device: DeviceStorage): Promise<void> {
  const directories = listKeySuffixes(device.store, PENDING_WIPE_PREFIX);
  await Promise.allSettled(directories.map((directory) => wipeDirectory(device, directory)));
}
