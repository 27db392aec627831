import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button on a step outside the navigator, where it would exit the app. */
export function useHardwareBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
