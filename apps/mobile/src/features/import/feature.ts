import type { Feature } from '../../shared/feature';
import { ImportButton } from './components/ImportButton';
import { ChooseFileScreen } from './screens/ChooseFileScreen';
import { ImportDetailScreen } from './screens/ImportDetailScreen';

export const importFeature: Feature = {
  screens: {
    Import: { component: ChooseFileScreen },
    ImportDetail: { component: ImportDetailScreen },
  },
  slots: { subcontractorTools: ImportButton },
};
