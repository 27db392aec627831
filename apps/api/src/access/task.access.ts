import { eq, type SQL } from 'drizzle-orm';
import { tasks, teamMembers } from '../database/schema';
import { matchAny, matchExisting } from '../database/sql';
import { STAFF_SEE_ALL } from './role-conditions';
import type { Viewer } from './viewer';

function matchAssignedTasks({ userId }: Viewer): SQL {
  return matchAny(
    eq(tasks.assigneeUserId, userId),
    matchExisting(
      teamMembers,
      eq(teamMembers.teamId, tasks.assigneeTeamId),
      eq(teamMembers.userId, userId),
    ),
  );
}

export function matchVisibleTasks(viewer: Viewer): SQL {
  return viewer.matchRoles(tasks.portalId, 'tasks', {
    ...STAFF_SEE_ALL,
    client: matchAssignedTasks(viewer),
    subcontractor: ({ subcontractorId }) => eq(tasks.subcontractorId, subcontractorId),
  });
}
