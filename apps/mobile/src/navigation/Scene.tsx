import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useIsWide } from '../shared/theme';
import { EmptyState, FrameContext, Screen, type Frame } from '../shared/ui';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen scroll title="Something went wrong">
      <EmptyState
        icon="alert-triangle"
        tone="danger"
        title="This screen stopped working"
        message="Changes that are waiting to be sent are safe. Try again, or go to another screen."
        action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}

interface SceneProps {
  hasBack?: boolean;
  withTabBar?: boolean;
  children: ReactNode;
}

/** Wraps each screen: tells it about its surroundings, and keeps a crash from spreading. */
export function Scene({ hasBack, withTabBar = false, children }: SceneProps): ReactNode {
  const navigation = useNavigation();
  const hasTabBar = !useIsWide() && withTabBar;
  const frame = useMemo<Frame>(
    () => ({
      hasTabBar,
      goBack: hasBack ? () => navigation.goBack() : undefined,
      setTitle: (title) => navigation.setOptions({ title }),
    }),
    [hasBack, hasTabBar, navigation],
  );
  return (
    <FrameContext value={frame}>
      <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
    </FrameContext>
  );
}
