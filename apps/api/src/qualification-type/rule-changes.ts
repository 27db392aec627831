import { nameKey } from '@toeboard/shared';
import { and, eq, ne } from 'drizzle-orm';
import { findOrganizationUserIds } from '../access/recipients';
import type { AuditEntry, UserChange } from '../change/change';
import { ConflictError } from '../common/errors';
import { recalculateCompliance } from '../compliance/recalculation';
import type { qualificationTypes, trades } from '../database/schema';

/** Throws 409 on the `name` field if a row of `table` other than `ownId` has that name. */
export async function requireUniqueName(
  { tx, grant }: UserChange,
  table: typeof qualificationTypes | typeof trades,
  name: string,
  ownId?: string,
): Promise<void> {
  const isDuplicate = and(
    eq(table.orgId, grant.orgId),
    eq(table.nameKey, nameKey(name)),
    ownId ? ne(table.id, ownId) : undefined,
  );
  if ((await tx.$count(table, isDuplicate)) === 0) return;
  const message = `${name} is already on the list.`;
  throw new ConflictError(message, 'duplicate', 'name');
}

/** Audits and publishes changes to types or trades, and recalculates every company once. */
export async function completeRuleChange(
  change: UserChange,
  ...entries: AuditEntry[]
): Promise<void> {
  const { orgId } = change.grant;
  entries.forEach((entry) => change.recordAudit(entry));
  const userIds = await findOrganizationUserIds(change.tx, orgId);
  const resources = new Set(entries.map(({ resource }) => resource));
  resources.forEach((resource) => change.publishChanged({ userIds }, resource));
  await recalculateCompliance(change, orgId);
}
