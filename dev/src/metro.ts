import { execa } from 'execa';
import { PORTS, ROOT_DIRECTORY } from './config';

const runInRoot = execa({ cwd: ROOT_DIRECTORY, reject: false });

export function startWebMetro(): void {
  // Metro's standard output names its own port, which is not the address to open.
  void runInRoot({
    stdio: ['ignore', 'ignore', 'inherit'],
  })`npm start --silent -w @toeboard/web -- --localhost --port ${PORTS.webMetro}`;
}

export function startPhoneMetro(serverUrl: string): void {
  void runInRoot({
    stdio: 'inherit',
    env: { EXPO_PUBLIC_SERVER_URL: serverUrl },
  })`npm start --silent -w @toeboard/mobile -- --port ${PORTS.phoneMetro}`;
}
