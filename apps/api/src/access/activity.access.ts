import type { PortalModule, Resource } from '@toeboard/contracts';
import { eq, gt, sql, type SQL } from 'drizzle-orm';
import { auditEntries, documents, subcontractors } from '../database/schema';
import { matchAll, matchAny, matchExisting, SQL_FALSE, SQL_TRUE } from '../database/sql';
import type { PortalGrant } from './grant';

type EntryRule = (portal: PortalGrant) => SQL;

const matchNone: EntryRule = () => SQL_FALSE;
const matchOrganization: EntryRule = () => SQL_TRUE;
const matchPortal: EntryRule = ({ portalId }) => eq(auditEntries.portalId, portalId);

const matchPortalCompanies: EntryRule = ({ portalId }) =>
  matchExisting(
    subcontractors,
    eq(subcontractors.portalId, portalId),
    eq(subcontractors.companyId, auditEntries.companyId),
  );

/** A document with no file is visible only to its creator, so its entries appear with that file. */
function matchUploadedDocuments(): SQL {
  const { before, after, resourceId } = auditEntries;
  return matchAny(
    sql`coalesce(${after}, ${before}) ->> 'currentVersion' is distinct from '0'`,
    matchExisting(documents, eq(documents.id, resourceId), gt(documents.currentVersion, 0)),
  );
}

function requireModule(module: PortalModule, rule: EntryRule): EntryRule {
  return (portal) => (portal.modules.includes(module) ? rule(portal) : SQL_FALSE);
}

function matchCommentsOn(targetType: 'task' | 'document'): EntryRule {
  return (portal) =>
    matchAll(matchPortal(portal), sql`${auditEntries.after} ->> 'targetType' = ${targetType}`);
}

const PORTAL_ENTRY_RULES: Record<Resource, EntryRule> = {
  organization: matchNone,
  user: matchNone,
  team: matchNone,
  notification: matchNone,
  portal: matchPortal,
  member: matchPortal,
  invite: matchPortal,
  trade: requireModule('subcontractors', matchOrganization),
  qualificationType: requireModule('subcontractors', matchOrganization),
  company: requireModule('subcontractors', matchPortalCompanies),
  qualification: requireModule('subcontractors', matchPortalCompanies),
  worker: requireModule('subcontractors', matchPortalCompanies),
  subcontractor: requireModule('subcontractors', matchPortal),
  waiver: requireModule('subcontractors', matchPortal),
  gateCheck: requireModule('subcontractors', matchPortal),
  renewal: requireModule('subcontractors', matchPortal),
  import: requireModule('subcontractors', matchPortal),
  task: requireModule('tasks', matchPortal),
  document: requireModule('documents', matchPortal),
  comment: (portal) =>
    matchAny(
      requireModule('tasks', matchCommentsOn('task'))(portal),
      requireModule('documents', matchCommentsOn('document'))(portal),
    ),
  channel: requireModule('chat', matchPortal),
  message: requireModule('chat', matchPortal),
  template: requireModule('inspections', matchOrganization),
  inspection: requireModule('inspections', matchPortal),
  hazard: matchPortal,
};

/** The entries about `resource` that a manager of `portal` may read. Without `portal`, an admin's: all. */
export function matchVisibleEntries(
  orgId: string,
  portal: PortalGrant | undefined,
  resource: Resource,
): SQL {
  return matchAll(
    eq(auditEntries.orgId, orgId),
    eq(auditEntries.resource, resource),
    resource === 'document' ? matchUploadedDocuments() : undefined,
    portal && PORTAL_ENTRY_RULES[resource](portal),
  );
}
