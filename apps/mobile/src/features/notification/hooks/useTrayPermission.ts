import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice, type NotificationTray } from '../../../shared/device';

type Permission = Awaited<ReturnType<NotificationTray['getPermission']>>;

interface TrayPermission {
  /** Undefined until it has been read. */
  permission: Permission | undefined;
  requestPermission(): Promise<void>;
}

/** The permission is read again on focus, and on return from the system settings. */
export function useTrayPermission(): TrayPermission {
  const { tray } = useDevice();
  const [permission, setPermission] = useState<Permission>();

  useFocusEffect(
    useCallback(() => {
      const readPermission = (): void => void tray.getPermission().then(setPermission);
      readPermission();
      const subscription = AppState.addEventListener('change', readPermission);
      return () => subscription.remove();
    }, [tray]),
  );

  return {
    permission,
    requestPermission: async () => setPermission(await tray.requestPermission()),
  };
}
