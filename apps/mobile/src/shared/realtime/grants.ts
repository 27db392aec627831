import type { Portal } from '@toeboard/contracts';
import { parseJson } from '../api/api-error';
import type { KeyValueStore } from '../device/storage';

/**
 * Notes what the portal list grants, and tells whether the last note held more. That is how a
 * device learns of access that it lost while it was away.
 */
export function noteGrants(store: KeyValueStore, folder: string, portals: Portal[]): boolean {
  const key = `${folder}/grants`;
  const grants = portals.flatMap(({ id, role, subcontractorId, modules }) =>
    modules.map((module) => [id, role, subcontractorId, module].join()),
  );
  const noted = store.get(key);
  if (noted === JSON.stringify(grants)) return false;
  store.set(key, JSON.stringify(grants));
  return (parseJson<string[]>(noted) ?? []).some((grant) => !grants.includes(grant));
}
