import type { Holder, Qualification, Requirement } from '@toeboard/contracts';
import type { RequirementRules } from '@toeboard/shared';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Grant } from '../../access/grant';
import { matchVisibleSubcontractors } from '../../access/subcontractor.access';
import type { Executor } from '../../database/database';
import { companies, qualifications, subcontractors, workers } from '../../database/schema';
import { matchIds } from '../../database/sql';
import { loadRequirementRules } from '../../qualification-type/qualification-type-queries';
import type {
  ApprovedRecord,
  ComplianceSource,
  SubcontractorState,
  WorkerState,
} from './compliance-source';

export class CurrentSource implements ComplianceSource {
  constructor(
    private readonly executor: Executor,
    private readonly grant: Grant,
  ) {}

  loadRules(): Promise<RequirementRules> {
    return loadRequirementRules(this.executor, this.grant.orgId);
  }

  loadSubcontractors(id: string | undefined): Promise<SubcontractorState[]> {
    return this.executor
      .select({
        id: subcontractors.id,
        portalId: subcontractors.portalId,
        companyId: subcontractors.companyId,
        companyName: companies.name,
        trade: companies.trade,
        waivers: subcontractors.waivers,
        suspension: subcontractors.suspension,
      })
      .from(subcontractors)
      .innerJoin(companies, eq(companies.id, subcontractors.companyId))
      .where(
        and(matchVisibleSubcontractors(this.grant), id ? eq(subcontractors.id, id) : undefined),
      );
  }

  loadWorkers(companyIds: readonly string[]): Promise<WorkerState[]> {
    const { id, companyId, name, trade, removedAt } = workers;
    return this.executor
      .select({ id, companyId, name, trade })
      .from(workers)
      .where(and(matchIds(companyId, companyIds), isNull(removedAt)));
  }

  loadApprovedRecords(companyIds: readonly string[], holder: Holder): Promise<ApprovedRecord[]> {
    const { companyId, workerId, typeId, state, startsOn, expiresOn } = qualifications;
    const holderId = sql<string>`coalesce(${workerId}, ${companyId})`;
    return this.executor
      .select({ holderId, typeId, state, startsOn, expiresOn })
      .from(qualifications)
      .where(
        and(
          matchIds(companyId, companyIds),
          holder === 'worker' ? isNotNull(workerId) : isNull(workerId),
          eq(state, 'approved'),
        ),
      );
  }

  async loadStoredRequirements(ids: readonly string[]): Promise<Map<string, Requirement[]>> {
    const rows = await this.executor
      .select({ id: subcontractors.id, requirements: subcontractors.requirements })
      .from(subcontractors)
      .where(matchIds(subcontractors.id, ids));
    return new Map(rows.map(({ id, requirements }) => [id, requirements]));
  }

  restoreRecords(records: Qualification[]): Promise<Qualification[]> {
    return Promise.resolve(records);
  }
}
