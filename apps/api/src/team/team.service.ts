import { Injectable } from '@nestjs/common';
import type { CreateTeam, Page, PageQuery, Team, UpdateTeam } from '@toeboard/contracts';
import { counted, nameKey } from '@toeboard/shared';
import { and, eq, isNull, ne, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Grant } from '../access/grant';
import { matchVisibleTeams } from '../access/team.access';
import type { UserChange } from '../change/change';
import { publishToOrganization } from '../change/publish';
import { ConflictError, NotVisibleError } from '../common/errors';
import { Database, type Executor } from '../database/database';
import { Keyset, mapPage } from '../database/keyset';
import { requireVisibleRow } from '../database/rows';
import { teamMembers, teams, users } from '../database/schema';
import { matchIds } from '../database/sql';
import { countAssignedTasks } from '../task/task-counts';
import { selectTeamMembers } from './team-columns';

const TEAM_ORDER = new Keyset({ sortName: teams.nameKey });

@Injectable()
export class TeamService {
  constructor(private readonly database: Database) {}

  listTeams(grant: Grant, query: PageQuery): Promise<Page<Team>> {
    return this.queryTeams(this.database.orm, grant, query);
  }

  async getTeam(
    grant: Grant,
    teamId: string,
    executor: Executor = this.database.orm,
  ): Promise<Team> {
    const page = await this.queryTeams(executor, grant, { limit: 1 }, eq(teams.id, teamId));
    return requireVisibleRow(page.items);
  }

  async createTeam(
    change: UserChange,
    { id = randomUUID(), name, memberIds }: CreateTeam,
  ): Promise<Team> {
    const { tx, grant } = change;
    await this.requireUniqueName(change, id, name);
    await tx.insert(teams).values({ id, orgId: grant.orgId, name, nameKey: nameKey(name) });
    await this.replaceMembers(change, id, memberIds);
    const after = await this.getTeam(grant, id, tx);
    await this.recordChange(change, after, { after });
    return after;
  }

  async updateTeam(
    change: UserChange,
    teamId: string,
    { name, memberIds }: UpdateTeam,
  ): Promise<Team> {
    const { tx, grant } = change;
    const before = await this.lockTeam(change, teamId);
    if (name) {
      await this.requireUniqueName(change, teamId, name);
      await tx
        .update(teams)
        .set({ name, nameKey: nameKey(name) })
        .where(eq(teams.id, teamId));
    }
    if (memberIds) await this.replaceMembers(change, teamId, memberIds);
    const after = await this.getTeam(grant, teamId, tx);
    await this.recordChange(change, after, { before, after });
    return after;
  }

  async deleteTeam(change: UserChange, teamId: string): Promise<void> {
    const { tx, grant } = change;
    const before = await this.lockTeam(change, teamId);
    const openCount = await countAssignedTasks(tx, grant.portals, teamId);
    if (openCount > 0) {
      const message = `This team has ${counted(openCount, 'open task')} to reassign or close first.`;
      throw new ConflictError(message, 'has_open_tasks');
    }
    await tx.update(teams).set({ deletedAt: change.timestamp }).where(eq(teams.id, teamId));
    await this.replaceMembers(change, teamId, []);
    await this.recordChange(change, before, { before });
  }

  private async lockTeam({ tx, grant }: UserChange, teamId: string): Promise<Team> {
    const condition = and(eq(teams.id, teamId), matchVisibleTeams(grant));
    await tx.select({ id: teams.id }).from(teams).where(condition).for('no key update');
    return this.getTeam(grant, teamId, tx);
  }

  private async requireUniqueName(
    { tx, grant }: UserChange,
    teamId: string,
    name: string,
  ): Promise<void> {
    const isDuplicate = and(
      matchVisibleTeams(grant),
      eq(teams.nameKey, nameKey(name)),
      ne(teams.id, teamId),
    );
    if ((await tx.$count(teams, isDuplicate)) === 0) return;
    const message = 'There is already a team with this name';
    throw new ConflictError(message, 'duplicate', 'name');
  }

  private async replaceMembers(
    { tx, grant }: UserChange,
    teamId: string,
    memberIds: readonly string[],
  ): Promise<void> {
    await tx.delete(teamMembers).where(eq(teamMembers.teamId, teamId));
    if (memberIds.length === 0) return;
    const members = await tx
      .select({ orgId: users.orgId, userId: users.id })
      .from(users)
      .where(
        and(matchIds(users.id, memberIds), eq(users.orgId, grant.orgId), isNull(users.removedAt)),
      )
      .for('share');
    if (members.length !== new Set(memberIds).size) throw new NotVisibleError();
    await tx.insert(teamMembers).values(members.map((member) => ({ ...member, teamId })));
  }

  private async recordChange(
    change: UserChange,
    { id, name }: Team,
    { before, after }: { before?: Team; after?: Team },
  ): Promise<void> {
    change.recordAudit({
      resource: 'team',
      resourceId: id,
      label: name,
      before: before && { name: before.name, memberIds: before.memberIds },
      after: after && { name: after.name, memberIds: after.memberIds },
    });
    // A client sees a team's tasks only as its member, so former members purge their caches.
    const formerMemberIds = before?.memberIds.filter(
      (userId) => !after?.memberIds.includes(userId),
    );
    change.publishEvent({ userIds: formerMemberIds ?? [] }, 'access:changed', {});
    await publishToOrganization(change, change.grant.orgId, 'team');
  }

  private async queryTeams(
    executor: Executor,
    grant: Grant,
    query: PageQuery,
    filter?: SQL,
  ): Promise<Page<Team>> {
    const rows = await executor
      .select({
        id: teams.id,
        orgId: teams.orgId,
        name: teams.name,
        sortName: teams.nameKey,
        members: selectTeamMembers(teams.id),
      })
      .from(teams)
      .where(and(matchVisibleTeams(grant), filter, TEAM_ORDER.matchAfterCursor(query)))
      .orderBy(...TEAM_ORDER.orderBy)
      .limit(query.limit + 1);
    return mapPage(TEAM_ORDER.toPage(rows, query), ({ sortName: _, ...team }) => ({
      ...team,
      memberIds: team.members.map(({ id }) => id),
    }));
  }
}
