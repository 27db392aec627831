import type {
  CreateOrganization,
  HandOverQuery,
  Organization,
  UpdateOrganization,
  UpdateUser,
  User,
  Workload,
} from '@toeboard/contracts';
import { pagedList, read, type Api, type PagedList, type Read } from '../../../shared/api';

export function listUsers(q: string): PagedList<User> {
  return pagedList(['user', 'member'], '/users', { params: { q } });
}

/** Counts the user's open tasks in `portalId`, or in every portal when it is undefined. */
export function getWorkload(userId: string, portalId?: string): Read<Workload> {
  return read('task', `/users/${userId}/workload`, { params: { portalId } });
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
