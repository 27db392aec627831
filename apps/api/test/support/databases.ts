import { randomBytes } from 'node:crypto';
import pg from 'pg';

const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@localhost:5432';

/** Returns the URL of the database `name` on the server that DATABASE_URL points to. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_SERVER_URL);
  url.pathname = name;
  return url.href;
}

/** Runs one statement on the server's `postgres` maintenance database. */
export async function runMaintenanceQuery(text: string, values?: unknown[]): Promise<unknown[]> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabase(name: string, template = 'template0'): Promise<void> {
  await runMaintenanceQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(template)} ENCODING 'UTF8'`,
  );
}

export interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export async function createScratchDatabase(template?: string): Promise<ScratchDatabase> {
  const name = `toeboard_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, template);
  await runMaintenanceQuery(`ALTER DATABASE ${name} SET synchronous_commit = off`);
  return {
    name,
    url: getDatabaseUrl(name),
    async drop() {
      await runMaintenanceQuery(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
