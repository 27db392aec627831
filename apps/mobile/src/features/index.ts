import type { Feature } from '../shared/feature';
import { activityFeature } from './activity/feature';
import { accountFeature } from './account/feature';
import { authFeature } from './auth/feature';
import { chatFeature } from './chat/feature';
import { documentFeature } from './document/feature';
import { gateFeature } from './gate/feature';
import { hazardFeature } from './hazard/feature';
import { importFeature } from './import/feature';
import { inspectionFeature } from './inspection/feature';
import { notificationFeature } from './notification/feature';
import { onboardingFeature } from './onboarding/feature';
import { organizationFeature } from './organization/feature';
import { portalFeature } from './portal/feature';
import { profileFeature } from './profile/feature';
import { qualificationFeature } from './qualification/feature';
import { qualificationTypeFeature } from './qualification-type/feature';
import { renewalFeature } from './renewal/feature';
import { reportFeature } from './report/feature';
import { reviewFeature } from './review/feature';
import { searchFeature } from './search/feature';
import { subcontractorFeature } from './subcontractor/feature';
import { syncFeature } from './sync/feature';
import { taskFeature } from './task/feature';
import { teamFeature } from './team/feature';
import { workerFeature } from './worker/feature';

/** In the order that their parts appear on a shared screen. */
export const features: readonly Feature[] = [
  authFeature,
  profileFeature,
  organizationFeature,
  onboardingFeature,
  portalFeature,
  searchFeature,
  subcontractorFeature,
  qualificationFeature,
  qualificationTypeFeature,
  reviewFeature,
  renewalFeature,
  workerFeature,
  gateFeature,
  taskFeature,
  teamFeature,
  documentFeature,
  chatFeature,
  inspectionFeature,
  hazardFeature,
  importFeature,
  reportFeature,
  activityFeature,
  accountFeature,
  notificationFeature,
  syncFeature,
];
