import type { Feature } from '../../shared/feature';
import { OnboardingChecklist } from './components/OnboardingChecklist';

export const onboardingFeature: Feature = { slots: { homeSections: OnboardingChecklist } };
