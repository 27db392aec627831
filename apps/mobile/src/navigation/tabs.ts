import { use } from 'react';
import { FeaturesContext, type Feature } from '../shared/feature';
import type { IconName } from '../shared/ui';
import type { TabRoutes } from './routes';

export type TabName = keyof TabRoutes;
export type Tab = { name: TabName; icon: IconName } & NonNullable<
  NonNullable<Feature['tabs']>[TabName]
>;

const TAB_ICONS: readonly (readonly [TabName, IconName])[] = [
  ['Portals', 'grid'],
  ['Tasks', 'check-square'],
  ['Chat', 'message-circle'],
  ['Notifications', 'bell'],
  ['Profile', 'user'],
];

export function useTabs(): Tab[] {
  const features = use(FeaturesContext);
  return TAB_ICONS.flatMap(([name, icon]) =>
    features.flatMap(({ tabs }) => (tabs?.[name] ? { name, icon, ...tabs[name] } : [])),
  );
}
