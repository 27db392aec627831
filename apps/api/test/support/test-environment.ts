import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { createScratchDatabase } from './databases';
import { MailInbox } from './mail-inbox';
import { reservePort } from './ports';

/** Creates a scratch database, a files directory and an inbox, and the settings that name them. */
export async function createTestEnvironment(templateDatabase?: string) {
  const database = await createScratchDatabase(templateDatabase);
  const filesDirectory = await mkdtemp(path.join(tmpdir(), 'toeboard-files-'));
  const inbox = new MailInbox();
  const port = await reservePort();
  const url = `http://127.0.0.1:${port}`;
  const environment = {
    DATABASE_URL: database.url,
    PUBLIC_URL: url,
    APP_SECRET: 'test-secret-of-at-least-32-characters',
    SMTP_URL: await inbox.start(await reservePort()),
    MAIL_FROM: 'Toeboard <no-reply@toeboard.example>',
    FILES_DIR: filesDirectory,
    PORT: String(port),
    HOST: '127.0.0.1',
    DATABASE_POOL_SIZE: '4',
  };
  const pool = new pg.Pool({ connectionString: database.url, max: 1 });
  // Dropping the database terminates a connection that is still closing.
  pool.on('error', () => undefined);

  async function runQuery(text: string, values?: unknown[]) {
    return (await pool.query(text, values)).rows;
  }

  /** Terminates the connections to the scratch database whose latest query matches `queryPattern`. */
  async function terminateConnections(queryPattern = '%'): Promise<number> {
    const terminated = await runQuery(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND pid <> pg_backend_pid()
         AND backend_type = 'client backend' AND query LIKE $1`,
      [queryPattern],
    );
    return terminated.length;
  }

  /** Returns the paths of all files in FILES_DIR, temporary ones included. */
  async function listFilePaths(): Promise<string[]> {
    const entries = await readdir(filesDirectory, { recursive: true, withFileTypes: true });
    const files = entries.filter((entry) => entry.isFile());
    return files.map(({ parentPath, name }) => path.join(parentPath, name)).sort();
  }

  async function destroyEnvironment(): Promise<void> {
    await Promise.all([pool.end(), inbox.stop()]);
    await Promise.all([database.drop(), rm(filesDirectory, { recursive: true, force: true })]);
  }

  return {
    url,
    environment,
    inbox,
    runQuery,
    terminateConnections,
    listFilePaths,
    destroyEnvironment,
  };
}
export type TestEnvironment = Awaited<ReturnType<typeof createTestEnvironment>>;
