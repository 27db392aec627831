import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Slot } from '../shared/feature';
import { useSession } from '../shared/session';
import { useIsWide } from '../shared/theme';
import { OverlayOutlet, Stack } from '../shared/ui';
import type { RootRoutes } from './routes';
import { useScreens } from './screens';
import { BottomBar, Sidebar } from './TabBar';
import type { TabName } from './tabs';
import { useAppNavigation } from './useAppNavigation';
import { useLinkedOrganization } from './useLinkedOrganization';
import { useRemovalNotice } from './useRemovalNotice';
import { useResetOnUserChange } from './useResetOnUserChange';

interface ShellProps {
  state: NavigationState<RootRoutes>;
  children: ReactNode;
}

/** The root stack's layout: onboarding steps, the tab bar or sidebar, and overlays. */
export function Shell({ state, children }: ShellProps): ReactNode {
  const { status, me } = useSession();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const top = state.routes[state.index];
  const screen = useScreens().get(top?.name ?? 'Tabs');
  useLinkedOrganization(state);
  useResetOnUserChange();
  useRemovalNotice();
  if (status === 'loading') return null;

  const isReady = status === 'ready';
  const isInApp = isReady && !screen?.isPublic;
  const tabs = state.routes.find(({ name }) => name === 'Tabs');
  const bar = {
    current: (tabs && getFocusedRouteNameFromRoute(tabs)) ?? 'Portals',
    onOpen: (name: TabName) => navigation.navigate('Tabs', { screen: name }, { pop: true }),
  };

  return (
    // The key resets screen state and closes dialogs when the organization changes.
    <Fragment key={me?.orgId}>
      <Stack fill row gap="none" align="stretch">
        {isInApp && isWide && <Sidebar {...bar} />}
        <Stack fill gap="none">
          {/* Onboarding preserves the navigation state, so a deep link opens after sign-in. */}
          {isReady || screen?.isPublic ? children : <Slot name={status} props={{}} />}
          {isInApp && !isWide && screen?.withTabBar && <BottomBar {...bar} />}
        </Stack>
      </Stack>
      <ErrorBoundary fallback={null}>
        {isReady && <Slot name="background" props={{}} />}
      </ErrorBoundary>
      <OverlayOutlet />
    </Fragment>
  );
}
