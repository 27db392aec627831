import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Grant, PortalGrant } from '../access/grant';
import { matchVisibleTasks, matchVisibleTaskScopes } from '../access/task.access';
import type { Viewer } from '../access/viewer';
import type { Executor } from '../database/database';
import { getSingleRow } from '../database/rows';
import { portals, tasks, taskScopes } from '../database/schema';
import { matchIds, selectScalar } from '../database/sql';
import { matchOverdueTasks } from './task-page';

const OPEN_TASK_TOTAL = sql<number>`coalesce(sum(${taskScopes.openCount}), 0)::int`;

/** Selects the number of open tasks that `grant` may see in the current `portals` row. */
export function selectOpenTaskCount(grant: Viewer): SQL<number> {
  // The subquery is uncorrelated, so it runs once for the whole portal list.
  return selectScalar(sql`coalesce(((
    select jsonb_object_agg(portal_id, total) from (
      select ${taskScopes.portalId}, ${OPEN_TASK_TOTAL} as total from ${taskScopes}
      where ${matchVisibleTaskScopes(grant)} group by ${taskScopes.portalId}
    ) totals
  ) ->> ${portals.id}::text)::int, 0)`);
}

export async function countOverdueTasks(executor: Executor, grant: Grant): Promise<number> {
  return executor.$count(
    tasks,
    and(eq(tasks.orgId, grant.orgId), matchVisibleTasks(grant), matchOverdueTasks(grant)),
  );
}

/** Counts the open tasks in `portalGrants` that are assigned to the user or team `assigneeId`. */
export async function countAssignedTasks(
  executor: Executor,
  portalGrants: readonly PortalGrant[],
  assigneeId: string,
): Promise<number> {
  const portalIds = portalGrants.map(({ portalId }) => portalId);
  const rows = await executor
    .select({ openCount: OPEN_TASK_TOTAL })
    .from(taskScopes)
    .where(
      and(
        matchIds(taskScopes.portalId, portalIds),
        eq(taskScopes.kind, 'assignee'),
        eq(taskScopes.scopeId, assigneeId),
      ),
    );
  return getSingleRow(rows).openCount;
}
