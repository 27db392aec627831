import type { ClientEvents, Resource, StoredFile } from '@toeboard/contracts';

/** A write as plain JSON, so that a later run of the app can send it. */
export interface WriteRequest {
  /** Its title in the list of unsent work, such as `Comment on "Check spill kits"`. */
  label: string;
  /** Text that the user typed, shown in that list so that it can be copied after a rejection. */
  preview?: string;
  method: 'post' | 'put' | 'patch' | 'delete';
  route: string;
  /** `body.id` is the id of the record that the write creates. For an upload: the text fields. */
  body?: object;
  /** Resources to refetch once the server has acknowledged or rejected the write. */
  invalidates: readonly Resource[];
  /** Ids of entries to send first. Referencing a queued record id or file key implies this. */
  dependsOn?: readonly string[];
  /** The same write as a `message:send` event, used while the socket is connected. */
  message?: ClientEvents['message:send']['send'];
}

export interface QueueEntry<Input = unknown> extends WriteRequest {
  /** Also the idempotency key. */
  id: string;
  kind: string;
  /** The argument of `enqueue`, from which screens render the pending change. */
  input: Input;
  orgId: string;
  /** Device epoch milliseconds, strictly increasing. It is the sort key. */
  queuedAt: number;
  dependsOn: readonly string[];
  file?: StoredFile & { path: string };
  /** A `sent` entry remains only to be overlaid on data fetched before `sentAt`. */
  state: 'pending' | 'rejected' | 'sent';
  /** Why the entry was rejected, written for users. */
  reason?: string;
  sentAt?: number;
}

/** JSON writes and file uploads are sent independently, each one at a time. */
export type Lane = 'writes' | 'uploads';

export interface QueuedWrite<Input> {
  kind: string;
  buildRequest(input: Input): WriteRequest;
}

/** Defines a write that works offline. `kind` and the input are persisted, so keep them stable. */
export function defineQueuedWrite<Input>(
  kind: string,
  buildRequest: (input: Input) => WriteRequest,
): QueuedWrite<Input> {
  return { kind, buildRequest };
}

/** Uploads a file for a later write to reference by `fileKey`. */
export const attachmentWrite = defineQueuedWrite<{ label: string }>('file.attach', ({ label }) => ({
  label,
  method: 'post',
  route: '/files',
  invalidates: [],
}));

export function isUnsent(entry: QueueEntry): boolean {
  return entry.state !== 'sent';
}
