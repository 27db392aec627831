import { LIMITS, type PortalMember, type Resource } from '@toeboard/contracts';
import { isStaff } from '@toeboard/shared';
import { defineFullList, type Read } from '../../../shared/api';
import { defineMemberList } from '../../portal/services/portal-reads';

export const MAX_CANDIDATES = LIMITS.pageRows;

/** Where a composer gets its suggestions. */
export interface MentionSource {
  /** The kind of the item. A change to it can change who may be mentioned. */
  resource: Resource;
  /** Null while the item exists only in the offline queue. */
  route: string | null;
  portalId: string;
  /** Selects candidates from the cached member list while `route` is unavailable. Default: staff. */
  canOpen?(member: PortalMember): boolean;
}

export function selectOfflineCandidates(
  { canOpen = ({ role }) => isStaff(role) }: MentionSource,
  members: PortalMember[] | undefined,
): PortalMember[] | undefined {
  return members?.filter(canOpen);
}

export function defineCandidateList(
  source: MentionSource,
  q?: string,
): Read<PortalMember[]> | null {
  if (!source.route) return null;
  return defineFullList<PortalMember>(['member', source.resource], source.route, {
    params: { q },
    maxRows: MAX_CANDIDATES,
    fallback: async (cache) =>
      selectOfflineCandidates(source, await cache.get(defineMemberList(source.portalId))),
  });
}
