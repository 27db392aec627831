import type { Portal } from '@toeboard/contracts';
import { usePortals } from '../../../shared/api';
import { useActionSheet } from '../../../shared/ui';

interface PortalChoice {
  title: string;
  isEligible(portal: Portal): boolean;
  onChoose(portalId: string): unknown;
}

/** Returns a press handler that asks only if several portals are eligible, or undefined if none is. */
export function usePortalChoice({
  title,
  isEligible,
  onChoose,
}: PortalChoice): (() => void) | undefined {
  const showActions = useActionSheet();
  const actions = (usePortals().data ?? [])
    .filter(isEligible)
    .map(({ id, name }) => ({ label: name, onPress: () => onChoose(id) }));
  return actions.length > 1 ? () => void showActions({ title, actions }) : actions[0]?.onPress;
}
