import type { Feature } from '../../shared/feature';
import { HazardMenuRows, HomeHazardButton } from './components/HazardEntryPoints';
import { HazardDetailScreen } from './screens/HazardDetailScreen';
import { HazardFormScreen } from './screens/HazardFormScreen';
import { HazardsScreen } from './screens/HazardsScreen';
import { prefetchHazards } from './services/hazard-api';

export const hazardFeature: Feature = {
  screens: {
    Hazards: { component: HazardsScreen, withTabBar: true },
    HazardForm: { component: HazardFormScreen },
    HazardDetail: { component: HazardDetailScreen },
  },
  slots: { homeActions: HomeHazardButton, portalMenu: HazardMenuRows },
  prefetch: prefetchHazards,
};
