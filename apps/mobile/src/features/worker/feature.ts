import type { Feature } from '../../shared/feature';
import { WorkerSection } from './components/WorkerSection';
import { WorkerDetailScreen } from './screens/WorkerDetailScreen';
import { WorkerFormScreen } from './screens/WorkerFormScreen';
import { WorkersScreen } from './screens/WorkersScreen';

export const workerFeature: Feature = {
  screens: {
    Workers: { component: WorkersScreen, withTabBar: true },
    WorkerDetail: { component: WorkerDetailScreen, withTabBar: true },
    WorkerForm: { component: WorkerFormScreen },
  },
  slots: { subcontractorSections: WorkerSection },
};
