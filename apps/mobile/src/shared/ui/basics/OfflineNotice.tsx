import type { ReactNode } from 'react';
import { useSession } from '../../session';
import { Notice } from './Notice';

export const NEEDS_CONNECTION_MESSAGE = 'Offline – this needs a connection';

/** Warns, only while offline, that the adjacent action cannot be queued. */
export function OfflineNotice(): ReactNode {
  const { isOnline } = useSession();
  return !isOnline && <Notice tone="warning" icon="wifi-off" message={NEEDS_CONNECTION_MESSAGE} />;
}
