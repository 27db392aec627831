import type { QualificationType } from '@toeboard/contracts';
import { eq, type SQL } from 'drizzle-orm';
import type { qualificationTypes, trades } from '../database/schema';
import { SQL_FALSE } from '../database/sql';
import type { Grant } from './grant';

/** Types and trades are visible to admins, and to anyone on a portal with the Subcontractors module. */
export function matchVisibleRules(
  grant: Grant,
  table: typeof qualificationTypes | typeof trades,
): SQL {
  const hasAccess =
    grant.isAdmin || grant.portals.some(({ modules }) => modules.includes('subcontractors'));
  return hasAccess ? eq(table.orgId, grant.orgId) : SQL_FALSE;
}

/** Omits the ids of other portals. A type that only those require is optional for this user. */
export function redactQualificationType(type: QualificationType, grant: Grant): QualificationType {
  if (type.portalIds.length === 0) return type;
  const portalIds = type.portalIds.filter((id) =>
    grant.portals.some(({ portalId }) => portalId === id),
  );
  return { ...type, portalIds, required: type.required && portalIds.length > 0 };
}
