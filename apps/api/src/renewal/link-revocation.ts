import { and, eq, type SQL } from 'drizzle-orm';
import { matchActiveLinks } from '../access/renewal.access';
import type { Change } from '../change/change';
import { renewalRequests, subcontractors } from '../database/schema';

/** Permanently revokes the active links of the `subcontractors` that satisfy `condition`. Returns their count. */
export async function revokeRenewalLinks(change: Change, condition: SQL): Promise<number> {
  const { rowCount } = await change.tx
    .update(renewalRequests)
    .set({ revokedAt: change.timestamp })
    .from(subcontractors)
    .where(
      and(
        eq(subcontractors.id, renewalRequests.subcontractorId),
        condition,
        matchActiveLinks(change.now),
      ),
    );
  return rowCount ?? 0;
}
