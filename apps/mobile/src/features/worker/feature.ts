import type { Feature } from '../../shared/feature';
import { WorkerSection } from './components/WorkerSection';
import { WorkerDetailScreen } from './screens/WorkerDetailScreen';
import { WorkerFormScreen } from './screens/WorkerFormScreen';
import { WorkersScreen } from './screens/WorkersScreen';
import { defineCompanyWorkers } from './services/worker-reads';

export const workerFeature: Feature = {
  screens: {
    Workers: { component: WorkersScreen, withTabBar: true },
    WorkerDetail: { component: WorkerDetailScreen, withTabBar: true },
    WorkerForm: { component: WorkerFormScreen },
  },
  slots: { subcontractorSections: WorkerSection },
  /** Only a contact's portals have a `subcontractorId`. Staff get workers from the gate roster. */
  async prefetch({ portals, prefetchRead }) {
    for (const { subcontractorId, modules } of portals) {
      if (subcontractorId && modules.includes('subcontractors'))
        await prefetchRead(defineCompanyWorkers(subcontractorId));
    }
  },
};
