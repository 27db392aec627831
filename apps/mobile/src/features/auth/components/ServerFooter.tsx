import type { ReactNode } from 'react';
import { useSession } from '../../../shared/session';
import { usePrompt } from '../../../shared/ui';
import { formatServerUrl, serverUrlSchema } from '../services/server-url';
import { FooterLink } from './FooterLink';

export function ServerFooter(): ReactNode {
  const { serverUrl, setServerUrl } = useSession();
  const prompt = usePrompt();
  const changeServer = (): void =>
    void prompt({
      title: 'Change server',
      message: 'Your safety lead can give you the address. It is also in your invite e-mail.',
      label: 'Server address',
      kind: 'url',
      placeholder: 'hse.company.com',
      initialValue: formatServerUrl(serverUrl),
      schema: serverUrlSchema,
      confirmLabel: 'Use this server',
      onSubmit: setServerUrl,
    });

  return (
    <FooterLink
      text={`Toeboard · ${formatServerUrl(serverUrl)}`}
      label="Change"
      aria-label="Change server"
      onPress={changeServer}
    />
  );
}
