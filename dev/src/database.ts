import { createDatabase, runMaintenanceQuery } from '@toeboard/api/testing';
import { getDatabaseName } from './config';

/** Creates the development database if it is absent. */
export async function ensureDatabase(): Promise<void> {
  try {
    const name = getDatabaseName();
    const rows = await runMaintenanceQuery('SELECT 1 FROM pg_database WHERE datname = $1', [name]);
    if (rows.length === 0) await createDatabase(name);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL, for example:\n` +
        '  DATABASE_URL=postgres://user:password@localhost:5432 npm run dev',
    );
  }
}
