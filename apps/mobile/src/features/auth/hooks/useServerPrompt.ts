import { useSession } from '../../../shared/session';
import { usePrompt } from '../../../shared/ui';
import { formatServerUrl, serverUrlSchema } from '../services/server-url';

/** Returns a function that prompts for the server address and saves it. */
export function useServerPrompt(): () => void {
  const { serverUrl, setServerUrl } = useSession();
  const prompt = usePrompt();
  return () =>
    void prompt({
      title: 'Your server',
      message: 'Your safety lead can give you the address. It is also in your invite e-mail.',
      label: 'Server address',
      kind: 'url',
      placeholder: 'hse.company.com',
      initialValue: formatServerUrl(serverUrl),
      schema: serverUrlSchema,
      confirmLabel: 'Use this server',
      worksOffline: true,
      onSubmit: setServerUrl,
    });
}
