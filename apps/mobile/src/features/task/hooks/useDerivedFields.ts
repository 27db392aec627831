import type { Task, TaskFields } from '@toeboard/contracts';
import { useCache } from '../../../shared/api';
import { useMe } from '../../../shared/session';
import { defineOfflineDocuments } from '../../document/services/document-reads';
import { defineOfflineSubcontractors } from '../../subcontractor/services/subcontractor-reads';
import { useAssignees } from './useAssignees';

/** Returns a function that looks up, in cached data, the names that the server will return for `fields`. */
export function useDerivedFields(
  portalId: string,
): (fields: Partial<TaskFields>) => Promise<Partial<Task>> {
  const cache = useCache();
  const me = useMe();
  const { members, teams } = useAssignees(portalId);

  return async ({ assigneeUserId, assigneeTeamId, subcontractorId, documentId }) => {
    const derived: Partial<Task> = {};
    if (assigneeUserId || assigneeTeamId) {
      const team = teams.find(({ id }) => id === assigneeTeamId);
      const member = members.find(({ userId }) => userId === assigneeUserId);
      derived.assigneeUserId = assigneeUserId ?? null;
      derived.assigneeTeamId = assigneeTeamId ?? null;
      derived.assigneeName = team?.name ?? member?.displayName ?? null;
      derived.isAssignedToMyTeam = team?.memberIds.includes(me.id) ?? false;
    }
    if (subcontractorId !== undefined) {
      const subcontractors = await cache.peek(defineOfflineSubcontractors(portalId));
      derived.companyName =
        subcontractors?.find(({ id }) => id === subcontractorId)?.companyName ?? null;
    }
    if (documentId !== undefined) {
      const documents = await cache.peek(defineOfflineDocuments(portalId));
      derived.documentTitle = documents?.find(({ id }) => id === documentId)?.title ?? null;
    }
    return derived;
  };
}
