import type { ReactNode } from 'react';
import { EmptyState } from '../lists/EmptyState';
import { Screen } from './Screen';

interface NotAllowedScreenProps {
  title: string;
  heading?: string;
  message?: string;
}

/** Replaces a screen that the user's role cannot use. No button leads there, but a link can. */
export function NotAllowedScreen({
  title,
  heading = "You can't open this",
  message = 'Your role does not allow it, or the portal is archived. A manager can help.',
}: NotAllowedScreenProps): ReactNode {
  return (
    <Screen scroll narrow={false} title={title}>
      <EmptyState icon="lock" title={heading} message={message} />
    </Screen>
  );
}
