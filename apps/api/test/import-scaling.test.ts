import { describe, expect, it } from 'vitest';
import {
  addSubcontractor,
  buildRegister,
  createAdmin,
  createPortal,
  importFile,
  waitUntil,
} from './support';
import { freezeStatistics, IMPORTED_TABLE_NAMES } from './support/planner-statistics';
import { setUpServer } from './support/source-server';

const server = await setUpServer();

const ROW_COUNT = 6000;
/** The expected count is about 30. A scan in each foreign key check makes it thousands. */
const MAX_READS_PER_ROW = 100;

/** A connection reports its counters when it ends, so this ends those that ran transactions. */
async function countRowsRead(): Promise<number> {
  await waitUntil(
    'the connections to end',
    async () => !(await server.terminateConnections('COMMIT')),
  );
  const [{ count }] = await server.runQuery(
    'SELECT sum(seq_tup_read + idx_tup_fetch) AS count FROM pg_stat_user_tables WHERE relname = any($1)',
    [IMPORTED_TABLE_NAMES],
  );
  return Number(count);
}

it('reads a bounded number of rows for each imported row, in a database that was almost empty', async () => {
  const admin = await createAdmin(server);
  await importFile(admin, await createPortal(admin), buildRegister(20, '2098-01-01'));
  await freezeStatistics(server);
  // Makes the connection plan its foreign key checks while the tables are small.
  await importFile(admin, await createPortal(admin), buildRegister(20, '2099-01-01'));

  const newAdmin = await createAdmin(server);
  const portal = await createPortal(newAdmin);
  const creation = await importFile(newAdmin, portal, buildRegister(ROW_COUNT, '2098-01-01'));
  const renewal = await importFile(newAdmin, portal, buildRegister(ROW_COUNT, '2099-01-01'));

  expect([creation.created, renewal.updated]).toEqual([ROW_COUNT, ROW_COUNT]);
  const readsPerRow = (await countRowsRead()) / ROW_COUNT;
  expect(readsPerRow).toBeGreaterThan(1);
  expect(readsPerRow).toBeLessThan(MAX_READS_PER_ROW);
});

describe('the pending list of the company search index', () => {
  /** Empties the list too. */
  async function countPendingPages(): Promise<number> {
    await server.waitForJobs();
    const [{ count }] = await server.runQuery(
      "SELECT gin_clean_pending_list('companies_search_index') AS count",
    );
    return Number(count);
  }

  it('is merged by an import', async () => {
    const admin = await createAdmin(server);
    await importFile(admin, await createPortal(admin), buildRegister(20, '2098-01-01'));
    expect(await countPendingPages()).toBe(0);
  });

  it('is merged periodically', async () => {
    const admin = await createAdmin(server);
    await addSubcontractor(admin, await createPortal(admin));
    await server.runPeriodicJobs();
    expect(await countPendingPages()).toBe(0);
  });
});
