import type { Portal } from '@toeboard/contracts';
import { ROLE_LABELS } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Slot } from '../../../shared/feature';
import { useMe } from '../../../shared/session';
import { IconButton, Row, RowGroup, Sheet, useSheet } from '../../../shared/ui';
import { useArchiveActions } from '../hooks/useArchiveActions';

export function PortalMenu({ portal }: { portal: Portal }): ReactNode {
  const navigation = useAppNavigation();
  const sheet = useSheet();
  const isAdmin = useMe().orgRole === 'admin';
  const { archivePortal } = useArchiveActions(portal);

  const openScreen = (name: 'PortalMembers' | 'PortalBuilder'): void => {
    sheet.close();
    navigation.navigate(name, { portalId: portal.id });
  };

  return (
    <>
      <IconButton icon="more-horizontal" label="Portal menu" onPress={sheet.open} />
      <Sheet
        {...sheet.control}
        title={portal.name}
        subtitle={`Your role: ${isAdmin ? 'Admin' : ROLE_LABELS[portal.role]}`}
      >
        <RowGroup>
          <Slot name="portalMenu" props={{ portal, close: sheet.close }} />
          <Row icon="users" title="See members" onPress={() => openScreen('PortalMembers')} />
        </RowGroup>
        <Slot name="portalSettings" props={{ portal }} />
        {isAdmin && !portal.archived && (
          <RowGroup>
            <Row icon="edit-2" title="Edit portal" onPress={() => openScreen('PortalBuilder')} />
            <Row
              icon="archive"
              color="danger"
              title="Archive portal"
              onPress={() => {
                sheet.close();
                void archivePortal();
              }}
            />
          </RowGroup>
        )}
      </Sheet>
    </>
  );
}
