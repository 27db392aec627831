import { rawTimeZones } from '@vvo/tzdb';

/** As in POSIX, the sign is inverted: `Etc/GMT+5` is five hours behind UTC. */
const FIXED_OFFSET_ZONE = /^Etc\/GMT([+-]\d+)$/i;

const resolvedZones = new Map<string, string>();

function isSupported(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Formats 330 as `+05:30`. */
function formatOffset(offsetMinutes: number): string {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

function findSubstitute(timeZone: string): string {
  const zone = rawTimeZones.find(({ group }) =>
    group.some((name) => name.toLowerCase() === timeZone.toLowerCase()),
  );
  if (zone) return zone.group.find(isSupported) ?? formatOffset(zone.rawOffsetInMinutes);
  // The table omits the fixed offsets, and the aliases of UTC.
  const hoursBehindUtc = Number(FIXED_OFFSET_ZONE.exec(timeZone)?.[1] ?? 0);
  return formatOffset(-hoursBehindUtc * 60);
}

/**
 * Returns `timeZone` if this runtime's `Intl` accepts it, otherwise a name with the same clock,
 * otherwise its standard offset. Hermes accepts only the names that the operating system lists:
 * iOS has Asia/Calcutta but not Asia/Kolkata, and an older Android has Europe/Kiev but not Europe/Kyiv.
 */
export function resolveTimeZone(timeZone: string): string {
  let resolvedZone = resolvedZones.get(timeZone);
  if (resolvedZone === undefined) {
    resolvedZone = isSupported(timeZone) ? timeZone : findSubstitute(timeZone);
    resolvedZones.set(timeZone, resolvedZone);
  }
  return resolvedZone;
}
