import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { addEventListener, getInitialURL } from 'expo-linking';
import { screenPaths, tabPaths, type RootRoutes } from './routes';

export const APP_LINK_PREFIX = 'toeboard://';

/** The screens that the Profile tab leads to. A link to any other opens it above Portals. */
const PROFILE_SCREENS: ReadonlySet<string> = new Set<keyof RootRoutes>([
  'ArchivedPortals',
  'Devices',
  'Downloads',
  'NotificationSettings',
  'OrganizationActivity',
  'OrganizationMatrix',
  'OrganizationPeople',
  'OrganizationSettings',
  'QualificationTypeForm',
  'QualificationTypes',
  'TeamForm',
  'Teams',
  'TemplateForm',
  'Templates',
  'Trades',
  'UnsentWork',
]);

const PROFILE_TAB_ROUTE = { name: 'Tabs', state: { routes: [{ name: 'Profile' }] } };

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: [APP_LINK_PREFIX],
  getInitialURL,
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const linkedRoute = state?.routes.at(-1);
    if (!linkedRoute || !PROFILE_SCREENS.has(linkedRoute.name)) return state;
    return { ...state, routes: [PROFILE_TAB_ROUTE, linkedRoute] };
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
