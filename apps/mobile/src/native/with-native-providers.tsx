import type { ComponentType, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

/** Wraps `App` in the providers that the phone's device views require. */
export function withNativeProviders(App: ComponentType): ComponentType {
  return function PhoneApp(): ReactNode {
    return (
      <GestureHandlerRootView>
        <KeyboardProvider>
          <App />
        </KeyboardProvider>
      </GestureHandlerRootView>
    );
  };
}
