import type { Document, Portal } from '@toeboard/contracts';
import { can, isStaff } from '../roles';

type PortalAccess = Pick<Portal, 'role' | 'archived'>;
type DocumentOwnership = Pick<Document, 'createdBy' | 'audience'>;

/** Whether `userId` may edit a document that they can see. */
export function canEditDocument(
  portal: PortalAccess,
  document: DocumentOwnership,
  userId: string,
): boolean {
  if (can(portal, 'document.manage')) return true;
  if (!can(portal, 'document.upload') || document.createdBy !== userId) return false;
  // Once staff share a contact's upload more widely, the contact can no longer change it.
  return isStaff(portal.role) || document.audience === 'company';
}

/** Whether `userId` may delete a document that they can see. A contact cannot withdraw an upload. */
export function canDeleteDocument(
  portal: PortalAccess,
  document: DocumentOwnership,
  userId: string,
): boolean {
  return isStaff(portal.role) && canEditDocument(portal, document, userId);
}

/** Whether `userId` may upload a version of a document that they can see. */
export function canAddVersion(
  portal: PortalAccess,
  document: DocumentOwnership,
  userId: string,
): boolean {
  if (isStaff(portal.role)) return can(portal, 'document.upload');
  return canEditDocument(portal, document, userId);
}
