import type { ClientEvents, Resource, StoredFile } from '@toeboard/contracts';

/** A write as plain data, so that it can be sent by a later run of the app. */
export interface Write {
  /** What the list of unsent work calls it, such as `Comment on "Check spill kits"`. */
  label: string;
  method: 'post' | 'put' | 'patch' | 'delete';
  route: string;
  /** An `id` in it is the record that it creates. For an upload, these are the text fields. */
  body?: object;
  /** What to fetch again once the server has it. */
  changes: readonly Resource[];
  /** Ids of entries that must arrive first. Naming a queued record or file implies that already. */
  after?: readonly string[];
  /** The same write as `message:send`, used while the socket is connected. */
  message?: ClientEvents['message:send']['send'];
}

export interface QueueEntry<Input = unknown> extends Write {
  /** Also its idempotency key. */
  id: string;
  kind: string;
  /** What a screen needs to draw it. */
  input: Input;
  orgId: string;
  /** Device milliseconds, and its place in the order. */
  queuedAt: number;
  after: readonly string[];
  file?: StoredFile & { path: string };
  /** A `sent` entry is only a receipt, laid over copies that were fetched before `sentAt`. */
  state: 'pending' | 'refused' | 'sent';
  reason?: string;
  sentAt?: number;
}

export interface QueuedWrite<Input> {
  kind: string;
  describe(input: Input): Write;
}

/** Declares a write that works offline. `kind` and the input are stored, so keep them stable. */
export function queuedWrite<Input>(
  kind: string,
  describe: (input: Input) => Write,
): QueuedWrite<Input> {
  return { kind, describe };
}

/** A file that is of no use until a later write names its key. */
export const attachment = queuedWrite<{ label: string }>('file.attach', ({ label }) => ({
  label,
  method: 'post',
  route: '/files',
  changes: [],
}));

export function isUnsent(entry: QueueEntry): boolean {
  return entry.state !== 'sent';
}
