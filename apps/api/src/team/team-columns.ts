import type { TeamMember } from '@toeboard/contracts';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { teamMembers, users } from '../database/schema';
import { selectJsonArray } from '../database/select-json';
import { matchAll } from '../database/sql';

/** Selects the members of `teamId` in name order. `condition` may refer to `teamMembers`. */
export function selectTeamMembers(teamId: SQLWrapper, condition?: SQL): SQL<TeamMember[]> {
  return selectJsonArray(
    { id: users.id, displayName: users.displayName },
    sql`from ${teamMembers} join ${users} on ${users.id} = ${teamMembers.userId}
      where ${matchAll(eq(teamMembers.teamId, teamId), condition)}
      order by ${users.searchName}, ${users.id}`,
  );
}
