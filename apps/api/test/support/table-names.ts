import type { TestServer } from './test-server';

/** Reads the migrated database, so it also finds tables that a hand-written migration created. */
export async function listTableNames(server: Pick<TestServer, 'runQuery'>): Promise<string[]> {
  const rows = await server.runQuery(`select tablename from pg_tables where schemaname = 'public'`);
  return rows.map(({ tablename }) => tablename).sort();
}
