import type { Resource } from '@toeboard/contracts';

/** Resources that the server computes from others, such as a portal's counts and a company's status. */
const DERIVED_RESOURCES: Partial<Record<Resource, Resource[]>> = {
  organization: ['subcontractor'],
  user: ['member', 'team'],
  trade: ['subcontractor'],
  qualificationType: ['subcontractor', 'worker'],
  company: ['subcontractor'],
  qualification: ['subcontractor', 'worker'],
  waiver: ['subcontractor'],
  subcontractor: ['portal'],
  team: ['task'],
  task: ['portal'],
};

/** Returns `resources` and everything derived from them, transitively. */
export function addDerivedResources(resources: readonly Resource[]): Set<Resource> {
  const result = new Set(resources);
  // Set iteration also visits the values added during the loop.
  for (const resource of result) {
    for (const derived of DERIVED_RESOURCES[resource] ?? []) result.add(derived);
  }
  return result;
}
