import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useSession } from '../shared/session';
import { useTheme } from '../shared/theme';
import { CrashBoundary, NotAllowedScreen } from '../shared/ui';
import { linking } from './linking';
import type { RootRoutes } from './routes';
import { Scene } from './Scene';
import { useScreens } from './screens';
import { Shell } from './Shell';

const Root = createNativeStackNavigator<RootRoutes>();

function AdminOnlyScreen(): ReactNode {
  return (
    <NotAllowedScreen
      title="Admins only"
      heading="Only an admin can open this"
      message="Ask an admin of your organization to make the change."
    />
  );
}

function RootScene({ name, children }: { name: keyof RootRoutes; children: ReactNode }): ReactNode {
  const screen = useScreens().get(name);
  const { status, me } = useSession();
  const isReady = status === 'ready';
  // Private screens below a public one stay unmounted until there is a session.
  if (!isReady && !screen?.isPublic) return null;
  return (
    <Scene hasBack={isReady && name !== 'Tabs'} withTabBar={screen?.withTabBar}>
      {screen?.isAdminOnly && me?.orgRole !== 'admin' ? <AdminOnlyScreen /> : children}
    </Scene>
  );
}

export function RootNavigator(): ReactNode {
  const screens = useScreens();
  const { colors, scheme } = useTheme();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.page },
    }),
    [colors, scheme],
  );

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: (options) => (options?.title ? `${options.title} · Toeboard` : 'Toeboard'),
      }}
    >
      <Root.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => (
          <CrashBoundary fullScreen>
            <Shell state={state}>{children}</Shell>
          </CrashBoundary>
        )}
        screenLayout={({ route, children }) => <RootScene name={route.name}>{children}</RootScene>}
      >
        {[...screens].map(([name, { component }]) => (
          <Root.Screen key={name} name={name} component={component} />
        ))}
      </Root.Navigator>
    </NavigationContainer>
  );
}
