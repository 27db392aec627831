import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import type { Change } from '../src/change/change';
import { ChangeService } from '../src/change/change.service';
import { startCalculation } from '../src/compliance/recalculation';
import { loadStoredCompanies } from '../src/import/planning/stored-companies';
import { buildRegister, createAdmin, createPortal, importFile } from './support';
import { freezeStatistics, IMPORTED_TABLE_NAMES } from './support/planner-statistics';
import { setUpServer } from './support/source-server';

const server = await setUpServer();

const COMPANY_COUNT = 3000;
const LOOKUP_COUNT = 100;
/** A scan of the organization or of the portal makes it at least `COMPANY_COUNT / LOOKUP_COUNT`. */
const MAX_READS_PER_LOOKUP = 5;

async function importCompanies() {
  const admin = await createAdmin(server);
  const portal = await createPortal(admin);
  await importFile(admin, portal, buildRegister(COMPANY_COUNT, '2098-01-01'));
  return portal;
}

/** Returns the rows of `tableName` that `operation` reads, divided by `LOOKUP_COUNT`. */
function countReadsPerLookup(tableName: string, operation: (change: Change) => Promise<unknown>) {
  return server.app.get(ChangeService).runChange(async (change) => {
    // The view includes earlier transactions that this connection has not reported yet.
    async function countRowsRead(): Promise<number> {
      const { rows } = await change.tx.execute(sql`
        select seq_tup_read + idx_tup_fetch as count from pg_stat_xact_user_tables
        where relname = ${tableName}`);
      return Number(rows[0].count);
    }
    const initialCount = await countRowsRead();
    await operation(change);
    return ((await countRowsRead()) - initialCount) / LOOKUP_COUNT;
  });
}

describe('in an organization that is newer than the planner statistics', async () => {
  await importCompanies();
  await freezeStatistics(server);
  const portal = await importCompanies();
  const companies = await server.runQuery(
    `SELECT companies.id, companies.org_id, name_key
     FROM companies JOIN subcontractors ON company_id = companies.id
     WHERE portal_id = $1 LIMIT $2`,
    [portal.id, LOOKUP_COUNT],
  );
  const orgId = companies[0].org_id;

  it.each(IMPORTED_TABLE_NAMES)(
    'loadStoredCompanies reads only the matching %s',
    async (tableName) => {
      const nameKeys = companies.map((company) => company.name_key);
      const readsPerLookup = await countReadsPerLookup(tableName, ({ tx }) =>
        loadStoredCompanies(tx, { orgId, portalId: portal.id }, nameKeys),
      );
      expect(readsPerLookup).toBeGreaterThanOrEqual(1);
      expect(readsPerLookup).toBeLessThan(MAX_READS_PER_LOOKUP);
    },
  );

  it.each(IMPORTED_TABLE_NAMES)('updateCompanies reads only the matching %s', async (tableName) => {
    const readsPerLookup = await countReadsPerLookup(tableName, async (change) => {
      const calculation = await startCalculation(change, orgId);
      await calculation.updateCompanies(companies.map(({ id }) => id));
    });
    expect(readsPerLookup).toBeGreaterThanOrEqual(1);
    expect(readsPerLookup).toBeLessThan(MAX_READS_PER_LOOKUP);
  });
});
