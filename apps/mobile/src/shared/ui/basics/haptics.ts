import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const PATTERNS = {
  tick: selectionAsync,
  success: (): Promise<void> => notificationAsync(NotificationFeedbackType.Success),
  error: (): Promise<void> => notificationAsync(NotificationFeedbackType.Error),
};

/** Plays one of the system's vibration patterns. A device with no motor stays silent. */
export function triggerHaptic(pattern: keyof typeof PATTERNS = 'tick'): void {
  PATTERNS[pattern]().catch(() => {});
}
