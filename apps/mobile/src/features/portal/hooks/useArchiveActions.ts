import type { Portal } from '@toeboard/contracts';
import { useWrite } from '../../../shared/api';
import { useConfirm, useToast } from '../../../shared/ui';
import { updatePortal } from '../services/portal-writes';

interface ArchiveActions {
  archivePortal(): Promise<void>;
  restorePortal(): void;
}

export function useArchiveActions(portal: Portal): ArchiveActions {
  const confirm = useConfirm();
  const toast = useToast();
  const update = useWrite(updatePortal, ['portal']);

  const setArchived = (archived: boolean): void =>
    update.mutate(
      { portalId: portal.id, archived },
      {
        onSuccess: () => toast.show(archived ? 'Portal archived' : 'Portal restored'),
        onError: toast.error,
      },
    );

  return {
    async archivePortal() {
      const isConfirmed = await confirm({
        title: `Archive ${portal.name}?`,
        message:
          'It becomes read-only, sends no notifications and is hidden from everyone but admins. You can restore it from Profile.',
        confirmLabel: 'Archive',
        destructive: true,
        needsConnection: true,
      });
      if (isConfirmed) setArchived(true);
    },
    restorePortal: () => setArchived(false),
  };
}
