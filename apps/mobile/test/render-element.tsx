import { render } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { DeviceContext } from '../src/shared/device';
import { DataProvider } from '../src/shared/providers';
import { createSession, useSession } from '../src/shared/session';
import { KitProvider, OverlayOutlet } from '../src/shared/ui';
import { createMemoryDevice } from './device/memory-device';
import { advanceTime } from './render-app';
import { MemoryServer } from './server/memory-server';

function SessionGate({ children }: { children: ReactNode }) {
  return useSession().status === 'ready' && children;
}

/** Renders one component for a signed-in user, with the app's providers but no navigation. */
export async function renderElement(element: ReactNode, server = new MemoryServer()) {
  const device = createMemoryDevice(server);
  await createSession(device).actions.signIn(server.createSession());
  render(
    <DeviceContext value={device}>
      <DataProvider>
        <KitProvider>
          <SessionGate>{element}</SessionGate>
          <OverlayOutlet />
        </KitProvider>
      </DataProvider>
    </DeviceContext>,
  );
  await advanceTime();
  return device;
}
