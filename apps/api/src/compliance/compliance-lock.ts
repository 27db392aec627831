import { sql } from 'drizzle-orm';
import type { Change } from '../change/change';

/**
 * Serializes an organization's changes to the inputs of the compliance rule, until the transaction
 * ends. Without it, two concurrent changes would each store a status that ignores the other.
 * Call it before reading the rows to change. It is reentrant.
 */
export async function lockCompliance(change: Change, orgId: string): Promise<void> {
  const lockName = `compliance:${orgId}`;
  await change.tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
}
