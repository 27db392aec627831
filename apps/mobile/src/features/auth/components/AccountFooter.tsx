import type { ReactNode } from 'react';
import { useSession } from '../../../shared/session';
import { useSignOut } from '../../../shared/sync';
import { FooterLink } from './FooterLink';

/** Shows the signed-in address during onboarding, where Profile is not yet reachable. */
export function AccountFooter(): ReactNode {
  const { me } = useSession();
  return <FooterLink text={me?.email ?? ''} label="Sign out" onPress={useSignOut()} />;
}
