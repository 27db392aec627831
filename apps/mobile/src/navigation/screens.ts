import { use, useMemo, type ComponentType } from 'react';
import { FeaturesContext } from '../shared/feature';
import type { RootRoutes } from './routes';
import { TabsScreen } from './TabsScreen';

interface ScreenEntry {
  component: ComponentType;
  withTabBar?: boolean;
  isPublic?: boolean;
  isAdminOnly?: boolean;
}

/** Every screen of the root stack, by name. Each feature has already typed its own. */
export function useScreens(): Map<keyof RootRoutes, ScreenEntry> {
  const features = use(FeaturesContext);
  return useMemo(() => {
    const entries = features.flatMap(({ screens = {} }) => Object.entries(screens));
    return new Map([
      ['Tabs', { component: TabsScreen, withTabBar: true }],
      ...(entries as [keyof RootRoutes, ScreenEntry][]),
    ]);
  }, [features]);
}
