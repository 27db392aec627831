import { execa, execaNode, type ResultPromise } from 'execa';
import { watchFile } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './config';

const API_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/api');
const BUNDLE_PATH = path.join(API_DIRECTORY, 'dist/main.js');

const runInApiDirectory = execa({ cwd: API_DIRECTORY, preferLocal: true, stdio: 'inherit' });

export async function buildApi(): Promise<void> {
  await runInApiDirectory`webpack --stats errors-only`;
}

/** Runs the API bundle, and rebuilds and restarts it after each edit. */
export function watchApi(environment: Record<string, string>): void {
  const startApi = (): ResultPromise =>
    execaNode(BUNDLE_PATH, {
      env: environment,
      nodeOptions: ['--enable-source-maps'],
      stdio: 'inherit',
      reject: false,
    });

  let api = startApi();
  watchFile(BUNDLE_PATH, { interval: 300 }, async () => {
    if (api.killed) return;
    api.kill();
    await api;
    api = startApi();
  });
  void runInApiDirectory({ reject: false })`webpack --watch --stats errors-only`;
}
