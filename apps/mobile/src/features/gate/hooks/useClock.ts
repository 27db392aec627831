import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../../shared/device';
import { readClock, type ClockReading } from '../services/device-clock';

/** Reads the clock on mount, every `intervalMs`, and whenever the app enters or leaves the foreground. */
export function useClock(intervalMs: number): ClockReading {
  const { store } = useDevice();
  const [reading, setReading] = useState(() => readClock(store));

  useEffect(() => {
    const updateReading = (): void => setReading(readClock(store));
    const timer = setInterval(updateReading, intervalMs);
    const subscription = AppState.addEventListener('change', updateReading);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [store, intervalMs]);

  return reading;
}
