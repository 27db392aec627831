import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider, useAppFonts, useTheme } from '../theme';
import { createOverlayStore, OverlayContext } from './overlays/overlay-store';
import { ReducedMotionContext, useSystemReducedMotion } from './overlays/reduced-motion';

function Canvas({ children }: { children: ReactNode }): ReactNode {
  const { colors, scheme } = useTheme();
  const hasFonts = useAppFonts();
  return (
    <View style={{ flex: 1, backgroundColor: colors.page }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {hasFonts && children}
    </View>
  );
}

/** Everything that the kit's components expect above them. */
export function KitProvider({ children }: { children: ReactNode }): ReactNode {
  const [overlays] = useState(createOverlayStore);
  const isMotionReduced = useSystemReducedMotion();
  return (
    <ThemeProvider>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <OverlayContext value={overlays}>
          <ReducedMotionContext value={isMotionReduced}>
            <Canvas>{children}</Canvas>
          </ReducedMotionContext>
        </OverlayContext>
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
