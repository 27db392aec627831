/** A portal's room is partitioned by user, so that no event can be addressed to all of it. */
export function getPortalRoom(portalId: string, userId: string): string {
  return `portal:${portalId}/${userId}`;
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}
