import type { CalendarDate, Requirement } from '@toeboard/contracts';
import {
  buildRequirements,
  createRequiredTypeSelector,
  evaluateCompliance,
  getNextChangeDate,
} from '@toeboard/shared';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Change } from '../change/change';
import { splitIntoBatches } from '../common/split-into-batches';
import { buildBulkUpdate } from '../database/bulk-update';
import { runConcurrentBatches } from '../database/concurrent-batches';
import { pickChangedFields } from '../database/rows';
import {
  companies,
  qualifications,
  subcontractors,
  type QualificationRow,
  type SubcontractorRow,
} from '../database/schema';
import { selectJson } from '../database/select-json';
import { matchAll, matchIds, selectScalar } from '../database/sql';
import { finishOnboarding } from '../onboarding/finish-onboarding';
import { loadRequirementRules } from '../qualification-type/qualification-type-queries';
import { selectApprovedRecords } from '../qualification/approved-records';

const DERIVED_COLUMNS = {
  requirements: subcontractors.requirements,
  complianceStatus: subcontractors.complianceStatus,
  cleared: subcontractors.cleared,
  expiringCount: subcontractors.expiringCount,
  firstExpiryOn: subcontractors.firstExpiryOn,
  nextChangeOn: subcontractors.nextChangeOn,
};
type DerivedKey = keyof typeof DERIVED_COLUMNS;
const DERIVED_KEYS = Object.keys(DERIVED_COLUMNS) as DerivedKey[];
export type DerivedColumns = Pick<SubcontractorRow, DerivedKey>;

/** Bounds memory, and the time for which one batch blocks the event loop. */
const BATCH_SIZE = 500;

const CALCULATION_INPUT = selectJson({
  ...DERIVED_COLUMNS,
  id: subcontractors.id,
  portalId: subcontractors.portalId,
  waivers: subcontractors.waivers,
  suspension: subcontractors.suspension,
  trade: selectScalar<string | null>(
    sql`select ${companies.trade} from ${companies} where ${companies.id} = ${subcontractors.companyId}`,
  ),
  records: selectApprovedRecords(
    matchAll(
      eq(qualifications.companyId, subcontractors.companyId),
      isNull(qualifications.workerId),
    ),
  ),
});

/** False for a company that is compliant only because nothing is required of it. */
function meetsRequirements({ complianceStatus, requirements }: DerivedColumns): boolean {
  return complianceStatus === 'compliant' && requirements.length > 0;
}

/**
 * Derives the stored statuses of one organization for one date, with the rules loaded once. The caller
 * holds the compliance lock, calls `updateOnboarding` last, and publishes the events.
 */
export class ComplianceCalculation {
  private hasNewCompliantStatus = false;

  private constructor(
    private readonly change: Change,
    private readonly orgId: string,
    private readonly date: CalendarDate,
    private readonly selectRequiredTypes: ReturnType<typeof createRequiredTypeSelector>,
  ) {}

  static async start(
    change: Change,
    orgId: string,
    date: CalendarDate,
  ): Promise<ComplianceCalculation> {
    const rules = await loadRequirementRules(change.tx, orgId);
    return new ComplianceCalculation(change, orgId, date, createRequiredTypeSelector(rules));
  }

  /** For a company that is about to join its first portal, so that a bulk insert writes each row once. */
  deriveInitialColumns(
    portalId: string,
    trade: string | null,
    records: readonly QualificationRow[],
  ): DerivedColumns {
    const types = this.selectRequiredTypes({ heldBy: 'company', portalId, trade });
    const derived = this.deriveColumns(buildRequirements(types, records), null);
    this.hasNewCompliantStatus ||= meetsRequirements(derived);
    return derived;
  }

  /** Updates `companyIds`, which must be the organization's, on all their portals and as one batch. */
  updateCompanies(companyIds: readonly string[]): Promise<void> {
    // With a condition on `orgId`, the planner scans an organization that it believes is small.
    return this.updateBatch(matchIds(subcontractors.companyId, companyIds));
  }

  /** Updates the organization's subcontractors that satisfy `condition`, or all of them. */
  async updateOrganization(condition?: SQL): Promise<void> {
    const targets = await this.change.tx
      .select({ id: subcontractors.id })
      .from(subcontractors)
      .where(and(eq(subcontractors.orgId, this.orgId), condition));
    const ids = targets.map(({ id }) => id);
    await runConcurrentBatches(splitIntoBatches(ids, BATCH_SIZE), (batch) =>
      this.updateBatch(matchIds(subcontractors.id, batch)),
    );
  }

  /** Ends the organization's onboarding if this calculation gave its first compliant status. */
  async updateOnboarding(): Promise<void> {
    if (this.hasNewCompliantStatus) await finishOnboarding(this.change, this.orgId);
  }

  private async updateBatch(condition: SQL): Promise<void> {
    const { tx } = this.change;
    const rows = await tx.select({ row: CALCULATION_INPUT }).from(subcontractors).where(condition);
    const updates = rows.flatMap(({ row }) => {
      const { id, portalId, trade, records, waivers, suspension } = row;
      const types = this.selectRequiredTypes({ heldBy: 'company', portalId, trade });
      const derived = this.deriveColumns(buildRequirements(types, records, waivers), suspension);
      const hasChanged = Object.keys(pickChangedFields(row, derived)).length > 0;
      return hasChanged ? [{ id, ...derived }] : [];
    });
    if (updates.length === 0) return;
    this.hasNewCompliantStatus ||= updates.some(meetsRequirements);
    await tx.execute(buildBulkUpdate(subcontractors, DERIVED_KEYS, updates));
  }

  private deriveColumns(
    requirements: Requirement[],
    suspension: SubcontractorRow['suspension'],
  ): DerivedColumns {
    const { status, cleared, results } = evaluateCompliance(
      { requirements, suspension },
      this.date,
    );
    const expiringResults = results.filter((result) => result.status === 'expiring');
    return {
      requirements,
      complianceStatus: status,
      cleared,
      expiringCount: expiringResults.length,
      firstExpiryOn: expiringResults[0]?.endsOn ?? null,
      nextChangeOn: getNextChangeDate(requirements, this.date),
    };
  }
}
