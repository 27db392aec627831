import { Injectable } from '@nestjs/common';
import type { Page, PageQuery, Task, TaskDetail, TaskEvent, TaskQuery } from '@toeboard/contracts';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { defineGrantQuery, type QueryContext } from '../access/grant-query';
import { matchVisibleTaskEvents, matchVisibleTasks } from '../access/task.access';
import { Database, type Executor } from '../database/database';
import { getPageValues, Keyset, mapPage, toItemPage } from '../database/keyset';
import { requireVisibleRow } from '../database/rows';
import { taskEvents, tasks } from '../database/schema';
import { selectJson } from '../database/select-json';
import {
  redactDocumentId,
  selectAssigneeName,
  selectCompanyName,
  selectDocumentTitle,
  selectMembersWithoutAccess,
  selectTaskColumns,
  selectUserName,
} from './task-columns';
import { matchTaskPage, TASK_ORDER, type TaskValues, type TaskVariant } from './task-page';

const EVENT_ORDER = new Keyset({ id: taskEvents.id });

function selectEventLabel(grant: Grant): SQL<string | null> {
  const recordId = sql`${taskEvents.newValue}::uuid`;
  return sql`case ${taskEvents.field}
    when 'assignee' then ${selectAssigneeName(grant, recordId)}
    when 'subcontractorId' then ${selectCompanyName(grant, recordId)}
    when 'documentId' then ${selectDocumentTitle(grant, recordId)} end`;
}

const findTasks = defineGrantQuery(
  ({ executor, grant, placeholders, variant }: QueryContext<TaskValues, TaskVariant>) =>
    executor
      .select({ item: selectJson(selectTaskColumns(grant)), sortValues: TASK_ORDER.sortValues })
      .from(tasks)
      .where(matchTaskPage(grant, { ...placeholders, ...variant }))
      .orderBy(...TASK_ORDER.orderBy),
);

@Injectable()
export class TaskQueryService {
  constructor(private readonly database: Database) {}

  async listTasks(callerGrant: Grant, query: TaskQuery): Promise<Page<Task>> {
    const grant = query.portalId
      ? callerGrant.restrictToPortal(query.portalId, 'tasks')
      : callerGrant.restrictToActivePortals();
    const { q, subcontractorId, filter, state } = query;
    const values = { q: q || undefined, subcontractorId, ...getPageValues(query) };
    const variant = { filter, state, isSinglePortal: grant.portals.length === 1 };
    const rows = await findTasks(this.database.orm, grant, values, variant);
    return mapPage(toItemPage(rows, query), redactDocumentId);
  }

  async getTask(
    grant: Grant,
    taskId: string,
    executor: Executor = this.database.orm,
  ): Promise<TaskDetail> {
    const rows = await executor
      .select({
        ...selectTaskColumns(grant),
        membersWithoutAccess: selectMembersWithoutAccess(grant),
      })
      .from(tasks)
      .where(and(eq(tasks.id, taskId), matchVisibleTasks(grant)));
    return redactDocumentId(requireVisibleRow(rows));
  }

  /** Lists the task's history, oldest first. */
  async listEvents(grant: Grant, taskId: string, query: PageQuery): Promise<Page<TaskEvent>> {
    const { orm } = this.database;
    const isTask = eq(tasks.id, taskId);
    requireVisibleRow(
      await orm
        .select({ id: tasks.id })
        .from(tasks)
        .where(and(isTask, matchVisibleTasks(grant))),
    );
    const rows = await orm
      .select({
        ...getTableColumns(taskEvents),
        actorName: selectUserName(grant, taskEvents.actorId),
        newLabel: selectEventLabel(grant),
      })
      .from(taskEvents)
      .innerJoin(tasks, eq(tasks.id, taskEvents.taskId))
      .where(and(isTask, matchVisibleTaskEvents(grant), EVENT_ORDER.matchAfterCursor(query)))
      .orderBy(...EVENT_ORDER.orderBy)
      .limit(query.limit + 1);
    return EVENT_ORDER.toPage(rows, query);
  }
}
