import type { Invite, Me, Organization, Portal, PortalMember, Team } from '@toeboard/contracts';
import { counted, joinDetails, MODULE_LABELS, ROLE_LABELS } from '@toeboard/shared';
import {
  describeEdit,
  formatValueChanges,
  hasChanged,
  type AuditedChange,
  type Description,
} from './description';

function formatRole(membership: Partial<Pick<PortalMember, 'role'>> | null): string {
  return ROLE_LABELS[membership?.role ?? 'member'].toLowerCase();
}

export function describeOrganization(change: AuditedChange<Organization>): Description {
  if (!change.before) return { text: `created the organization ${change.label}` };
  return {
    ...describeEdit(change, 'the organization', { name: 'name', timeZone: 'time zone' }),
    detail: formatValueChanges(change, ['name', 'timeZone']),
  };
}

export function describeUser(change: AuditedChange<Me>): Description {
  const { label, before, after, isAboutActor } = change;
  if (!after && isAboutActor) return { text: 'left the organization' };
  if (!after) return { text: `removed ${label} from the organization` };
  if (after.orgRole === 'admin') return { text: `made ${label} an admin` };
  if (after.orgRole === 'member') return { text: `removed the admin rights of ${label}` };
  return { text: `changed their name from ${before?.displayName} to ${label}` };
}

export function describePortal(change: AuditedChange<Portal>): Description {
  const { label, before, after } = change;
  const subject = `the portal ${label}`;
  if (!before) return { text: `created ${subject}` };
  if (hasChanged(change, 'archived')) {
    return { text: `${after?.archived ? 'archived' : 'restored'} ${subject}` };
  }
  const moduleNames = after?.modules?.map((module) => MODULE_LABELS[module]).join(', ');
  return {
    ...describeEdit(change, subject, {
      name: 'name',
      typeLabel: 'type',
      modules: 'modules',
      color: 'colour',
      customFields: 'custom fields',
    }),
    detail: joinDetails([
      formatValueChanges(change, ['name']),
      hasChanged(change, 'modules') && `Now ${moduleNames}`,
    ]),
  };
}

export function describeMember(change: AuditedChange<PortalMember>): Description {
  const { label, before, after } = change;
  if (!before) {
    const action = change.isAboutActor ? 'joined' : `added ${label} to`;
    return { text: `${action} the portal as a ${formatRole(after)}` };
  }
  if (!after) return { text: `removed ${label} from the portal` };
  if (!hasChanged(change, 'role')) {
    return describeEdit(change, label, { subcontractorId: 'company' });
  }
  return { text: `changed ${label} from a ${formatRole(before)} to a ${formatRole(after)}` };
}

export function describeInvite({ label, before, after }: AuditedChange<Invite>): Description {
  if (!before) return { text: `invited ${label} as a ${formatRole(after)}` };
  return { text: `${after ? 'resent' : 'revoked'} the invite to ${label}` };
}

export function describeTeam(change: AuditedChange<Team>): Description {
  const subject = `the team ${change.label}`;
  if (!change.after) return { text: `deleted ${subject}` };
  const memberCount = counted(change.after.memberIds?.length ?? 0, 'member');
  if (!change.before) return { text: `created ${subject}`, detail: memberCount };
  return {
    ...describeEdit(change, subject, { name: 'name', memberIds: 'members' }),
    detail: joinDetails([formatValueChanges(change, ['name']), memberCount]),
  };
}
