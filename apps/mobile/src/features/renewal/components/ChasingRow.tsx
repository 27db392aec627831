import type { Portal } from '@toeboard/contracts';
import { can } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../../shared/api';
import { RowGroup, SwitchRow, useToast } from '../../../shared/ui';
import { defineChasingRead, updateChasing } from '../services/renewal-api';

export function ChasingRow({ portal }: { portal: Portal }): ReactNode {
  const toast = useToast();
  const canChase = can(portal, 'renewal.request') && portal.modules.includes('subcontractors');
  const setting = useRead(canChase ? defineChasingRead(portal.id) : null).data;
  const update = useWrite(updateChasing, ['renewal']);
  if (!canChase) return null;

  const isEnabled = update.isPending ? update.variables.isEnabled : Boolean(setting?.isEnabled);
  return (
    <RowGroup>
      <SwitchRow
        icon="repeat"
        label="Automatic chasing"
        hint="E-mails companies before an expiry, and weekly for what is expired or missing."
        value={isEnabled}
        disabled={!setting || update.isPending}
        onChange={(value) =>
          update.mutateAsync({ portalId: portal.id, isEnabled: value }).catch(toast.error)
        }
      />
    </RowGroup>
  );
}
