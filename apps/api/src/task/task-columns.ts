import type { CorrectiveAction, Task, TaskPhoto, TeamMember } from '@toeboard/contracts';
import { eq, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { matchVisibleDocuments } from '../access/document.access';
import type { GrantOperand } from '../access/grant-query';
import { matchVisibleHazards } from '../access/hazard.access';
import { matchVisibleInspections } from '../access/inspection.access';
import { candidateViewer } from '../access/recipients';
import { STAFF_SEE_ALL } from '../access/role-conditions';
import { matchVisibleSubcontractors } from '../access/subcontractor.access';
import { matchOwnTeams, matchVisibleTasks, matchVisibleTaskUsers } from '../access/task.access';
import {
  companies,
  correctiveActions,
  documents,
  effectiveRoles,
  files,
  hazards,
  inspections,
  subcontractors,
  taskPhotos,
  tasks,
  teamMembers,
  teams,
  users,
} from '../database/schema';
import { formatJsonField } from '../database/select-json';
import { matchAll, matchExisting, selectScalar } from '../database/sql';
import { selectTeamMembers } from '../team/team-columns';

/** The user in `userIdColumn` can see the current `tasks` row. */
export function matchUserWithAccess(userIdColumn: SQLWrapper): SQL {
  return matchExisting(
    effectiveRoles,
    eq(effectiveRoles.userId, userIdColumn),
    matchVisibleTasks(candidateViewer),
  );
}

export function selectUserName(grant: GrantOperand, userId: SQLWrapper): SQL<string | null> {
  return selectScalar(sql`
    select ${users.displayName} from ${users}
    where ${users.id} = ${userId} and ${matchVisibleTaskUsers(grant)}`);
}

export function selectAssigneeName(
  grant: GrantOperand,
  assigneeId: SQLWrapper,
): SQL<string | null> {
  return selectScalar(sql`coalesce(
    ${selectUserName(grant, assigneeId)},
    (select ${teams.name} from ${teams} where ${teams.id} = ${assigneeId}))`);
}

export function selectCompanyName(
  grant: GrantOperand,
  subcontractorId: SQLWrapper,
): SQL<string | null> {
  return selectScalar(sql`
    select (select ${companies.name} from ${companies} where ${companies.id} = ${subcontractors.companyId})
    from ${subcontractors}
    where ${subcontractors.id} = ${subcontractorId} and ${matchVisibleSubcontractors(grant)}`);
}

export function selectDocumentTitle(
  grant: GrantOperand,
  documentId: SQLWrapper,
): SQL<string | null> {
  return selectScalar(sql`
    select ${documents.title} from ${documents}
    where ${documents.id} = ${documentId} and ${matchVisibleDocuments(grant)}`);
}

export function selectMembersWithoutAccess(grant: GrantOperand): SQL<TeamMember[]> {
  return selectTeamMembers(
    tasks.assigneeTeamId,
    matchAll(
      grant.matchRoles(tasks.portalId, 'tasks', STAFF_SEE_ALL),
      not(matchUserWithAccess(teamMembers.userId)),
    ),
  );
}

const PHOTOS = selectScalar<TaskPhoto[]>(sql`
  select coalesce(json_agg((
    select json_build_object(
      'fileKey', ${files.fileKey}, 'fileName', ${files.fileName}, 'mimeType', ${files.mimeType},
      'sizeBytes', ${files.sizeBytes}, 'addedBy', ${taskPhotos.addedBy})
    from ${files} where ${files.fileKey} = ${taskPhotos.fileKey}
  ) order by ${taskPhotos.id}), '[]')
  from ${taskPhotos} where ${taskPhotos.taskId} = ${tasks.id}`);

function selectCorrectiveAction(grant: GrantOperand): SQL<CorrectiveAction | null> {
  const action = correctiveActions;
  return selectScalar(sql`
    select json_build_object(
      'inspectionId', (select ${inspections.id} from ${inspections}
        where ${inspections.id} = ${action.inspectionId} and ${matchVisibleInspections(grant)}),
      'hazardId', (select ${hazards.id} from ${hazards}
        where ${hazards.id} = ${action.hazardId} and ${matchVisibleHazards(grant)}),
      'itemKey', ${action.itemKey}, 'priorPhotoKeys', ${action.priorPhotoKeys},
      'completedBy', ${action.completedBy}, 'reopenReason', ${action.reopenReason},
      'verifiedAt', ${formatJsonField(action.verifiedAt)},
      'verifierName', ${selectUserName(grant, action.verifiedBy)})
    from ${action} where ${action.taskId} = ${tasks.id}`);
}

const STORED_COLUMNS = {
  id: tasks.id,
  portalId: tasks.portalId,
  title: tasks.title,
  description: tasks.description,
  status: tasks.status,
  priority: tasks.priority,
  dueOn: tasks.dueOn,
  repeat: tasks.repeat,
  assigneeUserId: tasks.assigneeUserId,
  assigneeTeamId: tasks.assigneeTeamId,
  subcontractorId: tasks.subcontractorId,
  documentId: tasks.documentId,
  createdBy: tasks.createdBy,
  createdAt: tasks.createdAt,
  completedAt: tasks.completedAt,
  closedAt: tasks.closedAt,
};

type ComputedField = Exclude<keyof Task, keyof typeof STORED_COLUMNS>;
type TaskColumns = typeof STORED_COLUMNS & { [Field in ComputedField]: SQL<Task[Field]> };

/** Selects a `Task` as `grant` may see it. Pass each row to `redactDocumentId`. */
export function selectTaskColumns(grant: GrantOperand): TaskColumns {
  return {
    ...STORED_COLUMNS,
    assigneeName: selectAssigneeName(grant, tasks.assigneeId),
    isAssignedToMyTeam: selectIsAssignedToMyTeam(grant),
    companyName: selectCompanyName(grant, tasks.subcontractorId),
    documentTitle: selectDocumentTitle(grant, tasks.documentId),
    photos: PHOTOS,
    correctiveAction: selectCorrectiveAction(grant),
    creatorName: selectUserName(grant, tasks.createdBy),
  };
}

export function selectIsAssignedToMyTeam(grant: GrantOperand): SQL<boolean> {
  return selectScalar(matchOwnTeams(grant, tasks.assigneeId));
}

/** A document that the viewer cannot open has no title, and must look like no link at all. */
export function redactDocumentId<Row extends Task>(task: Row): Row {
  return task.documentTitle === null ? { ...task, documentId: null } : task;
}
