import { useEffect, useEffectEvent, useRef } from 'react';
import { useSession } from '../shared/session';
import { useResetToHome } from './useResetToHome';

/** Clears the stack after a sign-out. After an expiry it is kept, but only for the same user. */
export function useResetOnUserChange(): void {
  const { me, hasExpired } = useSession();
  const authId = me?.authId;
  const resetToHome = useEffectEvent(useResetToHome());
  const previousAuthId = useRef(authId);
  useEffect(() => {
    if (hasExpired) return;
    if (previousAuthId.current && previousAuthId.current !== authId) resetToHome();
    previousAuthId.current = authId;
  }, [authId, hasExpired]);
}
