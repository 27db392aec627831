import type {
  CreateOrganization,
  HandOverQuery,
  Me,
  Organization,
  UpdateOrganization,
  UpdateUser,
  User,
  WaitingInvite,
  Workload,
} from '@toeboard/contracts';
import {
  defineFullList,
  definePagedList,
  defineRead,
  type Api,
  type PagedList,
  type Read,
} from '../../../shared/api';

export const waitingInviteList = defineFullList<WaitingInvite>('invite', '/me/invites');

export function defineUserList(q: string): PagedList<User> {
  return definePagedList(['user', 'member'], '/users', { params: { q } });
}

/** Counts the user's open tasks in `portalId`, or in every portal when it is undefined. */
export function defineWorkloadRead(userId: string, portalId?: string): Read<Workload> {
  return defineRead('task', `/users/${userId}/workload`, { params: { portalId } });
}

export function acceptInvites(api: Api): Promise<Me> {
  return api.post('/me/invites/accept');
}

export function createOrganization(api: Api, input: CreateOrganization): Promise<Organization> {
  return api.post('/organizations', input);
}

export function updateOrganization(
  api: Api,
  { orgId, ...changes }: UpdateOrganization & { orgId: string },
): Promise<Organization> {
  return api.patch(`/organizations/${orgId}`, changes);
}

export function updateUser(
  api: Api,
  { userId, ...changes }: UpdateUser & { userId: string },
): Promise<User> {
  return api.patch(`/users/${userId}`, changes);
}

export function removeUser(
  api: Api,
  { userId, reassignTo }: HandOverQuery & { userId: string },
): Promise<void> {
  return api.delete(`/users/${userId}`, { reassignTo });
}
