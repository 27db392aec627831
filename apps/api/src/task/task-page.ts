import type { TaskQuery } from '@toeboard/contracts';
import { eq, gt, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { GrantOperand, GrantTemplate } from '../access/grant-query';
import { EVERYONE_SEES_ALL } from '../access/role-conditions';
import {
  matchOwnTeams,
  matchScopeKind,
  matchVisibleTasks,
  matchVisibleTaskScopes,
  TASK_SCOPE_KINDS,
} from '../access/task.access';
import { Keyset, type PageValues } from '../database/keyset';
import type { Placeholders } from '../database/prepared-query';
import {
  buildDueSortKey,
  CLOSED_SORT_KEY_BOUNDARY,
  tasks,
  taskScopes,
  type TaskScopeKind,
} from '../database/schema';
import { matchAll, matchSearch, SQL_FALSE } from '../database/sql';

export const TASK_ORDER = new Keyset({
  sortKey: tasks.sortKey,
  createdAt: tasks.createdAt,
  id: tasks.id,
});

export const TASK_STATE_CONDITIONS = {
  open: lt(tasks.sortKey, CLOSED_SORT_KEY_BOUNDARY),
  closed: gt(tasks.sortKey, CLOSED_SORT_KEY_BOUNDARY),
};

export type TaskValues = Pick<TaskQuery, 'q' | 'subcontractorId'> & PageValues;
export type TaskVariant = Pick<TaskQuery, 'filter' | 'state'> & { isSinglePortal: boolean };
type TaskQueryTemplate = Placeholders<TaskValues> & TaskVariant;

interface ScopeSelection {
  kinds: TaskScopeKind[];
  /** A condition on `taskScopes`. */
  condition: SQL;
}

function matchAssigneeFilter(
  grant: GrantTemplate,
  { filter }: TaskQueryTemplate,
  column: SQLWrapper,
): SQL | undefined {
  if (filter === 'mine') return eq(column, grant.userId);
  return filter === 'teams' ? matchOwnTeams(grant, column) : undefined;
}

/** Returns the narrowest scopes that contain every result of `query`. */
function selectScopes(grant: GrantTemplate, query: TaskQueryTemplate): ScopeSelection {
  const isInPortals = grant.matchRoles(taskScopes.portalId, 'tasks', EVERYONE_SEES_ALL);
  if (query.subcontractorId) {
    const condition = matchAll(isInPortals, eq(taskScopes.scopeId, query.subcontractorId));
    return { kinds: ['subcontractor'], condition };
  }
  const isAssignee = matchAssigneeFilter(grant, query, taskScopes.scopeId);
  if (isAssignee) return { kinds: ['assignee'], condition: matchAll(isInPortals, isAssignee) };

  const kinds = new Set(grant.roles.map((role) => TASK_SCOPE_KINDS[role]));
  return { kinds: [...kinds], condition: matchVisibleTaskScopes(grant) };
}

/**
 * `matchVisibleTasks`, hidden from the planner. The rule mostly repeats the scope, so the planner would
 * count its selectivity twice and abandon the ordered scan.
 */
function filterVisibleTasks(grant: GrantTemplate): SQL {
  return sql`coalesce(${matchVisibleTasks(grant)}, false)`;
}

/** Matches the visible tasks of the current `taskScopes` row, by the leading columns of that kind's index. */
function matchScopeTasks(grant: GrantTemplate, kind: TaskScopeKind): SQL {
  const isVisible = filterVisibleTasks(grant);
  const conditions: Record<TaskScopeKind, SQL> = {
    // Only staff read a portal's scope, and they see all of it.
    portal: eq(tasks.orgId, grant.orgId),
    assignee: matchAll(eq(tasks.assigneeId, taskScopes.scopeId), isVisible),
    subcontractor: matchAll(eq(tasks.subcontractorId, taskScopes.scopeId), isVisible),
  };
  return matchAll(conditions[kind], eq(tasks.portalId, taskScopes.portalId));
}

export function matchOverdueTasks({ today }: GrantOperand): SQL {
  return lt(tasks.sortKey, buildDueSortKey(sql`${today}::date`));
}

/** Matches the tasks that `query` selects after its cursor, within one of its scopes. */
function matchTaskQuery(grant: GrantTemplate, query: TaskQueryTemplate): SQL {
  return matchAll(
    // An assignee scope implies this filter, and a subcontractor scope does not.
    query.subcontractorId ? matchAssigneeFilter(grant, query, tasks.assigneeId) : undefined,
    query.filter === 'overdue' ? matchOverdueTasks(grant) : undefined,
    query.state && TASK_STATE_CONDITIONS[query.state],
    matchSearch(tasks.searchText, query.q),
    TASK_ORDER.matchAfterCursor(query),
  );
}

/**
 * Selects the ids of the first `rowLimit` tasks. No index orders tasks across portals or teams, so
 * it reads one page from each scope and merges them: the cost does not grow with the task count.
 */
function selectPageIds(
  grant: GrantTemplate,
  query: TaskQueryTemplate,
  { kinds, condition }: ScopeSelection,
): SQL {
  // Statistics describe the average scope, for which sorting every row looks cheap. A limit that the
  // planner cannot evaluate makes it prefer the ordered scan. A search needs the real limit, to
  // choose between that scan and the trigram index.
  const limit = query.q ? query.rowLimit : sql`(select ${query.rowLimit}::int)`;
  const orderAndLimit = sql`order by ${sql.join(TASK_ORDER.orderBy, sql`, `)} limit ${limit}`;
  // Per-portal pages would repeat the same scan of the trigram index for every portal.
  if (query.q && !query.isSinglePortal && kinds.includes('portal')) {
    const isMatch = matchAll(
      eq(tasks.orgId, grant.orgId),
      filterVisibleTasks(grant),
      matchTaskQuery(grant, query),
    );
    return sql`select ${tasks.id} from ${tasks} where ${isMatch} ${orderAndLimit}`;
  }
  const scopePages = kinds.map(
    (kind) => sql`
      select page.* from ${taskScopes} cross join lateral (
        select ${tasks.id}, ${tasks.sortKey}, ${tasks.createdAt} from ${tasks}
        where ${matchScopeTasks(grant, kind)} and ${matchTaskQuery(grant, query)} ${orderAndLimit}
      ) page
      where ${matchScopeKind(kind)} and ${condition}`,
  );
  return sql`select id from (${sql.join(scopePages, sql` union all `)}) as ${tasks} ${orderAndLimit}`;
}

/** Matches one page of the visible tasks that `query` selects. */
export function matchTaskPage(grant: GrantTemplate, query: TaskQueryTemplate): SQL {
  const scopes = selectScopes(grant, query);
  if (scopes.kinds.length === 0) return SQL_FALSE;
  const isOnPage = sql`${tasks.id} = any(array(${selectPageIds(grant, query, scopes)}))`;
  return matchAll(isOnPage, filterVisibleTasks(grant));
}
