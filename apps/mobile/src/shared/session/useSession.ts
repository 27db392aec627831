import type { Me, User } from '@toeboard/contracts';
import { createContext, useMemo } from 'react';
import { createApi, type Api } from '../api/client';
import { useRequiredContext } from '../api/context';
import { useDevice } from '../device';
import type { SessionActions, SessionState } from './session';

export type SessionStatus = 'loading' | 'signedOut' | 'needsName' | 'needsOrganization' | 'ready';

export interface CurrentSession
  extends SessionActions, Pick<SessionState, 'serverUrl' | 'me' | 'isOnline' | 'hasExpired'> {
  status: SessionStatus;
}

export const SessionContext = createContext<CurrentSession | null>(null);

export function getSessionStatus({ isLoading, me }: SessionState): SessionStatus {
  if (isLoading) return 'loading';
  if (!me) return 'signedOut';
  if (!me.hasName) return 'needsName';
  return me.orgId ? 'ready' : 'needsOrganization';
}

export function useSession(): CurrentSession {
  return useRequiredContext(SessionContext);
}

/** The signed-in user. Throws unless the session has an organization. */
export function useMe(): Me & User {
  const { me } = useSession();
  if (!me?.orgId) throw new Error('useMe requires a session with a non-null me.orgId');
  return me as Me & User;
}

export function useOrganization(): Me['organizations'][number] {
  const { organizations, orgId } = useMe();
  const organization = organizations.find(({ id }) => id === orgId);
  if (!organization) throw new Error(`me.organizations has no entry for orgId ${orgId}`);
  return organization;
}

/** An API client with no token, for sign-in and public links. */
export function usePublicApi(otherServerUrl?: string): Api {
  const device = useDevice();
  const session = useSession();
  const serverUrl = otherServerUrl ?? session.serverUrl;
  return useMemo(() => createApi({ device, serverUrl }), [device, serverUrl]);
}
