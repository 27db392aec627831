import { and, eq, sql } from 'drizzle-orm';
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
  const rows = await executor
    .select({ company: companies, subcontractor: subcontractors })
    .from(companies)
    .leftJoin(
      subcontractors,
      and(eq(subcontractors.portalId, portalId), eq(subcontractors.companyId, companies.id)),
    )
    .where(
      and(eq(companies.orgId, orgId), sql`${companies.nameKey} = any(${sql.param(nameKeys)})`),
    );
  if (rows.length === 0) return new Map();

  const storedById = new Map<string, StoredCompany>(
    rows.map((row) => [row.company.id, { ...row, workers: [], records: [] }]),
  );
  const companyIds = [...storedById.keys()];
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
