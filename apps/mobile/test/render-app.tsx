import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { createApp } from '../src/create-app';
import { APP_LINK_PREFIX } from '../src/navigation/linking';
import { createSession } from '../src/shared/session';
import { createFakePush } from './device/fake-push';
import { createMemoryDevice, type MemoryDevice } from './device/memory-device';
import type { MemoryServer } from './server/memory-server';

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
/** Longer than the app's debounces, animations and prefetch start delay. */
const SETTLE_MS = 1000;
const STEP_COUNT = 10;

interface RenderAppOptions {
  /** The deep link to open, such as `tasks/ID`. Defaults to the Portals tab. */
  path?: string;
  isSignedIn?: boolean;
  device?: MemoryDevice;
  /** False runs the app's own PushGateway. */
  hasFakePush?: boolean;
}

/** Advances the fake clock in steps, so that renders between them can start further timers. */
export async function advanceTime(durationMs = SETTLE_MS) {
  for (let step = 0; step < STEP_COUNT; step++) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / STEP_COUNT));
  }
}

/** Renders the whole app against `server`, and waits for the first screen and the prefetch. */
export async function renderApp(server: MemoryServer, options: RenderAppOptions = {}) {
  const { isSignedIn = true, hasFakePush = true, device = createMemoryDevice(server) } = options;
  const push = createFakePush();
  Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });
  if (isSignedIn) await createSession(device).actions.signIn(server.createSession());

  async function startApp(path = '') {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(APP_LINK_PREFIX + path);
    const App = createApp(device, hasFakePush ? push : null);
    render(<App />);
    await advanceTime();
  }

  await startApp(options.path);
  return {
    device,
    push,
    user: userEvent.setup(),
    async setOnline(isOnline: boolean) {
      await act(async () => device.setOnline(isOnline));
      await advanceTime();
    },
    /** A cold start: memory is lost, and the disk and the network state are kept. */
    async restart(path = options.path) {
      screen.unmount();
      await startApp(path);
    },
  };
}
