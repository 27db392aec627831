import type { CalendarDate } from '@toeboard/contracts';
import { dateIn, getItemKey } from '@toeboard/shared';
import { and, eq } from 'drizzle-orm';
import { matchActiveLinks, matchRenewablePortals } from '../access/renewal.access';
import type { Executor } from '../database/database';
import {
  organizations,
  portals,
  renewalRequests,
  subcontractors,
  type RenewalRequestRow,
} from '../database/schema';
import { loadRenewalTargets, type RenewalTarget } from './renewal-items';

export const LINK_TOKEN_PURPOSE = 'renewal-link';

interface ActiveRequest {
  request: RenewalRequestRow;
  orgId: string;
  organizationName: string;
  timeZone: string;
}

/** `items` holds only the request's items that are still outstanding. */
export interface LoadedLink extends ActiveRequest, RenewalTarget {
  today: CalendarDate;
}

/** Returns the request, or undefined unless its link works at `now`. */
export async function findActiveRequest(
  executor: Executor,
  requestId: string,
  now: Date,
): Promise<ActiveRequest | undefined> {
  const [row] = await executor
    .select({
      request: renewalRequests,
      orgId: organizations.id,
      organizationName: organizations.name,
      timeZone: organizations.timeZone,
    })
    .from(renewalRequests)
    .innerJoin(subcontractors, eq(subcontractors.id, renewalRequests.subcontractorId))
    .innerJoin(portals, eq(portals.id, subcontractors.portalId))
    .innerJoin(organizations, eq(organizations.id, portals.orgId))
    .where(and(eq(renewalRequests.id, requestId), matchActiveLinks(now), matchRenewablePortals()));
  return row;
}

/** Like `findActiveRequest`, with the company and the current state of the requested items. */
export async function loadLink(
  executor: Executor,
  requestId: string,
  now: Date,
): Promise<LoadedLink | undefined> {
  const active = await findActiveRequest(executor, requestId, now);
  if (!active) return undefined;
  const { request, orgId, timeZone } = active;
  const today = dateIn(timeZone, now);
  const isRequested = eq(subcontractors.id, request.subcontractorId);
  const [target] = await loadRenewalTargets(executor, { orgId, today }, isRequested);
  if (!target) return undefined;

  const requestedKeys = new Set(request.items.map(({ key }) => key));
  const items = target.items.filter((item) => requestedKeys.has(getItemKey(item)));
  return { ...active, ...target, today, items };
}
