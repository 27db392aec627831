import { useEffect, useEffectEvent, useState } from 'react';
import { useOnAccessCheck, useSocketEvent } from '../../../shared/realtime';
import { useSession } from '../../../shared/session';
import { useDownloadStore } from '../hooks/useDownloads';

const RETRY_DELAY_MS = 60_000;

/** Keeps the downloaded copies in step with the server. It renders nothing. */
export function DownloadRefresher(): null {
  const store = useDownloadStore();
  const { isOnline } = useSession();
  const [hasFailed, setHasFailed] = useState(false);

  function refreshDownloads(documentId?: string): void {
    if (!documentId) setHasFailed(false);
    store.refreshDownloads(documentId).catch(() => setHasFailed(true));
  }

  useOnAccessCheck(() => refreshDownloads());
  useSocketEvent('changed', ({ resource, id }) => {
    if (resource === 'document') refreshDownloads(id);
  });

  const onRetry = useEffectEvent(() => refreshDownloads());
  useEffect(() => {
    if (!hasFailed || !isOnline) return undefined;
    const timer = setTimeout(() => onRetry(), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasFailed, isOnline]);

  return null;
}
