import { hash, randomUUID } from 'node:crypto';

const UUID_GROUPS = /^(.{8})(.{4})(.{4})(.{4})(.{12}).*/;

/** Returns the id for a message sent without one. The same `idempotencyKey` gives the same id. */
export function generateMessageId(authorId: string, idempotencyKey: string | undefined): string {
  if (!idempotencyKey) return randomUUID();
  return hash('sha256', `${authorId}:${idempotencyKey}`).replace(UUID_GROUPS, '$1-$2-$3-$4-$5');
}
