import { afterAll, afterEach, inject } from 'vitest';
import { createServer, parseSettings } from '../../src/server';
import { contractCheck } from './contract-check';
import { startTestServer } from './test-server';

/** Fixed, so that no result depends on the date or the time of day of the run. */
export const START_TIME = '2027-01-07T09:00:00Z';

/** Starts a server from source for the current test file. Call it with top-level `await`. */
export async function setUpServer(environment?: Record<string, string>) {
  const server = await startTestServer({
    templateDatabase: inject('templateDatabase'),
    startTime: START_TIME,
    environment,
    async createApp(settings, clock) {
      const app = await createServer(parseSettings(settings), clock);
      app.useGlobalInterceptors(contractCheck);
      return app;
    },
  });
  afterEach(async () => {
    await server.waitForJobs();
    server.clock.resetTime();
  });
  afterAll(server.stop);
  return server;
}
