import type { CreateTeam, Team, UpdateTeam } from '@toeboard/contracts';
import { defineFullList, defineRead, type Api, type Read } from '../../../shared/api';

export const teamList = defineFullList<Team>('team', '/teams');

export function defineTeamRead(teamId: string): Read<Team> {
  return defineRead('team', `/teams/${teamId}`, {
    fallback: async (cache) => (await cache.get(teamList))?.find(({ id }) => id === teamId),
  });
}

export function createTeam(api: Api, input: CreateTeam): Promise<Team> {
  return api.post('/teams', { id: api.newId(), ...input });
}

export function updateTeam(
  api: Api,
  { teamId, ...patch }: UpdateTeam & { teamId: string },
): Promise<Team> {
  return api.patch(`/teams/${teamId}`, patch);
}

export function deleteTeam(api: Api, teamId: string): Promise<void> {
  return api.delete(`/teams/${teamId}`);
}
