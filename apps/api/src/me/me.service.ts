import { Inject, Injectable } from '@nestjs/common';
import { LIMITS, type Me, type Page, type UpdateMe, type WaitingInvite } from '@toeboard/contracts';
import { searchKey } from '@toeboard/shared';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { Caller } from '../access/caller';
import { canCreateOrganization } from '../access/organization.access';
import { getIdentity } from '../auth/identity';
import type { Change } from '../change/change';
import { publishToOrganization } from '../change/publish';
import { Clock } from '../common/clock';
import { Database, type Executor } from '../database/database';
import {
  identities,
  invites,
  organizationColumns,
  organizations,
  sessions,
  users,
} from '../database/schema';
import { MembershipService } from '../member/membership.service';
import { SETTINGS, type Settings } from '../settings/settings';

@Injectable()
export class MeService {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly memberships: MembershipService,
  ) {}

  /** Describes the caller in the requested organization, or else in the first one they joined. */
  async getMe(caller: Caller, executor: Executor = this.database.orm): Promise<Me> {
    const { email, displayName, hasName } = await getIdentity(executor, caller);
    const [session] = await executor
      .select()
      .from(sessions)
      .where(eq(sessions.id, caller.sessionId));
    const joined = await executor
      .select({ ...organizationColumns, userId: users.id, orgRole: users.orgRole })
      .from(users)
      .innerJoin(organizations, eq(organizations.id, users.orgId))
      .where(and(eq(users.authId, caller.authId), isNull(users.removedAt)))
      .orderBy(users.createdAt, users.id);
    const current = joined.find(({ id }) => id === caller.grant?.orgId) ?? joined[0];

    return {
      id: current?.userId ?? null,
      authId: caller.authId,
      email,
      displayName,
      hasName,
      orgId: current?.id ?? null,
      orgRole: current?.orgRole ?? null,
      pushToken: session?.pushToken ?? null,
      canCreateOrganization: canCreateOrganization(this.settings, email),
      organizations: joined,
    };
  }

  /** Lists the organizations that invited the caller after the caller signed in. */
  async listWaitingInvites(caller: Caller): Promise<Page<WaitingInvite>> {
    const { email } = await getIdentity(this.database.orm, caller);
    const items = await this.database.orm
      .selectDistinct({ orgId: organizations.id, organizationName: organizations.name })
      .from(invites)
      .innerJoin(organizations, eq(organizations.id, invites.orgId))
      .where(and(eq(invites.email, email), gt(invites.expiresAt, this.clock.now().toISOString())))
      .limit(LIMITS.pageRows);
    return { items, nextCursor: null };
  }

  async acceptInvites(change: Change, caller: Caller): Promise<Me> {
    await this.memberships.acceptInvites(change, await getIdentity(change.tx, caller));
    return this.getMe(caller, change.tx);
  }

  async updateMe(change: Change, caller: Caller, { displayName }: UpdateMe): Promise<Me> {
    const identity = await getIdentity(change.tx, caller);
    await change.tx
      .update(identities)
      .set({ displayName, hasName: true })
      .where(eq(identities.id, identity.id));
    const renamedUsers = await change.tx
      .update(users)
      .set({ displayName, searchName: searchKey(displayName) })
      .where(and(eq(users.authId, identity.id), isNull(users.removedAt)))
      .returning({ userId: users.id, orgId: users.orgId });

    for (const user of renamedUsers) {
      change.recordAuditAs(user, {
        resource: 'user',
        resourceId: user.userId,
        label: displayName,
        before: { displayName: identity.displayName },
        after: { displayName },
      });
      await publishToOrganization(change, user.orgId, 'user');
    }
    return this.getMe(caller, change.tx);
  }
}
