import type { Portal } from '@toeboard/contracts';
import type { KeyValueStore } from '../device/storage';
import { trySetValue } from '../device/store-helpers';
import { parseJson } from '../parse-json';

/**
 * Stores the grants that `portals` implies, and reports whether a previously stored grant is
 * missing. This detects access that was lost while the socket was disconnected.
 */
export function updateGrants(
  store: KeyValueStore,
  dataDirectory: string,
  portals: Portal[],
): { hasLostAccess: boolean } {
  const key = `${dataDirectory}/grants`;
  const grants = portals.flatMap(({ id, role, subcontractorId, modules }) => [
    [id, role, subcontractorId].join(),
    ...modules.map((module) => [id, module].join()),
  ]);
  const previousGrants = parseJson<string[]>(store.get(key)) ?? [];
  const json = JSON.stringify(grants);
  if (json === store.get(key)) return { hasLostAccess: false };
  trySetValue(store, key, json);
  return { hasLostAccess: previousGrants.some((grant) => !grants.includes(grant)) };
}
