import { afterAll, afterEach, inject } from 'vitest';
import { createServer, parseSettings } from '../../src/server';
import { contractCheck } from './contract-check';
import { START_TIME } from './test-clock';
import { startTestServer } from './test-server';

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
