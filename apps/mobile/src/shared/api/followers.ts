import type { Resource } from '@toeboard/contracts';

/** Records that the server works out from others, such as a portal's counts and a company's status. */
const FOLLOWERS: Partial<Record<Resource, Resource[]>> = {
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

export function withFollowers(resources: readonly Resource[]): Set<Resource> {
  const all = new Set(resources);
  all.forEach((resource) => FOLLOWERS[resource]?.forEach((follower) => all.add(follower)));
  return all;
}
