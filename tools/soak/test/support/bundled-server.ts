import { createServer, parseSettings } from '@toeboard/api';
import { START_TIME, startTestServer, type TestServer } from '@toeboard/api/testing';
import { restoreBackup } from './backup';

interface BundledServerOptions {
  /** The backup to restore. Defaults to an empty database. */
  backupDirectory?: string;
  startTime?: string;
}

/** Starts the production bundle in this process. */
export function startBundledServer({
  backupDirectory,
  startTime = START_TIME,
}: BundledServerOptions = {}): Promise<TestServer> {
  return startTestServer({
    startTime,
    async createApp(environment, clock) {
      const settings = parseSettings(environment);
      if (backupDirectory) await restoreBackup(settings, backupDirectory);
      return createServer(settings, clock);
    },
  });
}
