import type { TeamMember } from '@toeboard/contracts';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { teamMembers, users } from '../database/schema';
import { matchAll, selectScalar } from '../database/sql';

/** Selects the members of `teamId` in name order. `condition` may refer to `teamMembers`. */
export function selectTeamMembers(teamId: SQLWrapper, condition?: SQL): SQL<TeamMember[]> {
  return selectScalar(sql`
    select coalesce(json_agg(
      json_build_object('id', ${users.id}, 'displayName', ${users.displayName})
      order by ${users.searchName}, ${users.id}), '[]')
    from ${teamMembers} join ${users} on ${users.id} = ${teamMembers.userId}
    where ${matchAll(eq(teamMembers.teamId, teamId), condition)}`);
}
