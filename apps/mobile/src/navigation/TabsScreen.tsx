import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { TabRoutes } from './routes';
import { Scene } from './Scene';
import { useTabs } from './tabs';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabsScreen(): ReactNode {
  return (
    <Tabs.Navigator
      // The shell draws the bar, so that it can stay while a screen covers the tabs.
      tabBar={() => null}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene withTabBar>{children}</Scene>}
    >
      {useTabs().map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
