import { and, eq, isNull } from 'drizzle-orm';
import { findOrganizationUserIds } from '../access/recipients';
import type { Change } from '../change/change';
import { organizations } from '../database/schema';

/** Permanently hides the checklist from every admin of `orgId`. It is idempotent. */
export async function finishOnboarding(change: Change, orgId: string): Promise<void> {
  const { rowCount } = await change.tx
    .update(organizations)
    .set({ onboardedAt: change.timestamp })
    .where(and(eq(organizations.id, orgId), isNull(organizations.onboardedAt)));
  if (!rowCount) return;
  const userIds = await findOrganizationUserIds(change.tx, orgId, 'admin');
  change.publishChanged({ userIds }, 'organization', orgId);
}
