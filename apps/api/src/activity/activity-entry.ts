import type { ActivityEntry } from '@toeboard/contracts';
import type { auditEntries } from '../database/schema';
import { ACTIVITY_KINDS } from './activity-kinds';

type EntryRow = typeof auditEntries.$inferSelect & {
  actorName: string | null;
  /** A visible subcontractor of the entry's company. */
  subcontractorId: string | null;
};

/** The audited fields that refer to another record. */
interface References {
  workerId?: string | null;
  targetType?: 'task' | 'document';
  targetId?: string;
}

function getTarget(row: EntryRow): ActivityEntry['target'] {
  const { resource, resourceId, subcontractorId } = row;
  if (!row.after) return null;
  const { workerId, targetType, targetId }: References = row.after;
  const company = subcontractorId
    ? ({ type: 'subcontractor', id: subcontractorId } as const)
    : null;
  switch (resource) {
    case 'task':
    case 'document':
      return { type: resource, id: resourceId };
    case 'comment':
      return targetType && targetId ? { type: targetType, id: targetId } : null;
    case 'subcontractor':
    case 'waiver':
      return { type: 'subcontractor', id: resourceId };
    case 'worker':
      return company && { ...company, workerId: resourceId };
    case 'qualification':
      return (
        company && { ...company, qualificationId: resourceId, workerId: workerId ?? undefined }
      );
    default:
      return company;
  }
}

/** Without a user, records and their evidence come from a renewal link. The server does the rest. */
function getAnonymousActorName({ resource, action }: EntryRow): string {
  const isSubmission =
    resource === 'qualification' || (resource === 'document' && action !== 'delete');
  return isSubmission ? 'Someone with a renewal link' : 'Toeboard';
}

export function toActivityEntry(row: EntryRow): ActivityEntry {
  const { category, describe } = ACTIVITY_KINDS[row.resource];
  const { text, detail } = describe({ ...row, isAboutActor: row.actorId === row.resourceId });
  return {
    id: row.id,
    at: row.at,
    category,
    portalId: row.portalId,
    actorName: row.actorName ?? getAnonymousActorName(row),
    text,
    detail: detail || null,
    target: getTarget(row),
  };
}
