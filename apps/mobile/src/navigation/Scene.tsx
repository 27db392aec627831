import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useDevice } from '../shared/device';
import { useIsWide } from '../shared/theme';
import { CrashBoundary, FrameContext, type Frame } from '../shared/ui';

interface SceneProps {
  hasBack?: boolean;
  withTabBar?: boolean;
  children: ReactNode;
}

/** Wraps each screen in its FrameContext and an error boundary. */
export function Scene({ hasBack, withTabBar = false, children }: SceneProps): ReactNode {
  const { SceneView } = useDevice().views;
  const isFocused = useIsFocused();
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
      <SceneView isActive={isFocused}>
        <CrashBoundary fullScreen>{children}</CrashBoundary>
      </SceneView>
    </FrameContext>
  );
}
