import type { Notification } from '@toeboard/contracts';
import { useEffect, useEffectEvent } from 'react';
import { useCache } from '../../../shared/api';
import { useDevice, type Device, type PushGateway } from '../../../shared/device';
import { trySetValue } from '../../../shared/device/store-helpers';
import { useOnConnect } from '../../../shared/realtime';
import { useMe } from '../../../shared/session';
import { STORAGE_VERSION } from '../../../shared/session/storage';
import { ignoreDeliveryError } from '../services/socket-push-gateway';
import { useOpenNotification } from './useOpenNotification';

const DEVICE_ID_KEY = `${STORAGE_VERSION}/device-id`;

async function registerDevice(
  device: Device,
  gateway: PushGateway,
  currentToken: string | null,
): Promise<void> {
  const storedId = device.store.get(DEVICE_ID_KEY);
  const deviceId = storedId ?? device.newId();
  if (deviceId !== currentToken) await gateway.register(deviceId);
  if (storedId) return;
  trySetValue(device.store, DEVICE_ID_KEY, deviceId);
  // Asked once per installation. Browsers allow the prompt only after a click, so the feed offers it.
  if (device.kind === 'phone') await device.tray.requestPermission();
}

/** Registers the device with `gateway`, refreshes the feed on each push, and opens tapped ones. */
export function usePushGateway(gateway: PushGateway): void {
  const device = useDevice();
  const cache = useCache();
  const { pushToken } = useMe();
  const openNotification = useOpenNotification();
  const handleOpen = useEffectEvent((notification: Notification) => openNotification(notification));

  useOnConnect(() => {
    registerDevice(device, gateway, pushToken).catch(ignoreDeliveryError);
  });

  useEffect(
    () => gateway.onReceive(() => void cache.invalidate(['notification'])),
    [gateway, cache],
  );

  useEffect(
    // A cold-start tap is reported during this effect, before the navigator's own effects have run.
    () => gateway.onOpen((notification) => queueMicrotask(() => handleOpen(notification))),
    [gateway],
  );
}
