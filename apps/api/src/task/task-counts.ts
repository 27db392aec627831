import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Grant, PortalGrant } from '../access/grant';
import { matchVisibleTaskScopes } from '../access/task.access';
import type { Executor } from '../database/database';
import { getSingleRow } from '../database/rows';
import { portals, taskScopes } from '../database/schema';
import { matchIds, selectScalar } from '../database/sql';

const OPEN_TASK_TOTAL = sql<number>`coalesce(sum(${taskScopes.openCount}), 0)::int`;

/** Selects the number of open tasks that `grant` may see in the current `portals` row. */
export function selectOpenTaskCount(grant: Grant): SQL<number> {
  return selectScalar(sql`
    select ${OPEN_TASK_TOTAL} from ${taskScopes}
    where ${taskScopes.portalId} = ${portals.id} and ${matchVisibleTaskScopes(grant)}`);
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
