import { z } from 'zod';
import type { ChatClientEvents, ChatServerEvents } from './chat';
import { idSchema } from './fields';
import type { ErrorBody } from './http';
import type { Notification } from './notification';

/** A kind of record. It names audit entries, `changed` events and the app's query keys alike. */
export type Resource =
  | 'organization'
  | 'user'
  | 'portal'
  | 'member'
  | 'invite'
  | 'trade'
  | 'qualificationType'
  | 'company'
  | 'subcontractor'
  | 'qualification'
  | 'waiver'
  | 'worker'
  | 'gateCheck'
  | 'renewal'
  | 'team'
  | 'task'
  | 'comment'
  | 'document'
  | 'channel'
  | 'message'
  | 'notification'
  | 'import'
  | 'template'
  | 'inspection'
  | 'hazard';

/** Says that something changed, never what it became: the app fetches that under its own access. */
export interface Changed {
  resource: Resource;
  /** Absent when many changed at once. */
  id?: string;
}

export const handshakeSchema = z.object({
  token: z.string().min(1),
  /** May be left out by someone in one organization. */
  organizationId: idSchema.optional(),
});
export type Handshake = z.infer<typeof handshakeSchema>;

export const joinPortalSchema = z.object({ portalId: idSchema });
export type JoinPortal = z.infer<typeof joinPortalSchema>;

export type Acknowledgement<Data> = { ok: true; data: Data } | { ok: false; error: ErrorBody };

export interface ServerEvents extends ChatServerEvents {
  changed: Changed;
  'notification:new': Notification;
  /** What this person may see has changed: fetch it again, and drop what is no longer there. */
  'access:changed': Record<string, never>;
  'session:ended': Record<string, never>;
}

export interface ClientEvents extends ChatClientEvents {
  'portal:join': { send: JoinPortal; reply: JoinPortal };
}
