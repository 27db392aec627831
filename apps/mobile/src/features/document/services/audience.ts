import type { Document, PortalMember } from '@toeboard/contracts';
import { isStaff } from '@toeboard/shared';

/** Returns the words that complete "Visible to …". */
export function describeAudience({
  audience,
  companyName,
}: Pick<Document, 'audience' | 'companyName'>): string {
  switch (audience) {
    case 'internal':
      return 'staff only';
    case 'company':
      return `staff and ${companyName ?? 'the linked company'}`;
    case 'portal':
      return companyName ? `staff, clients and ${companyName}` : 'staff and clients';
    case 'everyone':
      return 'everyone in the portal';
  }
}

/** Narrows a cached member list for pickers. The server makes the decision. */
export function isInAudience(member: PortalMember, document: Document): boolean {
  const { audience, subcontractorId } = document;
  if (isStaff(member.role) || audience === 'everyone') return true;
  if (member.role === 'client') return audience === 'portal';
  return audience !== 'internal' && member.subcontractorId === subcontractorId;
}
