import type { CalendarDate, PortalModule, PortalRole } from '@toeboard/contracts';
import { can, isStaff, rolesFor, type PortalAction } from '@toeboard/shared';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import { ConflictError, ForbiddenError, NotVisibleError } from '../common/errors';
import { matchAll, matchAny, matchIds } from '../database/sql';
import type { IdOperand, RoleConditions, Viewer } from './viewer';

export interface PortalGrant {
  portalId: string;
  role: PortalRole;
  /** Set only for the `subcontractor` role, as is `companyId`. */
  subcontractorId: string | null;
  companyId: string | null;
  modules: PortalModule[];
  archived: boolean;
}

type GrantFields = Pick<
  Grant,
  'userId' | 'displayName' | 'orgId' | 'isAdmin' | 'timeZone' | 'today' | 'portals'
>;

function createArchivedError(): ConflictError {
  return new ConflictError('This portal is archived. Restore it to make changes.', 'archived');
}

interface PortalAccess extends Pick<PortalGrant, 'role' | 'modules'> {
  subcontractorId: IdOperand | null;
  companyId: IdOperand | null;
}

function selectCondition(portal: PortalAccess, roles: RoleConditions): SQL | undefined {
  const { role, subcontractorId, companyId } = portal;
  if (role !== 'subcontractor') return roles[role];
  if (!subcontractorId || !companyId) return undefined;
  return roles.subcontractor?.({ subcontractorId, companyId });
}

/** Implements `Viewer.matchRoles`. `matchPortals` matches the rows of portals that share a condition. */
export function matchPortalConditions<Portal extends PortalAccess>(
  portals: readonly Portal[],
  module: PortalModule | null,
  roles: RoleConditions,
  matchPortals: (portals: Portal[]) => SQL,
): SQL {
  const portalsByCondition = new Map<SQL, Portal[]>();
  for (const portal of portals) {
    if (module && !portal.modules.includes(module)) continue;
    const condition = selectCondition(portal, roles);
    if (!condition) continue;
    const matches = portalsByCondition.get(condition) ?? [];
    matches.push(portal);
    portalsByCondition.set(condition, matches);
  }
  return matchAny(
    ...[...portalsByCondition].map(([condition, matches]) =>
      matchAll(matchPortals(matches), condition),
    ),
  );
}

/** What one user may access in one organization. It is loaded for each request and never cached. */
export class Grant implements Viewer {
  readonly userId: string;
  readonly displayName: string;
  readonly orgId: string;
  readonly isAdmin: boolean;
  readonly timeZone: string;
  /** The current date in `timeZone`. */
  readonly today: CalendarDate;
  readonly portals: readonly PortalGrant[];

  constructor(fields: GrantFields) {
    this.userId = fields.userId;
    this.displayName = fields.displayName;
    this.orgId = fields.orgId;
    this.isAdmin = fields.isAdmin;
    this.timeZone = fields.timeZone;
    this.today = fields.today;
    this.portals = fields.portals;
  }

  /** Whether the user is an admin, or staff on any portal. */
  hasStaffRole(): boolean {
    return this.isAdmin || this.portals.some(({ role }) => isStaff(role));
  }

  /** Throws `NotVisibleError` unless the user has a role in the portal and `module` is enabled. */
  requirePortal(portalId: string, module?: PortalModule): PortalGrant {
    const portal = this.portals.find((candidate) => candidate.portalId === portalId);
    if (!portal || (module && !portal.modules.includes(module))) throw new NotVisibleError();
    return portal;
  }

  /** Like `requirePortal`, and throws 409 if the portal is archived. */
  requireWritablePortal(portalId: string, module?: PortalModule): PortalGrant {
    const portal = this.requirePortal(portalId, module);
    if (portal.archived) throw createArchivedError();
    return portal;
  }

  /** Like `requirePortal`, and throws 403 if the role lacks `action`, or 409 if archiving blocks it. */
  requirePermission(portalId: string, action: PortalAction, module?: PortalModule): PortalGrant {
    const portal = this.requirePortal(portalId, module);
    if (!rolesFor(action).includes(portal.role)) throw new ForbiddenError();
    if (!can(portal, action)) throw createArchivedError();
    return portal;
  }

  /** Returns a grant for one portal, which yields simpler SQL. Throws as `requirePortal` does. */
  restrictToPortal(portalId: string, module?: PortalModule): Grant {
    return new Grant({ ...this, portals: [this.requirePortal(portalId, module)] });
  }

  /** Returns a grant without archived portals, for lists that span portals. */
  restrictToActivePortals(): Grant {
    return new Grant({ ...this, portals: this.portals.filter((portal) => !portal.archived) });
  }

  matchRoles(portalIdColumn: SQLWrapper, module: PortalModule | null, roles: RoleConditions): SQL {
    return matchPortalConditions(this.portals, module, roles, (portals) =>
      matchIds(
        portalIdColumn,
        portals.map(({ portalId }) => portalId),
      ),
    );
  }
}
