import {
  MAX_TASK_PHOTOS,
  TASK_ERRORS,
  taskFieldsSchema,
  type Portal,
  type Task,
  type TaskFields,
} from '@toeboard/contracts';
import { can } from '@toeboard/shared';
import { z } from 'zod';
import { attachmentSchema } from '../../../shared/files';
import { omitUnchangedFields } from '../../../shared/ui';
import { findTaskAudience, type Assignees, type AudienceFields } from './task-audience';

const taskFormSchema = taskFieldsSchema
  .omit({ assigneeUserId: true, assigneeTeamId: true })
  .extend({
    /** A user's or a team's id. */
    assigneeId: z.string().min(1, TASK_ERRORS.assigneeRequired),
    photos: z.array(attachmentSchema).max(MAX_TASK_PHOTOS, TASK_ERRORS.tooManyPhotos),
  });
export type TaskFormValues = z.infer<typeof taskFormSchema>;

export const EMPTY_TASK_FORM: TaskFormValues = {
  title: '',
  description: '',
  assigneeId: '',
  dueOn: null,
  priority: 'normal',
  repeat: null,
  subcontractorId: null,
  documentId: null,
  photos: [],
};

export function canCreateTasks(portal: Portal): boolean {
  return portal.modules.includes('tasks') && can(portal, 'task.create');
}

function canAssigneeSeeTask(fields: AudienceFields, assignees: Assignees): boolean {
  const member = assignees.members.find(({ userId }) => userId === fields.assigneeId);
  return !member || findTaskAudience(fields, assignees).includes(member);
}

/** Repeats the server's checks, because a queued write would fail them only after the form has closed. */
export function createTaskFormSchema(
  assignees: Assignees,
  { isCorrectiveAction = false }: { isCorrectiveAction?: boolean } = {},
): typeof taskFormSchema {
  return taskFormSchema
    .refine(({ dueOn }) => !isCorrectiveAction || dueOn, {
      path: ['dueOn'],
      message: TASK_ERRORS.actionDueDateRequired,
    })
    .refine(({ repeat, dueOn }) => !repeat || dueOn, {
      path: ['dueOn'],
      message: TASK_ERRORS.dueDateRequired,
    })
    .refine((values) => canAssigneeSeeTask(values, assignees), {
      path: ['assigneeId'],
      message: TASK_ERRORS.assigneeLacksAccess,
    });
}

export function toFormValues(task: Task): TaskFormValues {
  const { assigneeUserId, assigneeTeamId, ...fields } = taskFieldsSchema.parse(task);
  return { ...fields, assigneeId: assigneeUserId ?? assigneeTeamId ?? '', photos: [] };
}

export function toTaskFields(
  { assigneeId, photos: _, ...fields }: TaskFormValues,
  { teams }: Assignees,
): TaskFields {
  return teams.some(({ id }) => id === assigneeId)
    ? { ...fields, assigneeUserId: null, assigneeTeamId: assigneeId }
    : { ...fields, assigneeUserId: assigneeId, assigneeTeamId: null };
}

export function buildTaskPatch(
  initialValues: TaskFormValues,
  values: TaskFormValues,
  assignees: Assignees,
): Partial<TaskFields> {
  return omitUnchangedFields(
    toTaskFields(values, assignees),
    toTaskFields(initialValues, assignees),
  );
}
