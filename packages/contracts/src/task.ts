import { z } from 'zod';
import { calendarDateSchema, idSchema, instantSchema, optionalText, requiredText } from './fields';
import { storedFileSchema } from './file';
import { LIMITS } from './limits';
import { pageQuerySchema, searchPageQuerySchema } from './page';
import { teamMemberSchema } from './team';

export const MAX_TASK_PHOTOS = 20;

export const TASK_ERRORS = {
  assigneeRequired: 'Choose one person or one team',
  dueDateRequired: 'A repeating task needs a due date',
  actionDueDateRequired: 'A corrective action needs a due date',
  reopenReasonRequired: 'Say what is still wrong',
  tooManyPhotos: `A task holds at most ${MAX_TASK_PHOTOS} photos`,
  assigneeLacksAccess: 'A contact sees only tasks linked to their company. Link it first.',
} as const;

export const taskStatusSchema = z.enum(['open', 'in_progress', 'blocked', 'done', 'cancelled']);
export type TaskStatus = z.infer<typeof taskStatusSchema>;

export const taskPrioritySchema = z.enum(['low', 'normal', 'high']);
export type TaskPriority = z.infer<typeof taskPrioritySchema>;

export const taskRepeatSchema = z.enum(['weekly', 'monthly']);
export type TaskRepeat = z.infer<typeof taskRepeatSchema>;

const taskPhotoSchema = storedFileSchema.extend({ addedBy: idSchema });
export type TaskPhoto = z.infer<typeof taskPhotoSchema>;

const correctiveActionSchema = z.object({
  /** Null for a viewer who cannot see the source, as is `hazardId`. */
  inspectionId: idSchema.nullable(),
  /** The key of the failed item. Null if the source is a hazard report. */
  itemKey: z.string().nullable(),
  hazardId: idSchema.nullable(),
  /** The photos that the task had when it was raised or last reopened. They are not proof. */
  priorPhotoKeys: z.array(idSchema),
  completedBy: idSchema.nullable(),
  verifiedAt: instantSchema.nullable(),
  verifierName: z.string().nullable(),
  /** Why the action was last reopened. */
  reopenReason: z.string().nullable(),
});
export type CorrectiveAction = z.infer<typeof correctiveActionSchema>;

export const taskSchema = z.object({
  id: idSchema,
  portalId: idSchema,
  title: z.string(),
  description: z.string(),
  status: taskStatusSchema,
  priority: taskPrioritySchema,
  dueOn: calendarDateSchema.nullable(),
  repeat: taskRepeatSchema.nullable(),
  assigneeUserId: idSchema.nullable(),
  assigneeTeamId: idSchema.nullable(),
  /** Null for a guest who may not see that person, as is `creatorName`. */
  assigneeName: z.string().nullable(),
  /** True if the viewer is a member of the assigned team. */
  isAssignedToMyTeam: z.boolean(),
  subcontractorId: idSchema.nullable(),
  /** Null while the Subcontractors module is disabled. */
  companyName: z.string().nullable(),
  /** Null for a viewer who cannot open the document, as is `documentTitle`. */
  documentId: idSchema.nullable(),
  documentTitle: z.string().nullable(),
  photos: z.array(taskPhotoSchema),
  createdBy: idSchema,
  creatorName: z.string().nullable(),
  createdAt: instantSchema,
  completedAt: instantSchema.nullable(),
  /** When the task was completed or cancelled. */
  closedAt: instantSchema.nullable(),
  /** Null for an ordinary task. */
  correctiveAction: correctiveActionSchema.nullable(),
});
export type Task = z.infer<typeof taskSchema>;

export const taskDetailSchema = taskSchema.extend({
  /** The members of the assigned team who cannot see the task. Empty for guests. */
  membersWithoutAccess: z.array(teamMemberSchema),
});
export type TaskDetail = z.infer<typeof taskDetailSchema>;

export const taskFieldsSchema = z.object({
  title: requiredText(LIMITS.titleLength, 'Enter a title'),
  description: optionalText(LIMITS.messageLength),
  assigneeUserId: idSchema.nullable(),
  assigneeTeamId: idSchema.nullable(),
  dueOn: calendarDateSchema.nullable(),
  priority: taskPrioritySchema,
  repeat: taskRepeatSchema.nullable(),
  subcontractorId: idSchema.nullable(),
  documentId: idSchema.nullable(),
});
export type TaskFields = z.infer<typeof taskFieldsSchema>;

