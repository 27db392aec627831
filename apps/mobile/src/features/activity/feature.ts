import type { Feature } from '../../shared/feature';
import { AdminActivityRow, PortalActivityRow } from './components/ActivityLinks';
import { OrganizationActivityScreen, PortalActivityScreen } from './screens/ActivityScreens';

export const activityFeature: Feature = {
  screens: {
    PortalActivity: { component: PortalActivityScreen, withTabBar: true },
    OrganizationActivity: {
      component: OrganizationActivityScreen,
      withTabBar: true,
      isAdminOnly: true,
    },
  },
  slots: { adminRows: AdminActivityRow, portalMenu: PortalActivityRow },
};
