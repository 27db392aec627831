import { useEffect, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../theme';
import { useOverlayStore } from './overlay-store';

/** Floats `children` at the top of the window, and keeps a toast below them. */
export function TopOverlay({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const store = useOverlayStore();
  const { top } = useSafeAreaInsets();
  useEffect(() => () => store.setState({ topOverlayHeight: 0 }), [store]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    store.setState({ topOverlayHeight: nativeEvent.layout.height });
  }

  return (
    <View style={[styles.container, { marginTop: top }]} onLayout={handleLayout}>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  container: {
    position: 'absolute',
    top: 0,
    left: space.sm,
    right: space.sm,
    paddingTop: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
}));
