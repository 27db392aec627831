import type { Feature } from '../../shared/feature';
import { ChasingRow } from './components/ChasingRow';
import { OwedItemsSection } from './components/OwedItemsSection';
import { RequestHistory } from './components/RequestHistory';
import { RequestRenewalButton } from './components/RequestRenewalButton';
import { RenewalLinkScreen } from './screens/RenewalLinkScreen';

export const renewalFeature: Feature = {
  screens: { RenewalLink: { component: RenewalLinkScreen, isPublic: true } },
  slots: {
    homeSections: OwedItemsSection,
    portalSettings: ChasingRow,
    subcontractorActions: RequestRenewalButton,
    subcontractorSections: RequestHistory,
  },
};
