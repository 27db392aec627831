import { PORTAL_TYPE_LABELS } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { usePagedList } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { QueryList, Row, Screen } from '../../../shared/ui';
import { PortalIcon } from '../components/PortalIcon';
import { archivedPortalList } from '../services/portal-reads';

export function ArchivedPortalsScreen({ navigation }: ScreenProps<'ArchivedPortals'>): ReactNode {
  const portals = usePagedList(archivedPortalList);
  return (
    <Screen title="Archived portals" subtitle="Open one to read or restore it">
      <QueryList
        query={portals}
        items={portals.items}
        keyExtractor={(portal) => portal.id}
        empty={{
          icon: 'archive',
          title: 'No archived portals',
          message: 'When a project ends, archive its portal from the portal’s menu.',
        }}
        renderItem={(portal) => (
          <Row
            chevron
            title={portal.name}
            subtitle={PORTAL_TYPE_LABELS[portal.typeLabel]}
            leading={<PortalIcon portal={portal} />}
            onPress={() => navigation.navigate('PortalHome', { portalId: portal.id })}
          />
        )}
      />
    </Screen>
  );
}
