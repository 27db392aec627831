import type { Me, User } from '@toeboard/contracts';
import { createContext, useMemo } from 'react';
import { createApi, type Api } from '../api/client';
import { useProvided } from '../api/context';
import { useDevice } from '../device';
import type { SessionActions, SessionState } from './session';

export type SessionStatus = 'loading' | 'signedOut' | 'needsName' | 'needsOrganization' | 'ready';

export interface CurrentSession
  extends SessionActions, Pick<SessionState, 'serverUrl' | 'me' | 'isOnline' | 'hasExpired'> {
  status: SessionStatus;
}

export const SessionContext = createContext<CurrentSession | null>(null);

export function statusOf({ isLoading, me }: SessionState): SessionStatus {
  if (isLoading) return 'loading';
  if (!me) return 'signedOut';
  if (!me.hasName) return 'needsName';
  return me.orgId ? 'ready' : 'needsOrganization';
}

export function useSession(): CurrentSession {
  return useProvided(SessionContext);
}

/** The person, on a screen that opens only inside an organization. */
export function useMe(): Me & User {
  const { me } = useSession();
  if (!me?.orgId) throw new Error('useMe needs a session in an organization');
  return me as Me & User;
}

export function useOrganization(): Me['organizations'][number] {
  const { organizations, orgId } = useMe();
  const organization = organizations.find(({ id }) => id === orgId);
  if (!organization) throw new Error('The current organization is missing from /me');
  return organization;
}

/** Calls with no session, for signing in and for public links. */
export function usePublicApi(otherServerUrl?: string): Api {
  const device = useDevice();
  const session = useSession();
  const serverUrl = otherServerUrl ?? session.serverUrl;
  return useMemo(() => createApi({ device, serverUrl }), [device, serverUrl]);
}
