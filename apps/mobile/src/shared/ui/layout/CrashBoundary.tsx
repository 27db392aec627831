import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { EmptyState } from '../lists/EmptyState';
import { Header } from './Header';
import { Page } from './Screen';
import { ScrollBody } from './ScrollBody';

function InlineFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ScrollBody>
      <EmptyState
        icon="alert-triangle"
        tone="danger"
        title="This screen stopped working"
        message="Changes that are waiting to be sent are safe."
        action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
      />
    </ScrollBody>
  );
}

// Avoids Screen, which renders the banner slot: that slot may be the component that threw.
function ScreenFallback(props: FallbackProps): ReactNode {
  return (
    <Page>
      <Header title="Something went wrong" />
      <InlineFallback {...props} />
    </Page>
  );
}

interface CrashBoundaryProps {
  children: ReactNode;
  /** Renders the fallback as a full screen, with a header and its Back button. */
  fullScreen?: boolean;
}

/** Catches render errors in `children` and offers to remount them. */
export function CrashBoundary({ children, fullScreen }: CrashBoundaryProps): ReactNode {
  return (
    <ErrorBoundary FallbackComponent={fullScreen ? ScreenFallback : InlineFallback}>
      {children}
    </ErrorBoundary>
  );
}
