import type { Feature } from '../../shared/feature';
import { SearchButton } from './components/SearchButton';
import { SearchScreen } from './screens/SearchScreen';

export const searchFeature: Feature = {
  screens: { Search: { component: SearchScreen } },
  slots: { homeActions: SearchButton },
};
