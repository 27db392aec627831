import type { CalendarDate, Requirement } from '@toeboard/contracts';
import {
  buildRequirements,
  createRequiredTypeSelector,
  dateIn,
  evaluateCompliance,
  getNextChangeDate,
} from '@toeboard/shared';
import { and, eq, isNull, lte, type SQL } from 'drizzle-orm';
import { findCompanyViewers } from '../access/company-viewers';
import type { Change } from '../change/change';
import { publishToOrganization } from '../change/publish';
import { splitIntoBatches } from '../common/split-into-batches';
import { buildBulkUpdate } from '../database/bulk-update';
import { getSingleRow, pickChangedFields } from '../database/rows';
import {
  companies,
  organizations,
  qualifications,
  subcontractors,
  type QualificationRow,
  type SubcontractorRow,
} from '../database/schema';
import { matchAll, matchIds } from '../database/sql';
import { finishOnboarding } from '../onboarding/finish-onboarding';
import { loadRequirementRules } from '../qualification-type/qualification-type-queries';
import { selectApprovedRecords } from '../qualification/approved-records';
import { lockCompliance } from './compliance-lock';

const DERIVED_KEYS = [
  'requirements',
  'complianceStatus',
  'cleared',
  'expiringCount',
  'firstExpiryOn',
  'nextChangeOn',
] as const;
export type DerivedColumns = Pick<SubcontractorRow, (typeof DERIVED_KEYS)[number]>;

/** Bounds memory, and the time for which one batch blocks the event loop. */
const BATCH_SIZE = 2000;

const approvedRecords = selectApprovedRecords(
  matchAll(eq(qualifications.companyId, subcontractors.companyId), isNull(qualifications.workerId)),
);

/**
 * Recalculates the stored status of `companyIds` on all their portals, or of every company if it is
 * omitted, and tells open screens. Call it once, after the change has written the rule's inputs.
 */
export async function recalculateCompliance(
  change: Change,
  orgId: string,
  companyIds?: readonly string[],
): Promise<void> {
  // Not the request's date: one that began before midnight can get the lock after the date change.
  const { complianceDate } = await lockComplianceDate(change, orgId);
  if (!companyIds) {
    await updateDerivedColumns(change, orgId, complianceDate);
    return publishToOrganization(change, orgId, 'subcontractor');
  }
  await updateDerivedColumns(
    change,
    orgId,
    complianceDate,
    matchIds(subcontractors.companyId, companyIds),
  );
  await publishToCompanyViewers(change, companyIds);
}

/** Takes a company's `trade` and all of its own `records`. */
export type InitialColumnsDeriver = (
  trade: string | null,
  records: readonly QualificationRow[],
) => DerivedColumns;

/**
 * Returns a function that derives the status of a company before it joins its first portal, so that a
 * bulk insert writes each row once. With `updateOnboarding` it replaces `recalculateCompliance`, but
 * publishes nothing.
 */
export async function loadInitialColumnsDeriver(
  change: Change,
  { orgId, portalId }: { orgId: string; portalId: string },
): Promise<InitialColumnsDeriver> {
  const { complianceDate } = await lockComplianceDate(change, orgId);
  const selectRequiredTypes = createRequiredTypeSelector(
    await loadRequirementRules(change.tx, orgId),
  );
  return (trade, records) => {
    const types = selectRequiredTypes({ heldBy: 'company', portalId, trade });
    return deriveColumns({ suspension: null }, buildRequirements(types, records), complianceDate);
  };
}

/** Ends the organization's onboarding if one of `statuses` is its first green badge. */
export async function updateOnboarding(
  change: Change,
  orgId: string,
  statuses: readonly DerivedColumns[],
): Promise<void> {
  if (statuses.some(meetsRequirements)) await finishOnboarding(change, orgId);
}

