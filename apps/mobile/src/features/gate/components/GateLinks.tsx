import type { Portal } from '@toeboard/contracts';
import { isStaff } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { usePortals } from '../../../shared/api';
import { IconButton, Row, useActionSheet } from '../../../shared/ui';
import { canCheckGate } from '../services/gate-api';

/** Opens the gate from the home tab. It asks for the portal if there are several. */
export function GateButton(): ReactNode {
  const navigation = useAppNavigation();
  const showActions = useActionSheet();
  const actions = (usePortals().data ?? []).filter(canCheckGate).map(({ id, name }) => ({
    label: name,
    onPress: (): void => navigation.navigate('GateCheck', { portalId: id }),
  }));
  const [firstAction] = actions;
  if (!firstAction) return null;

  const choosePortal = (): Promise<void> =>
    showActions({ title: 'Which gate are you at?', actions });
  return (
    <IconButton
      icon="maximize"
      label="Gate check"
      onPress={actions.length === 1 ? firstAction.onPress : choosePortal}
    />
  );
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
