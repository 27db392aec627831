import { findFocusedRoute, type NavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useSession } from '../shared/session';
import type { RootRoutes } from './routes';
import type { TabName } from './tabs';
import { useAppNavigation } from './useAppNavigation';

/** Switches to the organization that the focused route names in its `org` parameter. */
export function useLinkedOrganization(state: NavigationState<RootRoutes>): void {
  const { me, switchOrganization } = useSession();
  const navigation = useAppNavigation();
  const linkedTab = useRef<TabName>(undefined);
  const { name, params } = findFocusedRoute(state) ?? {};
  const orgId = params && 'org' in params ? String(params.org) : undefined;

  // The switch remounts the tab navigator, which discards its selected tab. This effect must
  // precede `applyLink`'s: both run when the session loads, before the switch has rendered.
  const restoreLinkedTab = useEffectEvent(() => {
    if (linkedTab.current) navigation.navigate('Tabs', { screen: linkedTab.current });
    linkedTab.current = undefined;
  });
  useEffect(() => restoreLinkedTab(), [me?.orgId]);

  const applyLink = useEffectEvent(() => {
    const organization = me?.organizations.find(({ id }) => id === orgId);
    if (!organization || organization.id === me?.orgId) return;
    if (state.routes[state.index]?.name === 'Tabs') linkedTab.current = name as TabName;
    switchOrganization(organization.id);
  });
  useEffect(() => applyLink(), [orgId, me?.authId]);
}
