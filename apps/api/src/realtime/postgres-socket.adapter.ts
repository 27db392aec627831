import { Logger, type INestApplication } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import { LIMITS } from '@toeboard/contracts';
import type { Pool, PoolClient } from 'pg';
import type { Server, ServerOptions } from 'socket.io';
import { createPool } from '../database/pool';

/** One connection listens. The others publish, and read large batches from their table. */
const POOL_SIZE = 4;

/** The adapter never releases a LISTEN client whose connection has ended, which exhausts its pool. */
function releaseEndedClients(pool: Pool): void {
  const acquiredClients = new Set<PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.once('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    });
  });
}

/** Fans socket events out to every server through PostgreSQL's LISTEN and NOTIFY. */
export class PostgresSocketAdapter extends IoAdapter {
  private readonly pool: Pool;

  constructor(app: INestApplication, databaseUrl: string) {
    super(app);
    this.pool = createPool(databaseUrl, POOL_SIZE);
    releaseEndedClients(this.pool);
  }

  override createIOServer(port: number, options?: ServerOptions): Server {
    const errorHandler = (error: Error): void => Logger.error(error, PostgresSocketAdapter.name);
    return super.createIOServer(port, {
      ...options,
      adapter: createAdapter(this.pool, { errorHandler }),
      cors: { origin: '*' },
      serveClient: false,
      maxHttpBufferSize: LIMITS.jsonBytes,
    });
  }

  override async dispose(): Promise<void> {
    await this.pool.end();
  }
}
