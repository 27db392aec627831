import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { watchFile } from 'node:fs';
import path from 'node:path';
import { startProcess, stopProcess } from './child-processes';
import { ROOT_DIRECTORY } from './config';

const BUNDLE_PATH = 'apps/api/dist/main.js';
const BUILD_COMMAND = 'npm run build --silent -w @toeboard/api -- --stats errors-only';

interface ApiProcess {
  child: ChildProcess;
  /** Resolves when the server has closed its output, and so its port. */
  closed: Promise<unknown>;
}

export async function buildApi(): Promise<void> {
  const [exitCode] = await once(startProcess(BUILD_COMMAND), 'exit');
  if (exitCode !== 0) throw new Error(`"${BUILD_COMMAND}" exited with code ${exitCode}`);
}

function startApi(environment: Record<string, string>): ApiProcess {
  const child = startProcess(`node --enable-source-maps ${BUNDLE_PATH}`, {
    environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  child.stdout?.pipe(process.stdout);
  return { child, closed: once(child, 'close') };
}

/** Runs the API bundle, and rebuilds and restarts it after each edit. */
export function watchApi(environment: Record<string, string>): void {
  let api = startApi(environment);
  let isRestarting = false;
  watchFile(path.join(ROOT_DIRECTORY, BUNDLE_PATH), { interval: 300 }, async () => {
    if (isRestarting) return;
    isRestarting = true;
    await Promise.all([stopProcess(api.child), api.closed]);
    api = startApi(environment);
    isRestarting = false;
  });
  startProcess(`${BUILD_COMMAND} --watch`);
}
