import { Logger, type INestApplication } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import { LIMITS } from '@toeboard/contracts';
import type { Pool } from 'pg';
import type { Server, ServerOptions } from 'socket.io';
import { createPool } from '../database/pool';

/** One connection listens and one publishes. A second publishing connection would reorder bursts. */
const POOL_SIZE = 2;
/** Events are relayed only once another server is known, so this bounds the time to discover one. */
const HEARTBEAT_INTERVAL_MS = 1000;

/** Fans socket events out to every server through PostgreSQL's LISTEN and NOTIFY. */
export class PostgresSocketAdapter extends IoAdapter {
  private readonly pool: Pool;

  constructor(app: INestApplication, databaseUrl: string) {
    super(app);
    this.pool = createPool(databaseUrl, POOL_SIZE);
  }

  override createIOServer(port: number, options?: ServerOptions): Server {
    const errorHandler = (error: Error): void => Logger.error(error, PostgresSocketAdapter.name);
    return super.createIOServer(port, {
      ...options,
      adapter: createAdapter(this.pool, { errorHandler, heartbeatInterval: HEARTBEAT_INTERVAL_MS }),
      cors: { origin: '*' },
      serveClient: false,
      maxHttpBufferSize: LIMITS.jsonBytes,
    });
  }

  override async dispose(): Promise<void> {
    await this.pool.end();
  }
}
