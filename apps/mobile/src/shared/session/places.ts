import type { Device } from '../device/device';
import type { KeyValueStore } from '../device/storage';

/** Heads every key and path. A version that raises it must carry the old queue over. */
export const FORMAT = 'v1';

/**
 * Where one person's things from one server are kept: a prefix of keys, and a folder. It is a
 * random name, because addresses are not safe in a path.
 */
export function homeOf(
  device: { store: KeyValueStore; newId(): string },
  serverUrl: string,
  authId: string,
): string {
  const key = `${FORMAT}/homes/${JSON.stringify([serverUrl, authId])}`;
  if (!device.store.get(key)) device.store.set(key, device.newId());
  return `${FORMAT}/${device.store.get(key)}`;
}

/** What came from the server. Unsent work and drafts are beside it, and outlive a session. */
export function copiesIn(home: string, orgId?: string): string {
  return orgId ? `${home}/copies/${orgId}` : `${home}/copies`;
}

/** Removes everything under a place: keys, cached copies and files. */
export async function wipe(
  { store, cache, files }: Pick<Device, 'store' | 'cache' | 'files'>,
  place: string,
): Promise<void> {
  const isInside = (key: string): boolean => key.startsWith(`${place}/`);
  for (const key of store.keys().filter(isInside)) store.remove(key);
  const cached = (await cache.keys()).filter(isInside);
  await Promise.all([files.remove(place), ...cached.map((key) => cache.remove(key))]);
}
