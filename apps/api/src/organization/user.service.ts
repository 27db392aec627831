import { Injectable } from '@nestjs/common';
import type { HandOverQuery, Page, SearchPageQuery, UpdateUser, User } from '@toeboard/contracts';
import { and, eq, isNull, or, type SQL } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { findOrganizationUserIds } from '../access/recipients';
import type { UserChange } from '../change/change';
import { publishToOrganization } from '../change/publish';
import { ConflictError } from '../common/errors';
import { Database } from '../database/database';
import { Keyset, mapPage } from '../database/keyset';
import { requireVisibleRow } from '../database/rows';
import { invites, portalMembers, teamMembers, users, type UserRow } from '../database/schema';
import { matchAll, matchSearch } from '../database/sql';
import { MembershipService } from '../member/membership.service';
import { OrganizationService } from './organization.service';

const USER_ORDER = new Keyset({ searchName: users.searchName, id: users.id });

function toUser({ id, authId, email, displayName, orgId, orgRole }: UserRow): User {
  return { id, authId, email, displayName, orgId, orgRole };
}

function matchCurrentUsers({ orgId }: Grant): SQL {
  return matchAll(eq(users.orgId, orgId), isNull(users.removedAt));
}

async function requireRemainingAdmin({ tx, grant }: UserChange): Promise<void> {
  const adminIds = await findOrganizationUserIds(tx, grant.orgId, 'admin');
  if (adminIds.length > 0) return;
  const message = 'An organization needs an admin. Make someone else an admin first.';
  throw new ConflictError(message, 'last_admin');
}

/** An admin's management of the organization's people. */
@Injectable()
export class UserService {
  constructor(
    private readonly database: Database,
    private readonly organizationService: OrganizationService,
    private readonly memberships: MembershipService,
  ) {}

  async listUsers(grant: Grant, query: SearchPageQuery): Promise<Page<User>> {
    const matchesQuery = or(
      matchSearch(users.searchName, query.q),
      matchSearch(users.email, query.q),
    );
    const rows = await this.database.orm
      .select()
      .from(users)
      .where(and(matchCurrentUsers(grant), matchesQuery, USER_ORDER.matchAfterCursor(query)))
      .orderBy(...USER_ORDER.orderBy)
      .limit(query.limit + 1);
    return mapPage(USER_ORDER.toPage(rows, query), toUser);
  }

  async updateUser(change: UserChange, userId: string, { orgRole }: UpdateUser): Promise<User> {
    const user = await this.lockUser(change, userId);
    if (user.orgRole === orgRole) return toUser(user);

    await change.tx.update(users).set({ orgRole }).where(eq(users.id, userId));
    await requireRemainingAdmin(change);
    await this.completeChange(change, user, { orgRole });
    await this.memberships.applyAccessChange(change, { userId });
    return toUser({ ...user, orgRole });
  }

  async removeUser(change: UserChange, userId: string, query: HandOverQuery): Promise<void> {
    await this.endMembership(change, userId);
    await requireRemainingAdmin(change);
    await this.memberships.applyAccessChange(change, { userId, reassignTo: query.reassignTo });
  }

  /** Removes the caller from an organization that has no other user to be admin or to take tasks. */
  removeLastUser(change: UserChange): Promise<void> {
    return this.endMembership(change, change.grant.userId);
  }

  private async endMembership(change: UserChange, userId: string): Promise<void> {
    const { tx } = change;
    const user = await this.lockUser(change, userId);
    // `orgRole` is reset, so that a later invite does not restore admin rights.
    await tx
      .update(users)
      .set({ orgRole: 'member', removedAt: change.timestamp })
      .where(eq(users.id, userId));
    await tx.delete(portalMembers).where(eq(portalMembers.userId, userId));
    await tx.delete(teamMembers).where(eq(teamMembers.userId, userId));
    await tx
      .delete(invites)
      .where(and(eq(invites.orgId, user.orgId), eq(invites.email, user.email)));
    await this.completeChange(change, user, null);
  }

  private async lockUser(change: UserChange, userId: string): Promise<UserRow> {
    await this.organizationService.lockOrganization(change);
    return requireVisibleRow(
      await change.tx
        .select()
        .from(users)
        .where(and(eq(users.id, userId), matchCurrentUsers(change.grant))),
    );
  }

  /** Audits and publishes the change. `after` is null for a removal. */
  private async completeChange(
    change: UserChange,
    user: UserRow,
    after: UpdateUser | null,
  ): Promise<void> {
    change.recordAudit({
      resource: 'user',
      resourceId: user.id,
      label: user.displayName,
      before: { orgRole: user.orgRole },
      after,
    });
    await publishToOrganization(change, user.orgId, 'user');
  }
}
