import type { Invite, Portal, PortalMember } from '@toeboard/contracts';
import { definePagedList, defineFullList, type Read } from '../../../shared/api';

export const archivedPortalList = definePagedList<Portal>('portal', '/portals', {
  params: { archived: true },
});

export function defineMemberList(portalId: string): Read<PortalMember[]> {
  return defineFullList(['member', 'user'], `/portals/${portalId}/members`);
}

export function defineInviteList(portalId: string): Read<Invite[]> {
  return defineFullList(['invite', 'member'], `/portals/${portalId}/invites`);
}
