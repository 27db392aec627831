import type {
  InvitableUser,
  Invite,
  MemberCount,
  Page,
  Portal,
  PortalMember,
} from '@toeboard/contracts';
import { definePagedList, defineFullList, defineRead, type Read } from '../../../shared/api';

export const archivedPortalList = definePagedList<Portal>('portal', '/portals', {
  params: { archived: true },
});

export function defineMemberList(portalId: string): Read<PortalMember[]> {
  return defineFullList(['member', 'user'], `/portals/${portalId}/members`);
}

export function defineMemberCount(portalId: string): Read<MemberCount> {
  return defineRead(['member', 'user'], `/portals/${portalId}/members/count`, {
    async fallback(cache) {
      const members = await cache.get(defineMemberList(portalId));
      return members && { memberCount: members.length };
    },
  });
}

export function defineInviteList(portalId: string): Read<Invite[]> {
  return defineFullList(['invite', 'member'], `/portals/${portalId}/invites`);
}

export function defineInvitableUserSearch(portalId: string, q: string): Read<Page<InvitableUser>> {
  return defineRead(['member', 'user'], `/portals/${portalId}/invitable-users`, {
    params: { q, limit: 3 },
  });
}
