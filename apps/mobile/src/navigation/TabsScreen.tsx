import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import type { TabRoutes } from './routes';
import { Scene } from './Scene';
import { useTabs } from './tabs';

const Tabs = createBottomTabNavigator<TabRoutes>();

function TabScene({ children }: { children: ReactNode }): ReactNode {
  // In a browser the other tabs stay in the page, where the Tab key would reach them.
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={{ flex: 1, display: isHidden ? 'none' : 'flex' }}>
      <Scene withTabBar>{children}</Scene>
    </View>
  );
}

export function TabsScreen(): ReactNode {
  return (
    <Tabs.Navigator
      // The shell draws the bar, so that it can stay while a screen covers the tabs.
      tabBar={() => null}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
    >
      {useTabs().map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
