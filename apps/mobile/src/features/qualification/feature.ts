import type { Feature } from '../../shared/feature';
import { QualificationFormScreen } from './screens/QualificationFormScreen';
import { defineOfflineQualifications } from './services/qualification-reads';

export const qualificationFeature: Feature = {
  screens: { QualificationForm: { component: QualificationFormScreen } },
  async prefetch({ portals, prefetchRead }) {
    for (const { id, modules } of portals) {
      if (modules.includes('subcontractors')) await prefetchRead(defineOfflineQualifications(id));
    }
  },
};
