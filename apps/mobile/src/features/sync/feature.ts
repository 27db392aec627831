import type { Feature } from '../../shared/feature';
import { SyncBanner } from './components/SyncBanner';
import { UnsentWorkRow } from './components/UnsentWorkRow';
import { UnsentWorkScreen } from './screens/UnsentWorkScreen';

export const syncFeature: Feature = {
  screens: { UnsentWork: { component: UnsentWorkScreen } },
  slots: { banner: SyncBanner, profileRows: UnsentWorkRow },
};
