import type { Resource } from '@toeboard/contracts';
import { findOrganizationUserIds, findViewerIds, type ViewerFilter } from '../access/recipients';
import type { Change } from './change';

/** Tells the open screens of every user of `orgId` to refetch `resource`. */
export async function publishToOrganization(
  change: Change,
  orgId: string,
  resource: Resource,
  id?: string,
): Promise<void> {
  const userIds = await findOrganizationUserIds(change.tx, orgId);
  change.publishChanged({ userIds }, resource, id);
}

/** Tells the open screens of the portal's users who pass `filter` to refetch `resource`. */
export async function publishToPortal(
  change: Change,
  { portalId, ...filter }: ViewerFilter & { portalId: string },
  resource: Resource,
  id?: string,
): Promise<void> {
  const userIds = await findViewerIds(change.tx, portalId, filter);
  change.publishChanged({ portalId, userIds }, resource, id);
}
