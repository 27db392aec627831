import { createServer, parseSettings } from '@toeboard/api';
import { startTestServer, type TestServer } from '@toeboard/api/testing';
import { restoreBackup } from './backup';

/** Starts the production bundle in this process, on a restored backup or else on an empty database. */
export function startBundledServer(backupDirectory?: string): Promise<TestServer> {
  return startTestServer({
    async createApp(environment, clock) {
      const settings = parseSettings(environment);
      if (backupDirectory) await restoreBackup(settings, backupDirectory);
      return createServer(settings, clock);
    },
  });
}
