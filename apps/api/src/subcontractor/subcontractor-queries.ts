import type { Page, PageQuery, Subcontractor, SubcontractorQuery } from '@toeboard/contracts';
import type { PortalAction } from '@toeboard/shared';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { defineGrantQuery, type QueryContext } from '../access/grant-query';
import { matchVisibleSubcontractors, redactSubcontractor } from '../access/subcontractor.access';
import type { UserChange } from '../change/change';
import { lockCompliance } from '../compliance/compliance-lock';
import type { Executor } from '../database/database';
import { getPageValues, Keyset, mapPage, toItemPage, type PageValues } from '../database/keyset';
import { requireVisibleRow } from '../database/rows';
import {
  companies,
  subcontractors,
  workers,
  type CompanyRow,
  type SubcontractorRow,
} from '../database/schema';
import { selectJson } from '../database/select-json';
import { matchAll, matchSearch, selectScalar, type Operand } from '../database/sql';

export type SubcontractorWithCompany = SubcontractorRow & { company: CompanyRow };

const SUBCONTRACTOR_ORDER = new Keyset({
  cleared: subcontractors.cleared,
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
};

/**
 * Tests both copies of the name: `searchName` has the index that finds a rare term, and `sortName` saves
 * an ordered scan a join for each row. NULLIF keeps the planner from counting the selectivity twice.
 */
function matchCompanyName(q: Operand<string>): SQL {
  return matchAll(
    matchSearch(companies.searchName, q),
    sql`nullif(${matchSearch(subcontractors.sortName, q)}, false) is not null`,
  );
}

type SubcontractorFilter = Pick<SubcontractorQuery, 'q' | 'status' | 'cleared'> & { id?: string };

const findSubcontractors = defineGrantQuery(
  ({ executor, grant, placeholders }: QueryContext<SubcontractorFilter & PageValues>) => {
    const { id, q, status, cleared, rowLimit } = placeholders;
    return executor
      .select({
        item: selectJson(subcontractorColumns),
        sortValues: SUBCONTRACTOR_ORDER.sortValues,
      })
      .from(subcontractors)
      .innerJoin(companies, eq(companies.id, subcontractors.companyId))
      .where(
        and(
          matchVisibleSubcontractors(grant),
          id && eq(subcontractors.id, id),
          q && matchCompanyName(q),
          status && eq(subcontractors.complianceStatus, status),
          cleared && eq(subcontractors.cleared, cleared),
          SUBCONTRACTOR_ORDER.matchAfterCursor(placeholders),
        ),
      )
      .orderBy(...SUBCONTRACTOR_ORDER.orderBy)
      .limit(rowLimit);
  },
);

/** Returns the visible subcontractors that match `query`, redacted, by clearance, status and name. */
export async function querySubcontractors(
  executor: Executor,
  grant: Grant,
  { id, q, status, cleared, ...query }: SubcontractorFilter & PageQuery,
): Promise<Page<Subcontractor>> {
  const filter = { id, q: q || undefined, status, cleared };
  const rows = await findSubcontractors(executor, grant, { ...filter, ...getPageValues(query) });
  return mapPage(toItemPage(rows, query), (subcontractor) =>
    redactSubcontractor(subcontractor, grant.requirePortal(subcontractor.portalId).role),
  );
}

export async function getSubcontractor(
  executor: Executor,
  grant: Grant,
  id: string,
): Promise<Subcontractor> {
  const page = await querySubcontractors(executor, grant, { id, limit: 1 });
  return requireVisibleRow(page.items);
}

/** Checks an `id` from a request body. Throws `NotVisibleError` unless it is visible on `portalId`. */
export async function requireVisibleSubcontractor(
  { tx, grant }: UserChange,
  portalId: string,
  id: string,
): Promise<void> {
  const isVisible = matchVisibleSubcontractors(grant.restrictToPortal(portalId));
  requireVisibleRow(
    await tx
      .select({ id: subcontractors.id })
      .from(subcontractors)
      .where(and(eq(subcontractors.id, id), isVisible)),
  );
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
