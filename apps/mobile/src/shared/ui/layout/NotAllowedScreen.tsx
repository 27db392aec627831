import type { ReactNode } from 'react';
import { EmptyState } from '../lists/EmptyState';
import { Screen } from './Screen';

/** Replaces a screen that the user's role cannot use. No button leads there, but a link can. */
export function NotAllowedScreen({ title }: { title: string }): ReactNode {
  return (
    <Screen scroll narrow={false} title={title}>
      <EmptyState
        icon="lock"
        title="You can't open this"
        message="Your role does not allow it, or the portal is archived. A manager can help."
      />
    </Screen>
  );
}
