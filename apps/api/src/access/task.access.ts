import type { PortalRole, TaskEventField } from '@toeboard/contracts';
import { eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  effectiveRoles,
  taskEvents,
  taskPhotos,
  tasks,
  taskScopes,
  teamMembers,
  type TaskScopeKind,
} from '../database/schema';
import { matchAll, matchAny, matchExisting } from '../database/sql';
import type { GrantOperand } from './grant-query';
import { matchVisibleUsers } from './member.access';
import { STAFF_SEE_ALL } from './role-conditions';
import type { Viewer } from './viewer';

/** Earlier texts, assignees and links can name another company, so guests do not get those events. */
const GUEST_EVENT_FIELDS: TaskEventField[] = [
  'status',
  'dueOn',
  'priority',
  'repeat',
  'photo',
  'reopenReason',
  'verifiedAt',
];

/** The kind of `taskScopes` rows that partition the tasks visible to each role. */
export const TASK_SCOPE_KINDS: Record<PortalRole, TaskScopeKind> = {
  manager: 'portal',
  member: 'portal',
  client: 'assignee',
  subcontractor: 'subcontractor',
};

/** `teamIdColumn` is one of the viewer's teams. */
export function matchOwnTeams({ userId }: Viewer, teamIdColumn: SQLWrapper): SQL {
  return sql`${teamIdColumn} = any(array(
    select ${teamMembers.teamId} from ${teamMembers} where ${teamMembers.userId} = ${userId}))`;
}

/** `assigneeIdColumn` is the viewer, or one of the viewer's teams. */
export function matchAssignee(viewer: Viewer, assigneeIdColumn: SQLWrapper): SQL {
  return matchAny(eq(assigneeIdColumn, viewer.userId), matchOwnTeams(viewer, assigneeIdColumn));
}

export function matchVisibleTasks(viewer: Viewer): SQL {
  return viewer.matchRoles(tasks.portalId, 'tasks', {
    ...STAFF_SEE_ALL,
    client: matchAssignee(viewer, tasks.assigneeId),
    subcontractor: ({ subcontractorId }) => eq(tasks.subcontractorId, subcontractorId),
  });
}

/** `kind` is a literal: as a parameter, its unknown selectivity makes PostgreSQL plan every call anew. */
export function matchScopeKind(kind: TaskScopeKind): SQL {
  return eq(taskScopes.kind, kind).inlineParams();
}

/** Matches the scopes that together contain each task of `matchVisibleTasks` exactly once. */
export function matchVisibleTaskScopes(viewer: Viewer): SQL {
  const matchKind = (role: PortalRole): SQL => matchScopeKind(TASK_SCOPE_KINDS[role]);
  return viewer.matchRoles(taskScopes.portalId, 'tasks', {
    manager: matchKind('manager'),
    member: matchKind('member'),
    client: matchAll(matchKind('client'), matchAssignee(viewer, taskScopes.scopeId)),
    subcontractor: ({ subcontractorId }) =>
      matchAll(matchKind('subcontractor'), eq(taskScopes.scopeId, subcontractorId)),
  });
}

export function matchVisibleTaskPhotos(viewer: Viewer): SQL {
  return matchExisting(tasks, eq(tasks.id, taskPhotos.taskId), matchVisibleTasks(viewer));
}

function restrictGuests(viewer: Viewer, guestCondition: SQL): SQL {
  return viewer.matchRoles(tasks.portalId, 'tasks', {
    ...STAFF_SEE_ALL,
    client: guestCondition,
    subcontractor: () => guestCondition,
  });
}

/** A condition on `taskEvents` joined with `tasks`. */
export function matchVisibleTaskEvents(viewer: Viewer): SQL {
  return matchAll(
    matchVisibleTasks(viewer),
    restrictGuests(viewer, inArray(taskEvents.field, GUEST_EVENT_FIELDS)),
  );
}

/** Matches the `users` whose names `grant` may see on the current `tasks` row. */
export function matchVisibleTaskUsers(grant: GrantOperand): SQL {
  return restrictGuests(
    grant,
    matchVisibleUsers(grant, eq(effectiveRoles.portalId, tasks.portalId)),
  );
}
