import type {
  CalendarDate,
  Holder,
  Qualification,
  Resource,
  Subcontractor,
  Waiver,
} from '@toeboard/contracts';
import { addDays, type RequirementRules, type TypeRule } from '@toeboard/shared';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { Grant } from '../../access/grant';
import { matchVisibleSubcontractorHistory } from '../../access/report.access';
import { groupBy } from '../../common/group-by';
import type { Executor } from '../../database/database';
import { auditEntries } from '../../database/schema';
import { matchIds } from '../../database/sql';
import type {
  ApprovedRecord,
  ComplianceSource,
  SubcontractorState,
  WorkerState,
} from './compliance-source';

/** A resource's audited fields. `portalId` and `companyId` are set where that resource has them. */
interface Version<Fields> {
  id: string;
  portalId: string;
  companyId: string;
  fields: Fields;
}

type NameAndTrade = Pick<WorkerState, 'name' | 'trade'>;

type RecordFields = Pick<
  Qualification,
  'workerId' | 'typeId' | 'number' | 'issuedOn' | 'startsOn' | 'expiresOn' | 'state'
>;

const NO_REVIEW = { reviewedBy: null, reviewedAt: null, reviewerName: null, reason: null };

/** Rebuilds the state at the end of a past date from the audit log. */
export class HistoricalSource implements ComplianceSource {
  /** The first instant after the date. */
  private readonly cutoff: string;

  constructor(
    private readonly executor: Executor,
    private readonly grant: Grant,
    date: CalendarDate,
  ) {
    this.cutoff = fromZonedTime(addDays(date, 1), grant.timeZone).toISOString();
  }

  async loadRules(): Promise<RequirementRules> {
    const types = await this.loadVersions<TypeRule>('qualificationType');
    const trades = await this.loadVersions<{ name: string }>('trade');
    return {
      types: types.map(({ id, fields }) => ({ ...fields, id })),
      trades: trades.map(({ id, fields }) => ({ id, name: fields.name })),
    };
  }

  async loadSubcontractors(subcontractorId: string | undefined): Promise<SubcontractorState[]> {
    const isInScope = and(
      matchVisibleSubcontractorHistory(this.grant),
      subcontractorId ? eq(auditEntries.resourceId, subcontractorId) : undefined,
    );
    const subcontractors = await this.loadVersions<Pick<Subcontractor, 'companyId' | 'suspension'>>(
      'subcontractor',
      isInScope,
    );
    const companyIds = subcontractors.map(({ fields }) => fields.companyId);
    const companies = await this.loadCompanyVersions<NameAndTrade>('company', companyIds);
    // A waiver's `resourceId` is its subcontractor, so the type is part of its identity.
    const waivedTypeId = sql`coalesce(${auditEntries.after}, ${auditEntries.before}) ->> 'typeId'`;
    const waivers = await this.loadVersions<Waiver>('waiver', isInScope, [waivedTypeId]);

    const companiesById = new Map(companies.map(({ id, fields }) => [id, fields]));
    const waiversBySubcontractor = groupBy(waivers, ({ id }) => id);
    return subcontractors.flatMap(({ id, portalId, fields: { companyId, suspension } }) => {
      const company = companiesById.get(companyId);
      if (!company) return [];
      return {
        id,
        portalId,
        companyId,
        companyName: company.name,
        trade: company.trade,
        waivers: waiversBySubcontractor.get(id)?.map(({ fields }) => fields) ?? [],
        suspension,
      };
    });
  }

  async loadWorkers(companyIds: readonly string[]): Promise<WorkerState[]> {
    const workers = await this.loadCompanyVersions<NameAndTrade>('worker', companyIds);
    return workers.map(({ id, companyId, fields: { name, trade } }) => ({
      id,
      companyId,
      name,
      trade,
    }));
  }

  async loadApprovedRecords(
    companyIds: readonly string[],
    holder: Holder,
  ): Promise<ApprovedRecord[]> {
    const records = await this.loadCompanyVersions<RecordFields>('qualification', companyIds);
    return records.flatMap(({ companyId, fields }) => {
      const { workerId, typeId, state, startsOn, expiresOn } = fields;
      const heldBy: Holder = workerId ? 'worker' : 'company';
      if (state !== 'approved' || heldBy !== holder) return [];
      return { holderId: workerId ?? companyId, typeId, state, startsOn, expiresOn };
    });
  }

  async restoreRecords(records: Qualification[]): Promise<Qualification[]> {
    const companyIds = [...new Set(records.map(({ companyId }) => companyId))];
    const versions = await this.loadCompanyVersions<RecordFields>('qualification', companyIds);
    const fieldsById = new Map(versions.map(({ id, fields }) => [id, fields]));
    return records.flatMap((record) => {
      const fields = fieldsById.get(record.id);
      if (!fields) return [];
      const { number, issuedOn, startsOn, expiresOn, state } = fields;
      const restored = { ...record, number, issuedOn, startsOn, expiresOn, state };
      // If the state has changed since, the stored review and reason describe that later decision.
      return state === record.state ? restored : { ...restored, ...NO_REVIEW };
    });
  }

  private loadCompanyVersions<Fields>(
    resource: Resource,
    companyIds: readonly string[],
  ): Promise<Version<Fields>[]> {
    return this.loadVersions(resource, matchIds(auditEntries.companyId, companyIds));
  }

  /** Loads the last version before the cutoff of each resource that had not been deleted by then. */
  private async loadVersions<Fields>(
    resource: Resource,
    condition?: SQL,
    extraKeys: readonly SQL[] = [],
  ): Promise<Version<Fields>[]> {
    const keys = [auditEntries.resourceId, ...extraKeys];
    const versions = await this.executor
      .selectDistinctOn(keys, {
        id: auditEntries.resourceId,
        portalId: auditEntries.portalId,
        companyId: auditEntries.companyId,
        fields: auditEntries.after,
      })
      .from(auditEntries)
      .where(
        and(
          eq(auditEntries.orgId, this.grant.orgId),
          eq(auditEntries.resource, resource),
          lt(auditEntries.at, this.cutoff),
          condition,
        ),
      )
      .orderBy(...keys, desc(auditEntries.id));
    return versions.filter(({ fields }) => fields !== null) as Version<Fields>[];
  }
}
