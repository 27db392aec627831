import { Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { Server } from 'node:http';
import { Database } from './database/database';
import { JobRunner } from './jobs/job-runner';
import { Publisher } from './realtime/publisher';

/** Below the 30 s after which common process supervisors send SIGKILL. */
const REQUEST_DRAIN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Finishes the work in flight. The order of its steps matters, so one hook runs them all. */
@Injectable()
export class GracefulShutdown implements BeforeApplicationShutdown {
  constructor(
    private readonly adapterHost: HttpAdapterHost,
    private readonly database: Database,
    private readonly jobs: JobRunner,
    private readonly publisher: Publisher,
  ) {}

  async beforeApplicationShutdown(): Promise<void> {
    await Promise.all([this.drainRequests(), this.jobs.drainJobs()]);
    // Waits for the transactions of socket events and of requests whose client has disconnected.
    await this.database.closePools();
    await this.publisher.stopRelay();
  }

  private async drainRequests(): Promise<void> {
    const server: Server = this.adapterHost.httpAdapter.getHttpServer();
    const closed = new Promise((resolve) => server.close(resolve));
    this.publisher.closeLocalSockets();
    // A connection that was busy at the time of `close` can become idle later, or upgrade to a
    // WebSocket, which not even `closeAllConnections` ends.
    const idleCheck = setInterval(() => {
      server.closeIdleConnections();
      this.publisher.closeLocalSockets();
    }, IDLE_CHECK_INTERVAL_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), REQUEST_DRAIN_TIMEOUT_MS);
    await closed;
    clearInterval(idleCheck);
    clearTimeout(deadline);
  }
}
