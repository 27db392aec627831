import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { workerLogger } from '../jobs/worker-logger';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { createPool } from './pool';

/** Applies pending migrations under an advisory lock, so that simultaneous starts migrate once. */
export async function applyMigrations(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl, 2);
  const client = await pool.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('toeboard.migrations'))");
    await runMigrations({ pgPool: pool, logger: workerLogger });
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Closing the connection releases the lock.
    client.release();
    await pool.end();
  }
}
