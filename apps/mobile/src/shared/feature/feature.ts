import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Portal, PortalModule } from '@toeboard/contracts';
import { createContext, type ComponentType } from 'react';
import type { RootRoutes, ScreenRoutes, TabRoutes } from '../../navigation/routes';
import type { Prefetcher } from '../offline/prefetch';
import type { Slots } from './slots';

export type ScreenProps<Name extends keyof ScreenRoutes> = NativeStackScreenProps<RootRoutes, Name>;

interface ScreenEntry<Name extends keyof ScreenRoutes> {
  component: ComponentType<ScreenProps<Name>>;
  /** Keeps the tab bar in view on a phone. */
  withTabBar?: boolean;
  /** Opens without signing in. */
  isPublic?: boolean;
  /** Shows a refusal instead of the screen to a user who is not an organization admin. */
  isAdminOnly?: boolean;
}

/** What a feature adds to the app. Features meet here, so that none has to import its host. */
export interface Feature {
  screens?: { [Name in keyof ScreenRoutes]?: ScreenEntry<Name> };
  tabs?: { [Name in keyof TabRoutes]?: { component: ComponentType; useBadge?: () => number } };
  portalTabs?: { [Module in PortalModule]?: ComponentType<{ portal: Portal }> };
  slots?: { [Name in keyof Slots]?: ComponentType<Slots[Name]> };
  prefetch?: Prefetcher;
}

export const FeaturesContext = createContext<readonly Feature[]>([]);
