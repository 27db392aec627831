import { counted } from '@toeboard/shared';
import { useResetToHome } from '../../../navigation/useResetToHome';
import { useUnsent } from '../../../shared/offline';
import { useSession } from '../../../shared/session';
import { useConfirm } from '../../../shared/ui';

/** Signs out after a confirmation, which warns when queued writes would be deleted. */
export function useSignOut(): () => Promise<void> {
  const { signOut } = useSession();
  const confirm = useConfirm();
  const resetToHome = useResetToHome();
  const unsentCount = useUnsent().length;

  return async () => {
    const isConfirmed = await confirm(
      unsentCount > 0
        ? {
            title: `Sign out and lose ${counted(unsentCount, 'unsent change')}?`,
            message: 'This work is only on this device. Stay signed in and reconnect to send it.',
            confirmLabel: 'Discard and sign out',
            cancelLabel: 'Stay signed in',
            destructive: true,
          }
        : {
            title: 'Sign out?',
            message: 'Downloads and drafts are removed from this device.',
            confirmLabel: 'Sign out',
          },
    );
    if (!isConfirmed) return;
    resetToHome();
    await signOut();
  };
}
