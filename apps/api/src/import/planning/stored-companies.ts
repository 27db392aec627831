import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/database';
import {
  companies,
  qualifications,
  subcontractors,
  workers,
  type CompanyRow,
  type QualificationRow,
  type SubcontractorRow,
  type WorkerRow,
} from '../../database/schema';
import { matchIds } from '../../database/sql';

export interface StoredCompany {
  company: CompanyRow;
  /** Null if the company is not on the import's portal. */
  subcontractor: SubcontractorRow | null;
  /** Removed workers come first, so that a current one with the same name overrides them in a map. */
  workers: Pick<WorkerRow, 'id' | 'name' | 'removedAt'>[];
  records: QualificationRow[];
}

/** Loads the organization's companies that have one of `nameKeys`, by that key. */
export async function loadStoredCompanies(
  executor: Executor,
  { orgId, portalId }: { orgId: string; portalId: string },
  nameKeys: readonly string[],
): Promise<Map<string, StoredCompany>> {
  // One lookup per key. With `= any(nameKeys)`, the planner scans an organization that it believes is small.
  const matchingIds = sql`array(
    select (
      select ${companies.id} from ${companies}
      where ${companies.orgId} = ${orgId} and ${companies.nameKey} = input_key
    ) from unnest(${sql.param(nameKeys)}::text[]) as input_key)`;
  const companyRows = await executor
    .select()
    .from(companies)
    .where(sql`${companies.id} = any(${matchingIds})`);
  if (companyRows.length === 0) return new Map();

  const storedById = new Map<string, StoredCompany>(
    companyRows.map((company) => [
      company.id,
      { company, subcontractor: null, workers: [], records: [] },
    ]),
  );
  const companyIds = [...storedById.keys()];
  // Filtered here, because for a portal that is newer than its statistics the planner scans all its rows.
  const subcontractorRows = await executor
    .select()
    .from(subcontractors)
    .where(matchIds(subcontractors.companyId, companyIds));
  for (const subcontractor of subcontractorRows) {
    const stored = storedById.get(subcontractor.companyId);
    if (stored && subcontractor.portalId === portalId) stored.subcontractor = subcontractor;
  }

  const workerRows = await executor
    .select({
      id: workers.id,
      companyId: workers.companyId,
      name: workers.name,
      removedAt: workers.removedAt,
    })
    .from(workers)
    .where(matchIds(workers.companyId, companyIds))
    .orderBy(workers.removedAt, workers.id);
  for (const worker of workerRows) storedById.get(worker.companyId)?.workers.push(worker);

  const recordRows = await executor
    .select()
    .from(qualifications)
    .where(matchIds(qualifications.companyId, companyIds));
  for (const record of recordRows) storedById.get(record.companyId)?.records.push(record);

  return new Map([...storedById.values()].map((stored) => [stored.company.nameKey, stored]));
}
