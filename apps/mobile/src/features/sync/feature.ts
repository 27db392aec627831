import type { Feature } from '../../shared/feature';
import { SyncBanner } from './components/SyncBanner';
import { UnsentWorkRow } from './components/UnsentWorkRow';
import { UnsentWorkScreen } from './screens/UnsentWorkScreen';

export const syncFeature: Feature = {
  screens: { UnsentWork: { component: UnsentWorkScreen, withTabBar: true } },
  slots: { banner: SyncBanner, profileRows: UnsentWorkRow },
};
