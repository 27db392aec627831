import type { Me, Session, UpdateMe } from '@toeboard/contracts';
import { wholeList, type Api } from '../../../shared/api';

export const sessionList = wholeList<Session>('user', '/me/sessions');

export function updateMe(api: Api, changes: UpdateMe): Promise<Me> {
  return api.patch('/me', changes);
}

export function revokeSession(api: Api, sessionId: string): Promise<void> {
  return api.delete(`/me/sessions/${sessionId}`);
}
