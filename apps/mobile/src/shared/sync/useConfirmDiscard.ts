import { counted } from '@toeboard/shared';
import type { QueueEntry } from '../offline';
import { useOfflineScope } from '../offline/context';
import { findDependants } from '../offline/queue/dependencies';
import { useConfirm } from '../ui';

/** Returns a function that discards an entry after a confirmation that counts its dependants. */
export function useConfirmDiscard(): (entry: QueueEntry) => Promise<void> {
  const { queue } = useOfflineScope();
  const confirm = useConfirm();

  return async ({ id, label }) => {
    const dependantCount = findDependants([id], queue.state.getState().entries).length;
    const consequence =
      dependantCount > 0
        ? `It will not be sent, nor will ${counted(dependantCount, 'change')} waiting for it.`
        : 'It will not be sent.';
    const isConfirmed = await confirm({
      title: 'Discard this change?',
      message: `${label}\n${consequence}`,
      confirmLabel: 'Discard change',
      cancelLabel: 'Keep',
      destructive: true,
    });
    if (isConfirmed) queue.discard(id);
  };
}
