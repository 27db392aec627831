import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { usePortals } from '../../../shared/api';
import { Slot } from '../../../shared/feature';
import { useMe } from '../../../shared/session';
import { useIsWide } from '../../../shared/theme';
import { AddButton, QueryList, Screen } from '../../../shared/ui';
import { OrganizationSwitcher } from '../../organization/components/OrganizationSwitcher';
import { PortalCard } from '../components/PortalCard';

export function PortalListScreen(): ReactNode {
  const navigation = useAppNavigation();
  const isAdmin = useMe().orgRole === 'admin';
  const isWide = useIsWide();
  const portals = usePortals();
  const hasPortals = Boolean(portals.data?.length);
  const createAction = {
    label: 'Create portal',
    onPress: () => navigation.navigate('PortalBuilder'),
  };

  return (
    <Screen
      title="Portals"
      eyebrow={<OrganizationSwitcher />}
      actions={<Slot name="homeActions" props={{}} />}
    >
      <QueryList
        layout="cards"
        columnCount={isWide ? 2 : 1}
        title="Your portals"
        query={portals}
        items={portals.data}
        keyExtractor={(portal) => portal.id}
        renderItem={(portal) => <PortalCard portal={portal} />}
        header={<Slot name="homeSections" props={{}} />}
        empty={{
          icon: 'grid',
          title: 'No portals yet',
          message: isAdmin
            ? 'A portal holds the subcontractors, documents, tasks and chat of one project or program.'
            : 'Portals appear here when a manager invites you.',
          action: isAdmin && { ...createAction, icon: 'plus' },
        }}
      />
      {isAdmin && hasPortals && <AddButton {...createAction} />}
    </Screen>
  );
}
