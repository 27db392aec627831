import { useEffect, type ReactNode } from 'react';
import { useDevice, type NotificationTray } from '../../../shared/device';

async function clearTray(tray: NotificationTray): Promise<void> {
  for (const id of await tray.listShownIds()) await tray.dismiss(id);
}

/** Mounted while signed out, so that the next user of the device cannot read the last one's pushes. */
export function TrayCleanup(): ReactNode {
  const { tray } = useDevice();
  useEffect(() => void clearTray(tray), [tray]);
  return null;
}
