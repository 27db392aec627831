import type { Me, Session, UpdateMe } from '@toeboard/contracts';
import { defineFullList, type Api } from '../../../shared/api';

export const sessionList = defineFullList<Session>('user', '/me/sessions');

export function updateMe(api: Api, changes: UpdateMe): Promise<Me> {
  return api.patch('/me', changes);
}

export function revokeSession(api: Api, sessionId: string): Promise<void> {
  return api.delete(`/me/sessions/${sessionId}`);
}
