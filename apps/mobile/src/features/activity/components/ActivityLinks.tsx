import type { Portal } from '@toeboard/contracts';
import { can } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Row } from '../../../shared/ui';

export function PortalActivityRow({ portal, close }: { portal: Portal; close(): void }): ReactNode {
  const navigation = useAppNavigation();
  if (!can(portal, 'activity.read')) return null;
  return (
    <Row
      icon="activity"
      title="Activity log"
      onPress={() => {
        close();
        navigation.navigate('PortalActivity', { portalId: portal.id });
      }}
    />
  );
}

export function AdminActivityRow(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Row
      chevron
      icon="activity"
      title="Activity log"
      onPress={() => navigation.navigate('OrganizationActivity')}
    />
  );
}
