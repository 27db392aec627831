import type { PortalRole } from '@toeboard/contracts';

export const ROLE_LABELS: Record<PortalRole, string> = {
  manager: 'Manager',
  member: 'Member',
  client: 'Client',
  subcontractor: 'Subcontractor contact',
};

export const MANAGERS: readonly PortalRole[] = ['manager'];
export const STAFF: readonly PortalRole[] = ['manager', 'member'];
const EVERYONE: readonly PortalRole[] = [...STAFF, 'client', 'subcontractor'];

export function isStaff(role: PortalRole): boolean {
  return STAFF.includes(role);
}

/**
 * Which roles may take each action on something they can see. Rules that also depend on the item,
 * such as "its creator", sit with their feature.
 */
const PERMITTED = {
  'member.manage': MANAGERS,
  'knownCompany.read': MANAGERS,
  'subcontractor.manage': MANAGERS,
  'subcontractor.editContact': ['manager', 'subcontractor'],
  'qualification.add': [...STAFF, 'subcontractor'],
  'qualification.review': MANAGERS,
  'renewal.request': MANAGERS,
  'worker.manage': ['manager', 'subcontractor'],
  'gate.check': STAFF,
  'import.run': MANAGERS,
  'activity.read': MANAGERS,
  'document.upload': [...STAFF, 'subcontractor'],
  'document.manage': MANAGERS,
  'documentControl.read': MANAGERS,
  'task.create': STAFF,
  'channel.manage': MANAGERS,
  'inspection.run': STAFF,
  'hazard.report': EVERYONE,
  'hazard.manage': MANAGERS,
} as const satisfies Record<string, readonly PortalRole[]>;

export type PortalAction = keyof typeof PERMITTED;

export function rolesFor(action: PortalAction): readonly PortalRole[] {
  return PERMITTED[action];
}

/** Whether a role may take an action. The server enforces it and the app hides buttons by it. */
export function can(
  portal: { role: PortalRole; archived: boolean },
  action: PortalAction,
): boolean {
  const isFrozen = portal.archived && !action.endsWith('.read');
  return !isFrozen && rolesFor(action).includes(portal.role);
}
