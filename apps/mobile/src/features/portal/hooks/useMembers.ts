import type { PortalMember } from '@toeboard/contracts';
import { useRead, type ReadResult } from '../../../shared/api';
import { membersOf } from '../services/portal-reads';

export function useMembers(portalId: string | undefined): ReadResult<PortalMember[]> {
  return useRead(portalId ? membersOf(portalId) : null);
}
