import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useMe, useOrganization } from '../../../shared/session';
import { Row } from '../../../shared/ui';
import { useOrganizationMenu } from '../hooks/useOrganizationMenu';

export function OrganizationRow(): ReactNode {
  const { organizations } = useMe();
  const { name } = useOrganization();
  const openMenu = useOrganizationMenu();
  const title = organizations.length > 1 ? 'Switch organization' : 'Your organization';
  return <Row chevron icon="briefcase" title={title} subtitle={name} onPress={openMenu} />;
}

export function OrganizationAdminRows(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <>
      <Row
        chevron
        icon="settings"
        title="Organization settings"
        onPress={() => navigation.navigate('OrganizationSettings')}
      />
      <Row
        chevron
        icon="user-check"
        title="People"
        onPress={() => navigation.navigate('OrganizationPeople')}
      />
    </>
  );
}
