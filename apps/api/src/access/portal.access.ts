import type { SQL } from 'drizzle-orm';
import { portals } from '../database/schema';
import { EVERYONE_SEES_ALL } from './role-conditions';
import type { Viewer } from './viewer';

export function matchVisiblePortals(viewer: Viewer): SQL {
  return viewer.matchRoles(portals.id, null, EVERYONE_SEES_ALL);
}
