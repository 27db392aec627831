import type { TestEnvironment } from './test-environment';

export const IMPORTED_TABLE_NAMES = ['companies', 'subcontractors', 'qualifications'];

/** Analyzes `IMPORTED_TABLE_NAMES` for the last time, so that later rows are unknown to the planner. */
export async function freezeStatistics({
  runQuery,
}: Pick<TestEnvironment, 'runQuery'>): Promise<void> {
  for (const tableName of IMPORTED_TABLE_NAMES) {
    await runQuery(`ALTER TABLE ${tableName} SET (autovacuum_enabled = false)`);
    await runQuery(`ANALYZE ${tableName}`);
  }
}
