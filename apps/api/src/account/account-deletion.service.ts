import { Injectable } from '@nestjs/common';
import type { DeletionEffect, Page } from '@toeboard/contracts';
import { and, eq, isNull } from 'drizzle-orm';
import type { Caller } from '../access/caller';
import type { Grant } from '../access/grant';
import { GrantService } from '../access/grant.service';
import { findOrganizationUserIds } from '../access/recipients';
import { SessionService } from '../auth/session.service';
import { UserChange, type Change } from '../change/change';
import { ConflictError, UnauthenticatedError } from '../common/errors';
import { Database, type Executor } from '../database/database';
import { identities, invites, organizations, users } from '../database/schema';
import { OrganizationService } from '../organization/organization.service';
import { UserService } from '../organization/user.service';
import { PortalService } from '../portal/portal.service';
import { eraseIdentity } from './erase-identity';

interface Membership {
  orgId: string;
  organizationName: string;
  userId: string;
}

/** Ordered by `orgId`, so that concurrent deletions lock organizations in the same order. */
function listMemberships(executor: Executor, authId: string): Promise<Membership[]> {
  return executor
    .select({ orgId: users.orgId, organizationName: organizations.name, userId: users.id })
    .from(users)
    .innerJoin(organizations, eq(organizations.id, users.orgId))
    .where(and(eq(users.authId, authId), isNull(users.removedAt)))
    .orderBy(users.orgId);
}

async function getOutcome(
  executor: Executor,
  { orgId, userId }: Membership,
): Promise<DeletionEffect['outcome']> {
  const adminIds = await findOrganizationUserIds(executor, orgId, 'admin');
  if (adminIds.some((id) => id !== userId)) return 'leave';
  const userIds = await findOrganizationUserIds(executor, orgId);
  return userIds.some((id) => id !== userId) ? 'blocked' : 'close';
}

/** Runs `work` as the user of `grant`, inside the transaction of `change`. */
async function runAsUser(
  change: Change,
  grant: Grant,
  work: (userChange: UserChange) => Promise<void>,
): Promise<void> {
  const userChange = new UserChange(change.tx, change.now, grant);
  await work(userChange);
  await userChange.flushAuditEntries();
  change.events.push(...userChange.events);
}

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly database: Database,
    private readonly grants: GrantService,
    private readonly sessionService: SessionService,
    private readonly organizationService: OrganizationService,
    private readonly userService: UserService,
    private readonly portalService: PortalService,
  ) {}

  async listDeletionEffects({ authId }: Caller): Promise<Page<DeletionEffect>> {
    const { orm } = this.database;
    const items: DeletionEffect[] = [];
    for (const membership of await listMemberships(orm, authId)) {
      const { orgId, organizationName } = membership;
      items.push({ orgId, organizationName, outcome: await getOutcome(orm, membership) });
    }
    return { items, nextCursor: null };
  }

  /** Atomic across the caller's organizations: if one blocks the deletion, nothing changes. */
  async deleteAccount(change: Change, { authId }: Caller): Promise<void> {
    // The lock makes concurrent inserts of sessions and memberships wait, and then fail.
    const [identity] = await change.tx
      .select()
      .from(identities)
      .where(eq(identities.id, authId))
      .for('update');
    if (!identity) throw new UnauthenticatedError();

    await this.sessionService.revokeAllSessions(change, authId);
    for (const membership of await listMemberships(change.tx, authId)) {
      const grant = await this.grants.loadGrantInTransaction(change.tx, membership.userId);
      if (!grant) continue;
      await runAsUser(change, grant, (userChange) =>
        this.leaveOrganization(userChange, membership),
      );
    }
    await eraseIdentity(change.tx, identity);
  }

  private async leaveOrganization(change: UserChange, membership: Membership): Promise<void> {
    const { orgId, organizationName, userId } = membership;
    await this.organizationService.lockOrganization(change);
    // An invite that was accepted after `getOutcome` would add a user to a closed organization.
    await change.tx
      .select({ id: invites.id })
      .from(invites)
      .where(eq(invites.orgId, orgId))
      .for('update');

    switch (await getOutcome(change.tx, membership)) {
      case 'leave':
        return this.userService.removeUser(change, userId, {});
      case 'close':
        return this.closeOrganization(change);
      case 'blocked': {
        const message = `You are the only admin of ${organizationName}. Make someone else an admin first.`;
        throw new ConflictError(message, 'last_admin');
      }
    }
  }

  /** Keeps the records, but leaves no way in. Archived portals send no mail. */
  private async closeOrganization(change: UserChange): Promise<void> {
    const { tx, grant } = change;
    for (const { portalId } of grant.restrictToActivePortals().portals) {
      await this.portalService.updatePortal(change, portalId, { archived: true });
    }
    await tx.delete(invites).where(eq(invites.orgId, grant.orgId));
    await this.userService.removeLastUser(change);
  }
}
