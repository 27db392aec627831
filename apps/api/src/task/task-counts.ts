import { sql, type SQL } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { matchVisibleTasks } from '../access/task.access';
import { portals, tasks } from '../database/schema';
import { selectScalar } from '../database/sql';

/** Selects the number of open tasks that `grant` may see in the current `portals` row. */
export function selectOpenTaskCount(grant: Grant): SQL<number> {
  return selectScalar(sql`
    select count(*)::int from ${tasks}
    where ${tasks.portalId} = ${portals.id} and ${tasks.status} not in ('done', 'cancelled')
      and ${matchVisibleTasks(grant)}`);
}
