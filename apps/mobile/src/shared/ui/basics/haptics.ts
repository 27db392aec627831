import { selectionAsync } from 'expo-haptics';

/** A light tick under the finger. A device with no motor stays silent. */
export function triggerHaptic(): void {
  selectionAsync().catch(() => {});
}
