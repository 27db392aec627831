import type { Feature } from '../../shared/feature';
import { NameScreen } from './screens/NameScreen';
import { SignInLinkScreen } from './screens/SignInLinkScreen';
import { SignInScreen } from './screens/SignInScreen';

export const authFeature: Feature = {
  screens: { SignInLink: { component: SignInLinkScreen, isPublic: true } },
  slots: { signedOut: SignInScreen, needsName: NameScreen },
};
