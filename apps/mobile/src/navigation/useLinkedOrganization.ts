import { useEffect, useEffectEvent } from 'react';
import { useSession } from '../shared/session';

/** A link may end in `?org=…`, for people who belong to several organizations. */
export function useLinkedOrganization(params: object | undefined): void {
  const { me, switchOrganization } = useSession();
  const orgId = params && 'org' in params ? String(params.org) : undefined;
  const follow = useEffectEvent(() => {
    if (orgId && orgId !== me?.orgId) switchOrganization(orgId);
  });
  useEffect(() => follow(), [orgId, me?.authId]);
}
