import type { Page, PageQuery, Subcontractor } from '@toeboard/contracts';
import type { PortalAction } from '@toeboard/shared';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { matchVisibleSubcontractors, redactSubcontractor } from '../access/subcontractor.access';
import type { UserChange } from '../change/change';
import { lockCompliance } from '../compliance/compliance-lock';
import type { Executor } from '../database/database';
import { Keyset, mapPage } from '../database/keyset';
import { requireVisibleRow } from '../database/rows';
import {
  companies,
  subcontractors,
  workers,
  type CompanyRow,
  type SubcontractorRow,
} from '../database/schema';
import { selectScalar } from '../database/sql';

export type SubcontractorWithCompany = SubcontractorRow & { company: CompanyRow };

const SUBCONTRACTOR_ORDER = new Keyset({
  complianceStatus: subcontractors.complianceStatus,
  sortName: subcontractors.sortName,
  id: subcontractors.id,
});

const subcontractorColumns = {
  id: subcontractors.id,
  portalId: subcontractors.portalId,
  companyId: subcontractors.companyId,
  companyName: companies.name,
  trade: companies.trade,
  contactEmail: companies.contactEmail,
  phone: companies.phone,
  customValues: subcontractors.customValues,
  complianceStatus: subcontractors.complianceStatus,
  cleared: subcontractors.cleared,
  requirements: subcontractors.requirements,
  waivers: subcontractors.waivers,
  suspension: subcontractors.suspension,
  workerCount: selectScalar<number>(sql`
    select count(*)::integer from ${workers}
    where ${workers.companyId} = ${subcontractors.companyId} and ${workers.removedAt} is null`),
  updatedAt: subcontractors.updatedAt,
  sortName: subcontractors.sortName,
};

/** Returns the visible subcontractors that satisfy `condition`, redacted, by status and then name. */
export async function querySubcontractors(
  executor: Executor,
  grant: Grant,
  condition: SQL | undefined,
  query: PageQuery,
): Promise<Page<Subcontractor>> {
  const rows = await executor
    .select(subcontractorColumns)
    .from(subcontractors)
    .innerJoin(companies, eq(companies.id, subcontractors.companyId))
    .where(
      and(
        matchVisibleSubcontractors(grant),
        condition,
        SUBCONTRACTOR_ORDER.matchAfterCursor(query),
      ),
    )
    .orderBy(...SUBCONTRACTOR_ORDER.orderBy)
    .limit(query.limit + 1);
  return mapPage(SUBCONTRACTOR_ORDER.toPage(rows, query), ({ sortName: _, ...subcontractor }) =>
    redactSubcontractor(subcontractor, grant.requirePortal(subcontractor.portalId).role),
  );
}

export async function getSubcontractor(
  executor: Executor,
  grant: Grant,
  id: string,
): Promise<Subcontractor> {
  const page = await querySubcontractors(executor, grant, eq(subcontractors.id, id), { limit: 1 });
  return requireVisibleRow(page.items);
}

/** Takes the compliance lock and loads a visible subcontractor. Throws unless the user may take `action` on it. */
export async function lockSubcontractor(
  change: UserChange,
  id: string,
  action: PortalAction,
): Promise<SubcontractorWithCompany> {
  const { tx, grant } = change;
  await lockCompliance(change, grant.orgId);
  const { subcontractor, company } = requireVisibleRow(
    await tx
      .select({ subcontractor: subcontractors, company: companies })
      .from(subcontractors)
      .innerJoin(companies, eq(companies.id, subcontractors.companyId))
      .where(and(eq(subcontractors.id, id), matchVisibleSubcontractors(grant))),
  );
  grant.requirePermission(subcontractor.portalId, action);
  return { ...subcontractor, company };
}
