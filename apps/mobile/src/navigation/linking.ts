import type { LinkingOptions } from '@react-navigation/native';
import { addEventListener, getInitialURL } from 'expo-linking';
import { screenPaths, tabPaths, type RootRoutes } from './routes';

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
      Tabs: { screens: tabPaths },
      ...screenPaths,
    },
  },
};
