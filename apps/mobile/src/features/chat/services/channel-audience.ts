import type { Channel, PortalRole } from '@toeboard/contracts';

export function isInternalChannel({ isClientVisible, isSubcontractorVisible }: Channel): boolean {
  return !isClientVisible && !isSubcontractorVisible;
}

export function formatAudience({ isClientVisible, isSubcontractorVisible }: Channel): string {
  if (isClientVisible && isSubcontractorVisible) return 'Everyone';
  if (isClientVisible) return 'Staff and clients';
  return isSubcontractorVisible ? 'Staff and subcontractors' : 'Internal only';
}

/** Narrows mention suggestions while offline. The server decides who is notified. */
export function canReadChannel(channel: Channel, role: PortalRole): boolean {
  if (role === 'client') return channel.isClientVisible;
  if (role === 'subcontractor') return channel.isSubcontractorVisible;
  return true;
}
