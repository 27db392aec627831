import { v7 } from 'uuid';

/**
 * Creates a time-ordered id, which an index appends at far less cost than a random one. It is partly
 * predictable, so it must not serve as a secret.
 */
export function createRowId(): string {
  return v7();
}
