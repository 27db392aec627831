// Predicts who will see a task, for hints that work offline. The server makes the decision.
import type { PortalMember, Team } from '@toeboard/contracts';
import { isStaff } from '@toeboard/shared';

/** The people and teams to whom a portal's tasks can be assigned. */
export interface Assignees {
  members: readonly PortalMember[];
  teams: readonly Team[];
}

export interface AudienceFields {
  /** A user's or a team's id. */
  assigneeId: string | null;
  subcontractorId: string | null;
}

export function findTaskAudience(
  { assigneeId, subcontractorId }: AudienceFields,
  { members, teams }: Assignees,
): PortalMember[] {
  const assignedUserIds = teams.find(({ id }) => id === assigneeId)?.memberIds ?? [assigneeId];
  return members.filter((member) => {
    if (isStaff(member.role)) return true;
    if (member.role === 'client') return assignedUserIds.includes(member.userId);
    return member.subcontractorId === subcontractorId;
  });
}

/** Completes "Visible to …". */
export function describeAudience(audience: readonly PortalMember[]): string {
  // `audience` is empty until the members load, and "staff" would then understate it.
  if (audience.length === 0) return 'everyone who can open this task';
  const guests = audience.filter(({ role }) => !isStaff(role));
  const names = new Set(guests.map(({ companyName, displayName }) => companyName ?? displayName));
  return names.size > 0 ? `staff and ${[...names].join(', ')}` : 'staff';
}
