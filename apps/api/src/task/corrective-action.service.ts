import { Injectable } from '@nestjs/common';
import type {
  ActionQuery,
  CreateTask,
  Page,
  Task,
  TaskDetail,
  VerifyAction,
} from '@toeboard/contracts';
import { and, eq, isNull, ne } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { matchVisibleTasks } from '../access/task.access';
import type { UserChange } from '../change/change';
import { ConflictError, ForbiddenError } from '../common/errors';
import { Database, type Executor } from '../database/database';
import { Keyset, mapPage } from '../database/keyset';
import { correctiveActions, tasks } from '../database/schema';
import { NotificationService } from '../notification/notification.service';
import { validateActionFields } from './corrective-action-rules';
import { redactDocumentId, selectTaskColumns } from './task-columns';
import { recordTaskUpdates } from './task-history';
import { lockTask } from './task-lock';
import { buildVerifiedNotification } from './task-notifications';
import { TaskQueryService } from './task-query.service';
import { findTaskViewers, publishTask } from './task-viewers';
import { TaskService } from './task.service';

const ACTION_ORDER = new Keyset({ createdAt: tasks.createdAt, id: tasks.id });
const IS_UNRESOLVED = and(isNull(correctiveActions.verifiedAt), ne(tasks.status, 'cancelled'));

type ActionSource = { portalId: string } & (
  { inspectionId: string; itemKey: string } | { hazardId: string }
);

@Injectable()
export class CorrectiveActionService {
  constructor(
    private readonly database: Database,
    private readonly taskService: TaskService,
    private readonly queries: TaskQueryService,
    private readonly notifications: NotificationService,
  ) {}

  /** Oldest first. Empty while the Tasks module is disabled. */
  async listActions(
    callerGrant: Grant,
    portalId: string,
    query: ActionQuery,
    executor: Executor = this.database.orm,
  ): Promise<Page<Task>> {
    const grant = callerGrant.restrictToPortal(portalId);
    const rows = await executor
      .select(selectTaskColumns(grant))
      .from(correctiveActions)
      .innerJoin(tasks, eq(tasks.id, correctiveActions.taskId))
      .where(
        and(
          eq(correctiveActions.portalId, portalId),
          matchVisibleTasks(grant),
          query.inspectionId ? eq(correctiveActions.inspectionId, query.inspectionId) : undefined,
          query.hazardId ? eq(correctiveActions.hazardId, query.hazardId) : undefined,
          query.state === 'unresolved' ? IS_UNRESOLVED : undefined,
          ACTION_ORDER.matchAfterCursor(query),
        ),
      )
      .orderBy(...ACTION_ORDER.orderBy)
      .limit(query.limit + 1);
    return mapPage(ACTION_ORDER.toPage(rows, query), redactDocumentId);
  }

  /** The caller checks access to `source`. */
  async createAction(
    change: UserChange,
    source: ActionSource,
    input: CreateTask,
  ): Promise<TaskDetail> {
    const { tx, grant } = change;
    validateActionFields(input);
    const { id } = await this.taskService.createTask(change, source.portalId, input);
    await tx
      .insert(correctiveActions)
      .values({ ...source, taskId: id, priorPhotoKeys: input.photoKeys ?? [] });
    return this.queries.getTask(grant, id, tx);
  }

  /** Verifying a verified action succeeds and changes nothing. */
  async verifyAction(change: UserChange, taskId: string, input: VerifyAction): Promise<TaskDetail> {
    const { tx, grant, timestamp } = change;
    const { task, correctiveAction, permissions } = await lockTask(change, taskId);
    if (!permissions.canReopen) {
      throw new ForbiddenError('Only a manager or its creator can verify work, and not their own.');
    }
    if (!correctiveAction || task.status !== 'done') {
      throw new ConflictError('Only a corrective action that is done can be verified.');
    }
    if (input.completedAt && input.completedAt !== task.completedAt) {
      throw new ConflictError('This action was done again since you saw it. Check the new proof.');
    }
    if (correctiveAction.verifiedAt) return this.queries.getTask(grant, taskId, tx);

    await tx
      .update(correctiveActions)
      .set({ verifiedBy: grant.userId, verifiedAt: timestamp })
      .where(eq(correctiveActions.taskId, taskId));
    await recordTaskUpdates(change, [
      { task, fieldChanges: [{ field: 'verifiedAt', oldValue: null, newValue: timestamp }] },
    ]);
    const viewers = await findTaskViewers(tx, task);
    publishTask(change, task, viewers);
    await this.notifications.createNotifications(change, grant, [
      buildVerifiedNotification(grant, task, viewers),
    ]);
    return this.queries.getTask(grant, taskId, tx);
  }
}
