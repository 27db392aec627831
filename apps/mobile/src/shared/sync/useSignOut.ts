import { counted } from '@toeboard/shared';
import { useDraftRecords } from '../offline';
import { useSession } from '../session';
import { useConfirm } from '../ui';
import { useUnsentChanges } from './useUnsentChanges';

/** Returns a function that signs out, after a confirmation if that would delete unsent work. */
export function useSignOut(): () => Promise<void> {
  const { signOut } = useSession();
  const { totalCount } = useUnsentChanges();
  const draftCount = useDraftRecords().length;
  const confirm = useConfirm();

  return async () => {
    const losses = [
      totalCount > 0 && `${counted(totalCount, 'change')} not yet sent`,
      draftCount > 0 && counted(draftCount, 'unfinished inspection'),
    ].filter(Boolean);
    if (losses.length > 0) {
      const isConfirmed = await confirm({
        title: 'Sign out and lose unsent work?',
        message: `You have ${losses.join(' and ')}. Signing out deletes unsent work from this device for good.`,
        confirmLabel: 'Discard and sign out',
        cancelLabel: 'Stay signed in',
        destructive: true,
      });
      if (!isConfirmed) return;
    }
    await signOut();
  };
}
