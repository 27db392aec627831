import type { Roster } from '@toeboard/contracts';
import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import { useFileStore } from '../../../shared/files';
import { useSession } from '../../../shared/session';

/** Below the file store's own limit, so that the photo on screen never waits. */
const CONCURRENCY = 2;

/** Caches the roster's photos while the gate is open, so that faces can be compared offline. */
export function usePhotoPrefetch(roster: Roster): void {
  const fileStore = useFileStore();
  const { isOnline } = useSession();
  const [cachedKeys] = useState(() => new Set<string>());

  useEffect(() => {
    if (!isOnline) return;
    const limit = pLimit(CONCURRENCY);
    const downloads = roster.companies
      .flatMap(({ workers }) => workers.flatMap(({ photoKey }) => photoKey ?? []))
      .filter((photoKey) => !cachedKeys.has(photoKey))
      .map(async (photoKey) => {
        await limit(() => fileStore.fetchFile(photoKey));
        cachedKeys.add(photoKey);
      });
    // A photo that fails here is requested again when it is shown.
    void Promise.allSettled(downloads);
    return () => limit.clearQueue();
  }, [roster, isOnline, fileStore, cachedKeys]);
}
