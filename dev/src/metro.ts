import { startProcess } from './child-processes';
import { PORTS } from './config';
import { fetchWhenReady } from './gateway';

/** Starts Metro and requests the first bundle, so that the app opens at once. */
export async function startWebMetro(): Promise<void> {
  // Metro's standard output names its own port, which is not the address to open.
  startProcess(`npm start --silent -w @toeboard/web -- --localhost --port ${PORTS.webMetro}`, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const bundlePath = /<script src="([^"]+)"/.exec(await fetchWhenReady('/'))?.[1];
  await fetch(`http://localhost:${PORTS.webMetro}${bundlePath}`, { method: 'HEAD' });
}

export function startPhoneMetro(serverUrl: string): void {
  startProcess(`npm start --silent -w @toeboard/mobile -- --port ${PORTS.phoneMetro}`, {
    environment: { EXPO_PUBLIC_SERVER_URL: serverUrl },
  });
}
