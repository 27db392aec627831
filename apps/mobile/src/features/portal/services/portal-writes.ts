import type {
  CreateInvite,
  CreatePortal,
  HandOverQuery,
  Invite,
  Portal,
  PortalMember,
  UpdateMember,
  UpdatePortal,
} from '@toeboard/contracts';
import type { Api } from '../../../shared/api';

type MemberKey = Pick<PortalMember, 'portalId' | 'userId'>;

export function createPortal(api: Api, input: CreatePortal): Promise<Portal> {
  return api.post('/portals', { ...input, id: api.newId() });
}

export function updatePortal(
  api: Api,
  { portalId, ...changes }: UpdatePortal & { portalId: string },
): Promise<Portal> {
  return api.patch(`/portals/${portalId}`, changes);
}

export function updateMember(
  api: Api,
  { portalId, userId, ...changes }: MemberKey & UpdateMember,
): Promise<PortalMember> {
  return api.patch(`/portals/${portalId}/members/${userId}`, changes);
}

export function removeMember(
  api: Api,
  { portalId, userId, reassignTo }: MemberKey & HandOverQuery,
): Promise<void> {
  return api.delete(`/portals/${portalId}/members/${userId}`, { reassignTo });
}

export function createInvite(
  api: Api,
  { portalId, ...input }: CreateInvite & { portalId: string },
): Promise<Invite> {
  return api.post(`/portals/${portalId}/invites`, input);
}

export function resendInvite(api: Api, invite: Invite): Promise<Invite> {
  return api.post(`/invites/${invite.id}/resend`);
}

export function revokeInvite(api: Api, invite: Invite): Promise<void> {
  return api.delete(`/invites/${invite.id}`);
}
