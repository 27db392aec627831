import type { LinkingOptions } from '@react-navigation/native';
import { addEventListener, getInitialURL } from 'expo-linking';
import { screenPaths, type RootRoutes } from './routes';

export const APP_LINK_PREFIX = 'toeboard://';

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: [APP_LINK_PREFIX],
  getInitialURL,
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  config: {
    // Puts the tabs under a screen that a link opens, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Portals: '',
          Tasks: 'tasks',
          Chat: 'chat',
          Notifications: 'notifications',
          Profile: 'profile',
        },
      },
      ...screenPaths,
    },
  },
};
