import type { CalendarDate, RenewalItem } from '@toeboard/contracts';
import {
  addDays,
  buildRenewalItems,
  CHASING_PERIOD_DAYS,
  compareItems,
  type ItemHolder,
  type UnresolvedRecord,
} from '@toeboard/shared';
import { and, eq, gte, isNull, not, sql, type SQL } from 'drizzle-orm';
import { groupBy } from '../common/group-by';
import type { Executor } from '../database/database';
import { companies, portals, qualifications, subcontractors, workers } from '../database/schema';
import { matchAny, matchIds } from '../database/sql';
import { loadRequirementRules } from '../qualification-type/qualification-type-queries';
import { matchHasSuccessor } from '../qualification/successor';
import { loadWorkers } from '../worker/worker-queries';

/** A company on one portal, with what it and its workers have yet to get approved there. */
export interface RenewalTarget {
  subcontractorId: string;
  portalId: string;
  companyId: string;
  companyName: string;
  contactEmail: string | null;
  items: RenewalItem[];
}

/** Returns the unresolved records of `companyIds`, keyed by the id of the worker or company that holds them. */
async function loadUnresolvedRecords(
  executor: Executor,
  companyIds: readonly string[],
  today: CalendarDate,
): Promise<Map<string, UnresolvedRecord[]>> {
  const { companyId, workerId, typeId, state, reason, sourcePortalId, createdAt } = qualifications;
  const isUnansweredRejection = and(
    eq(state, 'rejected'),
    gte(qualifications.reviewedAt, addDays(today, -CHASING_PERIOD_DAYS)),
    not(matchHasSuccessor(sql`successor.created_at > ${createdAt}`)),
  );
  const records = await executor
    .select({ companyId, workerId, typeId, state, reason, sourcePortalId })
    .from(qualifications)
    .where(
      and(matchIds(companyId, companyIds), matchAny(eq(state, 'pending'), isUnansweredRejection)),
    );
  return groupBy(records, (record) => record.workerId ?? record.companyId);
}

/** Loads the targets that satisfy `condition`, on `subcontractors`, `companies` or `portals`. It checks no access. */
export async function loadRenewalTargets(
  executor: Executor,
  { orgId, today }: { orgId: string; today: CalendarDate },
  condition: SQL | undefined,
): Promise<RenewalTarget[]> {
  const rows = await executor
    .select({
      subcontractorId: subcontractors.id,
      portalId: subcontractors.portalId,
      companyId: subcontractors.companyId,
      companyName: companies.name,
      contactEmail: companies.contactEmail,
      requirements: subcontractors.requirements,
    })
    .from(subcontractors)
    .innerJoin(companies, eq(companies.id, subcontractors.companyId))
    .innerJoin(portals, eq(portals.id, subcontractors.portalId))
    .where(and(eq(subcontractors.orgId, orgId), condition));
  if (rows.length === 0) return [];

  const subcontractorIds = rows.map((row) => row.subcontractorId);
  const companyIds = rows.map((row) => row.companyId);
  const { types } = await loadRequirementRules(executor, orgId);
  const recordsByHolder = await loadUnresolvedRecords(executor, companyIds, today);
  const currentWorkers = await loadWorkers(
    executor,
    orgId,
    and(matchIds(subcontractors.id, subcontractorIds), isNull(workers.removedAt)),
  );
  const workersBySubcontractor = groupBy(currentWorkers, (worker) => worker.subcontractorId);

  return rows.map(({ requirements, ...target }) => {
    const holders: ItemHolder[] = [
      { workerId: null, workerName: null, portalId: target.portalId, requirements },
      ...(workersBySubcontractor.get(target.subcontractorId) ?? []).map((worker) => ({
        workerId: worker.id,
        workerName: worker.name,
        portalId: worker.portalId,
        requirements: worker.requirements,
      })),
    ];
    const items = holders.flatMap((holder) => {
      const records = recordsByHolder.get(holder.workerId ?? target.companyId) ?? [];
      return buildRenewalItems(holder, types, records, today);
    });
    return { ...target, items: items.sort(compareItems) };
  });
}
