import { useEffect, useEffectEvent, useRef } from 'react';
import { useSession } from '../shared/session';
import { useResetToHome } from './useResetToHome';

/** Clears the stack after a sign-out. After an expiry it is kept, so the user resumes there. */
export function useResetOnSignOut(): void {
  const { me, hasExpired } = useSession();
  const resetToHome = useEffectEvent(useResetToHome());
  const keepsStack = me !== null || hasExpired;
  const keptStack = useRef(keepsStack);
  useEffect(() => {
    if (keptStack.current && !keepsStack) resetToHome();
    keptStack.current = keepsStack;
  }, [keepsStack]);
}
