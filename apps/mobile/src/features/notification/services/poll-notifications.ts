import type { Device } from '../../../shared/device';
import { createSession } from '../../../shared/session';
import { PushPresenter } from './push-presenter';

/** One background poll. It needs no mounted app, and rejects if the request fails. */
export async function pollNotifications(device: Device): Promise<void> {
  if ((await device.tray.getPermission()) !== 'granted') return;
  const session = createSession(device);
  await session.restore();
  const { token, userDirectory } = session.state.getState();
  if (!token) return;
  await new PushPresenter({ device, api: session.getApi(), userDirectory }).syncWithServer();
}
