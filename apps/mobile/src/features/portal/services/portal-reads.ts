import type { Invite, Portal, PortalMember } from '@toeboard/contracts';
import { pagedList, wholeList, type Read } from '../../../shared/api';

export const archivedPortalList = pagedList<Portal>('portal', '/portals', {
  params: { archived: true },
});

export function listMembers(portalId: string): Read<PortalMember[]> {
  return wholeList(['member', 'user'], `/portals/${portalId}/members`);
}

export function listInvites(portalId: string): Read<Invite[]> {
  return wholeList(['invite', 'member'], `/portals/${portalId}/invites`);
}
