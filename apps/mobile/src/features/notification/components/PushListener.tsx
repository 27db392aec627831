import { use, useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useApi } from '../../../shared/api';
import { useDevice, type LiveSocket, type PushGateway } from '../../../shared/device';
import { PushGatewayContext } from '../../../shared/providers';
import { useSocket } from '../../../shared/realtime';
import { useMe, useSession } from '../../../shared/session';
import { ensureUserDirectory } from '../../../shared/session/storage';
import { usePushGateway } from '../hooks/usePushGateway';
import type { Push } from '../services/push-presenter';
import { SocketPushGateway } from '../services/socket-push-gateway';
import { PushBanner } from './PushBanner';

function InjectedPushListener({ gateway }: { gateway: PushGateway }): ReactNode {
  usePushGateway(gateway);
  return null;
}

function SocketPushListener({ socket }: { socket: LiveSocket }): ReactNode {
  const device = useDevice();
  const api = useApi();
  const { serverUrl } = useSession();
  const { authId } = useMe();
  const [bannerPush, setBannerPush] = useState<Push>();
  const dismissBanner = useCallback(() => setBannerPush(undefined), []);

  const gateway = useMemo(() => {
    const userDirectory = ensureUserDirectory(device, serverUrl, authId);
    return new SocketPushGateway({ device, api, socket, userDirectory, showBanner: setBannerPush });
  }, [device, api, socket, serverUrl, authId]);

  usePushGateway(gateway);
  useEffect(() => gateway.startPresenting(), [gateway]);

  return bannerPush && <PushBanner push={bannerPush} onDismiss={dismissBanner} />;
}

/** Runs the PushGateway passed to `createApp`, or else the shipped one. */
export function PushListener(): ReactNode {
  const gateway = use(PushGatewayContext);
  const socket = useSocket();
  if (gateway) return <InjectedPushListener gateway={gateway} />;
  return socket && <SocketPushListener socket={socket} />;
}
