import {
  taskPrioritySchema,
  taskRepeatSchema,
  taskStatusSchema,
  type TaskEventField,
} from '@toeboard/contracts';
import { sql, type SQL } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { defineEnum, instant } from './columns';
import { files } from './file';
import { users } from './organization';
import { portals } from './portal';
import { teams } from './team';

export const taskStatus = defineEnum('task_status', taskStatusSchema);
export const taskPriority = defineEnum('task_priority', taskPrioritySchema);
export const taskRepeat = defineEnum('task_repeat', taskRepeatSchema);

/** Open tasks have a `sortKey` below this value, and closed tasks above it. */
export const CLOSED_SORT_KEY_BOUNDARY = 1_000_000;

/** The lowest `sortKey` of the open tasks due on `dueDate`. Each date has one key per priority. */
export function buildDueSortKey(dueDate: SQL): SQL {
  return sql`(${dueDate} - date '1900-01-01') * 3`;
}

const SORT_KEY = sql`case when closed_at is null
  then ${buildDueSortKey(sql`coalesce(due_on, date '2200-01-01')`)}
    + case priority when 'high' then 0 when 'normal' then 1 else 2 end
  else (extract(epoch from timestamptz '3000-01-01 00:00+00' - closed_at) * 1000)::bigint end`;

/** The foreign keys of `subcontractorId` and `documentId` are in migrations/0005_tasks.sql. */
export const tasks = pgTable(
  'tasks',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid().notNull(),
    portalId: uuid().notNull(),
    title: text().notNull(),
    description: text().notNull().default(''),
    /** `searchKey` of the title and the description. */
    searchText: text().notNull(),
    status: taskStatus().notNull().default('open'),
    priority: taskPriority().notNull().default('normal'),
    assigneeUserId: uuid(),
    assigneeTeamId: uuid(),
    assigneeId: uuid()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(assignee_user_id, assignee_team_id)`),
    dueOn: date(),
    repeat: taskRepeat(),
    /** The due date that a user last chose, from which later occurrences are counted. */
    repeatAnchorOn: date(),
    /** The occurrence that completing this task created. */
    nextTaskId: uuid().references((): AnyPgColumn => tasks.id),
    subcontractorId: uuid(),
    documentId: uuid(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
    closedAt: instant(),
    completedAt: instant().generatedAlwaysAs(sql`case when status = 'done' then closed_at end`),
    /**
     * Orders open tasks by due date and priority, then closed tasks, latest first. As one column, it
     * makes "overdue", "open" and "closed" ranges of the same index.
     */
    sortKey: bigint({ mode: 'number' }).notNull().generatedAlwaysAs(SORT_KEY),
  },
  (table) => [
    unique('tasks_portal_unique').on(table.portalId, table.id),
    // One index per kind of `taskScopes` row. `orgId` leads the first, so that the planner cannot
    // choose it for the other kinds and filter a whole portal.
    index('tasks_portal_order_index').on(
      table.orgId,
      table.portalId,
      table.sortKey,
      table.createdAt,
      table.id,
    ),
    index('tasks_assignee_order_index').on(
      table.assigneeId,
      table.portalId,
      table.sortKey,
      table.createdAt,
      table.id,
    ),
    index('tasks_subcontractor_order_index')
      .on(table.subcontractorId, table.portalId, table.sortKey, table.createdAt, table.id)
      .where(sql`${table.subcontractorId} is not null`),
    index('tasks_document_index')
      .on(table.documentId)
      .where(sql`${table.documentId} is not null`),
    index('tasks_search_index')
      .using('gin', table.searchText.op('gin_trgm_ops'))
      .with({ gin_pending_list_limit: 256 }),
    check(
      'tasks_one_assignee',
      sql`num_nonnulls(${table.assigneeUserId}, ${table.assigneeTeamId}) = 1`,
    ),
    check(
      'tasks_closed_at_matches_status',
      sql`(${table.status} in ('done', 'cancelled')) = (${table.closedAt} is not null)`,
    ),
    check('tasks_repeat_has_due_date', sql`${table.repeat} is null or ${table.dueOn} is not null`),
    foreignKey({
      name: 'tasks_portal_fk',
      columns: [table.orgId, table.portalId],
      foreignColumns: [portals.orgId, portals.id],
    }),
    foreignKey({
      name: 'tasks_assignee_user_fk',
      columns: [table.orgId, table.assigneeUserId],
      foreignColumns: [users.orgId, users.id],
    }),
    foreignKey({
      name: 'tasks_assignee_team_fk',
      columns: [table.orgId, table.assigneeTeamId],
      foreignColumns: [teams.orgId, teams.id],
    }),
  ],
);
export type TaskRow = typeof tasks.$inferSelect;

export type TaskScopeKind = 'portal' | 'assignee' | 'subcontractor';

/**
 * One row for each portal, assignee and subcontractor that has had a task in a portal, maintained by
 * triggers on `tasks`. Counts sum these rows, and lists read one index range for each.
 */
export const taskScopes = pgTable(
  'task_scopes',
  {
    portalId: uuid()
      .notNull()
      .references(() => portals.id),
    kind: text().$type<TaskScopeKind>().notNull(),
    /** The tasks' `portalId`, `assigneeId` or `subcontractorId`, according to `kind`. */
    scopeId: uuid().notNull(),
    openCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.portalId, table.kind, table.scopeId] })],
);

export const taskPhotos = pgTable(
  'task_photos',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    taskId: uuid()
      .notNull()
      .references(() => tasks.id),
    fileKey: uuid()
      .notNull()
      .references(() => files.fileKey),
    addedBy: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [
    unique('task_photos_file_unique').on(table.taskId, table.fileKey),
    index().on(table.fileKey),
  ],
);

export const taskEvents = pgTable(
  'task_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    taskId: uuid()
      .notNull()
      .references(() => tasks.id),
    actorId: uuid()
      .notNull()
      .references(() => users.id),
    field: text().$type<TaskEventField>().notNull(),
    oldValue: text(),
    newValue: text(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.taskId, table.id)],
);
