import { timeZonesNames } from '@vvo/tzdb';
import type { Option } from '../../../shared/ui';

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/**
 * Lists IANA zones with `currentZone` first, even when it is an alias that the list omits.
 * The list is bundled because Hermes lacks `Intl.supportedValuesOf`.
 */
export function listTimeZoneOptions(currentZone: string): Option[] {
  return [...new Set([currentZone, ...timeZonesNames])].map((timeZone) => ({
    value: timeZone,
    label: timeZone.replaceAll('_', ' '),
  }));
}
