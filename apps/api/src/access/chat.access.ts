import { eq, type SQL } from 'drizzle-orm';
import { channels, messages } from '../database/schema';
import { matchExisting } from '../database/sql';
import { STAFF_SEE_ALL } from './role-conditions';
import type { Viewer } from './viewer';

export function matchVisibleChannels(viewer: Viewer): SQL {
  return viewer.matchRoles(channels.portalId, 'chat', {
    ...STAFF_SEE_ALL,
    client: eq(channels.isClientVisible, true),
    subcontractor: () => eq(channels.isSubcontractorVisible, true),
  });
}

export function matchVisibleMessages(viewer: Viewer): SQL {
  return matchExisting(channels, eq(channels.id, messages.channelId), matchVisibleChannels(viewer));
}
