import type { SignedIn, VerifyCode, VerifyLink } from '@toeboard/contracts';
import { useRef } from 'react';
import { useDevice } from '../../../shared/device';
import { usePublicApi, useSession } from '../../../shared/session';

/** Exchanges a mailed code or link token for a session on `serverUrl` (default: the saved one). */
export function useSignIn(
  serverUrl?: string,
): (credentials: VerifyCode | VerifyLink) => Promise<void> {
  const api = usePublicApi(serverUrl);
  const { signIn } = useSession();
  const deviceName = useDevice().name;
  // Credentials are single-use: if loading `/me` fails, the retry must reuse the issued token.
  const issuedSession = useRef<SignedIn>(null);

  return async (credentials) => {
    const route = 'code' in credentials ? '/auth/verify' : '/auth/verify-link';
    issuedSession.current ??= await api.post<SignedIn>(route, { ...credentials, deviceName });
    await signIn(issuedSession.current.token, serverUrl);
  };
}