const photoKeysSchema = z.array(idSchema).max(MAX_TASK_PHOTOS, TASK_ERRORS.tooManyPhotos);
const ASSIGNEE_ISSUE = { path: ['assigneeUserId'], message: TASK_ERRORS.assigneeRequired };

function hasOneAssignee({ assigneeUserId, assigneeTeamId }: Partial<TaskFields>): boolean {
  return Boolean(assigneeUserId) !== Boolean(assigneeTeamId);
}

function omitsAssignee({ assigneeUserId, assigneeTeamId }: Partial<TaskFields>): boolean {
  return assigneeUserId === undefined && assigneeTeamId === undefined;
}

export const createTaskSchema = taskFieldsSchema
  .partial()
  .extend({
    id: idSchema.optional(),
    title: taskFieldsSchema.shape.title,
    photoKeys: photoKeysSchema.optional(),
  })
  .refine(hasOneAssignee, ASSIGNEE_ISSUE);
export type CreateTask = z.infer<typeof createTaskSchema>;

export const createItemActionSchema = createTaskSchema.safeExtend({ itemKey: z.string() });
export type CreateItemAction = z.infer<typeof createItemActionSchema>;

export const reopenReasonSchema = requiredText(500, TASK_ERRORS.reopenReasonRequired);

/** With `completedAt`, a request that was queued offline cannot verify a later completion. */
export const verifyActionSchema = z.object({ completedAt: instantSchema.optional() }).default({});
export type VerifyAction = z.infer<typeof verifyActionSchema>;

/**
 * Setting either assignee clears the other. Photos change by difference, so that the additions of
 * two offline users are both kept.
 */
export const updateTaskSchema = taskFieldsSchema
  .extend({
    status: taskStatusSchema,
    addPhotoKeys: photoKeysSchema,
    removePhotoKeys: photoKeysSchema,
    /** Required to reopen a corrective action, and otherwise ignored. */
    reopenReason: reopenReasonSchema,
  })
  .partial()
  .refine((patch) => omitsAssignee(patch) || hasOneAssignee(patch), ASSIGNEE_ISSUE);
export type UpdateTask = z.infer<typeof updateTaskSchema>;

const taskFilterSchema = z.enum(['mine', 'teams', 'all', 'overdue']);
export type TaskFilter = z.infer<typeof taskFilterSchema>;

export const taskQuerySchema = searchPageQuerySchema.extend({
  portalId: idSchema.optional(),
  subcontractorId: idSchema.optional(),
  filter: taskFilterSchema.default('all'),
  /** `closed` is done or cancelled. When omitted, closed tasks follow the open ones. */
  state: z.enum(['open', 'closed']).optional(),
});
export type TaskQuery = z.infer<typeof taskQuerySchema>;

export const actionQuerySchema = pageQuerySchema.extend({
  inspectionId: idSchema.optional(),
  hazardId: idSchema.optional(),
  /** `unresolved` is neither verified nor cancelled. */
  state: z.enum(['unresolved']).optional(),
});
export type ActionQuery = z.infer<typeof actionQuerySchema>;

const taskEventFieldSchema = z.enum([
  'title',
  'description',
  'assignee',
  'dueOn',
  'priority',
  'repeat',
  'subcontractorId',
  'documentId',
  'photo',
  'status',
  'reopenReason',
  'verifiedAt',
]);
export type TaskEventField = z.infer<typeof taskEventFieldSchema>;

export const taskEventSchema = z.object({
  id: z.number().int(),
  taskId: idSchema,
  actorId: idSchema,
  /** Null for a guest who may not see that person. */
  actorName: z.string().nullable(),
  field: taskEventFieldSchema,
  oldValue: z.string().nullable(),
  newValue: z.string().nullable(),
  /** The name of the record whose id is `newValue`, if the viewer may see it. */
  newLabel: z.string().nullable(),
  at: instantSchema,
});
export type TaskEvent = z.infer<typeof taskEventSchema>;
