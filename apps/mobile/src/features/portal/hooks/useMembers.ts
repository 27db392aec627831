import type { PortalMember } from '@toeboard/contracts';
import { useRead, type ReadResult } from '../../../shared/api';
import { defineMemberList } from '../services/portal-reads';

export function useMembers(portalId: string | undefined): ReadResult<PortalMember[]> {
  return useRead(portalId ? defineMemberList(portalId) : null);
}
