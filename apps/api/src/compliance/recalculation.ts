import type { CalendarDate } from '@toeboard/contracts';
import { dateIn } from '@toeboard/shared';
import { eq, lte } from 'drizzle-orm';
import { findCompanyViewers } from '../access/company-viewers';
import type { Change } from '../change/change';
import { publishToOrganization } from '../change/publish';
import { getSingleRow } from '../database/rows';
import { organizations, subcontractors } from '../database/schema';
import { ComplianceCalculation } from './compliance-calculation';
import { lockCompliance } from './compliance-lock';

/** Takes the compliance lock, and starts a calculation for the date of the stored statuses. */
export async function startCalculation(
  change: Change,
  orgId: string,
): Promise<ComplianceCalculation> {
  // Not the request's date: one that began before midnight can get the lock after the date change.
  const { complianceDate } = await lockComplianceDate(change, orgId);
  return ComplianceCalculation.start(change, orgId, complianceDate);
}

/**
 * Recalculates the stored status of `companyIds` on all their portals, or of every company if it is
 * omitted, and tells open screens. Call it once, after the change has written the rule's inputs.
 */
export async function recalculateCompliance(
  change: Change,
  orgId: string,
  companyIds?: readonly string[],
): Promise<void> {
  const calculation = await startCalculation(change, orgId);
  if (companyIds) {
    await calculation.updateCompanies(companyIds);
    await publishToCompanyViewers(change, companyIds);
  } else {
    await calculation.updateOrganization();
    await publishToOrganization(change, orgId, 'subcontractor');
  }
  await calculation.updateOnboarding();
}

/** Moves the stored statuses to the organization's current date. A zone change can move it backwards. */
export async function updateComplianceDate(change: Change, orgId: string): Promise<void> {
  const { complianceDate, timeZone } = await lockComplianceDate(change, orgId);
  const today = dateIn(timeZone, change.now);
  if (today === complianceDate) return;

  const calculation = await ComplianceCalculation.start(change, orgId, today);
  const isStale = today > complianceDate ? lte(subcontractors.nextChangeOn, today) : undefined;
  await calculation.updateOrganization(isStale);
  await calculation.updateOnboarding();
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
