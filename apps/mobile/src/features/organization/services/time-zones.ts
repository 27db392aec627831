import { rawTimeZones } from '@vvo/tzdb';
import type { Option } from '../../../shared/ui';

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

/**
 * Lists IANA zones with `currentZone` first, even when it is an alias that the database groups
 * under another name. The list is bundled because Hermes lacks `Intl.supportedValuesOf`.
 */
export function listTimeZoneOptions(currentZone: string): Option[] {
  const options = rawTimeZones.map(({ name, alternativeName, countryName, mainCities }) => ({
    value: name,
    label: formatTimeZone(name),
    detail: [alternativeName, countryName, mainCities.join(', ')].filter(Boolean).join(' · '),
  }));
  const currentOption = options.find(({ value }) => value === currentZone);
  return [
    currentOption ?? { value: currentZone, label: formatTimeZone(currentZone) },
    ...options.filter((option) => option !== currentOption),
  ];
}
