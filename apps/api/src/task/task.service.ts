import { Injectable } from '@nestjs/common';
import type { CreateTask, TaskDetail, UpdateTask } from '@toeboard/contracts';
import { getNextDueDate, getTaskSearchText, isTaskOpen } from '@toeboard/shared';
import { and, eq, isNull } from 'drizzle-orm';
import type { UserChange } from '../change/change';
import { getSingleRow, pickChangedFields } from '../database/rows';
import { tasks, teams, type TaskRow } from '../database/schema';
import { matchAny, matchExisting } from '../database/sql';
import { NotificationService, type NotificationInput } from '../notification/notification.service';
import { applyActionRules } from './corrective-action-rules';
import { matchUserWithAccess } from './task-columns';
import {
  findFieldChanges,
  getTrackedValues,
  recordTaskUpdates,
  type FieldChange,
} from './task-history';
import { lockTask, type LockedTask } from './task-lock';
import {
  buildAssignmentNotification,
  buildRepeatNotification,
  buildStatusNotifications,
} from './task-notifications';
import { TaskPhotoService } from './task-photo.service';
import { TaskQueryService } from './task-query.service';
import {
  authorizeUpdate,
  requireVisibleReferences,
  validateAssigneeAccess,
  validateRepeat,
} from './task-validation';
import { findTaskViewers, publishTask, type TaskViewer } from './task-viewers';

type TaskValues = Omit<typeof tasks.$inferInsert, 'orgId' | 'searchText' | 'createdAt'>;
type ColumnPatch = Omit<UpdateTask, 'addPhotoKeys' | 'removePhotoKeys' | 'reopenReason'>;

/** The assignee is one field: setting a user clears the team, and the reverse. */
function normalizeAssignee(patch: ColumnPatch): ColumnPatch {
  const { assigneeUserId = null, assigneeTeamId = null } = patch;
  return assigneeUserId || assigneeTeamId ? { ...patch, assigneeUserId, assigneeTeamId } : patch;
}

@Injectable()
export class TaskService {
  constructor(
    private readonly queries: TaskQueryService,
    private readonly photos: TaskPhotoService,
    private readonly notifications: NotificationService,
  ) {}

  async createTask(change: UserChange, portalId: string, input: CreateTask): Promise<TaskDetail> {
    const { grant, tx } = change;
    const { photoKeys, ...fields } = input;
    grant.requirePermission(portalId, 'task.create', 'tasks');
    validateRepeat(fields);
    await requireVisibleReferences(change, portalId, fields);

    const { task, viewers } = await this.insertTask(change, {
      ...fields,
      portalId,
      repeatAnchorOn: fields.dueOn,
      createdBy: grant.userId,
    });
    await this.photos.addPhotos(change, task.id, photoKeys);
    await this.sendNotifications(change, [buildAssignmentNotification(grant, task, viewers)]);
    return this.queries.getTask(grant, task.id, tx);
  }

  async updateTask(change: UserChange, taskId: string, patch: UpdateTask): Promise<TaskDetail> {
    const locked = await lockTask(change, taskId);
    const { task, permissions } = locked;
    authorizeUpdate(task, patch, permissions);

    const { addPhotoKeys, removePhotoKeys, reopenReason, ...columns } = patch;
    const photoChanges = [
      ...(await this.photos.removePhotos(change, taskId, permissions, removePhotoKeys)),
      ...(await this.photos.addPhotos(change, taskId, addPhotoKeys)),
    ];
    const changedColumns = pickChangedFields(task, normalizeAssignee(columns));
    if (photoChanges.length > 0 || Object.keys(changedColumns).length > 0) {
      await this.applyUpdate(change, locked, changedColumns, photoChanges, reopenReason);
    }
    return this.queries.getTask(change.grant, taskId, change.tx);
  }

