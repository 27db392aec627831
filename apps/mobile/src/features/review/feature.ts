import type { Feature } from '../../shared/feature';
import { NeedsYouToday } from './components/NeedsYouToday';
import { ExpiringListScreen } from './screens/ExpiringListScreen';
import { ReviewQueueScreen } from './screens/ReviewQueueScreen';
import { ReviewRecordScreen } from './screens/ReviewRecordScreen';

export const reviewFeature: Feature = {
  screens: {
    ReviewQueue: { component: ReviewQueueScreen, withTabBar: true },
    ReviewRecord: { component: ReviewRecordScreen },
    ExpiringList: { component: ExpiringListScreen, withTabBar: true },
  },
  slots: { homeSections: NeedsYouToday },
};