/** Moves the stored statuses to the organization's current date. A zone change can move it backwards. */
export async function updateComplianceDate(change: Change, orgId: string): Promise<void> {
  const { complianceDate, timeZone } = await lockComplianceDate(change, orgId);
  const today = dateIn(timeZone, change.now);
  if (today === complianceDate) return;

  const isStale = today > complianceDate ? lte(subcontractors.nextChangeOn, today) : undefined;
  await updateDerivedColumns(change, orgId, today, isStale);
  await change.tx
    .update(organizations)
    .set({ complianceDate: today })
    .where(eq(organizations.id, orgId));
  await publishToOrganization(change, orgId, 'subcontractor');
}

/** Sends one event per portal, however many companies changed. */
export async function publishToCompanyViewers(
  change: Change,
  companyIds: readonly string[],
): Promise<void> {
  const userIdsByPortal = new Map<string, Set<string>>();
  for (const { portalId, userIds } of await findCompanyViewers(change.tx, companyIds)) {
    const portalUserIds = userIdsByPortal.get(portalId) ?? new Set();
    userIds.forEach((userId) => portalUserIds.add(userId));
    userIdsByPortal.set(portalId, portalUserIds);
  }
  for (const [portalId, userIds] of userIdsByPortal) {
    change.publishChanged({ portalId, userIds: [...userIds] }, 'subcontractor');
  }
}

async function lockComplianceDate(
  change: Change,
  orgId: string,
): Promise<{ complianceDate: CalendarDate; timeZone: string }> {
  await lockCompliance(change, orgId);
  const { id, complianceDate, timeZone } = organizations;
  return getSingleRow(
    await change.tx.select({ complianceDate, timeZone }).from(organizations).where(eq(id, orgId)),
  );
}

async function updateDerivedColumns(
  change: Change,
  orgId: string,
  date: CalendarDate,
  condition?: SQL,
): Promise<void> {
  const { tx } = change;
  const selectRequiredTypes = createRequiredTypeSelector(await loadRequirementRules(tx, orgId));
  const targets = await tx
    .select({ id: subcontractors.id })
    .from(subcontractors)
    .where(and(eq(subcontractors.orgId, orgId), condition));

  for (const batch of splitIntoBatches(targets, BATCH_SIZE)) {
    const ids = batch.map(({ id }) => id);
    const rows = await tx
      .select({ subcontractor: subcontractors, trade: companies.trade, records: approvedRecords })
      .from(subcontractors)
      .innerJoin(companies, eq(companies.id, subcontractors.companyId))
      .where(matchIds(subcontractors.id, ids));

    const updates = rows.flatMap(({ subcontractor, trade, records }) => {
      const { id, portalId, waivers } = subcontractor;
      const types = selectRequiredTypes({ heldBy: 'company', portalId, trade });
      const derived = deriveColumns(
        subcontractor,
        buildRequirements(types, records, waivers),
        date,
      );
      const hasChanged = Object.keys(pickChangedFields(subcontractor, derived)).length > 0;
      return hasChanged ? [{ id, ...derived }] : [];
    });
    if (updates.length > 0)
      await tx.execute(buildBulkUpdate(subcontractors, DERIVED_KEYS, updates));
    await updateOnboarding(change, orgId, updates);
  }
}

/** False for a company that is compliant only because nothing is required of it. */
function meetsRequirements({ complianceStatus, requirements }: DerivedColumns): boolean {
  return complianceStatus === 'compliant' && requirements.length > 0;
}

function deriveColumns(
  { suspension }: Pick<SubcontractorRow, 'suspension'>,
  requirements: Requirement[],
  date: CalendarDate,
): DerivedColumns {
  const { status, cleared, results } = evaluateCompliance({ requirements, suspension }, date);
  const expiringResults = results.filter((result) => result.status === 'expiring');
  return {
    requirements,
    complianceStatus: status,
    cleared,
    expiringCount: expiringResults.length,
    firstExpiryOn: expiringResults[0]?.endsOn ?? null,
    nextChangeOn: getNextChangeDate(requirements, date),
  };
}
