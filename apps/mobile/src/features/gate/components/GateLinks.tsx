import type { Portal } from '@toeboard/contracts';
import { isStaff } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { IconButton, Row } from '../../../shared/ui';
import { usePortalChoice } from '../../portal/hooks/usePortalChoice';
import { canCheckGate } from '../services/gate-api';

/** Opens the gate from the home tab. It asks for the portal if there are several. */
export function GateButton(): ReactNode {
  const navigation = useAppNavigation();
  const choosePortal = usePortalChoice({
    title: 'Which gate are you at?',
    isEligible: canCheckGate,
    onChoose: (portalId) => navigation.navigate('GateCheck', { portalId }),
  });
  return choosePortal && <IconButton icon="maximize" label="Gate check" onPress={choosePortal} />;
}

export function GateMenuRows({ portal, close }: { portal: Portal; close(): void }): ReactNode {
  const navigation = useAppNavigation();
  if (!isStaff(portal.role) || !portal.modules.includes('subcontractors')) return null;

  function openScreen(name: 'GateCheck' | 'GateLog'): void {
    close();
    navigation.navigate(name, { portalId: portal.id });
  }

  return (
    <>
      {canCheckGate(portal) && (
        <Row icon="maximize" title="Gate check" onPress={() => openScreen('GateCheck')} />
      )}
      <Row icon="list" title="Gate log" onPress={() => openScreen('GateLog')} />
    </>
  );
}
