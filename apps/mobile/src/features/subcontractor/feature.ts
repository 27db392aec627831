import type { Feature } from '../../shared/feature';
import { DateChangeListener } from '../compliance/components/DateChangeListener';
import { PortalSubcontractors } from './components/PortalSubcontractors';
import { SubcontractorDetailScreen } from './screens/SubcontractorDetailScreen';
import { SubcontractorFormScreen } from './screens/SubcontractorFormScreen';
import { defineOfflineSubcontractors } from './services/subcontractor-reads';

export const subcontractorFeature: Feature = {
  screens: {
    SubcontractorDetail: { component: SubcontractorDetailScreen, withTabBar: true },
    SubcontractorForm: { component: SubcontractorFormScreen },
  },
  portalTabs: { subcontractors: PortalSubcontractors },
  slots: { background: DateChangeListener },
  async prefetch({ portals, prefetchRead }) {
    for (const { id, modules } of portals) {
      if (modules.includes('subcontractors')) await prefetchRead(defineOfflineSubcontractors(id));
    }
  },
};
