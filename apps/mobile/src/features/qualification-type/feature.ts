import type { Feature } from '../../shared/feature';
import { AdminRows } from './components/AdminRows';
import { QualificationTypeFormScreen } from './screens/QualificationTypeFormScreen';
import { QualificationTypesScreen } from './screens/QualificationTypesScreen';
import { TradesScreen } from './screens/TradesScreen';
import { qualificationTypeList } from './services/qualification-type-reads';

export const qualificationTypeFeature: Feature = {
  screens: {
    QualificationTypes: {
      component: QualificationTypesScreen,
      withTabBar: true,
      isAdminOnly: true,
    },
    QualificationTypeForm: { component: QualificationTypeFormScreen, isAdminOnly: true },
    Trades: { component: TradesScreen, withTabBar: true, isAdminOnly: true },
  },
  slots: { adminRows: AdminRows },
  prefetch: ({ prefetchRead }) => prefetchRead(qualificationTypeList),
};
