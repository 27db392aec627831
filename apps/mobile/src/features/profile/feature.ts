import type { Feature } from '../../shared/feature';
import { DevicesScreen } from './screens/DevicesScreen';
import { ProfileScreen } from './screens/ProfileScreen';

export const profileFeature: Feature = {
  screens: { Devices: { component: DevicesScreen, withTabBar: true } },
  tabs: { Profile: { component: ProfileScreen } },
};
