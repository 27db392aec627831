import type { Portal } from '@toeboard/contracts';
import { can, isStaff } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useIsWide } from '../../../shared/theme';
import { Button, IconButton, Row } from '../../../shared/ui';
import { usePortalChoice } from '../../portal/hooks/usePortalChoice';

export function HomeHazardButton(): ReactNode {
  const navigation = useAppNavigation();
  const choosePortal = usePortalChoice({
    title: 'Where is the hazard?',
    isEligible: (portal) => can(portal, 'hazard.report'),
    onChoose: (portalId) => navigation.navigate('HazardForm', { portalId }),
  });
  return (
    choosePortal && (
      <IconButton icon="alert-triangle" label="Report a hazard" onPress={choosePortal} />
    )
  );
}

export function ReportHazardButton({ portal }: { portal: Portal }): ReactNode {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  if (!can(portal, 'hazard.report')) return null;
  return (
    <Button
      compact={isWide}
      grow={!isWide}
      variant="secondary"
      icon="alert-triangle"
      label="Report a hazard"
      onPress={() => navigation.navigate('HazardForm', { portalId: portal.id })}
    />
  );
}

export function HazardMenuRows({ portal, close }: { portal: Portal; close(): void }): ReactNode {
  const navigation = useAppNavigation();

  function openScreen(name: 'HazardForm' | 'Hazards' | 'CorrectiveActions'): void {
    close();
    navigation.navigate(name, { portalId: portal.id });
  }

  return (
    <>
      {can(portal, 'hazard.report') && (
        <Row
          icon="alert-triangle"
          color="warning"
          title="Report a hazard"
          onPress={() => openScreen('HazardForm')}
        />
      )}
      <Row
        icon="inbox"
        title={isStaff(portal.role) ? 'Hazard reports' : 'Your hazard reports'}
        onPress={() => openScreen('Hazards')}
      />
      {isStaff(portal.role) && portal.modules.includes('tasks') && (
        <Row
          icon="tool"
          title="Corrective actions"
          onPress={() => openScreen('CorrectiveActions')}
        />
      )}
    </>
  );
}
