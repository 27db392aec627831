import { useState, type ReactNode } from 'react';
import { usePublicApi, useSession } from '../../../shared/session';
import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { ServerStep } from '../components/ServerStep';
import { useLinkedEmail } from '../hooks/useLinkedEmail';

export function SignInScreen(): ReactNode {
  const api = usePublicApi();
  const { serverUrl } = useSession();
  const [email, setEmail] = useState(useLinkedEmail());
  const [isCodeSent, setIsCodeSent] = useState(false);

  const requestCode = async (recipient: string): Promise<void> => {
    await api.post('/auth/request', { email: recipient });
    setEmail(recipient);
    setIsCodeSent(true);
  };

  if (!serverUrl) return <ServerStep />;
  return isCodeSent ? (
    <CodeStep
      email={email}
      onResend={() => requestCode(email)}
      onBack={() => setIsCodeSent(false)}
    />
  ) : (
    <EmailStep initialEmail={email} onSubmit={requestCode} />
  );
}