  private async applyUpdate(
    change: UserChange,
    { task: before, correctiveAction }: LockedTask,
    patch: ColumnPatch,
    photoChanges: readonly FieldChange[],
    reopenReason: string | undefined,
  ): Promise<void> {
    const { grant, tx } = change;
    validateRepeat({ ...before, ...patch });
    await requireVisibleReferences(change, before.portalId, patch);
    const previousViewers = await findTaskViewers(tx, before);

    let after = await this.updateColumns(change, before, patch);
    if (patch.status === 'open') after = await this.replaceMissingAssignee(change, after);
    const isReassigned = after.assigneeId !== before.assigneeId;
    let viewers = previousViewers;
    if (isReassigned || after.subcontractorId !== before.subcontractorId) {
      viewers = await findTaskViewers(tx, after);
      validateAssigneeAccess(after, viewers);
    }

    const fieldChanges = [...photoChanges, ...findFieldChanges(before, after)];
    if (correctiveAction) {
      const update = { before, after, reopenReason, hasPhotoChanges: photoChanges.length > 0 };
      fieldChanges.push(...(await applyActionRules(change, correctiveAction, update)));
    }
    const needsVerification = correctiveAction !== null && patch.status === 'done';
    await recordTaskUpdates(change, [{ task: after, fieldChanges }]);
    publishTask(change, after, [...previousViewers, ...viewers]);
    await this.sendNotifications(change, [
      ...(isReassigned ? [buildAssignmentNotification(grant, after, viewers)] : []),
      ...(patch.status
        ? buildStatusNotifications(grant, after, viewers, { needsVerification })
        : []),
    ]);
    if (patch.status === 'done') await this.createNextOccurrence(change, after);
  }

  /** Stores `patch` and the columns that are derived from it. */
  private async updateColumns(
    change: UserChange,
    task: TaskRow,
    patch: ColumnPatch,
  ): Promise<TaskRow> {
    const patched = { ...task, ...patch };
    const rows = await change.tx
      .update(tasks)
      .set({
        ...patch,
        searchText: getTaskSearchText(patched),
        repeatAnchorOn: patch.dueOn || patch.repeat ? patched.dueOn : task.repeatAnchorOn,
        closedAt: isTaskOpen(patched) ? null : (task.closedAt ?? change.timestamp),
      })
      .where(eq(tasks.id, task.id))
      .returning();
    return getSingleRow(rows);
  }

  /** Assigns a reopened task to the actor if its user has lost access or its team was deleted. */
  private async replaceMissingAssignee(change: UserChange, task: TaskRow): Promise<TaskRow> {
    const hasAssignee = matchAny(
      matchUserWithAccess(tasks.assigneeUserId),
      matchExisting(teams, eq(teams.id, tasks.assigneeTeamId), isNull(teams.deletedAt)),
    );
    const matchCount = await change.tx.$count(tasks, and(eq(tasks.id, task.id), hasAssignee));
    if (matchCount > 0) return task;
    return this.updateColumns(change, task, {
      assigneeUserId: change.grant.userId,
      assigneeTeamId: null,
    });
  }

  /** A task that is reopened and completed again has its next occurrence already. */
  private async createNextOccurrence(change: UserChange, completed: TaskRow): Promise<void> {
    const { repeat, dueOn } = completed;
    if (!repeat || !dueOn || completed.nextTaskId) return;
    const { today } = change.grant;
    const repeatAnchorOn = completed.repeatAnchorOn ?? dueOn;
    const { task, viewers } = await this.insertTask(change, {
      portalId: completed.portalId,
      title: completed.title,
      description: completed.description,
      priority: completed.priority,
      assigneeUserId: completed.assigneeUserId,
      assigneeTeamId: completed.assigneeTeamId,
      subcontractorId: completed.subcontractorId,
      documentId: completed.documentId,
      createdBy: completed.createdBy,
      repeat,
      repeatAnchorOn,
      dueOn: getNextDueDate(repeat, repeatAnchorOn, dueOn > today ? dueOn : today),
    });
    await change.tx.update(tasks).set({ nextTaskId: task.id }).where(eq(tasks.id, completed.id));
    await this.sendNotifications(change, [buildRepeatNotification(task, viewers)]);
  }

  private async insertTask(
    change: UserChange,
    values: TaskValues,
  ): Promise<{ task: TaskRow; viewers: TaskViewer[] }> {
    const { tx, grant, timestamp } = change;
    const searchText = getTaskSearchText(values);
    const task = getSingleRow(
      await tx
        .insert(tasks)
        .values({ ...values, searchText, orgId: grant.orgId, createdAt: timestamp })
        .returning(),
    );
    const viewers = await findTaskViewers(tx, task);
    validateAssigneeAccess(task, viewers);
    change.recordAudit({
      resource: 'task',
      resourceId: task.id,
      portalId: task.portalId,
      label: task.title,
      after: getTrackedValues(task),
    });
    publishTask(change, task, viewers);
    return { task, viewers };
  }

  private sendNotifications(change: UserChange, inputs: NotificationInput[]): Promise<void> {
    return this.notifications.createNotifications(change, change.grant, inputs);
  }
}
