import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { APP_LINK_PREFIX } from '../../../navigation/linking';
import { authPaths } from '../../../navigation/routes/auth';
import { useResetToHome } from '../../../navigation/useResetToHome';
import { ApiError, appendQuery } from '../../../shared/api';
import { useDevice } from '../../../shared/device';
import type { ScreenProps } from '../../../shared/feature';
import { useSession } from '../../../shared/session';
import { BrandPage, Button, ErrorNotice, getErrorMessage, Notice } from '../../../shared/ui';
import { useSignIn } from '../hooks/useSignIn';
import { formatServerUrl, serverUrlSchema } from '../services/server-url';

/** Sends no request on load: mail scanners open links, and the token is single-use. */
function SignInLink({ token, server }: { token?: string; server?: string }): ReactNode {
  const session = useSession();
  const resetToHome = useResetToHome();
  const { kind, defaultServerUrl } = useDevice();
  const isBrowser = kind === 'browser';
  // In a browser, the server that issued the link is the one that served this page.
  const serverUrl = isBrowser
    ? defaultServerUrl
    : serverUrlSchema.safeParse(server ?? session.serverUrl).data;
  const signIn = useMutation({ mutationFn: useSignIn(serverUrl), onSuccess: resetToHome });
  const exitLabel = session.me ? 'Back to Toeboard' : 'Sign in with a new code';

  if (!token || !serverUrl) {
    return (
      <BrandPage title="This link is incomplete" message="Open it again from your e-mail.">
        <Button label={exitLabel} onPress={resetToHome} />
      </BrandPage>
    );
  }

  if (signIn.error instanceof ApiError && !signIn.error.isRetryable) {
    return (
      <BrandPage title="This link no longer works" message={signIn.error.message}>
        <Button label={exitLabel} onPress={resetToHome} />
      </BrandPage>
    );
  }

  const appLink = APP_LINK_PREFIX + appendQuery(authPaths.SignInLink, { token, server: serverUrl });
  return (
    <BrandPage
      title="Finish signing in"
      message={`This link signs you in to ${formatServerUrl(serverUrl)}. It works once.`}
    >
      {serverUrl !== session.serverUrl && (
        <Notice
          tone="warning"
          message="This server is new to this device. Continue only if you asked for this link."
        />
      )}
      {session.me && signIn.isIdle && (
        <Notice message={`Continuing replaces your sign-in as ${session.me.email}.`} />
      )}
      {signIn.isError && (
        <ErrorNotice
          message={getErrorMessage(signIn.error)}
          onRetry={() => signIn.mutate({ token })}
        />
      )}
      <Button
        label={isBrowser ? 'Continue in the browser' : 'Continue in the app'}
        busy={signIn.isPending}
        onPress={() => signIn.mutate({ token })}
      />
      {isBrowser && (
        <Button
          variant="secondary"
          icon="smartphone"
          label="Continue in the app"
          onPress={() => openURL(appLink)}
        />
      )}
      <Button variant="link" label={exitLabel} onPress={resetToHome} />
    </BrandPage>
  );
}

export function SignInLinkScreen({ route }: ScreenProps<'SignInLink'>): ReactNode {
  // A newer link updates this route's parameters; the key clears the previous link's error.
  return <SignInLink key={route.params?.token} {...route.params} />;
}
