import { sql, type SQL } from 'drizzle-orm';
import type { Change } from '../change/change';
import { companies } from '../database/schema';
import { matchIds } from '../database/sql';

function buildLockKey(orgId: string): SQL {
  return sql`hashtextextended(${`compliance:${orgId}`}, 0)`;
}

/**
 * Serializes an organization's changes to the inputs of the compliance rule, until the transaction
 * ends. Without it, two concurrent changes would each store a status that ignores the other.
 * Call it before reading the rows to change. It is reentrant.
 */
export async function lockCompliance(change: Change, orgId: string): Promise<void> {
  await change.tx.execute(sql`select pg_advisory_xact_lock(${buildLockKey(orgId)})`);
}

/**
 * Like `lockCompliance`, for a change that affects only `companyIds` and no stored status. It lets
 * such changes to other companies run in parallel. Calling `lockCompliance` after it can deadlock.
 */
export async function lockCompanies(
  { tx }: Change,
  orgId: string,
  companyIds: readonly string[],
): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock_shared(${buildLockKey(orgId)})`);
  await tx
    .select({ id: companies.id })
    .from(companies)
    .where(matchIds(companies.id, companyIds))
    .orderBy(companies.id)
    .for('no key update');
}
