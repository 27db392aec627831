import { isStaff } from '@toeboard/shared';
import { NotVisibleError } from '../common/errors';
import type { Grant } from './grant';

/** The roster and the log span every company of a portal, so only its staff may read them. */
export function requireGateAccess(grant: Grant, portalId: string): void {
  if (!isStaff(grant.requirePortal(portalId, 'subcontractors').role)) throw new NotVisibleError();
}
