import type { CalendarDate } from '@toeboard/contracts';
import { dateIn, getItemKey, isReminderDue, type ItemHistory } from '@toeboard/shared';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import { matchRenewablePortals } from '../access/renewal.access';
import type { Change } from '../change/change';
import { groupBy } from '../common/group-by';
import type { Executor } from '../database/database';
import {
  chasingPortals,
  companies,
  organizations,
  portals,
  renewalRequests,
  subcontractors,
  type RenewalRequestRow,
} from '../database/schema';
import { matchIds } from '../database/sql';
import { loadRenewalTargets, type RenewalTarget } from './renewal-items';
import { insertRequests, type NewRequest } from './request-writes';

type LatestRequest = Pick<RenewalRequestRow, 'email' | 'items' | 'requestedOn'> & {
  companyId: string;
};

/**
 * Returns the latest request of each of the companies' portals, oldest first. A request lists all
 * that was outstanding on its portal, so the earlier ones add nothing.
 */
function loadLatestRequests(
  executor: Executor,
  companyIds: readonly string[],
): Promise<LatestRequest[]> {
  const { email, items, requestedOn, createdAt } = renewalRequests;
  const latest = executor
    .select({ email, items, requestedOn, createdAt })
    .from(renewalRequests)
    .where(eq(renewalRequests.subcontractorId, subcontractors.id))
    .orderBy(desc(createdAt))
    .limit(1)
    .as('latest');
  return executor
    .select({
      companyId: subcontractors.companyId,
      email: latest.email,
      items: latest.items,
      requestedOn: latest.requestedOn,
    })
    .from(subcontractors)
    .crossJoinLateral(latest)
    .where(matchIds(subcontractors.companyId, companyIds))
    .orderBy(latest.createdAt);
}

/** Returns the history of each item key in `requests`, which are sorted oldest first. */
function buildItemHistories(requests: readonly LatestRequest[]): Map<string, ItemHistory> {
  const histories = new Map<string, ItemHistory>();
  for (const { items, requestedOn } of requests) {
    for (const { key, firstRequestedOn } of items)
      histories.set(key, { firstRequestedOn, lastRequestedOn: requestedOn });
  }
  return histories;
}

/**
 * Returns one company's reminder for `today`, if one is due. It goes through the portal with the
 * most due items. Items that only another portal requires stay due until the next run.
 */
function planReminder(
  targets: readonly RenewalTarget[],
  requests: readonly LatestRequest[],
  today: CalendarDate,
): NewRequest | undefined {
  const email = targets[0]?.contactEmail;
  if (!email || requests.some(({ requestedOn }) => requestedOn >= today)) return undefined;

  // A new contact has not seen what was sent to the previous address.
  const histories = buildItemHistories(requests.filter((request) => request.email === email));
  const [mostDue] = targets
    .map((target) => ({
      target,
      dueCount: target.items.filter((item) =>
        isReminderDue(item, histories.get(getItemKey(item)), today),
      ).length,
    }))
    .filter(({ dueCount }) => dueCount > 0)
    .sort((a, b) => b.dueCount - a.dueCount);
  return mostDue && { target: mostDue.target, email, histories };
}

/** Creates the automatic requests that are due today for `companyIds`, which the caller has locked. */
export async function createDueReminders(
  change: Change,
  orgId: string,
  companyIds: readonly string[],
): Promise<void> {
  const { tx } = change;
  const enabledPortals = await tx
    .select({ id: portals.id, timeZone: organizations.timeZone })
    .from(chasingPortals)
    .innerJoin(portals, eq(portals.id, chasingPortals.portalId))
    .innerJoin(organizations, eq(organizations.id, portals.orgId))
    .where(and(eq(portals.orgId, orgId), matchRenewablePortals()));
  if (!enabledPortals[0]) return;

  // Not the run's date: a run that is made up before 06:00 must count towards today's one e-mail.
  const today = dateIn(enabledPortals[0].timeZone, change.now);
  const actor = { orgId, userId: null, today };
  const portalIds = enabledPortals.map(({ id }) => id);
  const targets = await loadRenewalTargets(
    tx,
    actor,
    and(
      matchIds(subcontractors.portalId, portalIds),
      matchIds(subcontractors.companyId, companyIds),
      isNotNull(companies.contactEmail),
    ),
  );
  const requests = await loadLatestRequests(tx, companyIds);
  const requestsByCompany = groupBy(requests, ({ companyId }) => companyId);
  const reminders = [...groupBy(targets, ({ companyId }) => companyId)].flatMap(
    ([companyId, companyTargets]) =>
      planReminder(companyTargets, requestsByCompany.get(companyId) ?? [], today) ?? [],
  );
  await insertRequests(change, actor, 'automatic', reminders);
}
