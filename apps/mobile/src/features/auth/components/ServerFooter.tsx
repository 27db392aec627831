import type { ReactNode } from 'react';
import { useSession } from '../../../shared/session';
import { useServerPrompt } from '../hooks/useServerPrompt';
import { formatServerUrl } from '../services/server-url';
import { FooterLink } from './FooterLink';

export function ServerFooter(): ReactNode {
  const { serverUrl } = useSession();
  return (
    <FooterLink
      text={`Toeboard · ${formatServerUrl(serverUrl)}`}
      label="Change"
      aria-label="Change server"
      onPress={useServerPrompt()}
    />
  );
}
