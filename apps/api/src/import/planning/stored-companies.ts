import { eq, getTableColumns, sql } from 'drizzle-orm';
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
import { selectJson, selectJsonArray } from '../../database/select-json';

const SUBCONTRACTOR_COLUMNS = {
  id: subcontractors.id,
  portalId: subcontractors.portalId,
  companyId: subcontractors.companyId,
  customValues: subcontractors.customValues,
  suspension: subcontractors.suspension,
};
const WORKER_COLUMNS = { id: workers.id, name: workers.name, removedAt: workers.removedAt };
const RECORD_COLUMNS = {
  id: qualifications.id,
  typeId: qualifications.typeId,
  workerId: qualifications.workerId,
  number: qualifications.number,
  issuedOn: qualifications.issuedOn,
  expiresOn: qualifications.expiresOn,
  state: qualifications.state,
};

export type StoredRecord = Pick<QualificationRow, keyof typeof RECORD_COLUMNS>;

export interface StoredCompany {
  company: CompanyRow;
  /** Undefined if the company is not on the import's portal. */
  subcontractor: Pick<SubcontractorRow, keyof typeof SUBCONTRACTOR_COLUMNS> | undefined;
  /** Removed workers come first, so that a current one with the same name overrides them in a map. */
  workers: Pick<WorkerRow, keyof typeof WORKER_COLUMNS>[];
  records: StoredRecord[];
}

const COMPANY_FIELDS = {
  company: selectJson(getTableColumns(companies)),
  // Of every portal, because for a portal that is newer than its statistics the planner scans all its rows.
  portalRows: selectJsonArray(
    SUBCONTRACTOR_COLUMNS,
    sql`from ${subcontractors} where ${eq(subcontractors.companyId, companies.id)}`,
  ),
  workers: selectJsonArray(
    WORKER_COLUMNS,
    sql`from ${workers} where ${eq(workers.companyId, companies.id)}
      order by ${workers.removedAt}, ${workers.id}`,
  ),
  records: selectJsonArray(
    RECORD_COLUMNS,
    sql`from ${qualifications} where ${eq(qualifications.companyId, companies.id)}`,
  ),
};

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
  const rows = await executor
    .select(COMPANY_FIELDS)
    .from(companies)
    .where(sql`${companies.id} = any(${matchingIds})`);
  return new Map(
    rows.map(({ company, portalRows, workers, records }) => {
      const subcontractor = portalRows.find((row) => row.portalId === portalId);
      return [company.nameKey, { company, subcontractor, workers, records }];
    }),
  );
}
